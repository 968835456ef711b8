import { Asset } from 'expo-asset';

import ring from '../../assets/sounds/new_order.wav';
import type * as Native from './sound';

const audio = Object.assign(new Audio(), {
  loop: true,
  preload: 'none',
  src: Asset.fromModule(ring).uri,
});
const listeners = new Set<(isBlocked: boolean) => void>();
let isBlocked = !navigator.userActivation.hasBeenActive;
let isRinging = false;
let hasLoadedInGesture = false;

export const startRinging: typeof Native.startRinging = () => {
  isRinging = true;
  audio.play().then(
    () => setBlocked(false),
    (error: unknown) => {
      // Stopping before the sound has begun rejects too, with an AbortError.
      const wasStopped = error instanceof DOMException && error.name === 'AbortError';
      if (!wasStopped) setBlocked(true);
    },
  );
};

export const stopRinging: typeof Native.stopRinging = () => {
  isRinging = false;
  audio.pause();
  audio.currentTime = 0;
};

export const isSoundBlocked: typeof Native.isSoundBlocked = () => isBlocked;

export const onSoundBlockedChange: typeof Native.onSoundBlockedChange = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const unblockSound: typeof Native.unblockSound = () => {
  const isReady = hasLoadedInGesture && !isBlocked;
  if (isReady || !navigator.userActivation.isActive) return;
  // Safari allows sound element by element, once a gesture has loaded or played it.
  audio.load();
  hasLoadedInGesture = true;
  setBlocked(false);
  if (isRinging) startRinging();
};

function setBlocked(next: boolean) {
  if (next === isBlocked) return;
  isBlocked = next;
  for (const listener of listeners) listener(isBlocked);
}

window.addEventListener('click', unblockSound, { capture: true });
window.addEventListener('keydown', unblockSound, { capture: true });
