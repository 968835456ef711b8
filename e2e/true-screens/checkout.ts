import type { Page } from '@playwright/test';
import type { Town } from '../../packages/contract/test/town';
import {
  addToCart,
  button,
  field,
  fill,
  heading,
  openTab,
  press,
  signIn,
  text,
} from '../support/actions';
import { pressOn } from '../support/press-on';
import { expect, test } from '../support/test';

const placeOrder = (page: Page) => button(page, /^Place order/);
const words = (page: Page, part: string) => page.getByText(part).filter({ visible: true });

async function scene(town: Town, ...restaurant: Parameters<Town['openShop']>) {
  const [shop, customer] = [await town.openShop(...restaurant), await town.newCustomer()];
  const myOrders = async () => (await customer.api.listMyOrders({ query: {} })).items;
  const changeDish = (body: { name?: string; price?: number }) =>
    shop.owner.api.updateItem({ params: { ...shop.params, itemId: shop.item.id }, body });
  const changeShop = (body: { deliveryFee?: number; offersPickup?: boolean }) =>
    shop.owner.api.updateRestaurant({ params: shop.params, body });
  return { shop, customer, myOrders, changeDish, changeShop };
}

/** Each must be in view beside Place order, which waits until they are accepted. */
async function acceptChanges(page: Page, ...changes: string[]) {
  for (const change of changes) await expect(words(page, change)).toBeInViewport();
  await expect(placeOrder(page)).toBeDisabled();
  await press(page, 'Accept the changes');
  await expect(placeOrder(page)).toBeEnabled();
}

