import { cartChanges, orderableLine, type QuotedCart, seenLineOf } from '@food-delivery/domain';
import { useEffect } from 'react';
import { type Cart, cart, lineKey, seenAddressOf, seenPromoOf } from '../../common/cart/cart';
import type { CartQuote } from './use-cart-quote';

export type CartChanges = ReturnType<typeof useCartChanges>;

/** A pickup shows no fee and no address, so those stay as they were last seen. */
function termsShown({ quote, fulfilment, address, isVatRegistered }: QuotedCart): Cart['seen'] {
  if (fulfilment === 'pickup') return { isVatRegistered };
  return { isVatRegistered, deliveryFee: quote.deliveryFee, address: seenAddressOf(address) };
}

/** What differs from the cart that the customer last saw, and the way to say that they have seen it. */
export function useCartChanges({ request, quoted, promotion }: CartQuote) {
  const { restaurantId } = request;
  const { lines, fulfilment, paymentMethod, seen, promos, leftOut } = cart.use();
  const promo = promos[restaurantId];
  const changes = cartChanges({ lines, fulfilment, paymentMethod, promo, ...seen }, quoted);
  const shownPromo = promotion ? seenPromoOf(promotion) : promo;

  // Whatever is on show for the first time is what later quotes are compared with.
  const firstSeen = { ...termsShown(quoted), ...withoutGaps(seen) };
  const hasFirstSight =
    Object.keys(withoutGaps(firstSeen)).length > Object.keys(withoutGaps(seen)).length ||
    (promotion !== null && !promo?.terms);
  useEffect(() => {
    if (!hasFirstSight) return;
    cart.update((stored) => ({
      seen: { ...firstSeen, ...withoutGaps(stored.seen) },
      promos: { ...stored.promos, [restaurantId]: promo?.terms ? promo : shownPromo },
    }));
  });

  /** Takes in what this render showed, and nothing that has arrived since. */
  function acknowledge() {
    const shownLines = new Map(
      lines.map((line, index) => [lineKey(line), orderableLine(quoted.quote, index)]),
    );
    const isCodeLost = changes.some(({ kind }) => kind === 'code-lost');
    cart.update((stored) => ({
      lines: stored.lines.map((line) => {
        const shown = shownLines.get(lineKey(line));
        return shown ? { ...line, ...seenLineOf(shown) } : line;
      }),
      fulfilment: quoted.fulfilment,
      paymentMethod: quoted.paymentMethod,
      seen: { ...stored.seen, ...termsShown(quoted) },
      promos: { ...stored.promos, [restaurantId]: isCodeLost ? undefined : shownPromo },
      leftOut: [],
      refusal: null,
    }));
  }

  return { changes, leftOut, isAnyUnseen: changes.length + leftOut.length > 0, acknowledge };
}

const withoutGaps = (terms: Cart['seen']): Cart['seen'] =>
  Object.fromEntries(Object.entries<unknown>(terms).filter(([, value]) => value !== undefined));
