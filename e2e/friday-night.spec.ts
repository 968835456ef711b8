import type { Page } from '@playwright/test';
import { createTown } from '../packages/contract/test/town';
import { startServer } from '../scripts/lib/start-server';
import {
  addToCart,
  AFTER_UNDO,
  at,
  button,
  card,
  chimes,
  choose,
  field,
  fill,
  heading,
  isRinging,
  openTab,
  press,
  riderMarker,
  signIn,
  text,
  toggle,
} from './support/actions';
import { pressOn } from './support/press-on';
import { expect, test } from './support/test';

test.use({ serverOptions: { command: 'serve', settings: { PAYMENTS: 'test' } } });

const EGG = [
  {
    name: 'Egg',
    required: false,
    maxPick: 1,
    choices: [{ name: 'Salted egg', priceDelta: 1_500 }],
  },
];

async function accept(board: Page, number: string) {
  await press(board, `Accept, order ${number}`);
  await press(board, '20 min');
}

test('two boards ring until the last order is answered, and a cancellation sounds different', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { page: counter } = await openAs(shop.owner, 'tablet');
  const { page: stove, expectError } = await openAs(await shop.hire(), 'phone');
  await stove.evaluate(
    'window.locks = 0; navigator.wakeLock.request = async () => (locks++, { release: async () => locks-- }); 0',
  );
  await openTab(stove, 'Menu');
  const [, , third] = [
    await shop.order(customer),
    await shop.order(customer),
    await shop.order(customer),
  ];
  const bothRing = async () => [await isRinging(counter), await isRinging(stove)];

  await expect(card(counter, 'New').getByText(/^9:\d\d left$/)).toBeVisible();
  await expect(text(stove, '3 new orders are waiting')).toBeVisible();
  await customer.api.cancelOrder({ params: { orderId: third.id }, idempotencyKey: '', body: {} });
  await expect(text(stove, 'Order 3 was cancelled.')).toBeVisible();
  await expect.poll(() => chimes(stove)).toEqual(['cancelled']);

  await accept(counter, '1');
  await expect(text(stove, '1 new order is waiting')).toBeVisible();
  expect(await bothRing()).toEqual([true, true]);
  await press(stove, 'View');
  await press(stove, 'Got it');
  await press(counter, 'Accept, order 2');
  await accept(stove, '2');
  await expect(counter.getByRole('dialog')).toContainText('changed while you had it open.Accepted');
  await expect.poll(bothRing).toEqual([false, false]);

  await press(stove, 'Tools');
  await press(stove, 'Test sound');
  await expect
    .poll(async () => [await chimes(stove), await stove.evaluate('locks')])
    .toEqual([['cancelled', 'new_order'], 1]);

  expectError('offline');
  await stove.context().setOffline(true);
  await expect(
    stove.getByRole('alert').filter({ hasText: 'New orders can’t reach this device' }),
  ).toBeVisible();
  await expect.poll(() => chimes(stove)).toContain('notice');
});

test('a board that may not play sound says so until it is tapped', async ({ town, openAs }) => {
  const shop = await town.openShop();
  const { page } = await openAs(shop.owner, 'tablet');
  await page.evaluate(
    'window.allowed = HTMLMediaElement.prototype.play; HTMLMediaElement.prototype.play = () => Promise.reject(new DOMException("", "NotAllowedError")); 0',
  );
  await shop.order(await town.newCustomer());

  await expect(text(page, 'Sound is off, so new orders won’t ring.')).toBeVisible();
  await page.evaluate('HTMLMediaElement.prototype.play = allowed; 0');
  await press(page, 'Turn on sound');
  await expect.poll(() => isRinging(page)).toBe(true);
});

test('staff pause, go busy and sell out from the board, and the customer sees each', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  await shop.addItem({ name: 'Tapsilog', price: 10_000, optionGroups: EGG });
  const { page: board } = await openAs(await shop.hire(), 'phone');
  const { page: other } = await openAs(shop.owner, 'tablet');
  const { page } = await openAs(await town.newCustomer(), 'phone');
  await expect(text(page, '21 min')).toBeVisible();

  await press(board, 'Tools');
  await press(board, 'Pause');
  await expect(button(board, /^Until next opening, \w+ 12:00 AM$/)).toBeVisible();
  await press(board, 'For 30 minutes');
  await expect(text(other, /^Orders are paused until /)).toBeVisible();
  await page.reload();
  await expect(text(page, /^Paused · back /)).toBeVisible();
  await press(other, 'Resume');
  await expect(text(board, /^Orders are paused/)).toBeHidden();

  await press(board, 'Tools');
  await press(board, 'Busy');
  await press(board, 'Add 20 min');
  await expect(text(other, /^Busy: 20 min added to every estimate until /)).toBeVisible();

  await press(board, 'Tools');
  await press(board, 'Sold out');
  await toggle(board, 'Adobo');
  await choose(board, 'Until switched back');
  await press(board, 'Choices of Tapsilog');
  await toggle(board, 'Salted egg');
  await expect(text(board, /^Sold out until .*12:00 AM$/)).toBeVisible();
  await press(board, 'Close');

  await page.reload();
  await expect(text(page, '41 min')).toBeVisible();
  await press(page, /Sample Kitchen/);
  await expect(text(page, 'Unavailable')).toBeVisible();
  await press(page, /^Tapsilog/);
  await expect(page.getByRole('checkbox', { name: /Salted egg.*Sold out/ })).toBeDisabled();
});

