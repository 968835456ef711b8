import {
  type ClaimEvent,
  earnsNothing,
  type OrderChange,
  type OrderCommand,
  refundDue,
} from '@food-delivery/domain';
import type { Db } from '../../../infra/db/database';
import type { Tx } from '../../../infra/transaction';
import { movePayment, PAYMENT_MOVES } from '../payments/payment-store';
import { correctClaim, forgetSettledRefundAccounts, moveClaims } from './claim-store';

function eventOf({ type }: OrderCommand): ClaimEvent {
  if (type === 'confirmClaim') return 'confirm';
  if (type === 'refuseClaim') return 'refuse';
  return type === 'expire' ? 'timeOut' : 'overtake';
}

/** A claim has the id of its attempt to pay. */
async function endWait(db: Db, id: string, { command, moves: [arrival] }: OrderChange) {
  const event = eventOf(command);
  await moveClaims(db, { id }, event);
  if (event === 'refuse') await movePayment(db, id, PAYMENT_MOVES.EXPIRED);
  if (event !== 'confirm' || !arrival) return;
  await correctClaim(db, id, { amount: arrival.amount, account: arrival.account });
  await movePayment(db, id, PAYMENT_MOVES.PAID);
}

/** A confirmed transfer is due back for as long as its lost order's balance says so. */
async function followBalance(db: Db, { before, after, moves }: OrderChange) {
  const { id: orderId } = after;
  if (refundDue(after) === refundDue(before)) return;
  if (refundDue(after) > 0) {
    if (earnsNothing(after)) await moveClaims(db, { orderId }, 'owe');
    return;
  }
  const refund = moves.find(({ kind }) => kind === 'refund');
  const event = refund ? 'recordRefund' : 'keep';
  for (const { id } of await moveClaims(db, { orderId, status: 'refund-due' }, event))
    await correctClaim(db, id, { refundReference: refund?.reference ?? '' });
}

/** Keeps an order's claims in step with the order, so that none is left with nobody to look at it. */
export async function followClaims({ db }: Tx, change: OrderChange): Promise<void> {
  const { before, after } = change;
  if (!after.claimedAt) return;
  if (before.claim && !after.claim) await endWait(db, before.claim.id, change);
  await followBalance(db, change);
  if (after.customerId === null) await forgetSettledRefundAccounts(db, { id: after.id });
}
