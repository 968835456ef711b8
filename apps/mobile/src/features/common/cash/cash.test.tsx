import { screen } from '@testing-library/react-native';
import { fill, press, see, until } from '../../../../test/app';
import { cashShop, openFromMore } from '../../../../test/money';

const CASH = /^Cash hand-over/;

/** The list behind a sheet can change first, and nobody can press it until the sheet has gone. */
const sheetCloses = (field: string) =>
  until(() => expect(screen.queryByLabelText(field)).toBeNull());

test('a shortfall is corrected, repaid in part and forgiven', async () => {
  const { shop, delivered, handOver } = await cashShop();
  await delivered();
  await handOver(2_500);
  await openFromMore(shop.owner, CASH);

  await press('Correct the count');
  await fill('Amount received', '250');
  await press('Save');
  await see('₱49.00 short');
  await sheetCloses('Amount received');
  await press('Repaid');
  await fill('Amount repaid', '40');
  await press('Record repayment');
  await see('₱9.00 short');
  await sheetCloses('Amount repaid');
  await press('Forgive');
  await press('Forgive this amount');

  await see('No cash to hand over');
  const { items } = await shop.owner.api.listHandovers({ params: shop.params, query: {} });
  expect(items).toMatchObject([{ received: 25_000, repaid: 4_000, forgiven: 900, owed: 0 }]);
});

test('a rider sees their own shortfall, and sees it settled', async () => {
  const { shop, rider, delivered, handOver } = await cashShop();
  await delivered();
  const { id: handoverId } = await handOver(28_000);
  await openFromMore(rider, /₱19.00 short$/);

  await see('Still owed');
  expect(screen.queryByText('Forgive')).toBeNull();
  await shop.owner.api.settleShortfall({
    params: { ...shop.params, handoverId },
    body: { outcome: 'repaid', amount: 1_900 },
    idempotencyKey: '',
  });

  expect(await see('Nothing is owed')).toBeVisible();
});

test('a rider who handed over cash that was never taken is paid back', async () => {
  const { shop, delivered, handOver, voidAsNeverTaken } = await cashShop();
  const order = await delivered();
  await handOver(order.total);
  await voidAsNeverTaken(order);
  await openFromMore(shop.owner, CASH);

  await see('The restaurant owes Sample Rider');
  await press('Pay back Sample Rider');
  await press('I’ve paid it');

  await see('No cash to hand over');
  const { till } = await shop.owner.api.getClosing({ params: shop.params, query: {} });
  expect(till.expected).toBe(0);
});

test('a void asks who gave the cash back, and the till leaves the rider holding it', async () => {
  const { shop, delivered, moneyOf } = await cashShop();
  const order = await delivered();
  await openFromMore(shop.owner, CASH);
  await press(/^Order 1/);

  await press('Void order');
  await fill('Reason', 'Wrong dish');
  await press('Give it back', 'radio');
  await press('Void this order');
  await see('This is needed');
  await press(/^The till/, 'radio');
  await press('Void this order');

  await until(async () =>
    expect((await moneyOf(order)).movements.at(-1)).toMatchObject({ kind: 'refund', from: 'till' }),
  );
  const { items } = await shop.owner.api.listCashHolders({ params: shop.params });
  expect(items).toMatchObject([{ name: 'Sample Rider', amount: 29_900 }]);
});
