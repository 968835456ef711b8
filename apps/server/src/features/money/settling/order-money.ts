import type { FlaggedClaim, OrderMoney } from '@food-delivery/contract';
import { duesOf, keptOf, type StoredOrder, touches } from '@food-delivery/domain';
import type { Db } from '../../../infra/db/database';
import { type ListedMovement, listMovementsOf } from '../ledger/movement-list-store';
import { listFlaggedClaims } from '../transfers/claim-list-store';
import { refundByHand } from './automatic-refunds';

function moneyOf(
  order: StoredOrder,
  movements: ListedMovement[],
  claims: FlaggedClaim[],
): OrderMoney {
  const collectors = movements.flatMap(({ kind, to, holderId, holderName }) =>
    kind === 'collection' && to === 'pocket' && holderId
      ? [[holderId, holderName ?? ''] as const]
      : [],
  );
  const latest = claims.findLast(({ status }) => status !== 'refunded') ?? claims.at(-1);
  return {
    ...duesOf(order),
    movements,
    claims,
    refundByHand: refundByHand(order, movements),
    kept: keptOf(order),
    refundAccount: latest?.refundAccount ?? null,
    collectors: [...new Map(collectors)].map(([userId, name]) => ({ userId, name })),
  };
}

/** Reads the money of several orders at once, and gives a function from each order to its own. */
export async function readMoneyOf(db: Db, orders: StoredOrder[]) {
  const ids = orders.map(({ id }) => id);
  const [movements, claims] = await Promise.all([
    listMovementsOf(db, ids),
    listFlaggedClaims(db, ids),
  ]);
  return (order: StoredOrder) => {
    const isOwn = ({ orderId }: { orderId: string }) => orderId === order.id;
    return moneyOf(order, movements.filter(isOwn), claims.filter(isOwn));
  };
}

export const readOrderMoney = async (db: Db, order: StoredOrder) =>
  (await readMoneyOf(db, [order]))(order);

/** Without what happened inside the restaurant, or on anyone else's order. */
export function asCustomerSees(money: OrderMoney): OrderMoney {
  const unnamed = { holderName: null, recordedBy: null, isRepeated: false };
  return {
    ...money,
    movements: money.movements
      .filter((movement) => touches(movement, 'customer'))
      .map((movement) => ({ ...movement, ...unnamed })),
    claims: money.claims.map((claim) => ({ ...claim, isRepeated: false, repeats: [] })),
    collectors: [],
  };
}
