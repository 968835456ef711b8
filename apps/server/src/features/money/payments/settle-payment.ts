import type { Order, PaymentEvent } from '@food-delivery/contract';
import { stageOf, SYSTEM } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Tx } from '../../../infra/transaction';
import { commandOrder, deadlineFrom, lockOrder } from '../../orders';
import { openRefunds } from './open-refunds';
import { movePayment, type Payment } from './payment-store';

/** No report undoes `paid`. A failed attempt can still become paid, because money did arrive. */
const MOVES: Record<PaymentEvent['status'], { from: Payment['status'][]; to: Payment['status'] }> =
  {
    PAID: { from: ['pending', 'failed'], to: 'paid' },
    EXPIRED: { from: ['pending'], to: 'failed' },
  };

/**
 * Applies a report on an attempt: a provider's, or that of the staff who looked for a transfer.
 * A provider's reports may repeat, and may come in any order and at any time.
 */
export async function settlePayment(
  tx: Tx,
  payment: Payment,
  status: PaymentEvent['status'],
  reporter = SYSTEM,
): Promise<Order> {
  const order = found(await lockOrder(tx.db, payment.orderId));
  const hasMoved = await movePayment(tx.db, payment.id, MOVES[status]);
  const expiresAt = deadlineFrom(tx);

  if (payment.provider === 'transfer') {
    const type = status === 'PAID' ? 'confirmClaim' : 'refuseClaim';
    return commandOrder(tx, order, { type, claimId: payment.id, expiresAt }, reporter);
  }
  if (!hasMoved) return order;
  if (stageOf(order) === 'unpaid') {
    return commandOrder(
      tx,
      order,
      status === 'PAID' ? { type: 'confirmPayment', expiresAt } : { type: 'failPayment' },
      reporter,
    );
  }
  if (status === 'EXPIRED') return order;

  await openRefunds(tx, { id: payment.id });
  return commandOrder(tx, order, { type: 'oweRefund' }, reporter);
}
