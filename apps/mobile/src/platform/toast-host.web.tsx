import { Toaster } from 'burnt/web';

import type * as Native from './toast-host';

// At the top, because the bottom of a screen belongs to its primary button.
export const ToastHost: typeof Native.ToastHost = () => (
  <Toaster position="top-center" theme="system" />
);
