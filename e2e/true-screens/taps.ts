import { addToCart, button, openTab, press } from '../support/actions';
import { doubleTap, tapTooLate } from '../support/finger';
import { expect, test } from '../support/test';

export function tapTests() {
  test('a double tap on View cart shows the cart and orders nothing; one on a bin removes one dish', async ({
    town,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    await shop.addItem({ name: 'Lumpia' });
    const { page } = await openAs(customer, 'phone');
    await addToCart(page, shop.name, 'Adobo');
    await press(page, /^Lumpia/);
    await press(page, /^Add to cart/);

    for (const gapMs of [150, 250, 350]) {
      if (gapMs > 150) await page.goBack();
      await doubleTap(button(page, /^View cart/), gapMs);
      await expect(button(page, /^Place order/)).toBeEnabled();
    }
    await doubleTap(button(page, 'Remove Adobo'));

    await expect(button(page, 'Remove Adobo')).toBeHidden();
    await expect(button(page, 'Remove Lumpia')).toBeVisible();
    expect((await customer.api.listMyOrders({ query: {} })).items).toEqual([]);
  });

  test('an order that slides under the finger, as another device delivers its neighbour, is left alone', async ({
    town,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const sendOut = async () =>
      shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch');
    const [first] = [await sendOut(), await sendOut()];
    const { page } = await openAs(shop.owner, 'phone');
    await openTab(page, /^Out/);
    const finger = await tapTooLate(button(page, 'Mark delivered, order 1'), 200);
    const aimedAt = await button(page, 'Mark delivered, order 1').boundingBox();

    await shop.advance(first, 'deliver');
    await finger.tapped();

    expect(await button(page, 'Mark delivered, order 2').boundingBox()).toEqual(aimedAt);
  });
}
