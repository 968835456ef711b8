import { screen } from '@testing-library/react-native';
import { fill, press, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { cashShop, openFromMore, transferShop } from '../../../../test/money';

jest.mock('../../../platform/server-url', () => ({ serverUrl: process.env.TRANSFER_SERVER_URL }));

const SETTLE = /^Payments to settle/;
const REFERENCE = 'Refund’s reference number';

test('an unconfirmed transfer is refunded only once it is found, and then in parts', async () => {
  const { shop, claimedThenCancelled, moneyOf } = await transferShop();
  const order = await claimedThenCancelled('10010001');
  await openFromMore(shop.owner, SETTLE);

  await see(/claimed a transfer of ₱299.00, then cancelled/);
  expect(screen.queryByText('Record refund')).toBeNull();
  await press('A different amount arrived');
  await fill('Amount that arrived', '290');
  await see('₱290.00 will be due back to the customer.');
  await press('Save');

  await press('Record refund');
  await fill(REFERENCE, '7000 0001');
  await fill('Amount refunded', '300');
  await press('Mark as refunded');
  await see(/more than is due/);
  await fill('Amount refunded', '200');
  await press('Mark as refunded');
  await see('₱200.00 has been refunded so far.');

  await press('Record refund');
  await fill(REFERENCE, '7000-0001');
  await press('Mark as refunded');
  await see('Ref. 70000001 was used before');
  await press('Change it');
  await press('The till', 'radio');
  await press('Mark as refunded');

  await see('Nothing to settle');
  expect((await moneyOf(order)).movements).toMatchObject([
    { kind: 'payment', amount: 29_000 },
    { kind: 'refund', amount: 20_000, from: 'account', reference: '70000001' },
    { kind: 'refund', amount: 9_000, from: 'till', reference: '' },
  ]);
});

test('a transfer that is also on another order warns before it is refunded', async () => {
  const { shop, paid, delivered, claimedThenCancelled } = await transferShop();
  await delivered(await paid('3000000003'));
  await claimedThenCancelled('Ref3000000003');
  await openFromMore(shop.owner, SETTLE);

  await see(/is also on order 1$/);
  await press('It arrived');
  await press('Confirm');
  await press('Record refund');

  await see('Refund for order 2');
  expect(screen.getAllByText(/^It was received there/, { hidden: true })).toHaveLength(2);
});

test('part of a failed prepaid delivery is kept, and a rider pays the rest', async () => {
  const { shop, paidThenFailed, moneyOf } = await transferShop();
  const order = await paidThenFailed('10010002');
  await openFromMore(shop.owner, SETTLE);

  await press('Refund part');
  await see('₱250.00 will be due back to the customer.');
  await press('Keep this, refund the rest');
  await press('Record refund');
  await press('A rider, in cash', 'radio');
  await press('Sample Rider', 'radio');
  await press('Mark as refunded');

  await see('Nothing to settle');
  expect(await moneyOf(order)).toMatchObject({
    kept: 4_900,
    movements: [{ kind: 'payment' }, { amount: 25_000, holderName: 'Sample Rider' }],
  });
});

test('what was left unpaid is collected in part and written off, with no connection', async () => {
  const { shop, leftUnpaid, moneyOf } = await transferShop();
  const order = await leftUnpaid('10010003', 20_000);
  await openFromMore(shop.owner, SETTLE);
  await see('It was delivered with ₱99.00 still unpaid.');

  device.goOffline();
  await press('I collected it');
  await fill('Amount received', '90');
  await press('Save');
  await see('It was delivered with ₱9.00 still unpaid.');
  await press('Write it off');
  await press('Confirm');
  await see('Nothing to settle');
  device.goOnline();

  await until(async () =>
    expect((await moneyOf(order)).movements.slice(-2)).toMatchObject([
      { kind: 'collection', amount: 9_000 },
      { kind: 'write-off', amount: 900 },
    ]),
  );
});

test('stray cash that nobody has given back yet stays on the list as a refund', async () => {
  const { shop, deliveredAfterCancel, moneyOf } = await cashShop();
  const order = await deliveredAfterCancel();
  await openFromMore(shop.owner, SETTLE);

  await see(/^Sample Rider reported delivering this and taking ₱299.00/);
  await press('Give it back');
  await press('Save');
  await see('This is needed');
  await press(/^Nobody yet/, 'radio');
  await press('Save');

  await see('₱299.00 is due back, because the order did not go ahead.');
  expect(await moneyOf(order)).toMatchObject({ refundDue: 29_900 });
});

test("an order shows its transfer, whose amount can be corrected, and a receipt number's twin", async () => {
  const { shop, paid, delivered, issueReceipt } = await transferShop();
  await issueReceipt(await delivered(), '0041');
  await issueReceipt(await delivered(await paid('10010004')), '41');
  await openFromMore(shop.owner, /^Past orders/);
  await press('Open order 2');

  await see(/10010004/);
  await see('Receipt 41 is also on another order');
  await press('Correct the transfer’s amount');
  await fill('Amount that arrived', '300');
  await press('Save');

  expect(await see('₱1.00 is due back, because the customer paid too much.')).toBeVisible();
});
