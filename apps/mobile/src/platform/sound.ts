import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { type Sound, SOUND_FILES } from './sound-files';

const chimes: Partial<Record<Sound, AudioPlayer>> = {};
let ringer: AudioPlayer | undefined;
let isRinging = false;

/** Sounds are heard even with an iPhone's silent switch on. */
function whenAudible(play: () => void) {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).finally(play);
}

export function startRinging(): void {
  if (isRinging) return;
  isRinging = true;
  whenAudible(() => {
    if (!isRinging) return;
    ringer ??= createAudioPlayer(SOUND_FILES.ring);
    ringer.loop = true;
    ringer.play();
  });
}

export function stopRinging(): void {
  isRinging = false;
  ringer?.pause();
  void ringer?.seekTo(0);
}

/** Plays over the ringing, if there is any. */
export function playOnce(sound: Sound): void {
  whenAudible(() => {
    const player = (chimes[sound] ??= createAudioPlayer(SOUND_FILES[sound]));
    void player.seekTo(0).then(() => player.play());
  });
}

// Only browsers hold sound back until the first tap.
export const isSoundBlocked: () => boolean = () => false;
export const onSoundBlockedChange: (listener: (isBlocked: boolean) => void) => () => void =
  () => () =>
    undefined;
export const unblockSound: () => void = () => undefined;
