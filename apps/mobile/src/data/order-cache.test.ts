import type { Order } from '@food-delivery/contract';
import { isOnBoardOf, orderKeys, storeOrder, withLaterNews } from './order-cache';
import { queryClient } from './query-client';

const order = (id: string, version: number, closedAt: string | null = null) =>
  ({
    id,
    version,
    closedAt,
    restaurantId: 'kitchen',
    submittedAt: 'earlier',
    customerId: 'someone',
  }) as Order;

const board = orderKeys.board('kitchen');

afterEach(() => queryClient.clear());

test('a reply that arrives after a newer one is ignored', () => {
  queryClient.setQueryData(board, [order('a', 1)]);

  storeOrder(order('a', 3));
  storeOrder(order('a', 2));

  expect(queryClient.getQueryData(board)).toEqual([order('a', 3)]);
});

test("a change to last week's order does not put it on today's board", () => {
  queryClient.setQueryData(board, []);

  storeOrder(order('old', 9, 'last week'));

  expect(queryClient.getQueryData(board)).toEqual([]);
});

test('an order that is heard of while the board is on its way is not lost from it', async () => {
  const loading = withLaterNews(
    Promise.resolve({ items: [order('a', 1)] }),
    isOnBoardOf('kitchen'),
  );

  storeOrder(order('a', 2));
  storeOrder(order('b', 1));

  expect((await loading).items).toEqual([order('b', 1), order('a', 2)]);
});
