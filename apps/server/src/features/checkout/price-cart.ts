import { invalidField, type QuoteRequest } from '@food-delivery/contract';
import { availabilityAt, quote } from '@food-delivery/domain';
import type { Services } from '../../infra/services';
import { findAddress } from '../accounts';
import { isBlocked } from '../blocks';
import { findItems, itemAt } from '../menu';
import { findOffer } from '../promotions';
import { findRestaurant } from '../restaurants';

/** Prices a cart from what the database holds now. Nothing that the client says is a price. */
export async function priceCart(
  { db, clock }: Services,
  { restaurantId, addressId, lines, promoCode, paymentMethod }: QuoteRequest,
  { customerId, shouldHold }: { customerId: string; shouldHold: boolean },
) {
  const restaurant = await findRestaurant(db, restaurantId);
  if (!restaurant) throw invalidField('restaurantId', 'unknown');
  const address = addressId ? await findAddress(db, { userId: customerId, id: addressId }) : null;
  if (address === undefined) throw invalidField('addressId', 'unknown');
  const items = await findItems(
    db,
    restaurantId,
    lines.map(({ itemId }) => itemId),
  );
  const offer = promoCode
    ? await findOffer(db, { restaurantId, code: promoCode, customerId, shouldHold })
    : null;

  const now = clock.now();
  const priced = quote({
    restaurant: { ...restaurant, ...availabilityAt(restaurant, now) },
    isBlocked: await isBlocked(db, { restaurantId, customerId }),
    paymentMethod,
    address,
    items: items.map((item) => itemAt(item, now)),
    lines,
    promotion: offer === undefined ? 'unknown' : offer,
    now,
  });
  return { restaurant, address, promotion: offer ?? null, priced };
}
