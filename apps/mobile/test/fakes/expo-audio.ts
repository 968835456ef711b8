import { phone } from '../phone';

export const setAudioModeAsync = () => Promise.resolve();

export const createAudioPlayer = () => ({
  loop: false,
  play() {
    phone.isRinging = this.loop;
  },
  pause() {
    phone.isRinging = false;
  },
  seekTo: () => Promise.resolve(),
});
