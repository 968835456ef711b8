import {
  type CallInput,
  type Endpoint,
  endpoints,
  send,
  SESSION_TRANSPORT_HEADER,
} from '@food-delivery/contract';
import { create } from 'zustand';
import { secrets } from '../platform/secrets';
import { serverUrl } from '../platform/server-url';

interface ConnectionState {
  /** Whether the server answers. What the device says of its network is only a reason to ask. */
  isOnline: boolean;
  /** Whether the socket is up. While it is not, the app polls. */
  isLive: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ isOnline: true, isLive: false }));

export const useIsOnline = () => useConnection((state) => state.isOnline);

export function setOnline(isOnline: boolean): void {
  if (isOnline !== useConnection.getState().isOnline) useConnection.setState({ isOnline });
}

export function onBackOnline(listener: () => void): () => void {
  return useConnection.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) listener();
  });
}

const headers = { [SESSION_TRANSPORT_HEADER]: secrets.refreshTokenTransport };

export function sendOnce(endpoint: Endpoint, input: CallInput, accessToken?: string) {
  return send(endpoint, input, { serverUrl, accessToken, headers });
}

let checking: Promise<void> | undefined;

export function checkConnection(): void {
  checking ??= sendOnce(endpoints.getHealth, {})
    .then(
      () => setOnline(true),
      () => setOnline(false),
    )
    .finally(() => (checking = undefined));
}

/** A picture's path on the server, as a full address. */
export const pictureUri = (path: string | null) => path && serverUrl + path;
