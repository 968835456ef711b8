import { screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { openTab, press, restartApp, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { cashShop, openFromMore, transferShop } from '../../../../test/money';
import { api } from '../../../data/api';

jest.mock('../../../platform/server-url', () => ({ serverUrl: process.env.TRANSFER_SERVER_URL }));

const CLOSE = /^Close the day/;
const countTill = () => press('I counted it, and it matches', 'checkbox');

test('a day is done only when nothing is open, all is ticked and the figures are current', async () => {
  const { shop, paid, delivered, handOver, issueReceipt } = await transferShop();
  await issueReceipt(await delivered(await paid('10010001')), '1');
  await issueReceipt(await delivered(), '2');
  await openFromMore(shop.owner, CLOSE);

  await see('Sample Rider holds ₱299.00');
  await countTill();
  await press(/^₱299.00 · Ref. 10010001/, 'checkbox');
  await see('Not done yet: some things are still open');

  // The till's tick was for a till without this cash.
  await handOver(29_900);
  await see('Not done yet: 1 to tick');
  await countTill();
  await see('All done');

  await press('Share as text');
  await until(() =>
    expect(device.sharedMessages().at(-1)).toMatch(
      /All done.*\[x] Should be in the till: ₱299.00.*\[x] ₱299.00 · Ref. 10010001.*not an official receipt or a Z-reading/s,
    ),
  );

  device.goOffline();
  await see(/may be out of date/);
  expect(screen.queryByText('All done')).toBeNull();
});

test('ticks belong to their day, and outlast a restart', async () => {
  const { shop } = await cashShop();
  await openFromMore(shop.owner, CLOSE);
  await countTill();
  await see('All done');

  await press('Previous day');
  await see('Not done yet: 1 to tick');

  restartApp();
  await openTab(/^More/);
  await press(CLOSE);
  expect(await see('All done')).toBeVisible();
});

test('a count that runs past midnight stays on its day, with its ticks', async () => {
  const { shop, delivered } = await cashShop();
  const { today } = await shop.owner.api.getClosing({ params: shop.params, query: {} });
  const eve = DateTime.fromISO(today).minus({ days: 1 }).toISODate();
  const { getClosing } = api;
  const beforeMidnight = jest.spyOn(api, 'getClosing').mockImplementation(async ({ params }) => ({
    ...(await getClosing({ params, query: { date: eve } })),
    today: eve,
  }));
  await openFromMore(shop.owner, CLOSE);
  await countTill();
  await see('All done');

  beforeMidnight.mockRestore();
  await delivered();

  await see('As of now, from any day');
  await see('Sample Rider holds ₱299.00');
  expect(await see('Not done yet: some things are still open')).toBeVisible();
});

test('a corrected transfer is one line, with the amount and reference that the wallet shows', async () => {
  const { shop, customer, paid, delivered, moneyOf } = await transferShop();
  const order = await delivered(await paid('10010009'));
  const claimId = (await moneyOf(order)).claims[0].id;
  await customer.api.claimPayment({
    params: { orderId: order.id },
    body: { reference: '10010002', corrects: claimId },
  });
  await shop.owner.api.recordArrival({
    params: { ...shop.params, claimId },
    body: { amount: 25_000 },
  });
  await openFromMore(shop.owner, CLOSE);

  await see('₱250.00 · Ref. 10010002');
  expect(screen.getAllByText(/Ref. 10010002/)).toHaveLength(1);
  await press(/^Left unpaid/);
  expect(await see('It was delivered with ₱49.00 still unpaid.')).toBeVisible();
});
