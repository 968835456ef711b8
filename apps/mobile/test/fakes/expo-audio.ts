import { listen, phone } from '../phone';

export const setAudioModeAsync = () => Promise.resolve();

export function createAudioPlayer() {
  let wasPlaying = false;
  const player = {
    loop: false,
    get playing() {
      return player.loop && phone.isRinging;
    },
    play() {
      if (phone.isInCall) throw new Error('Session activation failed');
      if (player.loop) phone.isRinging = true;
      else phone.chimes += 1;
    },
    pause() {
      if (player.loop) phone.isRinging = false;
    },
    seekTo: () => Promise.resolve(),
    remove: () => registration.remove(),
    release: () => undefined,
  };
  // The library resumes what it paused, whether or not the app has paused it too since.
  const registration = listen('appState', (state) => {
    if (state === 'background') {
      wasPlaying = player.playing;
      player.pause();
    } else if (wasPlaying) player.play();
  });
  return player;
}
