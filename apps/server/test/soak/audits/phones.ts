import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { everyPage, type Order } from '@food-delivery/contract';
import { isOnBoard } from '@food-delivery/domain';
import type { OpenTown } from '../open-town';
import type { Phone } from '../phone/phone';

/** Twice the longest that a phone goes without asking again. */
const CATCH_UP_MS = 120_000;
/** A customer's list has loaded only its first page. */
const FIRST_PAGE = 20;
const limit = 200;

/** With nobody touching it, each phone comes to show what the server has, field for field. */
export async function auditPhones(town: OpenTown, phones: Phone[]): Promise<string[]> {
  const deadline = performance.now() + CATCH_UP_MS;
  for (;;) {
    const faults = await compare(
      town,
      new Map(phones.map((phone) => [phone.userId, phone.app().orders])),
    );
    if (faults.length === 0 || performance.now() > deadline) return faults;
    await sleep(1_000);
  }
}

async function compare({ shops, customers }: OpenTown, screens: Map<string, () => Order[]>) {
  const shownTo = (userId: string) => screens.get(userId)?.() ?? [];
  const faults = [];
  for (const { owner, riders, params } of shops) {
    const board = await everyPage((cursor) =>
      owner.api.listBoardOrders({ params, query: { cursor, limit } }),
    );
    for (const { id } of [owner, ...riders])
      faults.push(...differences('A board', shownTo(id).filter(isOnBoard), board, board));
  }
  for (const { id, api } of customers) {
    const own = await everyPage((cursor) => api.listMyOrders({ query: { cursor, limit } }));
    faults.push(...differences("A customer's list", shownTo(id), own, own.slice(0, FIRST_PAGE)));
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
