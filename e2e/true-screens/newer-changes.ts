import type { Page } from '@playwright/test';
import { ALL_DAY, everyDay } from '../../packages/domain/src';
import { PASSWORD, type Town } from '../../packages/contract/test/town';
import { runCommand } from '../../scripts/lib/run-command';
import type { RunningServer } from '../../scripts/lib/start-server';
import { button, choose, field, fill, openTab, press, text } from '../support/actions';
import { expect, test } from '../support/test';

const WALLET = { provider: 'Maya', accountName: 'Sample Person', accountNumber: '0918 111 2222' };

/** From now on this page hears of no change, as on a very slow link. */
const holdReads = (page: Page) =>
  page.route('**/restaurants/**', (route) =>
    route.request().method() === 'GET' ? undefined : route.fallback(),
  );

async function orderByTransfer(town: Town, server: RunningServer) {
  const [shop, customer] = await Promise.all([town.openShop(), town.newCustomer()]);
  await shop.addWallet();
  await runCommand(server.dataDir, 'restaurants', 'approve', shop.id);
  const order = await shop.order(customer, { paymentMethod: 'online' });
  return { shop, customer, order, params: { orderId: order.id } };
}

export function newerChangeTests() {
  test('a dish that opens from the cache follows a newer price, and a save over one is shown first', async ({
    town,
    openAs,
  }) => {
    const shop = await town.openShop();
    const params = { ...shop.params, itemId: shop.item.id };
    const setPrice = (price: number) => shop.owner.api.updateItem({ params, body: { price } });
    const stored = async () => (await shop.owner.api.getMenu({ params })).categories[0]?.items[0];
    const { page, expectError } = await openAs(shop.owner, 'phone');
    await openTab(page, 'Menu');
    await expect(button(page, 'Edit Adobo')).toBeVisible();
    await setPrice(26_000);
    await press(page, 'Edit Adobo');
    await expect(field(page, 'Price')).toHaveValue('260.00');

    await holdReads(page);
    await setPrice(27_000);
    expectError({ status: 409, path: /items/ });
    await fill(page, { Price: '280', Description: 'With egg' });
    await press(page, 'Save');

    await expect(text(page, 'Changed since you opened this, to: ₱270.00')).toBeInViewport();
    await expect(field(page, 'Price')).toHaveValue('280');
    expect(await stored()).toMatchObject({ price: 27_000, description: '' });

    await press(page, 'Use the newer');
    await expect(field(page, 'Price')).toHaveValue('270.00');
    await press(page, 'Save');
    await expect.poll(stored).toMatchObject({ price: 27_000, description: 'With egg' });
  });

  test("saving one day's hours keeps another day's newer ones, and a closed date names the night before", async ({
    town,
    openAs,
  }) => {
    const late = everyDay([{ open: '18:00', close: '02:00' }]);
    const { owner, params } = await town.openShop({ hours: late });
    const { page, expectError } = await openAs(owner, 'tablet');
    await page.goto('/app/kitchen/settings');
    await press(page, /^Friday/);
    await choose(page, 'Closed');
    await press(page, 'Done');
    await press(page, 'Add dates');
    await expect(text(page, /night before runs into this date.*2:00 AM/)).toBeVisible();
    await press(page, 'Close');

    await holdReads(page);
    await owner.api.updateRestaurant({ params, body: { hours: { ...late, mon: [ALL_DAY] } } });
    expectError({ status: 409, path: /restaurants/ });
    await press(page, 'Save');
    await expect(text(page, /a newer change has been added to this form/)).toBeVisible();
    await expect(button(page, /^Monday/)).toContainText('Open all day');
    await press(page, 'Save');

    await expect
      .poll(async () => (await owner.api.getRestaurant({ params })).hours)
      .toEqual({ ...late, mon: [ALL_DAY], fri: [] });
  });

  test('a refund is not recorded against an account that the customer has just corrected', async ({
    town,
    server,
    openAs,
  }) => {
    const { shop, customer, params } = await orderByTransfer(town, server);
    await customer.api.claimPayment({ params, body: { reference: '12345678' } });
    await customer.api.cancelOrder({ params, body: {} });
    await customer.api.setRefundAccount({ params, body: WALLET });
    const { page, expectError } = await openAs(shop.owner, 'phone');
    await openTab(page, 'More');
    await press(page, /^Payments to settle/);
    await press(page, 'It arrived');
    await press(page, 'Confirm');
    await press(page, 'Record refund');
    await fill(page, { 'Refund’s reference number': '99998888' });

    await customer.api.setRefundAccount({
      params,
      body: { ...WALLET, accountNumber: '0918 333 4444' },
    });
    expectError({ status: 409, path: /refund$/ });
    await press(page, 'Mark as refunded');

    await expect(text(page, /^Not recorded, because the account has changed/)).toBeVisible();
    await expect(text(page, /^It was Maya 0918 111 2222/)).toBeVisible();
    await expect(text(page, '0918 333 4444')).toBeVisible();
    await press(page, 'Mark as refunded');
    await expect(text(page, 'Nothing to settle')).toBeVisible();
  });

  test('the pay screen drops an account that the owner replaces, and says so', async ({
    town,
    server,
    openAs,
  }) => {
    const { shop, customer, order } = await orderByTransfer(town, server);
    const { page } = await openAs(customer, 'phone');
    await page.goto(`/app/orders/${order.id}/pay`);
    await expect(text(page, '0917 123 4567')).toBeVisible();

    const accounts = [{ ...WALLET, kind: 'wallet' as const, qrUrl: null }];
    await shop.owner.api.setPaymentAccounts({
      params: shop.params,
      body: { password: PASSWORD, accounts },
    });

    await expect(text(page, '0918 111 2222')).toBeVisible();
    await expect(text(page, /^Send nothing to GCash 0917 123 4567/)).toBeVisible();
  });
}
