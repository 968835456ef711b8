import { totalSaved } from './id-discount';
import { minutesAfter } from './local-time';
import {
  awaitsPayment,
  becomesRefundable,
  earnsNothing,
  isActive,
  isLostSale,
  type OrderState,
  type OrderStatus,
} from './order';
import { ORDER_RULES, type OrderCommand } from './order-commands';
import type { Actor } from './permissions';

type Changes = Partial<OrderState>;

/** What a permitted command changes. The server stores it, and an offline board displays it. */
export function changesOf(
  order: OrderState,
  command: OrderCommand,
  actor: Actor,
  now: Date,
): Changes {
  const at = now.toISOString();
  const { to } = ORDER_RULES[command.type];
  const changes = {
    ...(to && changesOfStatus(order, to, at)),
    ...changesOfCommand(order, command, actor, at),
  };
  return { ...changes, ...changesOfMoney(order, { ...order, ...changes }) };
}

function changesOfStatus({ timeline }: OrderState, status: OrderStatus, at: string): Changes {
  // Ready may follow Accepted directly, and the food was prepared all the same.
  const skipped = status === 'ready' && { preparing: at };
  return {
    status,
    timeline: { ...skipped, ...timeline, [status]: at },
    expiresAt: null,
    closedAt: isActive(status) ? null : at,
  };
}

function changesOfMoney(before: OrderState, after: OrderState): Changes {
  const isUnconfirmed = before.claim !== null && after.paidOnline === 0 && !awaitsPayment(after);
  return {
    ...(awaitsPayment(before) &&
      isLostSale(after.status) && { paymentStatus: 'failed', claim: null }),
    ...((isUnconfirmed || becomesRefundable(before, after)) && { refundStatus: 'due' }),
  };
}

function changesOfCommand(
  order: OrderState,
  command: OrderCommand,
  actor: Actor,
  at: string,
): Changes {
  switch (command.type) {
    case 'accept':
      return {
        prepMinutes: command.prepMinutes,
        readyBy: minutesAfter(at, command.prepMinutes).toISOString(),
      };
    case 'delay': {
      // Five more minutes on an order that is late already are five minutes from now.
      const from = order.readyBy !== null && order.readyBy > at ? order.readyBy : at;
      return {
        readyBy: minutesAfter(from, command.minutes).toISOString(),
        delayMinutes: order.delayMinutes + command.minutes,
      };
    }
    case 'reject':
      return { rejectReason: command.reason };
    case 'cancel':
      return { cancelReason: 'customer' };
    case 'expire':
      return { cancelReason: reasonOfTimeout(order) };
    case 'callOff':
      return { cancelReason: 'restaurant', cancelNote: command.reason };
    case 'failDelivery':
      return {
        cancelReason: 'failed-delivery',
        cancelNote: command.reason,
        ...(order.paidOnline > 0 && { refundDecision: 'undecided' }),
      };
    case 'decideRefund':
      return { refundDecision: command.isRefunded ? 'granted' : 'declined' };
    case 'void':
      return { voidedAt: at, voidReason: command.reason, moneyOutcome: command.money };
    case 'noteStrayCash':
      return { hasStrayCash: true };
    case 'settleStrayCash':
      return { moneyOutcome: command.money };
    case 'prepare':
    case 'ready':
      return {};
    case 'dispatch': {
      const isClaim = order.riderId === null && actor.roles.includes('rider');
      return isClaim ? { riderId: actor.id, riderName: actor.name } : {};
    }
    case 'deliver':
      return order.paymentMethod === 'cod' ? { paymentStatus: 'collected' } : {};
    case 'checkId':
      return changesOfIdCheck(order, command.isShown);
    case 'assign':
      return { riderId: command.riderId, riderName: command.riderName };
    case 'unassign':
      return { riderId: null, riderName: '' };
    case 'recordReceipt':
      return { receiptIssued: command.receiptIssued, receiptNumber: command.receiptNumber };
    case 'switchToCash':
      return { paymentMethod: 'cod', ...submission(at, command.expiresAt) };
    case 'claimPayment':
      return {
        claim: command.claim,
        claimedAt: order.claimedAt ?? at,
        expiresAt: command.expiresAt,
        lastPaymentFailed: false,
      };
    case 'claimLate':
      return { claimedAt: order.claimedAt ?? at, refundStatus: 'due' };
    case 'refuseClaim':
      return { claim: null, expiresAt: command.expiresAt, lastPaymentFailed: true };
    case 'confirmClaim':
    case 'confirmPayment':
      return {
        paymentStatus: 'paid',
        paidOnline: order.total,
        ...submission(at, command.expiresAt),
      };
    case 'failPayment':
      return { lastPaymentFailed: true };
    case 'oweRefund':
      return { refundStatus: 'due' };
    case 'completeRefund':
      return changesOfRefund(order, 'done');
    case 'settleClaim':
      return changesOfRefund(order, command.refundStatus);
  }
}

function reasonOfTimeout(order: OrderState): OrderState['cancelReason'] {
  if (!awaitsPayment(order)) return 'unanswered';
  return order.claim ? 'unconfirmed' : 'unpaid';
}

/** Stray money returned on an order that goes ahead leaves that order's own payment alone. */
function changesOfRefund(order: OrderState, refundStatus: OrderState['refundStatus']): Changes {
  if (!earnsNothing(order) || refundStatus === 'due') return { refundStatus };
  if (refundStatus === 'done') return { refundStatus, paymentStatus: 'refunded' };
  return { refundStatus, ...(order.paymentStatus === 'paid' && { paymentStatus: 'failed' }) };
}

/** It can go either way until the food is handed over: people do find their ID in another bag. */
function changesOfIdCheck({ idDiscount, discount, total }: OrderState, isShown: boolean): Changes {
  if (!idDiscount) return {};
  const granted = isShown ? totalSaved(idDiscount) : 0;
  return {
    idDiscount: { ...idDiscount, check: isShown ? 'confirmed' : 'missing' },
    discount: granted,
    total: total + discount - granted,
  };
}

/** The restaurant's clock starts when it can first see the order. */
function submission(submittedAt: string, expiresAt: string): Changes {
  return { submittedAt, expiresAt, lastPaymentFailed: false, claim: null };
}
