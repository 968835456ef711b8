import type { Order } from '@food-delivery/contract';
import { becomesRefundable, type ClaimEvent, type OrderCommand } from '@food-delivery/domain';
import type { Tx } from '../../../infra/transaction';
import { moveClaims } from './claim-store';

function eventOf({ type }: OrderCommand): ClaimEvent {
  if (type === 'confirmClaim') return 'confirm';
  if (type === 'refuseClaim') return 'refuse';
  return type === 'expire' ? 'timeOut' : 'overtake';
}

/** Keeps an order's claims in step with the order, so that none is left with nobody to look at it. */
export async function followClaims(
  { db }: Tx,
  before: Order,
  after: Order,
  command: OrderCommand,
): Promise<void> {
  if (before.claim && !after.claim) await moveClaims(db, { id: before.claim.id }, eventOf(command));
  if (after.claimedAt && becomesRefundable(before, after))
    await moveClaims(db, { orderId: after.id }, 'loseSale');
}
