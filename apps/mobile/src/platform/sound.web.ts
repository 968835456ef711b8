import { Asset } from 'expo-asset';
import type * as Native from './sound';
import { SOUND_FILES } from './sound-files';

const audioOf = (file: number, loop = false) =>
  Object.assign(new Audio(), { loop, preload: 'none', src: Asset.fromModule(file).uri });

const ringer = audioOf(SOUND_FILES.ring, true);
const chimes = {
  ring: audioOf(SOUND_FILES.ring),
  cancelled: audioOf(SOUND_FILES.cancelled),
  notice: audioOf(SOUND_FILES.notice),
};
const listeners = new Set<(isBlocked: boolean) => void>();
// Safari before 16.4 does not say. There, sound counts as blocked until the first click or key.
const { userActivation } = navigator as Partial<Navigator>;
let isBlocked = !userActivation?.hasBeenActive;
let isRinging = false;
let hasLoadedInGesture = false;

function play(audio: HTMLAudioElement) {
  audio.play().then(
    () => setBlocked(false),
    (error: unknown) => {
      // Stopping before the sound has begun rejects too, with an AbortError.
      const wasStopped = error instanceof DOMException && error.name === 'AbortError';
      if (!wasStopped) setBlocked(true);
    },
  );
}

export const startRinging: typeof Native.startRinging = () => {
  isRinging = true;
  play(ringer);
};

export const playOnce: typeof Native.playOnce = (sound) => {
  chimes[sound].currentTime = 0;
  play(chimes[sound]);
};

export const stopRinging: typeof Native.stopRinging = () => {
  isRinging = false;
  ringer.pause();
  ringer.currentTime = 0;
};

export const isSoundBlocked: typeof Native.isSoundBlocked = () => isBlocked;

export const onSoundBlockedChange: typeof Native.onSoundBlockedChange = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const unblockSound: typeof Native.unblockSound = () => {
  const isReady = hasLoadedInGesture && !isBlocked;
  if (isReady || userActivation?.isActive === false) return;
  // Safari allows sound element by element, once a gesture has loaded or played it.
  for (const audio of [ringer, ...Object.values(chimes)]) audio.load();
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
