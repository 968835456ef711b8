import {
  type HintType,
  isPublicTopic,
  type LiveEvent,
  type Subject,
} from '@food-delivery/contract';
import { createCrowds } from './crowds';

type Listener = (text: string) => void;

/** Topics of the server's own. No socket can subscribe to them. */
export const rightsTopic = (userId: string) => `rights:${userId}`;
export const RESYNC_TOPIC = 'resync';

export type LiveHub = ReturnType<typeof createLiveHub>;

/** Fans messages out to this process's sockets, and hands each to `relay` for other instances. */
export function createLiveHub(relay?: (topic: string, text: string) => void) {
  const listenersByTopic = new Map<string, Set<Listener>>();
  const crowds = createCrowds();

  function deliver(topic: string, text: string) {
    if (isPublicTopic(topic)) crowds.deliver(topic, text);
    if (topic === RESYNC_TOPIC) crowds.reportGap();
    for (const listener of listenersByTopic.get(topic) ?? []) listener(text);
  }

  function broadcast(topic: string, text: string) {
    deliver(topic, text);
    relay?.(topic, text);
  }

  function subscribe(topic: string, listener: Listener): () => void {
    const listeners = listenersByTopic.get(topic) ?? new Set();
    listenersByTopic.set(topic, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) listenersByTopic.delete(topic);
    };
  }

  function publish(topic: string, event: LiveEvent) {
    broadcast(topic, JSON.stringify({ ...event, topic }));
  }

  return {
    subscribe,
    joinCrowd: crowds.join,
    deliver,
    publish,
    hint: (changed: Subject<HintType>[]) =>
      changed.forEach(({ topic, ...event }) => publish(topic, event)),
    announceRightsChange: (userId: string) => broadcast(rightsTopic(userId), ''),
  };
}
