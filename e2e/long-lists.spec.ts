import { button, card, choose, heading, press } from './support/actions';
import { expect, test } from './support/test';

test.use({ serverOptions: { command: 'serve', settings: { MAX_WAITING_ORDERS: '100' } } });

/** react-native-web reports a new size in a task of its own, which this holds back. */
const HOLD_SIZE_REPORTS = `
  window.held = [];
  window.ResizeObserver = class extends ResizeObserver {
    constructor(report) {
      super((entries) => {
        const { setTimeout } = window;
        window.setTimeout = (task) => held.push(task);
        report(entries);
        window.setTimeout = setTimeout;
      });
    }
  };`;

const upTo = (count: number) => Array.from({ length: count }, (_, at) => at + 1);

test("Tab goes through a column's cards in their order, as the list reuses its cells", async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const numbers = upTo(12);
  for (let left = numbers.length; left > 0; left -= 1) await shop.order(customer);
  const { page } = await openAs(shop.owner, 'tablet');
  await press(page, 'Accept, order 1');
  await press(page, '20 min');
  await expect(card(page, 'Preparing')).toBeVisible();
  await button(page, 'Accept, order 2').focus();

  for (const number of numbers.slice(2)) {
    await button(page, `Accept, order ${number}`).waitFor();
    // Past Reject, More and the next card's heading.
    for (let left = 4; left > 0; left -= 1) await page.keyboard.press('Tab');
    await expect(button(page, `Accept, order ${number}`)).toBeFocused();
  }
});

test('a far category of a long menu comes to the top, going down and going back', async ({
  town,
  openApp,
}) => {
  const shop = await town.openShop();
  for (const part of upTo(5)) {
    const body = { name: `Part ${part}` };
    const { id: categoryId } = await shop.owner.api.createCategory({ params: shop.params, body });
    // Long names make rows of uneven height, which the list can only guess at.
    for (const dish of upTo(12)) {
      await shop.addItem({
        categoryId,
        name: `${part}-${dish} ${'Kare-kare '.repeat(part * 2 - 1)}`.trim(),
      });
    }
  }
  const { page } = await openApp('phone');
  await page.goto(`/r/${shop.slug}`);

  for (const name of ['Part 5', 'Part 2', 'Part 4']) {
    await choose(page, name);
    const tab = page.getByRole('radio', { name });
    const gap = async () =>
      ((await heading(page, name).boundingBox())?.y ?? NaN) - ((await tab.boundingBox())?.y ?? NaN);
    await expect.poll(gap).toBeLessThan(80);
    await expect(heading(page, name)).toBeInViewport();
    await expect(tab).toBeChecked();
  }
});

test('a menu under checkout does not draw all of its dishes', async ({ town, openApp }) => {
  const shop = await town.openShop();
  for (const number of upTo(30)) await shop.addItem({ name: `Dish ${number}` });
  const { page } = await openApp('phone');
  await page.goto(`/r/${shop.slug}`);
  await press(page, /^Adobo/);
  await press(page, /^Add to cart/);

  await press(page, /^View cart/);
  await press(page, 'I already have an account');
  await expect(button(page, 'Sign in')).toBeVisible();

  expect(await page.getByText(/^Dish \d+$/).count()).toBeLessThan(15);
});

test('a list may shrink while a busy browser is still measuring its cards', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const [first] = [await shop.order(customer), await shop.order(await town.newCustomer())];
  const { page } = await openAs(shop.owner, 'tablet');
  await page.addInitScript(HOLD_SIZE_REPORTS);
  await page.reload();
  await expect(card(page, 'New', '2')).toBeVisible();

  await customer.api.cancelOrder({ params: { orderId: first.id }, idempotencyKey: '', body: {} });
  await expect(card(page, 'Done today', '1')).toBeVisible();

  // A report that throws fails this call.
  expect(await page.evaluate('held.map((report) => report()).length')).toBeGreaterThan(1);
});
