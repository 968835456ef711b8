import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { everyPage, type Order } from '@food-delivery/contract';
import { isOnBoard } from '@food-delivery/domain';
import type { OpenShop, OpenTown } from '../open-town';
import type { Phone } from '../phone/phone';

/** Twice the longest that a phone goes without asking again. */
const CATCH_UP_MS = 120_000;
/** A customer's list has loaded only its first page. */
const FIRST_PAGE = 20;
const limit = 200;

/** With nobody touching it, each phone comes to show its owner's own view of what the server has, field for field. */
export async function auditPhones(town: OpenTown, phones: Phone[]): Promise<string[]> {
  const deadline = performance.now() + CATCH_UP_MS;
  for (;;) {
    const faults = await compare(town, phones);
    if (faults.length === 0 || performance.now() > deadline) return faults;
    await sleep(1_000);
  }
}

async function compare({ shops, customers }: OpenTown, phones: Phone[]) {
  const faults = [];
  const members = shops.flatMap(({ owner, riders }) => [owner, ...riders]);
  for (const phone of phones) {
    const member = members.find(({ id }) => id === phone.userId);
    const customer = customers.find(({ id }) => id === phone.userId);
    if (member) faults.push(...(await compareWork(phone, member)));
    if (customer) {
      const own = await everyPage((cursor) =>
        customer.api.listMyOrders({ query: { cursor, limit } }),
      );
      faults.push(
        ...differences(
          "A customer's list",
          phone.app().orders('mine'),
          own,
          own.slice(0, FIRST_PAGE),
        ),
      );
    }
  }
  return faults;
}

async function compareWork(phone: Phone, { api }: OpenShop['owner']) {
  const app = phone.app();
  const deliveries = await everyPage((cursor) =>
    api.listMyDeliveries({ query: { cursor, limit } }),
  );
  const faults = [...differences('Deliveries', app.orders('deliveries'), deliveries, deliveries)];

  for (const { restaurantId, isKitchen } of (await api.getMe()).memberships) {
    if (isKitchen) {
      const board = await everyPage((cursor) =>
        api.listBoardOrders({ params: { restaurantId }, query: { cursor, limit } }),
      );
      faults.push(...differences('A board', app.orders('board').filter(isOnBoard), board, board));
    } else {
      // Every order has ended by now.
      const kept = app.cachedOrders().filter(({ view }) => view !== 'carried');
      faults.push(
        ...kept.map(({ id, view }) => `A rider's phone keeps the ${view} view of order ${id}`),
      );
    }
  }
  return faults;
}

function* differences(screen: string, shown: Order[], stored: Order[], required: Order[]) {
  const storedById = new Map(stored.map((order) => [order.id, order]));
  const shownIds = new Set(shown.map(({ id }) => id));
  if (shownIds.size < shown.length) yield `${screen} shows an order twice`;
  for (const { id } of required) if (!shownIds.has(id)) yield `${screen} lacks order ${id}`;
  for (const order of shown) {
    const truth = storedById.get(order.id);
    if (!isDeepStrictEqual(order, truth))
      yield `${screen} shows order ${order.id} at version ${order.version}, unlike the server's ${truth?.version}`;
  }
}
