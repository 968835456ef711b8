import {
  type Address,
  type IdCard,
  invalidField,
  type OrderRequest,
  problem,
} from '@food-delivery/contract';
import {
  changesOfOrder,
  distanceKm,
  type IdDiscount,
  type IdSaving,
  type StoredOrder,
} from '@food-delivery/domain';
import { touch, type Tx } from '../../infra/transaction';
import { countWaitingOrders, createOrder } from '../orders';
import { lockUser } from '../people';
import { onlinePaymentOf } from '../restaurants';
import { priceCart } from './price-cart';

export async function placeOrder(
  tx: Tx,
  customerId: string,
  request: OrderRequest,
): Promise<StoredOrder> {
  if (request.validUntil && tx.now > new Date(request.validUntil))
    throw problem('checkout-expired');
  // Statements run in the order that they are sent, so the cart is read under the customer's lock.
  const [customer, cart] = await Promise.all([
    admitCustomer(tx, customerId),
    priceCart(tx, request, { customerId, shouldHold: true }),
  ]);
  const { restaurant, address } = cart;
  const { problems, idSaving, ...pricing } = cart.priced;
  const promotion = idSaving ? null : cart.promotion;

  if (problems[0]) throw problem(problems[0].code, { problems });

  if (request.expectedTotal !== undefined && request.expectedTotal !== pricing.total) {
    throw problem('total-changed', { total: pricing.total });
  }
  const { seen, fulfilment = 'delivery' } = request;
  const now = { quote: cart.priced, fulfilment, address };
  if (seen && changesOfOrder({ ...seen, fulfilment }, now).length > 0)
    throw problem('cart-changed');
  const paymentProvider =
    request.paymentMethod === 'online' ? onlinePaymentOf(restaurant, tx.payments) : null;
  if (request.paymentMethod === 'online' && !paymentProvider)
    throw problem('payment-method-unavailable');

  const changeFor = request.paymentMethod === 'cod' ? (request.changeFor ?? null) : null;
  if (changeFor !== null && changeFor < pricing.total)
    throw invalidField('changeFor', 'below-total');

  const { name, phone, addressLine, logoUrl, lat, lng } = restaurant;

  const draft = {
    ...pricing,
    restaurantId: restaurant.id,
    restaurantSnapshot: { name, phone, addressLine, logoUrl, lat, lng },
    customerId,
    customerName: customer.name,
    customerPhone: customer.phone,
    fulfilment,
    addressSnapshot: address && snapshotOf(address),
    distanceKm: address ? distanceKm(restaurant, address) : 0,
    note: request.note,
    promoId: promotion?.id ?? null,
    promoCode: promotion?.code ?? '',
    paymentMethod: request.paymentMethod,
    paymentProvider,
    idDiscount: idSaving && idDiscountOf(idSaving, request.idCard),
    changeFor,
  };
  if (promotion?.usesLeft === 1) touch(tx, restaurant.id, 'storefront');
  return createOrder(tx, draft, restaurant.timezone);
}

const snapshotOf = ({ label, line, notes, lat, lng }: Address) => ({
  label,
  line,
  notes,
  lat,
  lng,
});

function idDiscountOf(saving: IdSaving, card: IdCard | undefined): IdDiscount {
  if (!card) throw invalidField('idCard', 'required');
  return { ...saving, type: card.type, name: card.name, number: card.number, check: 'pending' };
}

/** The lock makes one customer's checkouts take turns, so that no limit is passed in a race. */
async function admitCustomer({ db, config }: Tx, customerId: string) {
  const [customer, waiting] = await Promise.all([
    lockUser(db, customerId),
    countWaitingOrders(db, customerId),
  ]);
  if (!customer) throw problem('unauthenticated');
  if (!customer.name || !customer.phone) throw problem('profile-incomplete');
  if (waiting >= config.MAX_WAITING_ORDERS) {
    throw problem('too-many-waiting-orders', { limit: config.MAX_WAITING_ORDERS });
  }
  return customer;
}
