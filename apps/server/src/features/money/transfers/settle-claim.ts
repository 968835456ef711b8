import {
  type ArrivalInput,
  arrivalInput,
  assertAsSeen,
  type Claim,
  invalidField,
  problem,
  type RefundRecord,
  refundTarget,
} from '@food-delivery/contract';
import {
  canMoveClaim,
  type ClaimEvent,
  isClaimUnconfirmed,
  type Move,
  refundDue,
  stillPayable,
} from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Caller } from '../../../infra/http/routes';
import type { Tx } from '../../../infra/transaction';
import { commandOrder, lockOrder, partyTo } from '../../orders';
import { movePayment, PAYMENT_MOVES } from '../payments/payment-store';
import { claimMove, transferMove } from './claim-move';
import { correctClaim, findClaim, hasLooseClaim, lockTransfersOf, moveClaims } from './claim-store';
import { refreshWaitingClaims } from './repeats';

interface ClaimKey {
  restaurantId: string;
  id: string;
}

export type Settling = Awaited<ReturnType<typeof beginSettling>>;

/** Locks a claim for the owner's word on it. Saying the same again is harmless, since a reply can be lost. */
export async function beginSettling(tx: Tx, key: ClaimKey, owner: Caller) {
  const { db } = tx;
  const { orderId } = found(await findClaim(db, key));
  await lockTransfersOf(db, orderId);
  const order = found(await lockOrder(db, orderId));
  // Read again under the lock, which a customer's correction takes too.
  const claim = found(await findClaim(db, key));

  async function move(event: ClaimEvent) {
    const [moved] = await moveClaims(db, { id: claim.id }, event);
    if (!moved) throw problem('order-conflict');
  }

  async function finish(moves: Move[]): Promise<Claim> {
    const outcome = { moves, hasLooseClaim: await hasLooseClaim(db, orderId) };
    await commandOrder(tx, order, { ...outcome, type: 'settleClaim' }, partyTo(order, owner));
    await refreshWaitingClaims(
      tx,
      order,
      [claim, ...moves].map(({ reference }) => reference ?? ''),
    );
    return found(await findClaim(db, key));
  }

  return { db, order, claim, move, finish };
}

export async function recordRefund(
  { db, order, claim, move, finish }: Settling,
  { refundReference, seen }: RefundRecord,
): Promise<Claim> {
  assertAsSeen(refundTarget, claim, { seen });
  if (claim.status === 'refunded' && claim.refundReference === refundReference) return claim;
  await move('recordRefund');
  await correctClaim(db, claim.id, { refundReference });
  await movePayment(db, claim.id, PAYMENT_MOVES.PAID);

  // Sending it back is the owner's word that it arrived.
  const isNews = isClaimUnconfirmed(claim.status);
  const amount = isNews ? claim.amount : Math.min(claim.amount, refundDue(order));
  const arrival = isNews ? [{ ...transferMove(claim, 'payment', amount), isExtra: true }] : [];
  return finish([
    ...arrival,
    { ...transferMove(claim, 'refund', -amount), reference: refundReference },
  ]);
}

export async function recordNoMoney({ db, claim, move, finish }: Settling): Promise<Claim> {
  if (claim.status === 'no-money') return claim;
  if (canMoveClaim(claim.status, 'unconfirm')) throw problem('transfer-confirmed');
  await move('recordNoMoney');
  await movePayment(db, claim.id, PAYMENT_MOVES.EXPIRED);
  return finish([]);
}

export async function recordArrival(settling: Settling, input: ArrivalInput): Promise<Claim> {
  const { db, order, claim, move, finish } = settling;
  const { amount } = input;
  if (claim.status === 'waiting') throw problem('order-conflict');
  assertAsSeen(arrivalInput, claim, input);
  if (!isClaimUnconfirmed(claim.status)) return correctAmount(settling, amount);
  if (amount === 0) return recordNoMoney(settling);

  const isExtra = stillPayable(order) === 0;
  await move('confirm');
  if (isExtra) await move('owe');
  await correctClaim(db, claim.id, { amount });
  await movePayment(db, claim.id, PAYMENT_MOVES.PAID);
  return finish([{ ...transferMove(claim, 'payment', amount), isExtra }]);
}

async function correctAmount({ db, order, claim, move, finish }: Settling, amount: number) {
  if (!canMoveClaim(claim.status, 'unconfirm')) throw problem('order-conflict');
  const change = amount - claim.amount;
  if (change === 0) return claim;
  const { paidOnline, paidExtra, paidCash, refunded } = order;
  if (paidOnline + paidExtra + paidCash + change < refunded)
    throw invalidField('amount', 'less-than-refunded');

  if (amount === 0) {
    await move('unconfirm');
    await movePayment(db, claim.id, { from: ['paid'], to: 'failed' });
  } else await correctClaim(db, claim.id, { amount });
  return finish([await claimMove(db, claim, 'correction', change)]);
}
