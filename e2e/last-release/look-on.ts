import type { Order, OrderEvent } from '../../packages/contract/src';
import type { PastTown } from '../../scripts/past-town';
import type { Caller } from '../../scripts/past-town/callers';

/** Reads the town through the API, and changes nothing. An order goes by the name of its story. */
export function lookOn({ shop: { people }, orders }: PastTown) {
  const pathOf = (name: string) => `/orders/${String(orders.ids[name])}`;
  const read = <Reply>(path: string, person: Caller = people.owner) =>
    person.call<Reply>('GET', path);
  const list = async <Item = Order>(path: string, person?: Caller) =>
    (await read<{ items: Item[] }>(path, person)).items;
  const orderOf = (name: string) => read<Order>(pathOf(name), people.customer);

  return {
    read,
    list,
    orderOf,
    ordersOf: (buyer: Caller) => list('/orders', buyer),
    numberOf: async (name: string) => (await orderOf(name)).number,
    timesDone: async (name: string, type: OrderEvent['type']) =>
      (await list<OrderEvent>(`${pathOf(name)}/events`)).filter((event) => event.type === type)
        .length,
  };
}
