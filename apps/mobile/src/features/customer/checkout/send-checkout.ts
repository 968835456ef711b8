import { isRefusal, type OrderRequest } from '@food-delivery/contract';
import { api } from '../../../data/api';
import { storeOrder } from '../../../data/order-cache';
import { randomId } from '../../../platform/random-id';
import { cart, FOR_NEXT_ORDER, lineKey, mergeLines } from '../../common/cart/cart';

export const CHECKOUT_KEY = ['checkout'];

/**
 * The request and its key are on disk before anything is sent, and stay until the server has given
 * an outcome. While one is in doubt it is the only one that can be sent, whatever the cart holds.
 */
export async function sendCheckout(request?: OrderRequest) {
  const attempt = cart.read().inDoubt ?? (request && { key: randomId(), request });
  if (!attempt) return undefined;
  cart.update(() => ({ inDoubt: attempt }));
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
    if (isRefusal(error) && isStillInDoubt()) cart.update(() => ({ inDoubt: null }));
    throw error;
  }
}

/** Whatever was added while the outcome was unknown stays in the cart. */
function takeOutOfCart({ lines: ordered }: OrderRequest) {
  const orderedQty = new Map(ordered.map((line) => [lineKey(line), line.qty]));
  cart.update(({ lines }) => ({
    lines: mergeLines(
      lines.map((line) => ({ ...line, qty: line.qty - (orderedQty.get(lineKey(line)) ?? 0) })),
    ),
    ...FOR_NEXT_ORDER,
  }));
}
