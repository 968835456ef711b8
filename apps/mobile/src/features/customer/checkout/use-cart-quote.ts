import type { Menu, QuoteRequest } from '@food-delivery/contract';
import { isAboutPromotion, quote, type QuotedCart } from '@food-delivery/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { dishesOf, menuSubjects } from '../../../data/menu';
import { serverNow } from '../../../data/server-time';
import { cart, idPortionsOf, usePromoCode } from '../../common/cart/cart';
import { useAddresses, useDeliveryAddress } from '../addresses/use-addresses';

const REFRESH_MS = 30_000;

export type CartQuote = ReturnType<typeof useCartQuote>;

/** An edit is priced at once on the device, with the same function; the server's answer follows. */
export function useCartQuote(menu: Menu) {
  const { restaurant } = menu;
  const address = useDeliveryAddress();
  const hasNoAddress = useAddresses().data?.length === 0;
  const { lines: entries, idMarks, ...wanted } = cart.use();
  const fulfilment = restaurant.offersPickup ? wanted.fulfilment : 'delivery';
  const paymentMethod = restaurant.onlinePayment ? wanted.paymentMethod : 'cod';
  const idPortions = idPortionsOf({ lines: entries, idMarks });
  const promoCode = usePromoCode(restaurant.id);
  const lines = entries.map(({ itemId, qty, choiceIds, note }) => ({
    itemId,
    qty,
    choiceIds,
    note,
  }));
  const request: QuoteRequest = {
    restaurantId: restaurant.id,
    fulfilment,
    addressId: address?.id ?? null,
    lines,
    promoCode,
    paymentMethod,
    idPortions,
  };

  const { data, isPlaceholderData, isFetchedAfterMount, error, refetch } = useQuery({
    queryKey: ['quote', request, address],
    queryFn: () => api.quoteCart({ body: request }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: {
      dependsOn: menuSubjects(restaurant.id),
      absorb: (event) =>
        event.type === 'stock' && lines.every(({ itemId }) => itemId !== event.itemId),
      maxAgeMs: REFRESH_MS,
      isTransient: true,
    },
  });

  const promotion = promoCode && data?.promotion?.code === promoCode ? data.promotion : null;
  const priced =
    data && !isPlaceholderData && isFetchedAfterMount
      ? data
      : quote({
          restaurant,
          fulfilment,
          address: address ?? null,
          items: dishesOf(menu),
          lines,
          promotion,
          paymentMethod,
          idPortions,
          now: serverNow(),
        });

  const quoted: QuotedCart = {
    quote: priced,
    fulfilment,
    paymentMethod,
    address: hasNoAddress ? null : address,
    isVatRegistered: restaurant.isVatRegistered,
    idPortions,
    promotion,
  };

  return {
    request,
    priced,
    quoted,
    promotion,
    /** A code that does not apply is left off the order, and blocks nothing. */
    promoProblem: priced.problems.find(isAboutPromotion),
    blocks: priced.problems.filter((problem) => !isAboutPromotion(problem)),
    /** None until the server has priced the cart, and its code if that is new. */
    validUntil: isPlaceholderData && promoCode && !promotion ? undefined : data?.validUntil,
    error,
    refetch,
  };
}
