import { listen, phone } from '../phone';

export default {
  configure: () => undefined,
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    listener({ isConnected: phone.isOnline });
    return listen('network', listener).remove;
  },
};
