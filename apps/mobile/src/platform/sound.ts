import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import ring from '../../assets/sounds/new_order.wav';

let player: AudioPlayer | undefined;
let isRinging = false;

/** Rings until stopped, even with an iPhone's silent switch on. */
export function startRinging(): void {
  if (isRinging) return;
  isRinging = true;
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).finally(play);
}

export function stopRinging(): void {
  isRinging = false;
  player?.pause();
  void player?.seekTo(0);
}

function play() {
  if (!isRinging) return;
  player ??= createAudioPlayer(ring);
  player.loop = true;
  player.play();
}

// Only browsers hold sound back until the first tap.
export const isSoundBlocked: () => boolean = () => false;
export const onSoundBlockedChange: (listener: (isBlocked: boolean) => void) => () => void =
  () => () =>
    undefined;
export const unblockSound: () => void = () => undefined;
