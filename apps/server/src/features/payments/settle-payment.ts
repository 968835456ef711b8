import type { PaymentEvent } from '@food-delivery/contract';
import { stageOf, SYSTEM } from '@food-delivery/domain';
import { found } from '../../infra/http/found';
import type { Tx } from '../../infra/transaction';
import { commandOrder, deadlineFrom, lockOrder } from '../orders';
import { openRefunds } from '../refunds';
import { findPayment, movePayment, type Payment } from './payment-store';

/** Nothing leaves `paid`. A failed attempt can still become paid, because money did arrive. */
const MOVES: Record<PaymentEvent['status'], { from: Payment['status'][]; to: Payment['status'] }> =
  {
    PAID: { from: ['pending', 'failed'], to: 'paid' },
    EXPIRED: { from: ['pending'], to: 'failed' },
  };

/** Applies a provider's report. Reports may repeat, and may come in any order and at any time. */
export async function settlePayment(tx: Tx, { external_id, status }: PaymentEvent): Promise<void> {
  const payment = found(await findPayment(tx.db, external_id));
  const order = found(await lockOrder(tx.db, payment.orderId));
  if (!(await movePayment(tx.db, payment.id, MOVES[status]))) return;

  const isAwaited = stageOf(order) === 'unpaid';
  if (status === 'EXPIRED') {
    if (isAwaited) await commandOrder(tx, order, { type: 'failPayment' }, SYSTEM);
  } else if (isAwaited) {
    await commandOrder(tx, order, { type: 'confirmPayment', expiresAt: deadlineFrom(tx) }, SYSTEM);
  } else {
    await openRefunds(tx, { id: payment.id });
    await commandOrder(tx, order, { type: 'oweRefund' }, SYSTEM);
  }
}
