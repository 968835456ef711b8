import { Toaster } from 'burnt/web';
import type * as Native from './toast-host';

export const TOAST_SECONDS = 4;

export const ToastHost: typeof Native.ToastHost = ({ style, bottom }) => (
  <Toaster
    position="bottom-center"
    theme="system"
    visibleToasts={1}
    offset={{ bottom }}
    mobileOffset={{ bottom }}
    toastOptions={{ style }}
  />
);
