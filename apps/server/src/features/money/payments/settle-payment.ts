import type { PaymentEvent } from '@food-delivery/contract';
import { stageOf, type StoredOrder, SYSTEM } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Tx } from '../../../infra/transaction';
import { commandOrder, lockOrder } from '../../orders';
import { movePayment, type Payment, PAYMENT_MOVES } from './payment-store';

/** Applies a provider's report on an attempt. Reports may repeat, and may come in any order and at any time. */
export async function settlePayment(
  tx: Tx,
  payment: Payment,
  status: PaymentEvent['status'],
): Promise<StoredOrder> {
  const order = found(await lockOrder(tx.db, payment.orderId));
  if (!(await movePayment(tx.db, payment.id, PAYMENT_MOVES[status]))) return order;

  const isAwaited = stageOf(order) === 'unpaid';
  if (status === 'EXPIRED')
    return isAwaited ? commandOrder(tx, order, { type: 'failPayment' }, SYSTEM) : order;

  const { id: paymentId, amount } = payment;
  const arrival = { kind: 'payment', from: 'customer', to: 'account', amount, paymentId } as const;
  const moves = [{ ...arrival, isExtra: !isAwaited }];
  return commandOrder(
    tx,
    order,
    { type: isAwaited ? 'confirmPayment' : 'oweRefund', moves },
    SYSTEM,
  );
}
