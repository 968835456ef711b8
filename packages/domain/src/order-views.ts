import { isOnOffer, type RoadReport } from './order';
import type { Actor } from './permissions';
import type { StoredOrder } from './stored-order';

/** The last three are a rider's: before taking the order, while it is theirs, and afterwards. */
export const ORDER_VIEWS = [
  'owner',
  'kitchen',
  'customer',
  'offered',
  'carrying',
  'carried',
] as const;
export type OrderView = (typeof ORDER_VIEWS)[number];

const RESTAURANT = ['owner', 'kitchen'] as const;
const BOTH_SIDES = [...RESTAURANT, 'customer'] as const;
const CARRIER_TOO = [...BOTH_SIDES, 'carrying'] as const;
const OFFERED_TOO = [...CARRIER_TOO, 'offered'] as const;

type Audience<Value> = 'everyone' | [views: readonly OrderView[], forOthers: Value];

/** Who sees each field, and what the others get instead. A new field does not compile until it is here. */
const SEEN_BY: { [Field in keyof StoredOrder]: Audience<StoredOrder[Field]> } = {
  id: 'everyone',
  number: 'everyone',
  version: 'everyone',
  status: 'everyone',
  fulfilment: 'everyone',
  restaurantId: 'everyone',
  restaurantSnapshot: 'everyone',
  riderId: 'everyone',
  riderName: 'everyone',
  cancelReason: 'everyone',

  timeline: 'everyone',
  placedAt: 'everyone',
  submittedAt: 'everyone',
  expiresAt: 'everyone',
  readyBy: 'everyone',
  closedAt: 'everyone',
  updatedAt: 'everyone',

  total: 'everyone',
  paidOnline: 'everyone',
  paidCash: 'everyone',
  paidExtra: 'everyone',
  refunded: 'everyone',
  writtenOff: 'everyone',
  balance: 'everyone',
  paymentMethod: 'everyone',
  paymentProvider: 'everyone',
  paymentStatus: 'everyone',
  hasStrayCash: 'everyone',
  roadReports: 'everyone',

  distanceKm: [OFFERED_TOO, 0],
  changeFor: [OFFERED_TOO, null],
  discount: [OFFERED_TOO, 0],
  idDiscount: [OFFERED_TOO, null],

  customerName: [CARRIER_TOO, ''],
  customerPhone: [CARRIER_TOO, ''],
  addressSnapshot: [CARRIER_TOO, null],
  note: [CARRIER_TOO, ''],
  lines: [CARRIER_TOO, []],
  prepMinutes: [CARRIER_TOO, null],
  delayMinutes: [CARRIER_TOO, 0],

  customerId: [BOTH_SIDES, null],
  subtotal: [BOTH_SIDES, 0],
  deliveryFee: [BOTH_SIDES, 0],
  promoId: [BOTH_SIDES, null],
  promoCode: [BOTH_SIDES, ''],
  lastPaymentFailed: [BOTH_SIDES, false],
  claim: [BOTH_SIDES, null],
  claimedAt: [BOTH_SIDES, null],
  hasLooseClaim: [BOTH_SIDES, false],
  withheld: [BOTH_SIDES, 0],
  refundStatus: [BOTH_SIDES, null],
  refundDecision: [BOTH_SIDES, null],
  rejectReason: [BOTH_SIDES, ''],
  cancelNote: [BOTH_SIDES, ''],
  voidedAt: [BOTH_SIDES, null],
  moneyOutcome: [BOTH_SIDES, null],
  receiptIssued: [BOTH_SIDES, false],
  receiptNumber: [BOTH_SIDES, ''],
  rating: [BOTH_SIDES, null],

  voidReason: [RESTAURANT, ''],
};

function blanksOf(view: OrderView): Partial<StoredOrder> {
  const blanks = Object.entries(SEEN_BY).flatMap(([field, audience]) =>
    audience === 'everyone' || audience[0].includes(view) ? [] : [[field, audience[1]] as const],
  );
  return Object.fromEntries(blanks);
}

const BLANKS = new Map(ORDER_VIEWS.map((view) => [view, blanksOf(view)]));

/** Fields of which a view gets only a part. */
function trimmed({ idDiscount }: StoredOrder, view: OrderView): Partial<StoredOrder> {
  switch (view) {
    case 'carrying':
      // A rider checks the name on an ID, and has no use for its number.
      return { idDiscount: idDiscount && { ...idDiscount, number: '' } };
    case 'offered':
      // A rider who takes the order with no signal must still know that there is an ID to check.
      return { idDiscount: idDiscount && { ...idDiscount, name: '', number: '', portions: [] } };
    default:
      return {};
  }
}

/** Everyone needs a report's cash to work out what is due, but not who made it. */
const unsigned = (report: RoadReport) => ({ ...report, riderId: null, riderName: '' });

/** The widest view that a person has. Null when, to them, the order does not exist. */
export function viewFor(order: StoredOrder, { id, roles }: Actor): OrderView | null {
  const ownView = BOTH_SIDES.find((role) => roles.includes(role));
  if (ownView) return ownView;
  if (!roles.includes('rider')) return null;
  if (order.riderId === id) return order.closedAt ? 'carried' : 'carrying';
  return isOnOffer(order) ? 'offered' : null;
}

export const isRestaurantsView = (view: OrderView) => RESTAURANT.some((own) => own === view);

/** Every view has every field, so that one state table and one client serve them all. */
export function orderAs(view: OrderView, order: StoredOrder): StoredOrder & { view: OrderView } {
  const roadReports = isRestaurantsView(view) ? order.roadReports : order.roadReports.map(unsigned);
  return { ...order, ...BLANKS.get(view), ...trimmed(order, view), roadReports, view };
}
