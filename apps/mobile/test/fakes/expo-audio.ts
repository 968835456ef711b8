import { phone } from '../phone';

export const setAudioModeAsync = () => Promise.resolve();

export const createAudioPlayer = () => ({
  loop: false,
  play() {
    if (this.loop) phone.isRinging = true;
    else phone.chimes += 1;
  },
  pause() {
    phone.isRinging = false;
  },
  seekTo: () => Promise.resolve(),
});
