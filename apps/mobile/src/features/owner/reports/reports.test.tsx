import { screen, within } from '@testing-library/react-native';
import { openApp, openTab, press, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { cashShop } from '../../../../test/money';
import { byMonth } from './sales-by-day';

test('a report shows days, losses and a refund that is still due, and exports the ledger', async () => {
  const { shop, customer, delivered } = await cashShop();
  await delivered();
  await shop.advance(await shop.order(customer), 'reject');
  await shop.owner.api.voidOrder({
    params: { orderId: (await delivered()).id },
    body: { reason: 'Wrong dish', money: 'returned', returnedBy: 'nobody-yet' },
    idempotencyKey: '',
  });
  await openApp(shop.owner);
  await openTab('Reports');

  await see(/Wrong dish · Refund due: ₱299.00$/);
  await see(/1 × Out of rice/);
  expect(within(screen.getByLabelText('Refunds')).getByText('₱299.00')).toBeVisible();
  expect(screen.queryByText('Sales by day')).toBeNull();

  await press('Last 7 days', 'radio');
  await see('Sales by day');
  expect(screen.getAllByText(/^\w{3}, \w{3} \d+$/)).toHaveLength(7);
  await press('Last 30 days', 'radio');
  await press('Show each day');
  expect(screen.getAllByText(/^\w{3}, \w{3} \d+$/)).toHaveLength(30);

  await press('Export ledger');
  await until(() =>
    expect(device.sharedFiles()).toMatchObject([
      { name: expect.stringMatching(/^ledger-/), text: expect.stringContaining('299.00') },
    ]),
  );
});

test('a long range is added up by month', () => {
  const days = [
    { date: '2026-12-30', sales: 100, orderCount: 1 },
    { date: '2026-12-31', sales: 250, orderCount: 2 },
    { date: '2027-01-01', sales: 0, orderCount: 0 },
  ];

  expect(byMonth(days)).toEqual([
    { date: '2026-12-01', sales: 350, orderCount: 3 },
    { date: '2027-01-01', sales: 0, orderCount: 0 },
  ]);
});
