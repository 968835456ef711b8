import { standingOf } from '@food-delivery/domain';
import { openPastTown, type PastTown } from '../../test/releases/past-town';

let town: PastTown;
beforeAll(async () => void (town = await openPastTown('0.1.0', {}, 'odd-money')));
afterAll(() => town.close());

const read = async (path: string) => (await town.as('owner').get(path).expect(200)).body;
const reportPage = () =>
  String(Object.keys(town.record.figures).find((page) => page.startsWith('report?')));

/** Each order's movements, and the balance that they leave. */
const EXPECTED: Record<string, [movements: string, balance: number]> = {
  neverTakenButPaidIn: [
    'collection 299 to pocket, hand-over 299 to till, correction 299 to customer',
    0,
  ],
  neverTakenAndShort: [
    'collection 299 to pocket, hand-over 101 to till, correction 299 to customer',
    0,
  ],
  handedWithIt: ['collection 299 to pocket, hand-over 299 to till', 0],
  returnedAndShort: ['collection 299 to pocket, shortfall 299 to short, refund 299 to customer', 0],
  returnedByOwner: ['collection 299 to till, refund 299 to customer', 0],
  neverTakenByOwner: ['collection 299 to till, correction 299 to customer', 0],
  voidedAndKept: ['collection 299 to pocket', 0],
  paidBothWays: ['payment 227.57 to account, collection 71.43 to pocket', 0],
  transferUnsent: [
    'payment 227.57 to account, collection 71.43 to pocket, refund 71.43 to customer',
    -22_757,
  ],
  failedAndKept: ['payment 299 to account', 0],
  strayAndKept: ['collection 299 to pocket', 0],
  confirmedInError: ['', 0],
  paidTwice: ['payment 299 to account, payment 299 to account, refund 299 to customer', 0],
  mistyped: ['payment 299 to account', 0],
  sentThenCash: ['payment 299 to account, refund 299 to customer, collection 299 to pocket', 0],
};

test.each(Object.entries(EXPECTED))('%s becomes its movements', async (name, expected) => {
  const [{ movements }, order] = [
    await read(`${town.order(name)}/money`),
    await read(town.order(name)),
  ];

  const told = movements.map(
    ({ kind, amount, to }: { kind: string; amount: number; to: string }) =>
      `${kind} ${amount / 100} to ${to}`,
  );

  expect([told.join(', '), order.balance]).toEqual(expected);
  expect(standingOf(order).balance).toBe(order.balance);
  // 0.1.0 went on counting a transfer after the owner had said that it never arrived.
  expect(order).toMatchObject({
    ...town.record.orders[name],
    ...(name === 'confirmedInError' && { paidOnline: 0 }),
  });
});

test('the hand-overs and the claims are as they were, and the report differs only where it was wrong', async () => {
  const { figures } = town.record;
  const { cash, voids, ...sales } = figures[reportPage()] as {
    cash: { held: number };
    voids: object[];
  };

  const report = await read(`${town.shop}/${reportPage()}`);
  const { items: handovers } = await read(`${town.shop}/handovers`);

  expect({ items: handovers, nextCursor: null }).toMatchObject(figures.handovers as object);
  expect(await read(`${town.shop}/claims`)).toMatchObject(figures.claims as object);
  expect(report).toMatchObject(sales);
  expect(report.voids).toMatchObject([
    { ...voids[0], moneyOutcome: 'refund-due' },
    ...voids.slice(1),
  ]);
  // The rider paid in 400.00 that they never took, and the owner's own 299.00 did reach the till.
  expect(report.cash).toMatchObject({
    ...cash,
    held: cash.held - 40_000,
    handedOver: 69_900 + 29_900,
  });
  expect((await read(`${town.shop}/cash`)).items).toMatchObject([{ amount: report.cash.held }]);
});
