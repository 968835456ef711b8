export { registerLiveChannel } from './live-channel';
