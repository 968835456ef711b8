import { type Books, groupBy } from './read-books';

/** Every order has ended by now, so the uses that count are those that were delivered. */
export function* auditPromotions({ promotions, orders }: Books) {
  const delivered = groupBy(
    orders.filter(({ status }) => status === 'delivered'),
    ({ promoId }) => promoId,
  );
  for (const { id, code, usedCount, maxUses, perCustomerLimit } of promotions) {
    const uses = delivered.get(id) ?? [];
    if (usedCount !== uses.length) yield `${code} counts ${usedCount} uses, and has ${uses.length}`;
    if (uses.length > (maxUses ?? Infinity))
      yield `${code} is over its limit, with ${uses.length} uses`;
    for (const own of groupBy(uses, ({ customerId }) => customerId).values()) {
      if (own.length > (perCustomerLimit ?? Infinity))
        yield `One customer used ${code} ${own.length} times`;
    }
  }
}
