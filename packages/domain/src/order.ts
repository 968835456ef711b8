export const ACTIVE_STATUSES = ['placed', 'accepted', 'preparing', 'ready', 'out'] as const;
export const ORDER_STATUSES = [...ACTIVE_STATUSES, 'delivered', 'rejected', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const PAYMENT_METHODS = ['cod', 'online'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_STATUSES = ['pending', 'paid', 'failed', 'refunded', 'collected'] as const;
export const REFUND_STATUSES = ['due', 'done'] as const;

/** Who cancelled and why: the customer did, or the server did when a deadline passed. */
export const CANCEL_REASONS = ['customer', 'unanswered', 'unpaid'] as const;

/** The part of an order that commands read and change. Times are ISO 8601. */
export interface OrderState {
  status: OrderStatus;
  /** When each status was reached. */
  timeline: Partial<Record<OrderStatus, string>>;
  /** When the restaurant could first see the order. Null while it waits for payment. */
  submittedAt: string | null;
  /** When the server cancels the order, unless it is paid or answered first. */
  expiresAt: string | null;
  closedAt: string | null;
  paymentMethod: PaymentMethod;
  paymentStatus: (typeof PAYMENT_STATUSES)[number];
  lastPaymentFailed: boolean;
  refundStatus: (typeof REFUND_STATUSES)[number] | null;
  prepMinutes: number | null;
  rejectReason: string;
  cancelReason: (typeof CANCEL_REASONS)[number] | null;
  riderId: string | null;
  riderName: string;
  receiptIssued: boolean;
  receiptNumber: string;
}

/** A status, with `placed` told apart by whether the restaurant can see the order yet. */
export type OrderStage = OrderStatus | 'unpaid';

export function stageOf(order: Pick<OrderState, 'status' | 'submittedAt'>): OrderStage {
  return order.status === 'placed' && order.submittedAt === null ? 'unpaid' : order.status;
}

export function isActive(status: OrderStatus): boolean {
  return ACTIVE_STATUSES.some((active) => active === status);
}

export function isLostSale(status: OrderStatus): boolean {
  return status === 'rejected' || status === 'cancelled';
}

export function lacksReceipt(order: Pick<OrderState, 'status' | 'receiptIssued'>): boolean {
  return order.status === 'delivered' && !order.receiptIssued;
}

export function newOrderState(
  { paymentMethod, total }: { paymentMethod: PaymentMethod; total: number },
  { now, expiresAt }: { now: string; expiresAt: string },
): OrderState {
  const isOnline = paymentMethod === 'online';
  const needsPayment = isOnline && total > 0;
  return {
    status: 'placed',
    timeline: { placed: now },
    submittedAt: needsPayment ? null : now,
    expiresAt,
    closedAt: null,
    paymentMethod,
    paymentStatus: isOnline && !needsPayment ? 'paid' : 'pending',
    lastPaymentFailed: false,
    refundStatus: null,
    prepMinutes: null,
    rejectReason: '',
    cancelReason: null,
    riderId: null,
    riderName: '',
    receiptIssued: false,
    receiptNumber: '',
  };
}
