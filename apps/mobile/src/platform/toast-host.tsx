import type { ReactNode } from 'react';

/** Mount once, at the root. Phones draw toasts natively, so it holds nothing there. */
export function ToastHost(): ReactNode {
  return null;
}
