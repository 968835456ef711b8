import { invalidField, type QuoteRequest } from '@food-delivery/contract';
import { type CartLine, hasIdDiscount, type IdPortion, quote } from '@food-delivery/domain';
import type { Services } from '../../infra/services';
import { itemAt, storedMenuOf } from '../menu';
import { findAddress } from '../people';
import { findOffer } from '../promotions';
import { availabilityOf, findRestaurant, holdRestaurant, isBlocked } from '../restaurants';

/** Prices a cart from what the database holds now. Nothing that the client says is a price. */
export async function priceCart(
  { db, clock, installation }: Services,
  {
    restaurantId,
    fulfilment,
    addressId,
    lines,
    promoCode,
    paymentMethod,
    idPortions = [],
  }: QuoteRequest,
  { customerId, shouldHold }: { customerId: string; shouldHold: boolean },
) {
  if (idPortions.length > 0 && !hasIdDiscount(installation.country))
    throw invalidField('idPortions', 'invalid');
  assertPortionsFit(lines, idPortions);
  const [restaurant, address, offer, isCustomerBlocked] = await Promise.all([
    (shouldHold ? holdRestaurant : findRestaurant)(db, restaurantId),
    addressId && fulfilment !== 'pickup'
      ? findAddress(db, { userId: customerId, id: addressId })
      : null,
    promoCode ? findOffer(db, { restaurantId, code: promoCode, customerId, shouldHold }) : null,
    isBlocked(db, { restaurantId, customerId }),
  ]);
  if (!restaurant) throw invalidField('restaurantId', 'unknown');
  if (address === undefined) throw invalidField('addressId', 'unknown');
  const menu = await storedMenuOf(db, restaurant);
  const items = lines.flatMap(({ itemId }) => menu.items.get(itemId) ?? []);

  const now = clock.now();
  const priced = quote({
    restaurant: { ...restaurant, ...availabilityOf(restaurant, now) },
    isBlocked: isCustomerBlocked,
    fulfilment,
    paymentMethod,
    idPortions,
    address,
    items: items.map((item) => itemAt(item, now)),
    lines,
    promotion: offer === undefined ? 'unknown' : offer,
    now,
  });
  return { restaurant, address, promotion: offer ?? null, priced };
}

function assertPortionsFit(lines: CartLine[], portions: IdPortion[]) {
  const marked = new Set<number>();
  portions.forEach(({ lineIndex, qty }, index) => {
    const line = lines[lineIndex];
    if (!line) throw invalidField(`idPortions.${index}.lineIndex`, 'unknown');
    if (marked.has(lineIndex)) throw invalidField(`idPortions.${index}.lineIndex`, 'taken');
    if (qty > line.qty) throw invalidField(`idPortions.${index}.qty`, 'too-large', line.qty);
    marked.add(lineIndex);
  });
}