test('the kitchen sums up, prints, delays and cancels, and finds the order afterwards', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const meal = await shop.addItem({ name: 'Tapsilog', price: 10_000, optionGroups: EGG });
  const line = {
    itemId: meal.id,
    qty: 2,
    choiceIds: meal.optionGroups[0]?.choices.map(({ id }) => id) ?? [],
    note: '',
  };
  const { page: board } = await openAs(await shop.hire(), 'tablet');
  const { page } = await openAs(customer, 'phone');
  await openTab(page, 'Orders');
  // Only now, since the minutes that are expected below hold for half a minute from here.
  await shop.advance(
    await shop.order(customer, { lines: [line], note: '<b>No</b> onions', changeFor: 50_000 }),
    'accept',
  );
  await shop.advance(
    await shop.order(customer, { lines: [{ ...line, qty: 3, choiceIds: [] }] }),
    'accept',
  );
  await press(page, /^Order 1 from/);

  await press(board, 'To cook');
  await expect(board.getByRole('group', { name: 'Tapsilog' })).toHaveText(
    '5× Tapsilog2× Salted egg3× Plain',
  );
  await press(board, 'Close');

  await press(board, 'More for order 1');
  const ticket = board.frameLocator('iframe[name=print]').locator('body');
  for (const [paper, printable] of [
    ['58 mm', 48],
    ['80 mm', 72],
  ] as const) {
    await choose(board, paper);
    await press(board, 'Print ticket');
    await expect
      .poll(() => ticket.evaluate((body) => Math.round((body.clientWidth / 96) * 25.4)))
      .toBe(printable);
  }
  await expect(ticket).toHaveText(
    /^\s*Order record.*2× TapsilogEach: Salted eggFor the whole order<b>No<\/b> onions.*Collect in cash₱279.00Change to bring₱221.00This is not an official receipt or invoice\.\s*$/,
  );

  await expect(text(page, 'in about 21 min')).toBeVisible();
  await press(board, 'Delay by 15 min');
  await expect(text(page, 'The kitchen needs 15 min more than it first said.')).toBeVisible();
  await expect(text(page, 'in about 36 min')).toBeVisible();

  await press(board, 'More for order 1');
  await press(board, 'Cancel order');
  await press(board, 'A problem in the kitchen');
  await press(board, 'Cancel the order');
  await expect(
    text(page, 'The restaurant had to cancel this order: A problem in the kitchen'),
  ).toBeVisible(AFTER_UNDO);
  expect(await chimes(board)).toEqual([]);

  await press(board, 'Past orders');
  const found = board.getByRole('button', { name: /^Open order/ });
  await board.getByRole('searchbox').fill('sample cust');
  await pressOn(board.getByRole('checkbox', { name: 'By date' }));
  await expect(found).toHaveCount(2);
  await choose(board, 'Cancelled');
  await expect(found).toHaveCount(1);
  await expect(found).toHaveAccessibleName('Open order 1');
  await board.getByRole('searchbox').fill('#2');
  await expect(heading(board, 'No order matches')).toBeVisible();
});

test('a late order stands out on the board', async ({ town, openAs }) => {
  const shop = await town.openShop();
  const { page } = await openAs(shop.owner, 'tablet');
  // With no socket, the page goes by its own clock and not by the server's.
  await page.routeWebSocket(/\/live$/, () => undefined);
  await shop.advance(await shop.order(await town.newCustomer()), 'accept');
  await page.clock.install();
  await page.reload();
  await expect(text(page, 'Due in 20 min')).toBeVisible();

  await page.clock.fastForward('25:00');

  await expect(card(page, 'Preparing').getByText('5 min late')).toBeVisible();
  await press(page, 'More for order 1');
  await press(page, 'Delay by 5 min');
  await expect(text(page, 'Delayed 5 min')).toBeVisible();
});

