import { isSameValue } from '@food-delivery/contract';
import {
  canMoveClaim,
  isLostSale,
  refundDue,
  type StoredOrder,
  SYSTEM,
  type WaitingClaim,
} from '@food-delivery/domain';
import type { Db } from '../../../infra/db/database';
import { found } from '../../../infra/http/found';
import type { Tx } from '../../../infra/transaction';
import { commandOrder, findOrder, lockOrder } from '../../orders';
import { listFlaggedClaims } from './claim-list-store';
import { findClaim, listOrdersWaitingOn } from './claim-store';

type Repeats = Awaited<ReturnType<typeof listFlaggedClaims>>[number]['repeats'];

/** The same customer's transfer for an order that was lost, as far as it has not been refunded. */
async function findCarried(db: Db, { customerId, restaurantId }: StoredOrder, repeats: Repeats) {
  // One that is in the ledger comes first, or its money would be counted in a second time.
  const isHeld = ({ status }: Repeats[number]) => Number(status === 'refund-due');
  for (const { claimId, orderId, status } of [...repeats].sort((a, b) => isHeld(b) - isHeld(a))) {
    if (!canMoveClaim(status, 'carry')) continue;
    const seen = found(await findOrder(db, orderId));
    if (seen.customerId !== customerId || !isLostSale(seen.status)) continue;

    const order = found(await lockOrder(db, orderId));
    const claim = found(await findClaim(db, { restaurantId, id: claimId }));
    const isInLedger = claim.status === 'refund-due';
    const amount = isInLedger ? Math.min(claim.amount, refundDue(order)) : claim.amount;
    if (amount > 0 && canMoveClaim(claim.status, 'carry'))
      return { order, claim, amount, isInLedger };
  }
  return undefined;
}

/** What staff must know of the transfer that an order waits on, given the restaurant's others. */
export async function examineClaim(db: Db, order: StoredOrder, claimId: string) {
  const claims = await listFlaggedClaims(db, [order.id]);
  const { id, reference, account, amount, isRepeated, wasRefundsReference, repeats } = found(
    claims.find((claim) => claim.id === claimId),
  );
  const carried = await findCarried(db, order, repeats);
  const waiting: WaitingClaim = {
    id,
    reference,
    // A carried transfer is where it was first sent, whichever account this order names.
    account: carried?.claim.account ?? account,
    amount: carried?.amount ?? amount,
    isRepeated,
    repeatCount: repeats.length + Number(wasRefundsReference),
    carriedFrom: carried?.order.number ?? null,
  };
  return { waiting, carried };
}

/** Brings up to date the board's other cards that carry one of these references. */
export async function refreshWaitingClaims(
  tx: Tx,
  { id: changedId, restaurantId }: StoredOrder,
  references: string[],
): Promise<void> {
  for (const orderId of await listOrdersWaitingOn(tx.db, restaurantId, references)) {
    const order = found(await lockOrder(tx.db, orderId));
    if (orderId === changedId || !order.claim) continue;
    const { waiting } = await examineClaim(tx.db, order, order.claim.id);
    if (!isSameValue(waiting, order.claim))
      await commandOrder(tx, order, { type: 'flagClaim', claim: waiting }, SYSTEM);
  }
}
