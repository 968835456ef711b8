import { randomUUID } from 'node:crypto';
import { problem } from '@food-delivery/contract';
import {
  type Actor,
  changesOf,
  localDateAt,
  movesOf,
  newOrderState,
  type NewOrderTerms,
  type OrderCommand,
  type OrderLine,
  type OrderState,
  refusalOf,
  type StoredOrder,
  withLineIds,
} from '@food-delivery/domain';
import { secondsAfter } from '../../infra/clock';
import type { Tx } from '../../infra/transaction';
import { takeOrderNumber } from './order-number-store';
import { stepsOf } from './order-steps';
import { insertEvents, insertOrder, updateOrder } from './order-store';

type NewOrder = Omit<
  StoredOrder,
  keyof OrderState | 'id' | 'lines' | 'number' | 'version' | 'placedAt' | 'updatedAt'
> &
  NewOrderTerms & { lines: OrderLine[] };

/** The deadline of an order that starts waiting now, for payment or for the restaurant. */
function deadlineFrom({ now, config }: Tx): string {
  return secondsAfter(now, config.ACCEPT_TIMEOUT_SECONDS).toISOString();
}

export async function createOrder(tx: Tx, draft: NewOrder, timezone: string): Promise<StoredOrder> {
  const now = tx.now.toISOString();
  const state = newOrderState(draft, { now, expiresAt: deadlineFrom(tx) });
  const day = localDateAt(tx.now, timezone);
  const number = await takeOrderNumber(tx.db, { restaurantId: draft.restaurantId, day });
  const order = {
    ...draft,
    ...state,
    lines: withLineIds(draft.lines),
    id: randomUUID(),
    number,
    version: 1,
    placedAt: now,
    updatedAt: now,
  };

  insertOrder(tx.db, order);
  insertEvents(tx.db, order, order.customerId, [{ type: 'place', status: 'placed', version: 1 }]);
  for (const follow of tx.followers.orderPlaced) await follow(tx, order);
  return order;
}

/**
 * The one writer: every change to an order comes through here, with the order's row locked.
 * It checks the state table, stores the change, logs it and sets off what follows from it.
 */
export async function commandOrder(
  tx: Tx,
  before: StoredOrder,
  command: OrderCommand,
  actor: Actor,
): Promise<StoredOrder> {
  // The step before may have begun later and got the lock first, or come from a clock that is ahead.
  const at = new Date(Math.max(tx.now.getTime(), Date.parse(before.updatedAt))).toISOString();
  const occasion = { actor, at, deadline: deadlineFrom(tx) };
  const refusal = refusalOf(before, command, occasion);
  if (refusal) throw problem(refusal);

  const changes = changesOf(before, command, occasion);
  const steps = stepsOf(before, { ...before, ...changes }, command);
  const stamp = { version: before.version + steps.length, updatedAt: at };
  const after = { ...before, ...changes, ...stamp };

  updateOrder(tx.db, { id: before.id, ...changes, ...stamp });
  insertEvents(tx.db, after, actor.id, steps);
  const change = { before, after, command, actor, moves: movesOf(before, command, occasion) };
  for (const follow of tx.followers.orderChanged) await follow(tx, change);
  return after;
}
