import type { Services } from '../../infra/services';
import type { Line } from './subscriber';

const MAX_PUBLIC_TOPICS = 20;

/** One socket's public topics. They need no rights, so they cost the database nothing. */
export function openPublicTopics({ live }: Services, line: Line) {
  const subscriptions = new Map<string, () => void>();

  function unsubscribe(topic: string) {
    subscriptions.get(topic)?.();
    subscriptions.delete(topic);
  }

  function subscribe(topic: string) {
    unsubscribe(topic);
    if (subscriptions.size < MAX_PUBLIC_TOPICS)
      subscriptions.set(topic, live.joinCrowd(topic, line.sendText));
    else line.send({ type: 'error', code: 'limit-reached', topic });
  }

  return { subscribe, unsubscribe, close: () => subscriptions.forEach((stop) => stop()) };
}
