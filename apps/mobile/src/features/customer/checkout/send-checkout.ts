import { isRefusal, type OrderRequest } from '@food-delivery/contract';
import { api } from '../../../data/api';
import { storeOrder } from '../../../data/order-cache';
import { queryClient } from '../../../data/query-client';
import { randomId } from '../../../platform/random-id';
import { cart, FOR_NEXT_ORDER, lineKey, mergeLines } from '../../common/cart/cart';

export const CHECKOUT_KEY = ['checkout'];
export const FIRST_TRY_KEY = [...CHECKOUT_KEY, 'first-try'];

/**
 * The request and its key are on disk before anything is sent, and stay until the server has given
 * an outcome. While one is in doubt it is the only one that can be sent, whatever the cart holds.
 */
export async function sendCheckout(request?: OrderRequest) {
  const attempt = cart.read().inDoubt ?? (request && { key: randomId(), request });
  if (!attempt) return undefined;
  cart.update(() => ({ inDoubt: attempt, refusal: null }));
  const isStillInDoubt = () => cart.read().inDoubt?.key === attempt.key;

  try {
    const { invoice, ...order } = await api.placeOrder({
      body: attempt.request,
      idempotencyKey: attempt.key,
    });
    storeOrder(order);
    if (isStillInDoubt()) takeOutOfCart(attempt.request);
    return { order, invoice };
  } catch (error) {
    if (isRefusal(error) && isStillInDoubt()) {
      const refusal = { code: error.code, fieldError: error.document.errors?.[0] };
      cart.update(() => ({ inDoubt: null, refusal }));
      // The menu, the addresses or the quote that the order was made from must be out of date.
      void queryClient.invalidateQueries();
    }
    throw error;
  }
}

/** What was not ordered stays: a guest's cart may have joined a checkout in doubt on signing in. */
function takeOutOfCart({ lines: ordered, restaurantId }: OrderRequest) {
  const orderedQty = new Map(ordered.map((line) => [lineKey(line), line.qty]));
  cart.update(({ lines, promos }) => ({
    lines: mergeLines(
      lines.map((line) => ({ ...line, qty: line.qty - (orderedQty.get(lineKey(line)) ?? 0) })),
    ),
    promos: { ...promos, [restaurantId]: undefined },
    ...FOR_NEXT_ORDER,
  }));
}
