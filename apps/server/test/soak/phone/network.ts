import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from '../cluster';
import type { Dice } from '../../dice';
import type { Witness } from '../witness';

const FATES = {
  none: 935,
  'requests lost': 8,
  'requests delayed': 12,
  'requests repeated': 20,
  'replies dropped': 12,
  'replies delayed': 12,
  'requests met with silence': 1,
};

/** A write is worth more trouble than a read, since it is what could be lost or doubled. */
const WRITE_FATES = { ...FATES, none: 400 };

/** Longer than a phone waits, so some requests arrive after their own retry. */
const MAX_DELAY_MS = 4_000;

export type Network = ReturnType<typeof createNetwork>;

/** What lies between the phones and the servers. It misbehaves only while it is stormy. */
export function createNetwork(cluster: Cluster, witness: Witness) {
  const weather = { isStormy: false };
  let inFlight = 0;

  async function carry(userId: string, path: string, init: RequestInit, delayMs = 0) {
    inFlight += 1;
    try {
      if (delayMs > 0) await sleep(delayMs);
      // With no signal: a request that has left goes on, whether or not its phone still waits.
      const response = await fetch(cluster.nextUrl() + path, { ...init, signal: null });
      const { status, headers } = response;
      const text = await response.text();
      witness.count('requests answered');
      witness.hear(userId, path, init, status, text);
      return new Response(text || null, { status, headers });
    } finally {
      inFlight -= 1;
    }
  }

  async function travel(userId: string, dice: Dice, path: string, init: RequestInit) {
    const fate = weather.isStormy
      ? dice.weigh(init.method === 'GET' ? FATES : WRITE_FATES)
      : 'none';
    const delay = () => dice.upTo(dice.chance(0.1) ? MAX_DELAY_MS : MAX_DELAY_MS / 10);
    if (fate !== 'none') witness.count(fate);
    if (fate === 'requests lost') throw new Error('The request was lost.');
    if (fate === 'requests repeated') carry(userId, path, init, delay()).catch(() => undefined);

    const response = await carry(userId, path, init, fate === 'requests delayed' ? delay() : 0);
    if (fate === 'replies dropped') throw new Error('The reply was lost.');
    if (fate === 'replies delayed') await sleep(delay());
    if (fate === 'requests met with silence') await new Promise(() => undefined);
    return response;
  }

  function send(userId: string, dice: Dice, path: string, init: RequestInit): Promise<Response> {
    const givenUp = once(init.signal ?? AbortSignal.timeout(MAX_DELAY_MS), 'abort');
    return Promise.race([
      travel(userId, dice, path, init),
      givenUp.then(() => Promise.reject(new Error('No reply came in time.'))),
    ]);
  }

  return { weather, send, nextUrl: () => cluster.nextUrl(), isQuiet: () => inFlight === 0 };
}
