import { registerRootComponent } from 'expo';
import type * as Native from './start-app';

/** The page shows its notice only in a browser that is too old, and must then stay as it is. */
export const startApp: typeof Native.startApp = (app) => {
  const notice = document.getElementById('too-old');
  if (notice && getComputedStyle(notice).display !== 'none') return;
  notice?.remove();
  registerRootComponent(app);
};
