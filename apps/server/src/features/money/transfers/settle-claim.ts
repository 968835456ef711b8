import {
  assertAsSeen,
  type Claim,
  problem,
  type RefundRecord,
  refundTarget,
} from '@food-delivery/contract';
import { type ClaimEvent, claimRule, refundStatusOf } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Caller } from '../../../infra/http/routes';
import type { Tx } from '../../../infra/transaction';
import { sendNotice } from '../../notifications';
import { commandOrder, lockOrder, partyTo } from '../../orders';
import { openRefunds } from '../payments/open-refunds';
import { movePayment } from '../payments/payment-store';
import { closeRefund, withdrawRefund } from '../payments/refund-store';
import { findClaim, listClaims, moveClaims } from './claim-store';

interface ClaimKey {
  restaurantId: string;
  id: string;
}

/** The owner's last word on a claim: its refund, or null if no money arrived. */
export async function settleClaim(
  tx: Tx,
  key: ClaimKey,
  owner: Caller,
  refund: RefundRecord | null,
): Promise<Claim> {
  const { db } = tx;
  const order = found(await lockOrder(db, found(await findClaim(db, key)).orderId));
  const { id } = key;
  // Read again under the order's lock, which a customer's correction takes too.
  assertAsSeen(refundTarget, found(await findClaim(db, key)), { seen: refund?.seen });
  const refundReference = refund?.refundReference ?? null;
  const event = refundReference === null ? 'recordNoMoney' : 'recordRefund';

  const [settled] = await moveClaims(db, { id }, event, { refundReference: refundReference ?? '' });
  if (!settled) return repeatOf(found(await findClaim(db, key)), event, refundReference ?? '');

  if (refundReference === null) {
    await movePayment(db, id, { from: ['pending', 'paid'], to: 'failed' });
    await withdrawRefund(db, id);
  } else {
    await movePayment(db, id, { from: ['pending', 'failed'], to: 'paid' });
    await openRefunds(tx, { id });
    await closeRefund(db, id, tx.now);
    if (order.customerId) sendNotice(tx, { userId: order.customerId }, 'refund-sent', order);
  }

  const refundStatus = refundStatusOf((await listClaims(db, order.id)).map(({ status }) => status));
  await commandOrder(tx, order, { type: 'settleClaim', refundStatus }, partyTo(order, owner));
  return settled;
}

/** Saying the same again is harmless, since a reply can be lost. Saying something else is not. */
function repeatOf(claim: Claim, event: ClaimEvent, refundReference: string): Claim {
  if (claim.status === claimRule(event).to && claim.refundReference === refundReference)
    return claim;
  throw problem('order-conflict');
}
