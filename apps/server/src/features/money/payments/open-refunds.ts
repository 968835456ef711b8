import { becomesRefundable, type OrderChange } from '@food-delivery/domain';
import { defineJob } from '../../../infra/outbox/jobs';
import type { Tx } from '../../../infra/transaction';
import { insertRefunds, type PaymentsToRefund } from './refund-store';

/** Someone's money is at stake, so this job never gives up. */
export const refundJob = defineJob<{ paymentId: string }>('refund', { maxAttempts: Infinity });

/** Records that money must go back: all that was paid for an order, or one stray payment. */
export async function openRefunds(tx: Tx, which: PaymentsToRefund): Promise<void> {
  for (const { paymentId, provider } of await insertRefunds(tx.db, which, tx.now)) {
    // A transfer goes back by the owner's own hand.
    if (provider !== 'transfer') refundJob.enqueue(tx, { paymentId });
  }
}

export async function followRefunds(tx: Tx, { before, after }: OrderChange): Promise<void> {
  if (becomesRefundable(before, after)) await openRefunds(tx, { orderId: after.id });
}
