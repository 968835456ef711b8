import type { Menu, QuoteRequest } from '@food-delivery/contract';
import {
  type PaymentMethod,
  PROMOTION_PROBLEMS,
  quote,
  type QuoteProblem,
} from '@food-delivery/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { dishesOf } from '../../../data/menu';
import { serverNow } from '../../../data/server-time';
import { cart, idPortionsOf, usePromoCode } from '../../common/cart/cart';
import { useDeliveryAddress } from '../addresses/use-addresses';

const REFRESH_MS = 30_000;

export const isAboutPromotion = ({ code }: QuoteProblem) =>
  PROMOTION_PROBLEMS.some((known) => known === code);

export type CartQuote = ReturnType<typeof useCartQuote>;

/** An edit is priced at once on the device, with the same function; the server's answer follows. */
export function useCartQuote(menu: Menu, paymentMethod: PaymentMethod) {
  const { restaurant } = menu;
  const address = useDeliveryAddress();
  const { lines: entries, idMarks, fulfilment: wanted } = cart.use();
  const fulfilment = restaurant.offersPickup ? wanted : 'delivery';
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
    refetchInterval: REFRESH_MS,
    gcTime: 0,
    meta: { isTransient: true },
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

  return {
    request,
    priced,
    /** A code that does not apply is left off the order, and blocks nothing. */
    promoProblem: priced.problems.find(isAboutPromotion),
    blocks: priced.problems.filter((problem) => !isAboutPromotion(problem)),
    validUntil: data?.validUntil,
    error,
    refetch,
  };
}
