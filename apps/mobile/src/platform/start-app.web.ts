import { registerRootComponent } from 'expo';
import type * as Native from './start-app';
import { isTooOld, tooOldNotice } from './too-old-browser';

export const startApp: typeof Native.startApp = (app) => {
  if (isTooOld) return;
  tooOldNotice?.remove();
  registerRootComponent(app);
};
