import Papa from 'papaparse';
import { openWithRiders } from '../../../test/cash-scene';
import { PAYMENT_SETTINGS } from '../../../test/online-order';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer({ ...PAYMENT_SETTINGS, PAYMENTS: '' });
const ONLINE = { paymentMethod: 'online' };

type Scene = Awaited<ReturnType<typeof openWithRiders>>;

/** Each of a file's tables, as rows by column name. */
async function tablesOf({ shop }: Scene, file: string): Promise<Record<string, string>[][]> {
  const { text } = await shop.owner.get(`${shop.path}/${file}`).expect(200);
  return text
    .split('\r\n\r\n')
    .slice(1)
    .map((table) => Papa.parse<Record<string, string>>(table.trimEnd(), { header: true }).data);
}

beforeEach(() => server.clock.set('2027-01-08T04:00Z'));

test('a voided transfer is a refund due until it is sent, and keeps its receipt number', async () => {
  const scene = await openWithRiders(server);
  const { shop, riders, deliver, report } = scene;
  const { path } = await deliver(riders[0], 1, ONLINE);
  await shop.owner
    .post(`${path}/receipt`, { receiptIssued: true, receiptNumber: '0042' })
    .expect(200);
  const seen = async () => [
    (await report()).voids[0].moneyOutcome,
    (await tablesOf(scene, 'report.csv'))[1]?.[0],
  ];

  await shop.owner.post(`${path}/void`, { reason: 'Spoilt', money: 'returned' }).expect(200);
  expect(await seen()).toMatchObject([
    'refund-due',
    { Money: 'Refund due', 'Receipt number': 'No. 0042' },
  ]);

  await shop.owner.post(`${path}/refund`, { amount: 29_900, paidFrom: 'till' }).expect(200);
  expect(await seen()).toMatchObject(['returned', { Money: 'Returned', Refunded: '299.00' }]);
});

test('a prepaid senior with no ID is split alike in the report and its CSV, and the change is in the history', async () => {
  const scene = await openWithRiders(server);
  const {
    shop,
    riders: [rider],
    sendOut,
    report,
  } = scene;
  const { path } = await sendOut(rider, 1, {
    ...ONLINE,
    idPortions: [{ lineIndex: 0, qty: 1 }],
    idCard: { type: 'senior', name: 'Sample Senior', number: '12-345', consent: true },
  });
  await rider.post(`${path}/checkId`, { isShown: false }).expect(200);
  await rider.post(`${path}/deliver`).expect(200);

  expect((await report()).byPaymentMethod).toMatchObject([{ sales: 5_000 }, { sales: 24_900 }]);
  expect((await tablesOf(scene, 'report.csv'))[0]).toMatchObject([
    { Payment: 'Online and cash', 'Paid online': '249.00', 'Paid in cash': '50.00' },
  ]);
  expect((await shop.owner.get(`${path}/events`)).body.items.at(-2).billChanges).toEqual([
    { part: 'id-discount', from: -5_000, to: 0 },
    { part: 'total', from: 24_900, to: 29_900 },
  ]);
});

test('lost orders are counted by cause, with what was refunded, is due and was kept', async () => {
  const scene = await openWithRiders(server);
  const {
    shop,
    customer,
    riders: [rider],
    cook,
    sendOut,
    read,
  } = scene;
  await shop.advance(await shop.order(customer), 'reject');
  await shop.advance(await cook(2, ONLINE), 'cancel');
  const failed = await sendOut(rider, 1, ONLINE);
  await rider.post(`${failed.path}/fail`, { reason: 'Nobody home' }).expect(200);
  await shop.owner
    .post(`${failed.path}/decideRefund`, { isRefunded: true, withheld: 4_900 })
    .expect(200);
  await shop.owner
    .post(`${failed.path}/refund`, { amount: 25_000, paidFrom: 'account', reference: '8888' })
    .expect(200);

  const { lostOrders, refunds } = await read('report');

  expect(refunds).toEqual({ sent: 25_000, due: 54_900, keptWithoutSale: 4_900 });
  expect(lostOrders).toMatchObject([
    { cause: 'restaurant', total: 54_900 },
    { cause: 'failed-delivery', reasons: [{ reason: 'Nobody home', orderCount: 1 }] },
    { cause: 'rejected', total: 29_900 },
  ]);
  expect((await tablesOf(scene, 'report.csv'))[1]).toMatchObject([
    { Money: 'Refund due', 'Still to refund': '549.00' },
    { Cause: 'Failed delivery', Refunded: '250.00', 'Amount kept': '49.00' },
  ]);
});

