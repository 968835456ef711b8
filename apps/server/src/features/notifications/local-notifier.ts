import { topics } from '@food-delivery/contract';
import type { LiveHub } from '../../infra/live/hub';
import type { Notifier } from '../../infra/notifier';

/** Delivers notifications over the live channel, so they reach every device with the app open. */
export function createLocalNotifier(live: LiveHub, sendMail: Notifier['sendMail']): Notifier {
  return {
    send(userId, kind, notice) {
      live.publish(topics.user(userId), { type: 'notification', kind, ...notice });
      return Promise.resolve();
    },
    sendMail,
  };
}
