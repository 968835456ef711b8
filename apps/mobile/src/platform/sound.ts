import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { type Sound, SOUND_FILES } from './sound-files';

const RING_AGAIN_MS = 5_000;

const chimes: Partial<Record<Sound, AudioPlayer>> = {};
let ringing: { player: AudioPlayer; timer: ReturnType<typeof setInterval> } | undefined;

/** Sounds are heard even with an iPhone's silent switch on. iOS refuses to play during a call. */
function whenAudible(play: () => unknown) {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
    .then(play, play)
    .catch(() => undefined);
}

function ring() {
  whenAudible(() => ringing?.player.play());
}

export function startRinging(): void {
  if (ringing) return;
  const player = createAudioPlayer(SOUND_FILES.ring);
  player.loop = true;
  // A call, another app's music or an unplugged speaker pauses the player, and nothing resumes it.
  const timer = setInterval(() => !player.playing && ring(), RING_AGAIN_MS);
  ringing = { player, timer };
  ring();
}

export function stopRinging(): void {
  if (!ringing) return;
  const { player, timer } = ringing;
  ringing = undefined;
  clearInterval(timer);
  player.pause();
  // A player that was ringing when the app left the front is resumed on return, even if paused since.
  player.remove();
  player.release();
}

/** Plays over the ringing, if there is any. */
export function playOnce(sound: Sound): void {
  whenAudible(async () => {
    const player = (chimes[sound] ??= createAudioPlayer(SOUND_FILES[sound]));
    await player.seekTo(0);
    player.play();
  });
}

// Only browsers hold sound back until the first tap.
export const isSoundBlocked: () => boolean = () => false;
export const onSoundBlockedChange: (listener: (isBlocked: boolean) => void) => () => void =
  () => () =>
    undefined;
export const unblockSound: () => void = () => undefined;
