import type { IdDiscount } from './id-discount';
import type { Takings } from './ledger';
import type { Centavos } from './money';
import { isPretend, type PaymentProviderName } from './providers';

export const ACTIVE_STATUSES = ['placed', 'accepted', 'preparing', 'ready', 'out'] as const;
export const ORDER_STATUSES = [...ACTIVE_STATUSES, 'delivered', 'rejected', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** How long an order waits for payment, and then for an answer, unless a server sets otherwise. */
export const USUAL_WAIT_SECONDS = 600;

export const FULFILMENTS = ['delivery', 'pickup'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

export const PAYMENT_METHODS = ['cod', 'online'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_STATUSES = ['pending', 'paid', 'failed', 'refunded', 'collected'] as const;

export const REFUND_STATUSES = ['due', 'done'] as const;

/** After a prepaid delivery fails, the owner says whether the customer gets their money back. */
export const REFUND_DECISIONS = ['undecided', 'granted', 'declined'] as const;

/** Who cancelled and why: the customer, the server when a deadline passed, or the restaurant. */
export const CANCEL_REASONS = [
  'customer',
  'unanswered',
  'unpaid',
  'unconfirmed',
  'restaurant',
  'failed-delivery',
] as const;

/** What the owner says became of money that belongs to no sale. */
export const MONEY_OUTCOMES = ['never-taken', 'returned', 'kept'] as const;
export type MoneyOutcome = (typeof MONEY_OUTCOMES)[number];

export interface WaitingClaim {
  id: string;
  reference: string;
  /** Which of the restaurant's accounts the customer says that they paid. */
  account: string;
  amount: Centavos;
  isRepeated: boolean;
  /** How many other uses its reference has. The order that it is carried from is one. */
  repeatCount: number;
  /** The number of the cancelled order from which this transfer is carried, if staff confirm it. */
  carriedFrom: string | null;
}

/** A Delivered that arrived after its order had moved on. Its cash is in the ledger already. */
export interface RoadReport {
  /** Null once that person has deleted their account. */
  riderId: string | null;
  riderName: string;
  cash: Centavos;
  at: string;
}

/** The part of an order that commands read and change. Times are ISO 8601. */
export interface OrderState extends Takings {
  status: OrderStatus;
  fulfilment: Fulfilment;
  /** When each status was reached. */
  timeline: Partial<Record<OrderStatus, string>>;
  /** When the restaurant could first see the order. Null while it waits for payment. */
  submittedAt: string | null;
  /** When the server cancels the order, unless it is paid or answered first. */
  expiresAt: string | null;
  closedAt: string | null;
  discount: Centavos;
  total: Centavos;
  idDiscount: IdDiscount | null;
  paymentMethod: PaymentMethod;
  /** Null for an order that was cash from the start. */
  paymentProvider: PaymentProviderName | null;
  paymentStatus: (typeof PAYMENT_STATUSES)[number];
  /** Owed less paid. Below zero, a refund is due. */
  balance: Centavos;
  lastPaymentFailed: boolean;
  /** The transfer that staff are to look for now. */
  claim: WaitingClaim | null;
  /** When a transfer was first claimed. From then on the restaurant can open the order. */
  claimedAt: string | null;
  /** The customer says that they sent a transfer, which the owner has yet to look for. */
  hasLooseClaim: boolean;
  refundStatus: (typeof REFUND_STATUSES)[number] | null;
  refundDecision: (typeof REFUND_DECISIONS)[number] | null;
  /** What the owner kept back of a refund that they granted in part. */
  withheld: Centavos;
  prepMinutes: number | null;
  /** When the kitchen has promised the food, delays included. */
  readyBy: string | null;
  delayMinutes: number;
  rejectReason: string;
  cancelReason: (typeof CANCEL_REASONS)[number] | null;
  /** The restaurant's own words on why it cancelled. */
  cancelNote: string;
  /** A rider took the customer's cash, not knowing that the order had been cancelled. */
  hasStrayCash: boolean;
  /** Those that wait for the kitchen's word. */
  roadReports: RoadReport[];
  voidedAt: string | null;
  voidReason: string;
  /** Of a voided order's money, or of stray cash. */
  moneyOutcome: MoneyOutcome | null;
  riderId: string | null;
  riderName: string;
  receiptIssued: boolean;
  receiptNumber: string;
  /** The comment is for the restaurant alone. */
  rating: { stars: number; comment: string } | null;
}

/** A status, with `placed` told apart by whether the order still waits for its payment. */
export type OrderStage = OrderStatus | 'unpaid' | 'claimed';

export const AWAITING_PAYMENT = ['unpaid', 'claimed'] as const;
export const EVERY_STAGE = [...AWAITING_PAYMENT, ...ORDER_STATUSES];
export const COOKING = ['accepted', 'preparing'] as const;
export const HANDOVER = ['ready', 'out'] as const;
/** Accepted, and not yet ended. */
export const IN_HAND = [...COOKING, ...HANDOVER];

export function stageOf({
  status,
  submittedAt,
  claim,
}: Pick<OrderState, 'status' | 'submittedAt' | 'claim'>): OrderStage {
  if (status !== 'placed' || submittedAt !== null) return status;
  return claim ? 'claimed' : 'unpaid';
}

export const awaitsPayment = ({ status, submittedAt }: OrderState) =>
  status === 'placed' && submittedAt === null;

/** An online order does not exist for its restaurant until it is paid, or a transfer is claimed. */
export function isKnownToRestaurant(order: Pick<OrderState, 'submittedAt' | 'claimedAt'>): boolean {
  return (order.submittedAt ?? order.claimedAt) !== null;
}

/** Narrower than known: an order whose transfer was not found waits off the board for another try. */
export const isOnBoard = ({ submittedAt, claim }: OrderState) =>
  submittedAt !== null || claim !== null;

/** Any of the restaurant's riders may take it. */
export function isOnOffer({ status, fulfilment, riderId }: OrderState): boolean {
  return status === 'ready' && fulfilment === 'delivery' && riderId === null;
}

export const isCarriedBy = (userId: string, { riderId, closedAt }: OrderState) =>
  riderId === userId && closedAt === null;

export const isOverdue = ({ expiresAt }: OrderState, at: string) =>
  expiresAt !== null && Date.parse(at) >= Date.parse(expiresAt);

export const awaitsIdCheck = ({ idDiscount }: OrderState) => idDiscount?.check === 'pending';

/** The food is with whoever gives it to the customer: a rider on the road, or the counter. */
export function isAtHandover({ status, fulfilment }: OrderState): boolean {
  return status === (fulfilment === 'pickup' ? 'ready' : 'out');
}

export function isActive(status: OrderStatus): boolean {
  return ACTIVE_STATUSES.some((active) => active === status);
}

export function isCooking(status: OrderStatus): boolean {
  return COOKING.some((cooking) => cooking === status);
}

/** What reports count. */
export function isSale({ status, voidedAt }: Pick<OrderState, 'status' | 'voidedAt'>): boolean {
  return status === 'delivered' && voidedAt === null;
}

export function isLostSale(status: OrderStatus): boolean {
  return status === 'rejected' || status === 'cancelled';
}

/** Whatever was paid online for such an order goes back to the customer. */
export function earnsNothing({
  status,
  refundDecision,
  voidedAt,
  moneyOutcome,
}: OrderState): boolean {
  if (voidedAt) return moneyOutcome !== 'kept';
  return isLostSale(status) && (refundDecision === null || refundDecision === 'granted');
}

export function isTestPayment(order: OrderState): boolean {
  return (
    isPretend(order.paymentProvider) &&
    (order.paymentMethod === 'online' || order.refundStatus !== null)
  );
}

export function needsDecision({ refundDecision, hasStrayCash, moneyOutcome }: OrderState): boolean {
  return refundDecision === 'undecided' || (hasStrayCash && moneyOutcome === null);
}

export const hasRoadReports = ({ roadReports }: OrderState) => roadReports.length > 0;

/** Something about its money is still to be done or decided. */
export function isUnsettled(order: OrderState): boolean {
  const isLeftUnpaid = order.closedAt !== null && order.balance > 0;
  return (
    order.refundStatus === 'due' || needsDecision(order) || isLeftUnpaid || hasRoadReports(order)
  );
}

export function lacksReceipt(
  order: Pick<OrderState, 'status' | 'receiptIssued' | 'voidedAt'>,
): boolean {
  return isSale(order) && !order.receiptIssued;
}
