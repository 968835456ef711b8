import {
  API_LEVEL,
  API_LEVEL_HEADER,
  type CallInput,
  type Endpoint,
  endpoints,
  isProblem,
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
  /** Whether the server refuses this build of the app. */
  isTooOld: boolean;
}

export const useConnection = create<ConnectionState>(() => ({
  isOnline: true,
  isLive: false,
  isTooOld: false,
}));

export const useIsOnline = () => useConnection((state) => state.isOnline);

export function setOnline(isOnline: boolean): void {
  if (isOnline !== useConnection.getState().isOnline) useConnection.setState({ isOnline });
}

export function onBackOnline(listener: () => void): () => void {
  return useConnection.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) listener();
  });
}

const headers = {
  [API_LEVEL_HEADER]: String(API_LEVEL),
  [SESSION_TRANSPORT_HEADER]: secrets.refreshTokenTransport,
};

function setTooOld(isTooOld: boolean) {
  if (isTooOld !== useConnection.getState().isTooOld) useConnection.setState({ isTooOld });
}

export async function sendOnce(endpoint: Endpoint, input: CallInput, accessToken?: string) {
  try {
    const reply = await send(endpoint, input, { serverUrl, accessToken, headers });
    setTooOld(false);
    return reply;
  } catch (error) {
    if (isProblem(error, 'app-too-old')) setTooOld(true);
    throw error;
  }
}

let checking: Promise<void> | undefined;

export function checkConnection(): void {
  checking ??= sendOnce(endpoints.getHealth, {})
    .then(
      () => setOnline(true),
      (error: unknown) => setOnline(isProblem(error, 'app-too-old')),
    )
    .finally(() => (checking = undefined));
}

/** A picture's path on the server, as a full address. */
export const pictureUri = (path: string | null) => path && serverUrl + path;
