import { isActive, isLostSale, type OrderState, type OrderStatus, stageOf } from './order';
import { ORDER_RULES, type OrderCommand } from './order-commands';
import type { Actor } from './permissions';

type Changes = Partial<OrderState>;

/** What a permitted command changes. The server stores it, and an offline board displays it. */
export function changesOf(
  order: OrderState & { total: number },
  command: OrderCommand,
  actor: Actor,
  now: Date,
): Changes {
  const at = now.toISOString();
  const { to } = ORDER_RULES[command.type];
  return {
    ...(to && changesOfStatus(order, to, at)),
    ...(to && isLostSale(to) && changesOfLostSale(order)),
    ...changesOfCommand(order, command, actor, at),
  };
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

function changesOfLostSale(order: OrderState & { total: number }): Changes {
  if (stageOf(order) === 'unpaid') return { paymentStatus: 'failed' };
  return order.paymentStatus === 'paid' && order.total > 0 ? { refundStatus: 'due' } : {};
}

function changesOfCommand(
  order: OrderState,
  command: OrderCommand,
  actor: Actor,
  at: string,
): Changes {
  switch (command.type) {
    case 'accept':
      return { prepMinutes: command.prepMinutes };
    case 'reject':
      return { rejectReason: command.reason };
    case 'cancel':
      return { cancelReason: 'customer' };
    case 'expire':
      return { cancelReason: stageOf(order) === 'unpaid' ? 'unpaid' : 'unanswered' };
    case 'prepare':
    case 'ready':
      return {};
    case 'dispatch': {
      const isClaim = order.riderId === null && actor.roles.includes('rider');
      return isClaim ? { riderId: actor.id, riderName: actor.name } : {};
    }
    case 'deliver':
      return order.paymentMethod === 'cod' ? { paymentStatus: 'collected' } : {};
    case 'assign':
      return { riderId: command.riderId, riderName: command.riderName };
    case 'unassign':
      return { riderId: null, riderName: '' };
    case 'recordReceipt':
      return { receiptIssued: command.receiptIssued, receiptNumber: command.receiptNumber };
    case 'switchToCash':
      return { paymentMethod: 'cod', ...submission(at, command.expiresAt) };
    case 'confirmPayment':
      return { paymentStatus: 'paid', ...submission(at, command.expiresAt) };
    case 'failPayment':
      return { lastPaymentFailed: true };
    case 'oweRefund':
      return { refundStatus: 'due' };
    case 'completeRefund':
      // Stray money returned on an order that goes ahead leaves that order's own payment alone.
      return {
        refundStatus: 'done',
        ...(isLostSale(order.status) && { paymentStatus: 'refunded' }),
      };
  }
}

/** The restaurant's clock starts when it can first see the order. */
function submission(submittedAt: string, expiresAt: string): Changes {
  return { submittedAt, expiresAt, lastPaymentFailed: false };
}