export function checkoutTests() {
  test('a new name, price and fee and a used-up code are named by the button before ordering', async ({
    town,
    openAs,
  }) => {
    const { shop, customer, myOrders, changeDish, changeShop } = await scene(town);
    await shop.addPromotion({ maxUses: 1 });
    const { page } = await openAs(customer, 'phone');
    await addToCart(page, shop.name, 'Adobo');
    await press(page, /^10% off · Use/);

    await changeDish({ name: 'Dinuguan', price: 30_000 });
    await changeShop({ deliveryFee: 5900 });
    await shop.order(await town.newCustomer(), { promoCode: 'SAVE10' });
    await page.reload();
    await press(page, /^View cart.*₱300\.00/);

    await acceptChanges(
      page,
      'Adobo is now called Dinuguan.',
      'Dinuguan was ₱250.00 and is now ₱300.00.',
      'The delivery fee was ₱49.00 and is now ₱59.00.',
      'SAVE10 no longer applies. This promotion has been used up.',
    );
    await pressOn(placeOrder(page));
    await expect(heading(page, 'Placed')).toBeVisible();
    expect(await myOrders()).toMatchObject([{ total: 35_900, promoCode: '' }]);
  });

  test('a pickup becomes a delivery, and goes to another address, only with a word', async ({
    town,
    openAs,
  }) => {
    const { shop, customer, changeShop } = await scene(town, { offersPickup: true });
    const body = { label: 'Work', line: 'Town hall', notes: 'Room 2', ...town.centre };
    const { id: addressId } = await customer.api.createAddress({ body });
    const { page, expectError } = await openAs(customer, 'phone');
    await addToCart(page, shop.name, 'Adobo');
    await openTab(page, 'Pickup');
    // The first quote may be for the deleted address, which the device still holds.
    expectError({ status: 400, path: /\/quotes$/ });

    await changeShop({ offersPickup: false });
    await customer.api.deleteAddress({ params: { addressId } });
    await page.goto('/app/checkout');

    await acceptChanges(
      page,
      'Pickup is not offered now, so this is a delivery. The fee is ₱49.00.',
      'This order now goes to 12 Sampaguita Street, not Town hall.',
    );
  });

  test('a reorder keeps its note, and names a renamed dish', async ({ town, openAs }) => {
    const { shop, customer, changeDish } = await scene(town);
    await shop.advance(await shop.order(customer, { note: 'Ring twice' }), 'reject');
    await changeDish({ name: 'Dinuguan' });
    const { page } = await openAs(customer, 'phone');

    await openTab(page, 'Orders');
    await press(page, `Reorder from ${shop.name}`);

    await acceptChanges(page, 'Adobo is now called Dinuguan.');
    await expect(field(page, 'Note for the restaurant')).toHaveValue('Ring twice');
  });

  test('Undo brings a dish back to its place, and lies clear of Place order and of a sheet', async ({
    town,
    openAs,
  }) => {
    const { shop, customer } = await scene(town);
    await shop.addItem({ name: 'Lumpia', price: 9200 });
    const { page } = await openAs(customer, 'phone');
    await addToCart(page, shop.name, 'Adobo');
    await press(page, /^Lumpia/);
    await press(page, /^Add to cart/);
    await press(page, /^View cart/);

    await press(page, 'Remove Adobo');
    await expect(page.locator('[aria-live]').getByText('Adobo removed')).toBeVisible();
    const undo = await button(page, 'Undo').boundingBox();
    const main = await placeOrder(page).boundingBox();
    expect(undo && undo.y + undo.height).toBeLessThan(main?.y ?? 0);
    await press(page, 'Edit Lumpia');
    await pressOn(page.getByRole('dialog').getByRole('button', { name: 'Undo' }));
    await press(page, 'Close');

    await expect(page.getByRole('group', { name: /^(Adobo|Lumpia)$/ })).toHaveText([
      /Adobo/,
      /Lumpia/,
    ]);
    await expect(placeOrder(page)).toContainText('₱391.00');
  });

  test('an order being sent stays on show and locked, and says so when it has expired', async ({
    town,
    openAs,
  }) => {
    const { shop, customer, myOrders } = await scene(town);
    const { page, expectError } = await openAs(customer, 'phone', { serviceWorkers: 'block' });
    await addToCart(page, shop.name, 'Adobo');
    await press(page, /^View cart/);
    expectError('offline');
    expectError({ status: 409, path: /\/orders$/ });
    let isCut = true;
    await page.route('**/orders', (route) => {
      if (isCut) return route.abort('connectionreset');
      // As if the cut had lasted longer than the quote.
      const late = { ...route.request().postDataJSON(), validUntil: '2020-01-01T00:00:00Z' };
      return route.continue({ postData: late });
    });

    await pressOn(placeOrder(page));
    await expect(text(page, 'It can’t be changed while it is being sent.')).toBeVisible();
    await expect(button(page, 'Remove Adobo')).toBeHidden();
    await press(page, 'Back');
    await press(page, /^Adobo/);
    await press(page, /^Add to cart/);
    await expect(page.getByRole('dialog').getByText(/The cart is locked/)).toBeVisible();
    await press(page, 'Close');
    isCut = false;

    await expect(words(page, 'It took too long to get through')).toBeVisible({ timeout: 20_000 });
    await page.reload();
    await expect(text(page, 'Your order was not placed')).toBeVisible();
    await expect(placeOrder(page)).toContainText('₱299.00');
    expect(await myOrders()).toEqual([]);
  });

  test('a deal keeps another restaurant’s code in the cart, and goes once it is used up', async ({
    town,
    openAs,
  }) => {
    const { shop, customer } = await scene(town);
    const other = await town.openShop({ name: 'Other Grill' });
    await shop.addPromotion({ perCustomerLimit: 1 });
    await other.addPromotion({ code: 'GRILL20', value: 20 });
    const { page } = await openAs(customer, 'phone');
    await openTab(page, 'Deals');
    await press(page, `Use SAVE10 at ${shop.name}`);
    await press(page, /^Adobo/);
    await press(page, /^Add to cart/);
    await press(page, 'Back');

    await press(page, `Use GRILL20 at ${other.name}`);
    await press(page, 'Back');
    await openTab(page, 'Home');
    await press(page, /^View cart/);
    await press(page, /^Place order\s*₱274\.00/);
    await expect(heading(page, 'Placed')).toBeVisible();
    await press(page, 'Back');

    await expect(text(page, '20% off')).toBeVisible();
    await expect(text(page, '10% off')).toBeHidden();
    await openTab(page, 'Deals');
    await expect(button(page, /^Use /)).toHaveCount(1);
    await page.goto(`/app/restaurants/${shop.id}`);
    await expect(button(page, /^Adobo/)).toBeVisible();
    await expect(words(page, '10% off')).toBeHidden();
  });

  test('a new cart starts without the last one’s "Change for"', async ({ town, openAs }) => {
    const { shop, customer } = await scene(town);
    const other = await town.openShop({ name: 'Other Grill' });
    const { page } = await openAs(customer, 'phone');
    await addToCart(page, shop.name, 'Adobo');
    await press(page, /^View cart/);
    await fill(page, { 'Change for': '1000' });

    await page.goto('/app/home');
    await addToCart(page, other.name, 'Adobo');
    await press(page, 'Clear cart');
    await press(page, /^View cart/);

    await expect(field(page, 'Change for')).toHaveValue('');
  });

  test('from a link, Back keeps a way to the cart, and after a pickup order shows where it leads', async ({
    town,
    openApp,
  }) => {
    const shop = await town.openShop({ offersPickup: true });
    const customer = await town.signUp();
    const { page } = await openApp('phone');
    await page.goto(`/r/${shop.slug}`);
    await openTab(page, 'Pickup');
    await press(page, /^Adobo/);
    await press(page, /^Add to cart/);
    await press(page, 'Back');
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(button(page, /^View cart/)).toBeVisible();

    await page.goto(`/r/${shop.slug}`);
    await press(page, /^View cart/);
    await press(page, 'I already have an account');
    await signIn(page, customer);
    await pressOn(placeOrder(page));
    await expect(heading(page, 'Placed')).toBeVisible();
    await page.goBack();

    await expect(page).toHaveURL(`/r/${shop.slug}`);
    await expect(button(page, /^Adobo/)).toBeVisible();
    for (const path of ['home', 'deals']) {
      await page.goto(`/app/${path}`);
      await expect(button(page, /^Track order 1/)).toBeVisible();
    }
  });

  test('Home drops a cuisine whose chip has gone, and offline does not say that nothing matches', async ({
    town,
    openAs,
  }) => {
    // Pickup reaches far enough to list the restaurants of other tests.
    const { shop, customer } = await scene(town, { name: 'Pickup Corner', offersPickup: true });
    await town.openShop({ name: 'Other Grill', cuisine: 'Barbecue' });
    const { page, expectError } = await openAs(customer, 'phone');
    const chip = (name: string) => page.getByRole('checkbox', { name, exact: true });
    await pressOn(chip('Barbecue'));
    await expect(text(page, shop.name)).toBeHidden();

    await pressOn(chip('Pickup'));
    await expect(chip('Barbecue')).toBeHidden();
    await expect(text(page, shop.name)).toBeVisible();

    expectError('offline');
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('adobo');
    await expect(heading(page, 'Dishes could not be searched')).toBeVisible();
  });

  test('a voided order says so, and asks for no rating', async ({ town, openAs }) => {
    const { shop, customer } = await scene(town);
    const order = await shop.order(customer);
    await shop.advance(order, 'accept', 'ready', 'dispatch', 'deliver');
    const { page } = await openAs(customer, 'phone');
    await page.goto(`/app/orders/${order.id}`);
    await expect(page.getByRole('radiogroup')).toBeVisible();

    await shop.owner.api.voidOrder({
      params: { orderId: order.id },
      idempotencyKey: '',
      body: { reason: 'Wrong house', money: 'never-taken' },
    });

    await expect(heading(page, 'Voided')).toBeVisible();
    await expect(page.getByRole('radiogroup')).toBeHidden();
  });
}
