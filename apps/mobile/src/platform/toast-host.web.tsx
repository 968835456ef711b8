import { Toaster } from 'burnt/web';

import { useTheme } from '../ui/theme';
import { radius, space, target } from '../ui/tokens';
import { typography } from '../ui/typography';
import type * as Native from './toast-host';

export const TOAST_SECONDS = 4;

/** Clear of a tab bar and a footer's button, and far from the header and the news under it. */
const ABOVE_BARS = { bottom: target.large * 2 + space.xxl };

export const ToastHost: typeof Native.ToastHost = () => {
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

  return (
    <Toaster
      position="bottom-center"
      theme="system"
      visibleToasts={1}
      offset={ABOVE_BARS}
      mobileOffset={ABOVE_BARS}
      toastOptions={{ style }}
    />
  );
};
