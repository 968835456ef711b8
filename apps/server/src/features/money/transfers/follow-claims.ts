import {
  becomesRefundable,
  type ClaimEvent,
  type OrderChange,
  type OrderCommand,
} from '@food-delivery/domain';
import type { Tx } from '../../../infra/transaction';
import { movePayment, PAYMENT_MOVES } from '../payments/payment-store';
import { moveClaims } from './claim-store';

function eventOf({ type }: OrderCommand): ClaimEvent {
  if (type === 'confirmClaim') return 'confirm';
  if (type === 'refuseClaim') return 'refuse';
  return type === 'expire' ? 'timeOut' : 'overtake';
}

/** Keeps an order's claims in step with the order, so that none is left with nobody to look at it. */
export async function followClaims(
  { db }: Tx,
  { before, after, command }: OrderChange,
): Promise<void> {
  if (before.claim && !after.claim) {
    const { id } = before.claim;
    const event = eventOf(command);
    await moveClaims(db, { id }, event);
    // A claim has the id of its attempt to pay.
    if (event === 'confirm') await movePayment(db, id, PAYMENT_MOVES.PAID);
    if (event === 'refuse') await movePayment(db, id, PAYMENT_MOVES.EXPIRED);
  }
  if (after.claimedAt && becomesRefundable(before, after))
    await moveClaims(db, { orderId: after.id }, 'loseSale');
}
