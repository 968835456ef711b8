import { ToastHost } from '../platform/toast-host';
import { useTheme } from './theme';
import { radius, space, target } from './tokens';
import { typography } from './typography';

/** Clear of a tab bar and a footer's button, and far from the header and the news under it. */
const ABOVE_BARS = target.large * 2 + space.xxl;

export function Toasts() {
  const { colors } = useTheme();
  const style = {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ground,
    background: colors.text,
    border: 'none',
    borderRadius: radius.md,
    pointerEvents: 'none',
  } as const;

  return <ToastHost style={style} bottom={ABOVE_BARS} />;
}
