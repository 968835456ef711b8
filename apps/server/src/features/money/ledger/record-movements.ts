import { topics } from '@food-delivery/contract';
import { type Move, type OrderChange, type StoredOrder, touches } from '@food-delivery/domain';
import type { Db } from '../../../infra/db/database';
import { publish, touch, type Tx } from '../../../infra/transaction';
import {
  findArrivalTime,
  insertMovements,
  listMoves,
  lockCashOf,
  type NewMovement,
} from './movement-store';
import { takeBackCash } from './take-back-cash';

/** Adds movements to a restaurant's ledger, and tells the screens of all whom they concern. */
export function recordMovements(
  tx: Tx,
  { restaurantId, recordedBy }: { restaurantId: string; recordedBy: string | null },
  movements: NewMovement[],
): void {
  insertMovements(tx.db, { restaurantId, recordedBy, at: tx.now.toISOString() }, movements);
  touch(tx, restaurantId, 'money');
  for (const holderId of new Set(movements.flatMap((move) => move.holderId ?? [])))
    publish(tx, topics.user(holderId), { type: 'money' });
}

const leavesPocket = ({ from }: Move) => from === 'pocket';

/** Writes what a command moved, in that command's own transaction. */
export async function followMoves(tx: Tx, { before, after, actor, moves }: OrderChange) {
  if (moves.length === 0) return;
  const { restaurantId } = after;
  if (moves.some(leavesPocket)) await lockCashOf(tx.db, restaurantId);
  for (const move of moves)
    recordMovements(
      tx,
      { restaurantId, recordedBy: actor.id },
      await movementsOf(tx.db, before, move),
    );
}

async function movementsOf(db: Db, order: StoredOrder, move: Move): Promise<NewMovement[]> {
  const { id: orderId, paymentProvider } = order;
  const isCorrection = move.kind === 'correction';
  if (isCorrection && move.from === 'written-off') {
    const writeOff = (await listMoves(db, { orderId })).findLast(
      ({ kind, from }) => kind === 'write-off' && from === 'customer',
    );
    return [{ ...move, orderId, countsAt: writeOff?.countsAt }];
  }
  if (!touches(move, 'account'))
    return isCorrection ? takeBackCash(db, order, move) : [{ ...move, orderId }];

  // Money that is sent with no payment behind it is a refund by the owner's own hand.
  const provider = move.paymentId ? paymentProvider : 'transfer';
  const countsAt = isCorrection ? await findArrivalTime(db, { ...move, orderId }) : undefined;
  return [{ ...move, orderId, provider, countsAt }];
}
