import type * as Native from './keep-awake';

export const keepAwake: typeof Native.keepAwake = () => {
  // Plain-http origins have no wake lock.
  if (!('wakeLock' in navigator)) return () => undefined;

  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  // A browser lets go whenever the page is hidden, and refuses on a low battery.
  function request() {
    if (!document.hidden) lock = navigator.wakeLock.request('screen').catch(() => undefined);
  }

  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then((held) => held?.release());
  };
};
