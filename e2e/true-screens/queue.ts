import { button, card, press, text } from '../support/actions';
import { pressOn } from '../support/press-on';
import { expect, test } from '../support/test';

export function queueTests() {
  test('an offline "Cancel: no rider" is dropped, with a notice, once a rider has left with the food', async ({
    town,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const rider = await shop.hire({ isRider: true });
    const params = {
      orderId: (await shop.advance(await shop.order(customer), 'accept', 'ready')).id,
    };
    const { page, expectError } = await openAs(shop.owner, 'tablet');
    await expect(card(page, 'Ready')).toBeVisible();
    expectError('offline');
    expectError({ status: 409, path: /cancel$/ });
    await press(page, 'More for order 1');
    await press(page, 'Cancel order');

    await page.context().setOffline(true);
    await press(page, /^No rider/);
    await press(page, 'Cancel the order');
    await rider.api.dispatchOrder({ params, idempotencyKey: '' });
    await page.context().setOffline(false);

    await expect(text(page, /^The order had changed meanwhile/)).toBeVisible({ timeout: 30_000 });
    await expect(card(page, 'Out')).toBeVisible();
  });

  test('an offline rider delivers while the kitchen picks another: the kitchen confirms it, and the cash is theirs', async ({
    town,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const [first, second] = [
      await shop.hire({ isRider: true }),
      await shop.hire({ isRider: true }),
    ];
    await second.api.updateMe({ body: { name: 'Second Rider' } });
    await shop.advance(await shop.order(customer), 'accept', 'ready');
    const { page: board } = await openAs(shop.owner, 'tablet');
    const { page: other, expectError: expectOfOther } = await openAs(second, 'phone');
    const { page, expectError } = await openAs(first, 'phone');
    await expect(button(page, 'Take this order, order 1')).toBeVisible();
    expectError('offline');
    for (const status of [403, 404, 409]) expectError({ status, path: /\/orders\// });
    // The order leaves their sight once it is confirmed as another's.
    expectOfOther({ status: 404, path: /\/orders\/[^/]+$/ });

    await page.context().setOffline(true);
    await press(page, 'Take this order, order 1');
    await expect(text(page, /Get it from the kitchen/)).toBeVisible();
    await press(page, 'Start delivery, order 1');
    await press(page, 'Delivered, order 1');
    await press(board, 'Pick a rider, order 1');
    await press(board, /^Second Rider/);
    await expect(button(other, 'Start delivery, order 1')).toBeVisible();
    await page.context().setOffline(false);

    await expect(text(page, /The ₱299.00 that you took is on your record/)).toBeVisible({
      timeout: 30_000,
    });
    await expect(text(other, 'Someone has reported this order delivered')).toBeVisible();
    await expect(card(board, 'Ready')).toContainText(
      'Sample Rider says it was deliveredTook ₱299.00 in cash',
    );
    await press(board, 'Yes, it was delivered, order 1');
    await expect(card(board, 'Done today')).toContainText('Paid in cash');
    await expect(text(other, 'Order 1 is no longer yours to deliver.')).toBeVisible();
    await expect(text(page, '₱299.00 to hand over')).toBeVisible();
  });

  test('a Delivered that is undone never reaches the server, and one that is left does', async ({
    town,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const order = await shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch');
    const steps = async () =>
      (await shop.owner.api.listOrderEvents({ params: { orderId: order.id } })).items
        .map(({ type }) => type)
        .slice(-2);
    const { page } = await openAs(shop.owner, 'tablet');

    await press(page, 'Mark delivered, order 1');
    await press(page, 'Undo');
    await expect(card(page, 'Out')).toBeVisible();
    expect(await steps()).toEqual(['ready', 'dispatch']);

    await press(page, 'Mark delivered, order 1');
    await page.reload();
    await expect.poll(steps, { timeout: 30_000 }).toEqual(['dispatch', 'deliver']);
  });

  test("an order's screen tells of another that is ringing, and View opens the New column", async ({
    town,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    await shop.advance(await shop.order(customer), 'accept');
    const { page } = await openAs(await shop.hire(), 'phone');
    await pressOn(page.getByRole('tab', { name: /^Preparing/ }));
    await press(page, 'Open order 1');
    await expect(text(page, 'Only the owner can block a customer.')).toBeVisible();

    await shop.order(customer);
    await press(page, 'View');

    await expect(button(page, 'Accept, order 2')).toBeVisible();
  });
}
