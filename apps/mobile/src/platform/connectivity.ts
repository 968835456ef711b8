import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll Google. The app's own requests show whether its server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the listener whether the device has a network: first as it is now, then on each change. */
export function onConnectivityChange(listener: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
