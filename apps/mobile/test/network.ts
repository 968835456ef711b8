import type { WebSocket as RealWebSocket } from 'ws';

import { phone } from './phone';

declare const realNetwork: { fetch: typeof fetch; WebSocket: typeof RealWebSocket };

export const realFetch = realNetwork.fetch;

const openSockets = new Set<RealWebSocket>();
const openRequests = new Set<Promise<Response>>();

/** Node's fetch, failing while the phone is offline. A request already sent loses its reply. */
export const phoneFetch: typeof fetch = async (input, init) => {
  requireNetwork();
  const request = realNetwork.fetch(input, init);
  openRequests.add(request);
  const response = await request.finally(() => openRequests.delete(request));
  requireNetwork();
  // Parsed in here, or the objects would not be plain ones to the code under test.
  return Object.assign(response, { json: async () => JSON.parse(await response.text()) });
};

function requireNetwork() {
  if (!phone.isOnline) throw new TypeError('fetch failed: the phone is offline');
}

export class PhoneWebSocket extends realNetwork.WebSocket {
  constructor(url: string, protocols?: string | string[]) {
    super(url, protocols);
    openSockets.add(this);
    this.on('close', () => openSockets.delete(this));
    // On a phone, an error that nobody listens for is not thrown.
    this.on('error', () => undefined);
    if (!phone.isOnline) this.terminate();
  }
}

export function cutSockets() {
  for (const socket of openSockets) socket.terminate();
}

/** Takes the phone offline, and waits until nothing that it began is still on the network. */
export async function leaveNetwork() {
  phone.isOnline = false;
  const closings = [...openSockets].map((socket) => new Promise((end) => socket.on('close', end)));
  cutSockets();
  await Promise.allSettled([...closings, ...openRequests]);
}
