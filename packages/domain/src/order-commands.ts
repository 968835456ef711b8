import {
  ORDER_STATUSES,
  type OrderStage,
  type OrderState,
  type OrderStatus,
  stageOf,
} from './order';
import type { Actor, ActorRole } from './permissions';

interface Rule {
  from: readonly OrderStage[];
  /** Left out where the command changes something other than the status. */
  to?: OrderStatus;
  by: ActorRole;
}

const IN_HAND = ['accepted', 'preparing', 'ready', 'out'] as const;

/** The state table. It drives the server's checks, the board's buttons and the offline display. */
export const ORDER_RULES: Record<OrderCommandType, Rule> = {
  accept: { from: ['placed'], to: 'accepted', by: 'staff' },
  reject: { from: ['placed'], to: 'rejected', by: 'staff' },
  cancel: { from: ['unpaid', 'placed'], to: 'cancelled', by: 'customer' },
  expire: { from: ['unpaid', 'placed'], to: 'cancelled', by: 'system' },
  prepare: { from: ['accepted'], to: 'preparing', by: 'staff' },
  ready: { from: ['accepted', 'preparing'], to: 'ready', by: 'staff' },
  dispatch: { from: ['ready'], to: 'out', by: 'staff' },
  deliver: { from: ['out'], to: 'delivered', by: 'staff' },

  assign: { from: IN_HAND, by: 'staff' },
  unassign: { from: IN_HAND, by: 'system' },
  recordReceipt: { from: [...IN_HAND, 'delivered'], by: 'staff' },

  switchToCash: { from: ['unpaid'], by: 'customer' },
  confirmPayment: { from: ['unpaid'], by: 'system' },
  failPayment: { from: ['unpaid'], by: 'system' },
  oweRefund: { from: ORDER_STATUSES, by: 'system' },
  completeRefund: { from: ORDER_STATUSES, by: 'system' },
};

export type OrderCommand =
  | { type: 'accept'; prepMinutes: number }
  | { type: 'reject'; reason: string }
  | { type: 'assign'; riderId: string; riderName: string }
  | { type: 'recordReceipt'; receiptIssued: boolean; receiptNumber: string }
  | { type: 'switchToCash' | 'confirmPayment'; expiresAt: string }
  | { type: 'cancel' | 'expire' | 'prepare' | 'ready' | 'dispatch' | 'deliver' }
  | { type: 'unassign' | 'failPayment' | 'oweRefund' | 'completeRefund' };

export type OrderCommandType = OrderCommand['type'];

type OrderRefusal = 'forbidden' | 'order-conflict' | 'order-expired' | 'rider-taken';

/** Whether to offer a command at all. `refusalOf` has the last word. */
export function canCommand(order: OrderState, type: OrderCommandType, actor: Actor): boolean {
  const { from, by } = ORDER_RULES[type];
  const isRide = type === 'dispatch' || type === 'deliver';
  return (
    actor.roles.includes(by) &&
    from.includes(stageOf(order)) &&
    !(isRide && isAnotherRiders(order, actor))
  );
}

export function refusalOf(
  order: OrderState,
  command: OrderCommand,
  actor: Actor,
  now: Date,
): OrderRefusal | null {
  const { from, by } = ORDER_RULES[command.type];
  if (!actor.roles.includes(by)) return 'forbidden';
  if (!from.includes(stageOf(order))) return 'order-conflict';
  if (!canCommand(order, command.type, actor)) return 'forbidden';

  const isOverdue = order.expiresAt !== null && now >= new Date(order.expiresAt);
  if (command.type === 'accept' && isOverdue) return 'order-expired';
  if (command.type === 'expire' && !isOverdue) return 'order-conflict';

  const isClaim = command.type === 'assign' && command.riderId === actor.id;
  return isClaim && isAnotherRiders(order, actor) ? 'rider-taken' : null;
}

/** The kitchen and the owner act on a rider's behalf; riders leave each other's orders alone. */
function isAnotherRiders({ riderId }: OrderState, { id, roles }: Actor): boolean {
  return roles.includes('rider') && !roles.includes('owner') && riderId !== null && riderId !== id;
}
