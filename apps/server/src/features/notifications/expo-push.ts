import {
  alertOf,
  type Language,
  type NotificationKind,
  type OrderNotice,
  wordNotice,
} from '@food-delivery/contract';
import type { ExpoPushMessage, ExpoPushReceipt } from 'expo-server-sdk';
import { MINUTE, secondsAfter } from '../../infra/clock';
import type { Notifier } from '../../infra/notifier';
import { jobRunner } from '../../infra/outbox/job-runner';
import { defineJob } from '../../infra/outbox/jobs';
import type { Services } from '../../infra/services';
import { transact, type Tx } from '../../infra/transaction';
import { deleteDeviceToken, listDevices } from './recipient-store';

/** An alert about an order is of no use after the ten minutes in which it could be answered. */
const LIFE_SECONDS = 10 * MINUTE;
/** Expo advises this wait, and keeps a receipt for a day. */
const RECEIPT_WAIT_SECONDS = 15 * MINUTE;

interface Push {
  userId: string;
  kind: NotificationKind;
  notice: OrderNotice;
  expiresAt: string;
}

const pushJob = defineJob<Push>('push', { maxAttempts: 8 });
const receiptJob = defineJob<{ userId: string; tokensByTicket: Record<string, string> }>(
  'push-receipts',
  { maxAttempts: 8 },
);

/** Also pushes to each person's phones, as a job of its own: one person's trouble delays nobody else. */
export function withExpoPush(services: Services, notifier: Notifier): Notifier {
  return {
    ...notifier,
    async send(userId, kind, notice) {
      await notifier.send(userId, kind, notice);
      if ((await listDevices(services.db, userId)).length === 0) return;
      await transact(services, (tx) =>
        pushJob.enqueue(tx, {
          userId,
          kind,
          notice,
          expiresAt: secondsAfter(tx.now, LIFE_SECONDS).toISOString(),
        }),
      );
    },
  };
}

export async function forgetPushesTo(tx: Tx, userId: string): Promise<void> {
  await pushJob.withdraw(tx, { userId });
  await receiptJob.withdraw(tx, { userId });
}

/** Loaded on first use: most servers never push. */
async function openExpo({ config }: Services) {
  if (config.PUSH !== 'expo') return undefined;
  const { Expo } = await import('expo-server-sdk');
  return {
    expo: new Expo({ accessToken: config.EXPO_ACCESS_TOKEN }),
    isToken: (token: string): boolean => Expo.isExpoPushToken(token),
  };
}

function messageOf(
  { kind, notice }: Push,
  to: string,
  language: Language,
  ttl: number,
): ExpoPushMessage & { to: string } {
  // A push that is sent twice, or overtaken by newer news, replaces the one before it.
  const tag = `${kind}:${notice.orderId}`;
  return {
    ...wordNotice(language, kind, notice),
    ...alertOf(kind),
    to,
    ttl,
    tag,
    collapseId: tag,
    priority: 'high',
    data: { kind, orderId: notice.orderId },
  };
}

/** Expo's own message quotes the token, so only the code is logged. */
async function heed({ db, log }: Services, token: string, outcome: ExpoPushReceipt) {
  if (outcome.status === 'ok') return;
  const code = outcome.details?.error;
  if (code === 'DeviceNotRegistered') await deleteDeviceToken(db, token);
  else log.warn({ code }, 'A push was not delivered');
}

export const pushRunner = jobRunner(pushJob, async (push, services) => {
  const service = await openExpo(services);
  const ttl = Math.floor((Date.parse(push.expiresAt) - services.clock.now().getTime()) / 1000);
  if (!service || ttl <= 0) return;

  // Read now and not when the job was made: someone else may have signed in on that phone since.
  const devices = (await listDevices(services.db, push.userId)).filter(({ token }) =>
    service.isToken(token),
  );
  const messages = devices.map(({ token, language }) => messageOf(push, token, language, ttl));
  const tickets = [];
  for (const chunk of service.expo.chunkPushNotifications(messages))
    tickets.push(...(await service.expo.sendPushNotificationsAsync(chunk)));

  const tokensByTicket: Record<string, string> = {};
  for (const [index, { token }] of devices.entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'ok') tokensByTicket[ticket.id] = token;
    else if (ticket) await heed(services, token, ticket);
  }
  if (Object.keys(tokensByTicket).length > 0) {
    await transact(services, (tx) =>
      receiptJob.enqueue(
        tx,
        { userId: push.userId, tokensByTicket },
        secondsAfter(tx.now, RECEIPT_WAIT_SECONDS),
      ),
    );
  }
  const isThrottled = tickets.some(
    (ticket) => ticket.status === 'error' && ticket.details?.error === 'MessageRateExceeded',
  );
  if (isThrottled) throw new Error('Expo asks for fewer pushes to this device');
});

export const pushReceiptRunner = jobRunner(receiptJob, async ({ tokensByTicket }, services) => {
  const service = await openExpo(services);
  if (!service) return;

  for (const ids of service.expo.chunkPushNotificationReceiptIds(Object.keys(tokensByTicket))) {
    const receipts = await service.expo.getPushNotificationReceiptsAsync(ids);
    for (const [id, receipt] of Object.entries(receipts))
      await heed(services, tokensByTicket[id] ?? '', receipt);
  }
});
