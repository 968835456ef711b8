import { problem } from '@food-delivery/contract';
import {
  type Actor,
  canCommand,
  type OrderCommand,
  type StoredOrder,
  SYSTEM,
} from '@food-delivery/domain';
import type { Tx } from '../../../infra/transaction';
import { commandOrder } from '../../orders';
import { claimMove } from './claim-move';
import { hasLooseClaim, moveClaims } from './claim-store';
import { examineClaim, refreshWaitingClaims } from './repeats';

type Carried = NonNullable<Awaited<ReturnType<typeof examineClaim>>['carried']>;

/** Staff have found the transfer. If it paid for a cancelled order first, it leaves that one. */
export async function confirmClaim(
  tx: Tx,
  order: StoredOrder,
  actor: Actor,
  input: Omit<OrderCommand<'confirmClaim'>, 'type'>,
): Promise<StoredOrder> {
  const command = { ...input, type: 'confirmClaim' } as const;
  if (order.claim?.id !== input.claimId || !canCommand(order, 'confirmClaim', actor))
    return commandOrder(tx, order, command, actor);

  const { waiting, carried } = await examineClaim(tx.db, order, input.claimId);
  if (order.claim.carriedFrom !== null && !carried) throw problem('order-changed');
  const amount = input.amount ?? waiting.amount;
  const isCarried = carried?.isInLedger === true;
  // What arrived was confirmed once already, and only the owner can correct that.
  if (isCarried && amount !== waiting.amount) throw problem('transfer-confirmed');

  if (carried) await carryAway(tx, carried);
  const after = await commandOrder(tx, order, { ...command, amount, isCarried }, actor);
  await refreshWaitingClaims(tx, order, [waiting.reference]);
  return after;
}

async function carryAway(tx: Tx, { order, claim, amount, isInLedger }: Carried): Promise<void> {
  await moveClaims(tx.db, { id: claim.id }, 'carry');
  const moves = isInLedger ? [await claimMove(tx.db, claim, 'carry', -amount)] : [];
  const outcome = { moves, hasLooseClaim: await hasLooseClaim(tx.db, order.id) };
  await commandOrder(tx, order, { ...outcome, type: 'carryClaim' }, SYSTEM);
}