test('two riders take, pass on, fail and deliver orders, and the owner closes up', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await shop.addPromotion();
  const [ana, ben] = [await shop.hire({ isRider: true }), await shop.hire({ isRider: true })];
  await ana.api.updateMe({ body: { name: 'First Rider' } });
  await ben.api.updateMe({ body: { name: 'Second Rider' } });
  const farAway = at({ lat: town.home.lat + 0.0265, lng: town.home.lng });
  const { page: board } = await openAs(shop.owner, 'tablet');
  const { page: first, expectError: expectOfFirst } = await openAs(ana, 'phone', {
    permissions: ['geolocation'],
    geolocation: farAway,
  });
  const { page: second, expectError } = await openAs(ben, 'phone');
  // That is how a rider learns that an order has gone to the other.
  for (const allow of [expectOfFirst, expectError])
    allow({ status: 404, path: /^\/orders\/[^/]+$/ });
  const { page } = await openAs(customer, 'phone');

  await test.step('the rider sees what to collect and the change', async () => {
    await addToCart(page, shop.name, 'Adobo');
    await press(page, /^View cart/);
    await fill(page, { 'Promo code': 'SAVE10', 'Change for': '200' });
    await press(page, 'Apply');
    await expect(button(page, /^Place order\s*₱274/)).toBeDisabled();
    await fill(page, { 'Change for': '₱500' });
    await press(page, /^Place order/);
    await accept(board, '1');
    await press(board, 'Mark ready, order 1');
    await press(board, 'Pick a rider, order 1');
    await press(board, 'First Rider');

    await expect(text(first, 'Order 1 is yours to deliver.')).toBeVisible();
    await expect.poll(() => chimes(first)).toEqual(['notice']);
    await expect(first.getByRole('group', { name: 'Order 1' })).toContainText(
      'Collect in cash₱274.00Change for ₱500.00₱226.00Green gate1× AdoboCallNavigate',
    );
  });

  await test.step('the estimate follows the rider, and the order changes hands on the road', async () => {
    await press(first, 'Start delivery, order 1');
    await expect(riderMarker(page)).toBeVisible();
    await expect(text(page, /^in about (9|10) min$/)).toBeVisible();
    await press(board, 'More for order 1');
    await press(board, 'Change rider');
    await press(board, 'Second Rider');
    await expect(text(first, 'Order 1 is no longer yours to deliver.')).toBeVisible();
    await expect(heading(first, 'No deliveries right now')).toBeVisible();
    await expect(riderMarker(page)).toBeHidden();
    await press(second, 'Delivered, order 1');
    await expect(text(second, '₱274.00 to hand over')).toBeVisible(AFTER_UNDO);
  });

  await test.step('a prepaid delivery fails', async () => {
    const order = await shop.order(customer, { paymentMethod: 'online' });
    await board.request.post(order.invoice?.invoice_url ?? '', {
      form: { status: 'PAID' },
      maxRedirects: 0,
    });
    await shop.advance(order, 'accept', 'ready');
    await press(first, 'Take this order, order 2');
    await expect(text(first, 'Paid. Collect nothing.')).toBeVisible();
    await press(first, 'Start delivery, order 2');
    await press(first, 'Couldn’t deliver, order 2');
    await press(first, 'Nobody answered');
    await press(first, 'End this delivery');
    await expect(card(board, 'Done today', '2')).toContainText('Delivery failed');
  });

  await test.step('a Delivered tapped offline meets a cancellation', async () => {
    const order = await shop.advance(await shop.order(customer), 'accept', 'ready');
    await press(second, 'Take this order, order 3');
    await press(second, 'Start delivery, order 3');
    await expect(card(board, 'Out', '3')).toBeVisible();
    expectError('offline');
    expectError({ status: 409, path: /deliver$/ });
    await second.context().setOffline(true);
    await press(second, 'Delivered, order 3');
    await shop.advance(order, 'cancel');
    await second.context().setOffline(false);
    await expect(text(second, /that you took is on your record/)).toBeVisible(AFTER_UNDO);
  });

  await test.step('the owner settles both, and takes the cash', async () => {
    await press(board, 'Got it');
    await openTab(board, 'More, 2');
    await press(board, /^Payments to settle/);
    for (const answer of ['Kept', 'Refund it']) {
      await press(board, answer);
      await press(board, 'Confirm');
    }
    await expect(heading(board, 'Nothing to settle')).toBeVisible();
    await page.goto('/app/orders');
    await press(page, /^Order 2 from/);
    await expect(text(page, 'Refunded')).toBeVisible();

    await press(board, 'Back');
    await press(board, /^Cash hand-over/);
    await expect(board.getByRole('group', { name: 'Second Rider' })).toContainText(
      /₱573.00.*Order 3.*₱299.00Order 1.*₱274.00/,
    );
    await press(board, 'Receive cash from Second Rider');
    await fill(board, { 'Amount received': '550' });
    await press(board, 'Confirm hand-over');
    await expect(text(board, '₱23.00 short')).toBeVisible();
    await expect(text(second, /to hand over$/)).toBeHidden();

    await press(board, 'Back');
    await openTab(board, 'Reports');
    await expect(board.getByRole('group', { name: 'Orders, 1' })).toBeVisible();
    await expect(board.getByRole('group', { name: 'Cash', exact: true })).toContainText(
      /Handed over₱550.00.*Shortfall₱23.00Collected₱573.00/,
    );
  });
});

