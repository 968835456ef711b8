import type { PastTown } from '.';
import { localDateAt, minutesAfter } from '../../packages/domain/src';

/** Where each order and its money stand. */
const ORDER_FIELDS = [
  ...['id', 'version', 'status', 'cancelReason', 'total', 'discount', 'paidOnline'],
  ...['paymentMethod', 'paymentProvider', 'paymentStatus', 'refundStatus', 'refundDecision'],
  ...['hasStrayCash', 'moneyOutcome'],
];

export type TownRecord = Awaited<ReturnType<typeof recordOf>>;

/** What the town's people hold outside the database, and what the release told them. */
export async function recordOf({ callers, shop, orders }: PastTown) {
  const { owner, customer } = shop.people;
  const now = new Date();
  const dayOf = (hoursAgo: number) => localDateAt(minutesAfter(now, -60 * hoursAgo), 'Asia/Manila');
  const days = `from=${dayOf(24)}&to=${dayOf(0)}`;

  const figures: Record<string, object | string> = {};
  for (const page of [`report?${days}`, `report.csv?${days}`, 'cash', 'handovers'])
    figures[page] = await owner.call<object | string>('GET', `${shop.path}/${page}`);
  const claims = await owner.call<{ items: { order: { id: string } }[] }>(
    'GET',
    `${shop.path}/claims`,
  );
  figures.claims = { items: claims.items.map((one) => ({ ...one, order: { id: one.order.id } })) };

  const states: Record<string, Record<string, unknown>> = {};
  for (const [name, id] of Object.entries(orders.ids)) {
    // The owner cannot see an order that was never paid for.
    const reader = name === 'anonymised' ? owner : customer;
    const order = await reader.call<Record<string, unknown>>('GET', `/orders/${id}`);
    states[name] = Object.fromEntries(ORDER_FIELDS.map((field) => [field, order[field]]));
  }

  const people = Object.entries(shop.people);
  return {
    recordedAt: new Date().toISOString(),
    restaurantId: shop.id,
    inviteToken: shop.inviteToken,
    refreshTokens: Object.fromEntries(people.map(([name, one]) => [name, one.refreshToken])),
    figures,
    orders: states,
    // The keys of an order may go with its customer's account.
    requests: callers.requests.filter(({ id }) => id !== orders.ids.anonymised),
  };
}
