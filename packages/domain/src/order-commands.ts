import { cashDue } from './cash';
import {
  type MoneyOutcome,
  ORDER_STATUSES,
  type OrderStage,
  type OrderState,
  type OrderStatus,
  stageOf,
  type WaitingClaim,
} from './order';
import type { Actor, ActorRole } from './permissions';

interface Rule {
  from: readonly OrderStage[];
  /** Left out where the command changes something other than the status. */
  to?: OrderStatus;
  by: ActorRole;
  /** What must also be true of the order. */
  when?: (order: OrderState) => boolean;
  /** A step on the road, which one rider does not take for another. */
  isRide?: true;
}

const AWAITING_PAYMENT = ['unpaid', 'claimed'] as const;
const EVERY_STAGE = [...AWAITING_PAYMENT, ...ORDER_STATUSES];
const COOKING = ['accepted', 'preparing'] as const;
const IN_HAND = [...COOKING, 'ready', 'out'] as const;

/** The state table. It drives the server's checks, the board's buttons and the offline display. */
export const ORDER_RULES: Record<OrderCommandType, Rule> = {
  accept: { from: ['placed'], to: 'accepted', by: 'staff' },
  reject: { from: ['placed'], to: 'rejected', by: 'staff' },
  cancel: { from: [...AWAITING_PAYMENT, 'placed'], to: 'cancelled', by: 'customer' },
  expire: { from: [...AWAITING_PAYMENT, 'placed'], to: 'cancelled', by: 'system' },
  prepare: { from: ['accepted'], to: 'preparing', by: 'staff' },
  ready: { from: COOKING, to: 'ready', by: 'staff' },
  dispatch: { from: ['ready'], to: 'out', by: 'staff', isRide: true },
  deliver: {
    from: ['out'],
    to: 'delivered',
    by: 'staff',
    isRide: true,
    when: (order) => !awaitsIdCheck(order),
  },
  callOff: { from: IN_HAND, to: 'cancelled', by: 'staff' },
  failDelivery: { from: ['out'], to: 'cancelled', by: 'staff', isRide: true },

  delay: { from: COOKING, by: 'staff' },
  assign: { from: IN_HAND, by: 'staff' },
  unassign: { from: IN_HAND, by: 'system' },
  checkId: {
    from: ['out'],
    by: 'staff',
    isRide: true,
    when: ({ idDiscount }) => idDiscount !== null,
  },
  recordReceipt: { from: [...IN_HAND, 'delivered'], by: 'staff' },
  void: { from: ['delivered'], by: 'owner', when: ({ voidedAt }) => voidedAt === null },

  switchToCash: { from: AWAITING_PAYMENT, by: 'customer' },
  claimPayment: { from: ['unpaid'], by: 'customer' },
  claimLate: { from: ORDER_STATUSES, by: 'customer' },
  confirmClaim: { from: ['claimed'], by: 'staff' },
  refuseClaim: { from: ['claimed'], by: 'staff' },
  settleClaim: { from: EVERY_STAGE, by: 'owner' },
  confirmPayment: { from: ['unpaid'], by: 'system' },
  failPayment: { from: ['unpaid'], by: 'system' },
  decideRefund: {
    from: ['cancelled'],
    by: 'owner',
    when: ({ refundDecision }) => refundDecision === 'undecided',
  },
  oweRefund: { from: EVERY_STAGE, by: 'system' },
  completeRefund: { from: EVERY_STAGE, by: 'system' },
  noteStrayCash: {
    from: ['cancelled'],
    by: 'staff',
    when: (order) => order.readyBy !== null && cashDue(order) > 0 && !order.hasStrayCash,
  },
  settleStrayCash: {
    from: ['cancelled'],
    by: 'owner',
    when: ({ hasStrayCash, moneyOutcome }) => hasStrayCash && moneyOutcome === null,
  },
};

/** What staff, riders and the owner can do to an order. */
export type StaffCommand =
  | { type: 'accept'; prepMinutes: number }
  | { type: 'reject' | 'callOff' | 'failDelivery'; reason: string }
  | { type: 'checkId'; isShown: boolean }
  | { type: 'confirmClaim' | 'refuseClaim'; claimId: string; expiresAt: string }
  | { type: 'delay'; minutes: number }
  | { type: 'assign'; riderId: string; riderName: string }
  | { type: 'recordReceipt'; receiptIssued: boolean; receiptNumber: string }
  | { type: 'void'; reason: string; money: MoneyOutcome }
  | { type: 'settleStrayCash'; money: MoneyOutcome }
  | { type: 'decideRefund'; isRefunded: boolean }
  | { type: 'prepare' | 'ready' | 'dispatch' | 'deliver' };

export type OrderCommand =
  | StaffCommand
  | { type: 'switchToCash' | 'confirmPayment'; expiresAt: string }
  | { type: 'claimPayment'; claim: WaitingClaim; expiresAt: string }
  | { type: 'settleClaim'; refundStatus: OrderState['refundStatus'] }
  | { type: 'claimLate' | 'cancel' | 'expire' | 'unassign' | 'noteStrayCash' }
  | { type: 'failPayment' | 'oweRefund' | 'completeRefund' };

export type OrderCommandType = OrderCommand['type'];

type OrderRefusal =
  'forbidden' | 'order-conflict' | 'order-expired' | 'rider-taken' | 'id-unchecked';

export const awaitsIdCheck = ({ idDiscount }: OrderState) => idDiscount?.check === 'pending';

function refusalByTable(
  order: OrderState,
  type: OrderCommandType,
  actor: Actor,
): OrderRefusal | null {
  const { from, by, when, isRide } = ORDER_RULES[type];
  if (!actor.roles.includes(by)) return 'forbidden';
  if (!from.includes(stageOf(order)) || when?.(order) === false) return 'order-conflict';
  return isRide && isAnotherRiders(order, actor) ? 'forbidden' : null;
}

/** Whether to offer a command at all. `refusalOf` has the last word. */
export function canCommand(order: OrderState, type: OrderCommandType, actor: Actor): boolean {
  return refusalByTable(order, type, actor) === null;
}

export function refusalOf(
  order: OrderState,
  command: OrderCommand,
  actor: Actor,
  now: Date,
): OrderRefusal | null {
  const refusal = refusalByTable(order, command.type, actor);
  if (
    refusal === 'order-conflict' &&
    command.type === 'deliver' &&
    canCommand(order, 'checkId', actor)
  )
    return 'id-unchecked';
  if (refusal) return refusal;

  const isOverdue = order.expiresAt !== null && now >= new Date(order.expiresAt);
  if ('claimId' in command && command.claimId !== order.claim?.id) return 'order-conflict';
  if ((command.type === 'accept' || 'claimId' in command) && isOverdue) return 'order-expired';
  if (command.type === 'expire' && !isOverdue) return 'order-conflict';
  if (command.type === 'void' && !moneyOutcomesOf(order).includes(command.money))
    return 'order-conflict';

  const isClaim = command.type === 'assign' && command.riderId === actor.id;
  return isClaim && isAnotherRiders(order, actor) ? 'rider-taken' : null;
}

/** A payment that is on record as received was taken, whatever happened at the door. */
export function moneyOutcomesOf({ paidOnline }: OrderState): MoneyOutcome[] {
  return paidOnline > 0 ? ['returned', 'kept'] : ['never-taken', 'returned', 'kept'];
}

/** The kitchen and the owner act on a rider's behalf; riders leave each other's orders alone. */
function isAnotherRiders({ riderId }: OrderState, { id, roles }: Actor): boolean {
  return roles.includes('rider') && !roles.includes('owner') && riderId !== null && riderId !== id;
}
