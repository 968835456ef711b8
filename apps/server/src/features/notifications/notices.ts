import type { NotificationKind, OrderNotice } from '@food-delivery/contract';
import type { StoredOrder } from '@food-delivery/domain';
import type { Db } from '../../infra/db/database';
import { jobRunner } from '../../infra/outbox/job-runner';
import { defineJob } from '../../infra/outbox/jobs';
import { shareReads } from '../../infra/share-reads';
import type { Tx } from '../../infra/transaction';
import { listKitchenIds } from './recipient-store';

interface Notice {
  /** One person, or everyone who works a restaurant's kitchen. */
  to: { userId: string } | { restaurantId: string; also?: string | null; except?: string | null };
  kind: NotificationKind;
  notice: OrderNotice;
}

/** Few attempts: live updates carry the news too, and a late alert only confuses. */
const noticeJob = defineJob<Notice>('notice', { maxAttempts: 3 });

export function sendNotice(
  tx: Tx,
  to: Notice['to'],
  kind: NotificationKind,
  { id, number, status, fulfilment, restaurantSnapshot }: StoredOrder,
): void {
  const notice = {
    orderId: id,
    orderNumber: number,
    status,
    fulfilment,
    restaurantName: restaurantSnapshot.name,
  };
  noticeJob.enqueue(tx, { to, kind, notice });
}

const shareKitchen = shareReads<string[]>();

async function recipientsOf(db: Db, to: Notice['to']): Promise<string[]> {
  if ('userId' in to) return [to.userId];
  const kitchen = await shareKitchen(to.restaurantId, () => listKitchenIds(db, to.restaurantId));
  return [...new Set(kitchen.concat(to.also ?? []))].filter((id) => id !== to.except);
}

export const noticeRunner = jobRunner(noticeJob, async ({ to, kind, notice }, { db, notifier }) => {
  const userIds = await recipientsOf(db, to);
  await Promise.all(userIds.map((userId) => notifier.send(userId, kind, notice)));
});
