import {
  earnsNothing,
  isAutomatic,
  type Move,
  type OrderChange,
  refundDue,
  type StoredOrder,
  sumOf,
} from '@food-delivery/domain';
import { defineJob } from '../../../infra/outbox/jobs';
import type { Tx } from '../../../infra/transaction';
import { listMoves } from '../ledger/movement-store';

/** Someone's money is at stake, so this job never gives up. */
export const refundJob = defineJob<{ paymentId: string }>('refund', { maxAttempts: Infinity });

/** The payments that the order's provider has yet to send back. */
export function paymentsToReturn(order: StoredOrder, moves: Move[]): Move[] {
  if (!isAutomatic(order.paymentProvider)) return [];
  const returned = moves.filter(({ kind }) => kind === 'refund').map(({ paymentId }) => paymentId);
  return moves
    .filter(({ kind, isExtra }) => kind === 'payment' && (isExtra === true || earnsNothing(order)))
    .filter(({ paymentId }) => !returned.includes(paymentId));
}

export function refundByHand(order: StoredOrder, moves: Move[]) {
  const onItsWay = sumOf(paymentsToReturn(order, moves).map(({ amount }) => amount));
  return Math.max(0, refundDue(order) - onItsWay);
}

/** Asks the provider, once, for each payment that this change leaves with no sale. */
export async function followRefunds(tx: Tx, { before, after, moves }: OrderChange): Promise<void> {
  const isNewlyLost = after.paidOnline > 0 && earnsNothing(after) && !earnsNothing(before);
  const paidTheBill = isNewlyLost ? await listMoves(tx.db, { orderId: after.id }) : [];
  const news = [...moves, ...paidTheBill.filter(({ isExtra }) => !isExtra)];
  for (const { paymentId } of paymentsToReturn(after, news))
    if (paymentId) refundJob.enqueue(tx, { paymentId });
}
