import { listen, phone } from '../phone';

export const AppState = {
  get currentState() {
    return phone.isInFront ? 'active' : 'background';
  },
  addEventListener: (event: string, listener: () => void) =>
    listen(event === 'change' ? 'appState' : event, listener),
};

export const Linking = {
  addEventListener: listen,
  getInitialURL: () => phone.launchLink(),
  openSettings: () => Linking.openURL('app-settings:'),
  openURL(url: string) {
    phone.openedUrls.push(url);
    return Promise.resolve();
  },
};

export const Share = {
  dismissedAction: 'dismissedAction',
  share({ message }: { message: string }) {
    phone.sharedMessages.push(message);
    return Promise.resolve({ action: 'sharedAction' });
  },
};
