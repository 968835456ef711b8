import { type Centavos, sumOf } from './money';
import { earnsNothing, isLostSale, type OrderState } from './order';

/** Cash that a rider has reported and the kitchen has yet to confirm. It pays nothing so far. */
export const reportedCash = ({ roadReports }: Pick<OrderState, 'roadReports'>): Centavos =>
  sumOf(roadReports.map(({ cash }) => cash));

export const confirmedCash = (order: OrderState): Centavos => order.paidCash - reportedCash(order);

const isBillDue = ({ status, voidedAt }: OrderState) => !isLostSale(status) && voidedAt === null;

/** Of an order that is no sale, what the restaurant keeps, or holds until the owner decides. */
export function keptOf(order: OrderState): Centavos {
  if (isBillDue(order)) return 0;
  const { paidOnline, paidExtra, refunded, moneyOutcome, hasStrayCash } = order;
  const isCashKept = moneyOutcome === 'kept' || (hasStrayCash && moneyOutcome === null);
  const cash = confirmedCash(order);
  const wanted = (earnsNothing(order) ? order.withheld : paidOnline) + (isCashKept ? cash : 0);
  // What was paid beyond the bill stays the customer's, whatever becomes of the order.
  return Math.max(0, Math.min(wanted, order.total, paidOnline + paidExtra + cash - refunded));
}

/**
 * What the customer still owes, and what must go back to them. Both can be so at once, as when a
 * provider's late payment is on its way back while the order waits for its cash.
 */
export function duesOf(order: OrderState): { due: Centavos; refundDue: Centavos } {
  const owed = isBillDue(order) ? order.total - order.writtenOff : keptOf(order);
  const unpaid = owed - order.paidOnline - confirmedCash(order);
  const surplus = Math.max(0, -unpaid) + order.paidExtra - order.refunded;
  return {
    due: isBillDue(order) ? Math.max(0, unpaid) + Math.max(0, -surplus) : 0,
    refundDue: Math.max(0, surplus),
  };
}

/** What is to be collected with the food, or was left unpaid when it was handed over. */
export const cashDue = (order: OrderState): Centavos => duesOf(order).due;

/** What a rider who left with the food was to collect, whatever has happened since. */
export const cashAtDoor = ({ total, paidOnline }: OrderState): Centavos =>
  Math.max(0, total - paidOnline);

export const refundDue = (order: OrderState): Centavos => duesOf(order).refundDue;

/** What money that turns up can still pay for: a sale's debt counts though it was written off. */
export const stillPayable = (order: OrderState): Centavos =>
  cashDue(order) + (isBillDue(order) ? order.writtenOff : 0);

/** How much of a write-off a change proves needless, by paying for what had been given up. */
export function writeOffRecovered(before: OrderState, after: OrderState): Centavos {
  if (!isBillDue(after)) return 0;
  const paid = (order: OrderState) => order.paidOnline + confirmedCash(order);
  const surplus = refundDue(after) - refundDue(before);
  return Math.max(0, Math.min(before.writtenOff, paid(after) - paid(before), surplus));
}

/** The change to bring, if the customer has said what they will pay with. */
export function changeDue(order: OrderState & { changeFor: Centavos | null }): Centavos | null {
  return order.changeFor === null ? null : Math.max(0, order.changeFor - cashDue(order));
}

/** How a sale's total was paid. The three parts add up to it. */
export function splitOf({
  total,
  paidOnline,
  balance,
  writtenOff,
}: Pick<OrderState, 'total' | 'paidOnline' | 'balance' | 'writtenOff'>) {
  const unpaid = Math.min(total, Math.max(0, balance) + writtenOff);
  const online = Math.min(paidOnline, total - unpaid);
  return { online, cash: total - unpaid - online, unpaid };
}

function paymentStatusOf(order: OrderState, isRefunded: boolean): OrderState['paymentStatus'] {
  const { status, paidOnline, paidExtra, submittedAt, claimedAt } = order;
  if (isRefunded && earnsNothing(order) && paidOnline + paidExtra > 0) return 'refunded';
  if (order.paymentMethod === 'cod') return status === 'delivered' ? 'collected' : 'pending';
  const wasFree = submittedAt !== null && claimedAt === null;
  if (paidOnline > 0 || wasFree) return 'paid';
  return isLostSale(status) ? 'failed' : 'pending';
}

export type Standing = Pick<OrderState, 'balance' | 'paymentStatus' | 'refundStatus'>;

/** The fields that follow from the rest. They are worked out after every command, and never set. */
export function standingOf(order: OrderState): Standing {
  const dues = duesOf(order);
  const isOwed = dues.refundDue > 0 || order.hasLooseClaim;
  const isRefunded = !isOwed && order.refunded > 0;
  return {
    balance: dues.due - dues.refundDue,
    paymentStatus: paymentStatusOf(order, isRefunded),
    refundStatus: isOwed ? 'due' : isRefunded ? 'done' : null,
  };
}
