import { type StoredOrder, SYSTEM } from '@food-delivery/domain';
import type { Db } from '../../../infra/db/database';
import { found } from '../../../infra/http/found';
import { jobRunner } from '../../../infra/outbox/job-runner';
import { transact } from '../../../infra/transaction';
import { commandOrder, findOrder, lockOrder } from '../../orders';
import { listMoves } from '../ledger/movement-store';
import { findPayment } from '../payments/payment-store';
import { paymentsToReturn, refundJob } from './automatic-refunds';

async function isStillDue(db: Db, order: StoredOrder, id: string): Promise<boolean> {
  const moves = await listMoves(db, { orderId: order.id });
  return paymentsToReturn(order, moves).some(({ paymentId }) => paymentId === id);
}

/** A refund is in the ledger only once the provider has taken it. */
export const refundRunner = jobRunner(refundJob, async ({ paymentId }, services) => {
  const { db, payments } = services;
  const { orderId, invoiceId, amount } = found(await findPayment(db, { id: paymentId }));
  if (!(await isStillDue(db, found(await findOrder(db, orderId)), paymentId))) return;
  if (!payments.refund || !invoiceId) throw new Error('No provider knows this payment');
  await payments.refund(invoiceId);

  await transact(services, async (tx) => {
    const order = found(await lockOrder(tx.db, orderId));
    if (!(await isStillDue(tx.db, order, paymentId))) return;
    const refund = { kind: 'refund', from: 'account', to: 'customer', amount, paymentId } as const;
    await commandOrder(tx, order, { type: 'completeRefund', moves: [refund] }, SYSTEM);
  });
});
