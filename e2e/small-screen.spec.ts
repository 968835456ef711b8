import type { BrowserContextOptions } from '@playwright/test';
import { addToCart, button, field, openTab, press, text } from './support/actions';
import { pressOn } from './support/press-on';
import { type Device, expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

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

test('a rider sees the cash and the main button, however long the notes are', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const rider = await shop.hire({ isRider: true });
  const note = 'Past the chapel, second alley on the left, mind the dog. '.repeat(5);
  await customer.api.updateAddress({
    params: { addressId: customer.addressId },
    body: { notes: note },
  });
  const order = await shop.advance(await shop.order(customer, { note }), 'accept', 'ready');
  const { page } = await openAs(rider, 'phone');

  await press(page, 'Take this order, order 1');
  for (const step of ['Start delivery #1', 'Delivered #1']) {
    await expect(button(page, step)).toBeInViewport({ ratio: 1 });
    await expect(text(page, '₱299.00')).toBeInViewport({ ratio: 1 });
    await press(page, step);
  }

  await expect
    .poll(() => shop.owner.api.getOrder({ params: { orderId: order.id } }))
    .toMatchObject({ status: 'delivered' });
});

test('above a keyboard, changes to the order wait behind a button and leave the field in view', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { page } = await openAs(customer, 'phone');
  await addToCart(page, shop.name, 'Adobo');
  await press(page, /^View cart/);
  await page.setViewportSize({ width: 360, height: 380 });
  const code = field(page, 'Promo code');
  await code.fill('SAV');

  const body = { name: 'Chicken and pork adobo', price: 26_000 };
  await shop.owner.api.updateItem({ params: { ...shop.params, itemId: shop.item.id }, body });

  await expect(button(page, 'See what has changed')).toBeVisible();
  await expect(code).toBeInViewport({ ratio: 0.9 });
  await press(page, 'See what has changed');
  await press(page, 'Accept the changes');
  await expect(button(page, /^Place order.*₱309\.00/)).toBeEnabled();
});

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
