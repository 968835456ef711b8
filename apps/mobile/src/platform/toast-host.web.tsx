import { Toaster } from 'burnt/web';

import { useTheme } from '../ui/theme';
import { typography } from '../ui/typography';
import type * as Native from './toast-host';

export const TOAST_SECONDS = 4;

export const ToastHost: typeof Native.ToastHost = () => {
  const { colors } = useTheme();
  const style = {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    background: colors.surface,
    borderColor: colors.edge,
  };
  // At the top, because the bottom of a screen belongs to its primary button.
  return <Toaster position="top-center" theme="system" toastOptions={{ style }} />;
};
