import type { NotificationKind, Order, OrderNotice } from '@food-delivery/contract';
import { jobRunner } from '../../infra/outbox/job-runner';
import { defineJob } from '../../infra/outbox/jobs';
import { shareReads } from '../../infra/share-reads';
import type { Tx } from '../../infra/transaction';
import { listMemberIds } from './recipient-store';

interface Notice {
  to: { userId: string } | { restaurantId: string; except?: string | null };
  kind: NotificationKind;
  notice: OrderNotice;
}

/** Few attempts: live updates carry the news too, and a late alert only confuses. */
const noticeJob = defineJob<Notice>('notice', { maxAttempts: 3 });

export function sendNotice(
  tx: Tx,
  to: Notice['to'],
  kind: NotificationKind,
  { id, number, status, fulfilment, restaurantSnapshot }: Order,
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

const shareMembers = shareReads<string[]>();

export const noticeRunner = jobRunner(noticeJob, async ({ to, kind, notice }, { db, notifier }) => {
  const userIds =
    'userId' in to
      ? [to.userId]
      : (await shareMembers(to.restaurantId, () => listMemberIds(db, to.restaurantId))).filter(
          (id) => id !== to.except,
        );
  await Promise.all(userIds.map((userId) => notifier.send(userId, kind, notice)));
});
