import { Toaster } from 'burnt/web';

import { useTheme } from '../ui/theme';
import { radius, space, target } from '../ui/tokens';
import { typography } from '../ui/typography';
import type * as Native from './toast-host';

const UNDER_HEADER = { top: target.large + space.lg };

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
  // Under the header, because the bottom of a screen belongs to its primary button.
  return (
    <Toaster
      position="top-center"
      theme="system"
      visibleToasts={1}
      offset={UNDER_HEADER}
      mobileOffset={UNDER_HEADER}
      toastOptions={{ style }}
    />
  );
};
