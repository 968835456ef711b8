import type { BrowserContextOptions } from '@playwright/test';
import { button, openTab, press, text } from './support/actions';
import { pressOn } from './support/press-on';
import { type Device, expect, test } from './support/test';

test.use({ serverOptions: { command: 'serve' } });

const BOARDS: [string, Device, BrowserContextOptions?][] = [
  ['a phone', 'phone'],
  ['a tablet', 'tablet'],
  ['an upright tablet', 'tablet', { viewport: { width: 768, height: 1024 } }],
];

for (const [screen, device, options] of BOARDS) {
  test(`an order too long for ${screen} is accepted without scrolling`, async ({
    town,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const lines = Array.from({ length: 12 }, (_, box) => ({
      itemId: shop.item.id,
      qty: 1,
      choiceIds: [],
      note: `Label it box ${box + 1}`,
    }));
    const { id: orderId } = await shop.order(customer, { lines });
    await shop.order(customer, { lines });
    await shop.order(customer);
    const { page } = await openAs(shop.owner, device, options);
    const pinned = button(page, 'Accept #1');
    await expect(pinned).toBeInViewport({ ratio: 1 });

    await button(page, 'Reject, order 1').scrollIntoViewIfNeeded();
    await expect(pinned).toBeHidden();
    await button(page, 'Open order 1').scrollIntoViewIfNeeded();
    await pressOn(pinned);
    await press(page, '20 min');
    await press(page, 'Accept #2');
    await press(page, '20 min');

    await expect(button(page, 'Accept, order 3')).toBeInViewport({ ratio: 1 });
    await expect(button(page, /^Accept #/)).toBeHidden();
    await expect
      .poll(() => shop.owner.api.getOrder({ params: { orderId } }))
      .toMatchObject({ status: 'accepted' });
    // A wide board shows every column at once.
    if (screen !== 'a tablet') await openTab(page, /^Preparing/);
    await expect(text(page, '#1')).toBeVisible();
  });
}

test('a deal on a menu is taken to checkout with one tap', async ({ town, openAs }) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await shop.addPromotion({ code: 'MERIENDA' });
  const { page } = await openAs(customer, 'phone');
  await page.goto(`/app/restaurants/${shop.id}`);

  await press(page, /^10% off · Use/);
  await expect(button(page, /^10% off at checkout/)).toBeVisible();
  await press(page, /^Adobo/);
  await press(page, /^Add to cart/);
  await press(page, /^View cart/);

  await expect(button(page, /^Place order.*₱274\.00/)).toBeVisible();
});

test('a map with no streets gives its scale', async ({ town, openAs }) => {
  const customer = await town.newCustomer();
  const { page } = await openAs(customer, 'phone');
  await page.goto(`/app/address/${customer.addressId}`);

  await expect(text(page, 'No street map yet. A square is 50 m.')).toBeVisible();
  await press(page, 'Zoom out');
  await expect(text(page, 'No street map yet. A square is 100 m.')).toBeVisible();
});