test("sales count on their order's day, and the ledger and the till on the day that money moved", async () => {
  const scene = await openWithRiders(server);
  const {
    riders: [rider],
    deliver,
    handOver,
    read,
  } = scene;
  server.clock.set('2027-01-08T15:59Z');
  await deliver(rider);
  server.clock.set('2027-01-08T16:00Z');
  await deliver(rider, 2);
  await handOver(rider, 84_800, 84_000).expect(201);

  expect((await read('report?from=2027-01-07&to=2027-01-09')).salesByDay).toEqual([
    { date: '2027-01-07', sales: 0, orderCount: 0 },
    { date: '2027-01-08', sales: 29_900, orderCount: 1 },
    { date: '2027-01-09', sales: 54_900, orderCount: 1 },
  ]);
  const first = await read('ledger?limit=3');
  const rest = await read(`ledger?cursor=${first.nextCursor}`);
  expect([first.totals.cashIn, first.items.length, rest]).toMatchObject([
    54_900,
    3,
    { items: [{ kind: 'shortfall', amount: 800 }], nextCursor: null },
  ]);
  expect((await tablesOf(scene, 'ledger.csv?to=2027-01-08'))[0]).toMatchObject([
    { Date: '2027-01-08', Time: '23:59', To: 'Held by Sample Rider', 'Cash in': '299.00' },
  ]);
  expect([
    (await read('closing?date=2027-01-08')).till.expected,
    (await read('closing')).till.expected,
  ]).toEqual([0, 84_000]);
});

test("yesterday's typo, put right today, changes yesterday's till and wallet and not today's", async () => {
  const {
    shop,
    riders: [rider],
    deliver,
    handOver,
    read,
  } = await openWithRiders(server);
  const prepaid = await deliver(rider, 1, ONLINE);
  await deliver(rider);
  const handover = (await handOver(rider, 29_900, 2_990).expect(201)).body;
  const [claim] = (await shop.owner.get(`${prepaid.path}/money`)).body.claims;
  server.clock.advance(24 * 3_600);

  await shop.owner
    .put(`${shop.path}/handovers/${handover.id}/received`, { received: 29_900 })
    .expect(200);
  await shop.owner.put(`${shop.path}/claims/${claim.id}/received`, { amount: 29_000 }).expect(200);

  expect([await read('closing?date=2027-01-08'), await read('closing')]).toMatchObject([
    { till: { expected: 29_900 }, wallets: [{ received: 29_000 }] },
    { till: { expected: 0 }, wallets: [] },
  ]);
});

test('the day is done only when nothing is open, held, owed, due or without its own receipt', async () => {
  const {
    shop,
    riders: [rider],
    cook,
    sendOut,
    deliver,
    handOver,
    read,
  } = await openWithRiders(server);
  const [prepaid, lost, short] = [
    await deliver(rider, 1, ONLINE),
    await cook(1, ONLINE),
    await sendOut(rider),
  ];
  const receipt = ({ path }: { path: string }, receiptNumber: string) =>
    shop.owner.post(`${path}/receipt`, { receiptIssued: true, receiptNumber });
  let handoverId = '';
  const steps: [() => PromiseLike<unknown>, object][] = [
    [() => shop.advance(lost, 'cancel'), { openOrderCount: 1, refundsDue: { amount: 29_900 } }],
    [
      () => rider.post(`${short.path}/deliver`, { cash: 20_000 }),
      { unpaid: { amount: 9_900 }, toSettleCount: 2 },
    ],
    [
      () => shop.owner.post(`${short.path}/collect`, { amount: 9_000 }),
      { till: { collected: 9_000 } },
    ],
    [() => shop.owner.post(`${short.path}/writeOff`), { toSettleCount: 1 }],
    [
      () =>
        shop.owner.post(`${lost.path}/refund`, {
          amount: 29_900,
          paidFrom: 'account',
          reference: '8888',
        }),
      { wallets: [{ received: 59_800, sent: 29_900 }], holders: [{ amount: 20_000 }] },
    ],
    [
      async () => (handoverId = (await handOver(rider, 20_000, 19_000)).body.id),
      { shortfalls: [{ owed: 1_000 }] },
    ],
    [
      () =>
        shop.owner.post(`${shop.path}/handovers/${handoverId}/shortfall`, {
          outcome: 'repaid',
          amount: 1_000,
        }),
      { till: { handedOver: 19_000, repaid: 1_000, expected: 29_000 }, missingReceiptCount: 2 },
    ],
    [
      () => Promise.all([receipt(prepaid, '007'), receipt(short, '7')]),
      { repeatedReceipts: [{}, {}] },
    ],
  ];

  for (const [step, figures] of steps) {
    await step();
    expect(await read('closing')).toMatchObject({ ...figures, isDone: false });
  }
  await receipt(short, '8');

  expect((await read('closing')).isDone).toBe(true);
  expect(await read('report')).toMatchObject({
    unpaid: 900,
    byPaymentMethod: [{ sales: 29_000 }, { sales: 29_900 }],
  });
});
