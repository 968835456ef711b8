import type { Order, User } from '@food-delivery/contract';
import { api } from './api';
import { followOrder } from './fetch-order';
import { findOrder, forgetOrder, orderKeys, storeOrder, withLaterNews } from './order-cache';
import { queryClient } from './query-client';
import { setUser } from './session-state';
import { isMyDelivery, isOnBoardOf } from './sight';

const order = (id: string, version: number, changes: Partial<Order> = {}) =>
  ({
    id,
    version,
    view: 'kitchen',
    closedAt: null,
    restaurantId: 'kitchen',
    submittedAt: 'earlier',
    customerId: 'someone',
    idDiscount: null,
    roadReports: [],
    ...changes,
  }) as Order;

const carried = (version: number, changes: Partial<Order> = {}) =>
  order('a', version, { view: 'carrying', riderId: 'me', customerName: 'Ana', ...changes });

const board = orderKeys.board('kitchen');
const deliveries = () => queryClient.getQueryData(orderKeys.deliveries);

const workAs = (isKitchen: boolean) =>
  setUser({
    id: 'me',
    memberships: [{ restaurantId: 'kitchen', isKitchen, isRider: true }],
  } as User);

beforeEach(() => workAs(true));
afterEach(() => setUser(null));

test('a reply that arrives after a newer one is ignored', () => {
  queryClient.setQueryData(board, [order('a', 1)]);

  storeOrder(order('a', 3));
  storeOrder(order('a', 2));

  expect(queryClient.getQueryData(board)).toEqual([order('a', 3)]);
});

test("a change to last week's order does not put it on today's board", () => {
  queryClient.setQueryData(board, []);

  storeOrder(order('old', 9, { closedAt: 'last week' }));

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

test("at an equal version the server's view replaces the one that was kept", () => {
  const wide = carried(4, { view: 'kitchen', receiptNumber: '12' });
  queryClient.setQueryData(board, [wide]);
  queryClient.setQueryData(orderKeys.deliveries, [wide]);

  storeOrder(carried(4));

  expect([findOrder('a'), deliveries()]).toEqual([carried(4), [carried(4)]]);
  expect(queryClient.getQueryData(board)).toEqual([]);
});

test("once Kitchen is switched on, the board's copy is found before the rider's of the same version", () => {
  workAs(false);
  storeOrder(carried(4));

  workAs(true);
  queryClient.setQueryData(board, [carried(4, { view: 'kitchen' })]);

  expect(findOrder('a')?.view).toBe('kitchen');
});

test('a reply that was on its way when Kitchen was switched off is cut down', async () => {
  const items = [carried(4, { view: 'kitchen', receiptNumber: '12' }), order('b', 1)];
  const loading = withLaterNews(Promise.resolve({ items }), isMyDelivery);

  workAs(false);
  storeOrder(order('c', 1));

  expect((await loading).items).toMatchObject([{ id: 'a', view: 'carrying', receiptNumber: '' }]);
  expect(findOrder('c')).toBeUndefined();
});

test('no late reply brings back an order that has left sight, and a later version does', async () => {
  workAs(false);
  queryClient.setQueryData(orderKeys.deliveries, [carried(4)]);
  const loading = withLaterNews(Promise.resolve({ items: [carried(4)] }), isMyDelivery);

  forgetOrder('a', 6);
  storeOrder(carried(5));
  expect([findOrder('a'), deliveries(), (await loading).items]).toEqual([undefined, [], []]);

  storeOrder(carried(7));
  forgetOrder('a', 6);
  expect(deliveries()).toEqual([carried(7)]);
});

test('a version that is announced on two topics is fetched once', async () => {
  const getOrder = jest.spyOn(api, 'getOrder').mockResolvedValue(order('a', 2));

  followOrder('a', 2);
  followOrder('a', 2);
  await new Promise((resolve) => setTimeout(resolve));
  followOrder('a', 2);

  expect([getOrder.mock.calls.length, findOrder('a')]).toEqual([1, order('a', 2)]);
});
