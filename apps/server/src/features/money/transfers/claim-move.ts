import type { Move } from '@food-delivery/domain';
import type { Db } from '../../../infra/db/database';
import { findArrival } from '../ledger/movement-store';
import type { ClaimRow } from './claim-store';

/** Money of this transfer that reaches the restaurant's account, or leaves it if below zero. */
export function transferMove(
  { id, account, reference }: ClaimRow,
  kind: Move['kind'],
  amount: number,
): Move {
  const [from, to] =
    amount > 0 ? (['customer', 'account'] as const) : (['account', 'customer'] as const);
  return { kind, from, to, amount: Math.abs(amount), paymentId: id, account, reference };
}

/** The same for a transfer that is in the ledger already. It counts as its arrival did. */
export async function claimMove(db: Db, claim: ClaimRow, kind: Move['kind'], amount: number) {
  const arrival = await findArrival(db, claim.orderId, claim.id);
  return { ...transferMove(claim, kind, amount), isExtra: arrival?.isExtra };
}