test('the owner enters receipts, voids a wrong delivery and blocks its customer', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  for (let count = 0; count < 2; count += 1)
    await shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch', 'deliver');
  const { page } = await openAs(shop.owner, 'phone');
  const enter = async (number: string, receipt: string) => {
    await page
      .getByRole('group', { name: `Order ${number}` })
      .getByLabel('Receipt number')
      .fill(receipt);
    await press(page, `Issued, order ${number}`);
  };

  await press(page, 'Tools');
  await press(page, 'Receipts to issue');
  await enter('1', '0041');
  await expect(button(page, 'Issued, order 1')).toBeHidden();
  await enter('2', '41');
  await expect(heading(page, 'Receipt 41 was used before')).toBeVisible();
  await press(page, 'Change it');

  await press(page, 'Open order 2');
  await press(page, 'Block this customer');
  await press(page, 'Block');
  await press(page, 'Void order');
  await fill(page, { Reason: 'A prank order' });
  await choose(page, 'Never taken');
  await press(page, 'Void this order');
  await expect(text(page, 'Voided: A prank order')).toBeVisible();
  await press(page, 'Back');
  await expect(heading(page, 'Every receipt is ticked')).toBeVisible();

  await press(page, 'Back');
  await openTab(page, 'Reports');
  await expect(page.getByRole('group', { name: 'Gross sales, ₱299.00' })).toBeVisible();
  await expect(text(page, '1 order of ₱299.00, not counted in sales')).toBeVisible();

  await expect(shop.order(customer)).rejects.toThrow('customer-blocked');
  await openTab(page, 'More');
  await press(page, 'Blocked customers');
  await press(page, 'Unblock Sample Customer');
  await expect(heading(page, 'Nobody is blocked')).toBeVisible();
  await shop.order(customer);
});

test('the owner caps cash orders and closes for a holiday', async ({ town, openAs }) => {
  const shop = await town.openShop();
  const { page: owner } = await openAs(shop.owner, 'phone');
  const { page } = await openAs(await town.newCustomer(), 'phone');
  async function change(edit: () => Promise<void>) {
    await openTab(owner, 'More');
    await press(owner, 'Restaurant settings');
    await edit();
    await press(owner, 'Save');
    await expect(field(owner, 'Largest cash order')).toBeHidden();
  }

  await change(() => fill(owner, { 'Largest cash order': '250' }));
  await addToCart(page, shop.name, 'Adobo');
  await press(page, /^View cart/);
  await expect(text(page, 'This restaurant takes cash for orders up to ₱250.00.')).toBeVisible();
  await choose(page, /^Pay online/);
  await expect(button(page, /^Place order/)).toBeEnabled();

  await change(async () => {
    await press(owner, 'Add dates');
    await press(owner, 'Done');
  });
  await page.reload();
  await expect(text(page, /^The restaurant is closed\. It opens \w+ 12:00 AM\.$/)).toBeVisible();
});

test('two missed customers pause the restaurant, and the board says why', async ({ openApp }) => {
  const impatient = await startServer({
    command: 'serve',
    settings: { ACCEPT_TIMEOUT_SECONDS: '2' },
  });
  try {
    const town = createTown(impatient.url);
    const shop = await town.openShop();
    const { page } = await openApp('tablet', { baseURL: impatient.url });
    await signIn(page, shop.owner);
    await shop.order(await town.newCustomer());
    await shop.order(await town.newCustomer());

    await expect(text(page, 'Two orders in a row went unanswered')).toBeVisible();
    await expect(text(page, /^Orders are paused until /)).toBeVisible();
    await press(page, 'Resume');
    await expect(text(page, 'Two orders in a row went unanswered')).toBeHidden();
    await page.close();
  } finally {
    await impatient.remove();
  }
});
