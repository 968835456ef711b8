import { standingOf, writeOffRecovered } from './balance';
import type { Occasion, StateChanges } from './commands/define-command';
import { changesOfStatus } from './commands/status-changes';
import { type Move, withMoves } from './ledger';
import { isLostSale, type OrderState } from './order';
import { type OrderCommand, ruleOf } from './order-commands';
import type { Actor } from './permissions';
import type { StoredOrder } from './stored-order';

export function movesOf(order: OrderState, command: OrderCommand, occasion: Occasion): Move[] {
  const { moves, change } = ruleOf(command.type);
  const own = (moves?.(order, command, occasion) ?? []).filter(({ amount }) => amount > 0);
  if (order.writtenOff === 0) return own;

  const after = { ...order, ...change?.(order, command, occasion), ...withMoves(order, own) };
  const amount = writeOffRecovered(order, after);
  if (amount === 0) return own;
  return [...own, { kind: 'correction', amount, from: 'written-off', to: 'customer' }];
}

/** What a permitted command changes. The server stores it, and an offline board displays it. */
export function changesOf(
  order: OrderState,
  command: OrderCommand,
  occasion: Occasion,
): StateChanges {
  const { to, change } = ruleOf(command.type);
  const moves = movesOf(order, command, occasion);
  const changes = {
    ...(to && changesOfStatus(order, to, occasion.at)),
    ...(to && isLostSale(to) && order.claim && { claim: null, hasLooseClaim: true }),
    ...change?.(order, command, occasion),
    ...(moves.length > 0 && withMoves(order, moves)),
  };
  return { ...changes, ...standingOf({ ...order, ...changes }) };
}

/** A command that has been carried out, for whatever must follow it. */
export interface OrderChange {
  before: StoredOrder;
  after: StoredOrder;
  command: OrderCommand;
  actor: Actor;
  moves: Move[];
}
