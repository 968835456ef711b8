import { isProblem, problem, type ServerMessage } from '@food-delivery/contract';
import { RESYNC_TOPIC, rightsTopic } from '../../infra/live/hub';
import type { Services } from '../../infra/services';
import { findCaller } from '../people';
import { assertMayListen } from './topic-access';

const MAX_TOPICS = 100;

export interface Line {
  send: (message: ServerMessage) => void;
  sendText: (text: string) => void;
  /** Runs a step after those before it, and ends the line if the step finds the session over. */
  inTurn: (step: () => Promise<void>) => void;
}

export type Subscriber = Awaited<ReturnType<typeof openSubscriber>>;

/** One signed-in socket's topics. Rights are read afresh for each, never taken from the token. */
export async function openSubscriber(services: Services, sessionId: string, line: Line) {
  const { db, live } = services;
  const subscriptions = new Map<string, () => void>();

  async function currentCaller() {
    const caller = await findCaller(db, sessionId);
    if (!caller) throw problem('unauthenticated');
    return caller;
  }

  async function subscribe(topic: string) {
    const caller = await currentCaller();
    try {
      await assertMayListen(services, caller, topic);
      if (subscriptions.size >= MAX_TOPICS) throw problem('limit-reached');
    } catch (error) {
      if (!isProblem(error)) throw error;
      line.send({ type: 'error', code: error.code, topic });
      return;
    }
    subscriptions.set(topic, live.subscribe(topic, line.sendText));
    line.send({ type: 'subscribed', topic });
  }

  function unsubscribe(topic: string) {
    subscriptions.get(topic)?.();
    subscriptions.delete(topic);
  }

  function mute() {
    for (const stop of subscriptions.values()) stop();
  }

  /** Muted first, so that nothing slips through while the new rights are being read. */
  function recheck() {
    mute();
    line.inTurn(async () => {
      const topics = [...subscriptions.keys()];
      topics.forEach(unsubscribe);
      await currentCaller();
      for (const topic of topics) await subscribe(topic);
      line.send({ type: 'resync' });
    });
  }

  const { id: userId } = await currentCaller();
  const watches = [
    live.subscribe(rightsTopic(userId), recheck),
    live.subscribe(RESYNC_TOPIC, recheck),
  ];

  function close() {
    mute();
    for (const stop of watches) stop();
  }

  return { subscribe, unsubscribe, close };
}
