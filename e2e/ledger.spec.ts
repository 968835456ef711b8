import type { Page } from '@playwright/test';
import { moneyScenes } from '../packages/contract/test/money-scenes';
import type { Town } from '../packages/contract/test/town';
import { runCommand } from '../scripts/lib/run-command';
import type { RunningServer } from '../scripts/lib/start-server';
import { choose, fill, heading, openTab, press, text } from './support/actions';
import { pressOn } from './support/press-on';
import { expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

async function transferShop(town: Town, server: RunningServer) {
  const shop = await town.openShop();
  await shop.addWallet();
  await runCommand(server.dataDir, 'restaurants', 'approve', shop.id);
  return { shop, ...(await moneyScenes(town, shop)) };
}

const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const tick = (page: Page, name: RegExp) => pressOn(page.getByRole('checkbox', { name }));

test('a cash-only shop closes its day from one screen, with a rider who was short', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  const { rider, delivered } = await moneyScenes(town, shop);
  await delivered();
  const { page } = await openAs(shop.owner, 'phone', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const { page: riders } = await openAs(rider, 'phone');
  await riders.goto('/app/kitchen/cash');
  await openTab(page, /^More/);
  await press(page, /^Close the day/);

  await press(page, /^Sample Rider holds ₱299.00/);
  await press(page, 'Receive cash from Sample Rider');
  await fill(page, { 'Amount received': '280' });
  await press(page, 'Confirm hand-over');
  await expect(group(riders, 'Shortfall, Sample Kitchen')).toContainText('Still owed₱19.00');
  await press(page, 'Repaid');
  await press(page, 'Record repayment');
  await expect(text(riders, 'Nothing is owed')).toBeVisible();
  await press(page, 'Back');

  await press(page, /^Receipts to issue/);
  await press(page, 'Issued, order 1');
  await press(page, 'Back');
  await expect(text(page, 'Not done yet: 1 to tick')).toBeVisible();
  await expect(group(page, 'Till')).toContainText(/₱299.00.*₱280.00.*₱19.00/);
  await tick(page, /^I counted it/);
  await expect(text(page, 'All done')).toBeVisible();

  await press(page, 'Share as text');
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toContain('[x] Should be in the till: ₱299.00');
});

test('a voided prepaid order says Refund due until the refund is recorded', async ({
  town,
  server,
  openAs,
}) => {
  const { shop, paid, delivered } = await transferShop(town, server);
  const order = await delivered(await paid('10010001'));
  const { page } = await openAs(shop.owner, 'tablet');
  await page.goto(`/app/kitchen/orders/${order.id}`);
  await expect(group(page, 'Money')).toContainText('10010001');
  await press(page, 'Void order');
  await fill(page, { Reason: 'Wrong dish' });
  await choose(page, /^Give it back/);
  await press(page, 'Void this order');
  await expect(text(page, '₱299.00 is due back, because the order was voided.')).toBeVisible();

  await page.goto('/app/kitchen/reports');
  await expect(text(page, /Wrong dish · Refund due: ₱299.00$/)).toBeVisible();
  await press(page, 'Payments to settle');
  await press(page, 'Record refund');
  await fill(page, { 'Refund’s reference number': '7000 0001' });
  await press(page, 'Mark as refunded');
  await expect(heading(page, 'Nothing to settle')).toBeVisible();
  await press(page, 'Back');
  await expect(text(page, /Wrong dish · Money returned$/)).toBeVisible();

  await page.goto('/app/kitchen/closing');
  await tick(page, /^I counted it/);
  await tick(page, /^₱299.00 · Ref. 10010001/);
  await tick(page, /^−₱299.00 · Ref. 70000001/);
  await expect(text(page, 'All done')).toBeVisible();
});

test('the owner is kept from refunding a transfer that paid for another order', async ({
  town,
  server,
  openAs,
}) => {
  const { shop, paid, delivered, claimedThenCancelled, moneyOf } = await transferShop(town, server);
  await delivered(await paid('3000000003'));
  const repeat = await claimedThenCancelled('Ref3000000003');
  const { page } = await openAs(shop.owner, 'phone');
  await page.goto('/app/kitchen/settle');

  await expect(group(page, 'Order 2')).toContainText('is also on order 1');
  await press(page, 'Open');
  await expect(heading(page, 'Order 1')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'No money arrived');
  await press(page, 'Confirm');

  await expect(heading(page, 'Nothing to settle')).toBeVisible();
  expect(await moneyOf(repeat)).toMatchObject({ movements: [], refundDue: 0 });
});
