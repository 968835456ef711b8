import { amountIn, type Move, moving, type StoredOrder, takeFrom } from '@food-delivery/domain';
import type { Db } from '../../../infra/db/database';
import { listMoves, type NewMovement } from './movement-store';
import { collectorsOf, sharesIn } from './shares';

/**
 * Reverses cash that was recorded and never taken. If its holder has handed over since, that lifts
 * the hand-over's shortfall, and what they paid in beyond it is owed back to them.
 */
export async function takeBackCash(db: Db, order: StoredOrder, move: Move): Promise<NewMovement[]> {
  const moves = await listMoves(db, { orderId: order.id });
  const shares =
    move.holderId === undefined
      ? takeFrom(collectorsOf(order, moves), move.amount)
      : [{ orderId: order.id, holderId: move.holderId, amount: move.amount }];

  const movements: NewMovement[] = [];
  for (const share of shares) {
    const { holderId, orderId } = share;
    const own = moves.filter((each) => each.holderId === holderId);
    const missing = share.amount - Math.max(0, amountIn('pocket', own));
    const handoverId = own.findLast((each) => each.handoverId)?.handoverId;
    const collections = own.filter(({ kind }) => kind === 'collection').reverse();
    for (const { amount, countsAt } of takeFrom(collections, share.amount))
      movements.push({ ...move, ...share, amount, countsAt });
    if (!handoverId) continue;
    const lifted = await liftShortfall(db, handoverId, { orderId, amount: missing });
    movements.push(...lifted.map((each) => ({ ...each, holderId, handoverId })));
  }
  return movements;
}

/** The shortfall may have been put down to another order, which what was received then covers. */
async function liftShortfall(
  db: Db,
  handoverId: string,
  { orderId, amount }: { orderId: string; amount: number },
) {
  const moves = await listMoves(db, { handoverId });
  const isOwn = (share: { orderId: string }) => share.orderId === orderId;
  const short = (['short', 'written-off'] as const).flatMap((place) =>
    sharesIn(place, moves)
      .sort((a, b) => Number(isOwn(b)) - Number(isOwn(a)))
      .map((share) => ({ ...share, place })),
  );
  const corrections = takeFrom(short, amount).flatMap((share) =>
    isOwn(share)
      ? moving([share], 'correction', share.place, 'pocket')
      : [
          ...moving([share], 'correction', share.place, 'till'),
          ...moving([{ ...share, orderId }], 'correction', 'till', 'pocket'),
        ],
  );
  return corrections.map((move) => ({ ...move, countsAt: moves[0]?.countsAt }));
}
