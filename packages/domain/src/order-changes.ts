import type { Occasion, StateChanges } from './commands/define-command';
import {
  awaitsPayment,
  becomesRefundable,
  isActive,
  isLostSale,
  type OrderState,
  type OrderStatus,
} from './order';
import { type OrderCommand, ruleOf } from './order-commands';
import type { Actor } from './permissions';
import type { StoredOrder } from './stored-order';

/** What a permitted command changes. The server stores it, and an offline board displays it. */
export function changesOf(
  order: OrderState,
  command: OrderCommand,
  occasion: Occasion,
): StateChanges {
  const { to, change } = ruleOf(command.type);
  const changes = {
    ...(to && changesOfStatus(order, to, occasion.at)),
    ...change?.(order, command, occasion),
  };
  return { ...changes, ...changesOfMoney(order, { ...order, ...changes }) };
}

function changesOfStatus({ timeline }: OrderState, status: OrderStatus, at: string): StateChanges {
  // Ready may follow Accepted directly, and the food was prepared all the same.
  const skipped = status === 'ready' && { preparing: at };
  return {
    status,
    timeline: { ...skipped, ...timeline, [status]: at },
    expiresAt: null,
    closedAt: isActive(status) ? null : at,
  };
}

function changesOfMoney(before: OrderState, after: OrderState): StateChanges {
  const isUnconfirmed = before.claim !== null && after.paidOnline === 0 && !awaitsPayment(after);
  return {
    ...(awaitsPayment(before) &&
      isLostSale(after.status) && { paymentStatus: 'failed', claim: null }),
    ...((isUnconfirmed || becomesRefundable(before, after)) && { refundStatus: 'due' }),
  };
}

/** A command that has been carried out, for whatever must follow it. */
export interface OrderChange {
  before: StoredOrder;
  after: StoredOrder;
  command: OrderCommand;
  actor: Actor;
}
