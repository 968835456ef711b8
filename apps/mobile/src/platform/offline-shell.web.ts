import type * as Native from './offline-shell';
import { isTooOld } from './too-old-browser';

export const keepShellOffline: typeof Native.keepShellOffline = () => {
  // The development server builds no worker, and plain-http origins may not have one.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // On a weak signal the kept page, which has no menu or phone number, would replace the server's.
  if (isTooOld) return;

  // After the load, so that filling the cache does not compete with the first screen.
  window.addEventListener('load', () => {
    // The app works without it, and the next visit tries again.
    navigator.serviceWorker
      .register('/app/service-worker.js', { scope: '/' })
      .catch(() => undefined);
  });
};

export const reloadApp: typeof Native.reloadApp = () => location.reload();
