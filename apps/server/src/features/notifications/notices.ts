import type { NotificationKind, OrderNotice } from '@food-delivery/contract';
import { jobRunner } from '../../infra/outbox/job-runner';
import { defineJob } from '../../infra/outbox/jobs';
import { listMemberIds } from './recipient-store';

interface Notice {
  to: { userId: string } | { restaurantId: string };
  kind: NotificationKind;
  notice: OrderNotice;
}

/** Few attempts: live updates carry the news too, and a late alert only confuses. */
export const noticeJob = defineJob<Notice>('notice', { maxAttempts: 3 });

export const noticeRunner = jobRunner(noticeJob, async ({ to, kind, notice }, { db, notifier }) => {
  const userIds = 'userId' in to ? [to.userId] : await listMemberIds(db, to.restaurantId);
  await Promise.all(userIds.map((userId) => notifier.send(userId, kind, notice)));
});
