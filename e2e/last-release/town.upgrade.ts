import type { Order, Report } from '../../packages/contract/src';
import type { Page } from '@playwright/test';
import { fillTown } from '../../scripts/past-town';
import { SHOP_NAME } from '../../scripts/past-town/open-shop';
import {
  addToCart,
  button,
  card,
  fill,
  heading,
  openTab,
  press,
  text,
  whenKeptForOffline,
} from '../support/actions';
import { type Device, expect } from '../support/test';
import { lookOn } from './look-on';
import { runsServersBuild, test } from './test';

const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
/** A list draws only the cards that are near the screen. */
const showWholeLists = (page: Page) =>
  page.setViewportSize({ width: Number(page.viewportSize()?.width), height: 3200 });
const pesos = (centavos: number) =>
  `₱${(centavos / 100).toLocaleString('en', { minimumFractionDigits: 2 })}`;

test('a town of the last release carries on in this build', async ({ server, openAs, upgrade }) => {
  const town = await fillTown(server);
  const { shop, orders } = town;
  const { people } = shop;
  const buyers = [await shop.newCustomer('shopper'), await shop.newCustomer('doubter')] as const;

  const { read, list, orderOf, ordersOf, numberOf, timesDone } = lookOn(town);
  const step = async (page: Page, action: string, name: string) =>
    press(page, `${action}, order ${await numberOf(name)}`);
  const timesQueuedAreDone = () =>
    Promise.all([timesDone('preparing', 'delay'), timesDone('out', 'deliver')]);
  const reportBefore = await read<Report>(`${shop.path}/report`);

  async function open(account: { email: string }, device: Device) {
    const { page, expectError } = await openAs(account, device);
    expectError('offline');
    await whenKeptForOffline(page, SHOP_NAME);
    return page;
  }
  const owner = await open(people.owner, 'tablet');
  const rider = await open(people.rider, 'phone');
  const customer = await open(people.customer, 'phone');
  const cook = await open(people.cook, 'tablet');
  const shopper = await open(buyers[0], 'phone');
  const doubter = await open(buyers[1], 'phone');
  const leftOpen = [owner, rider, customer];
  const leftClosed = [cook, shopper, doubter];

  await test.step('on the last release, people leave things half done', async () => {
    await addToCart(shopper, SHOP_NAME, 'Adobo');
    await expect(button(shopper, /^View cart/)).toBeVisible();

    await addToCart(doubter, SHOP_NAME, 'Adobo');
    await press(doubter, /^View cart/);
    let firstTry: Promise<unknown> | undefined;
    await doubter.context().route('**/orders', async (route) => {
      await (firstTry ??= route.fetch());
      await route.abort('connectionreset');
    });
    await press(doubter, /^Place order/);
    await expect(text(doubter, 'Checking on your order')).toBeVisible();
    expect(await ordersOf(buyers[1])).toHaveLength(1);

    await customer.goto(`/app/orders/${String(orders.ids.out)}`);
    await expect(heading(customer, 'Out for delivery')).toBeVisible();

    for (const page of [cook, rider]) await page.context().setOffline(true);
    await press(cook, `More for order ${await numberOf('preparing')}`);
    await press(cook, 'Delay by 5 min');
    await expect(card(cook, 'Preparing', await numberOf('preparing'))).toContainText('Sending…');
    await step(rider, 'Delivered', 'out');

    expect(await timesQueuedAreDone()).toEqual([0, 0]);
    // First, since Chromium gives a page its network back for a moment as it leaves.
    await server.stop();
    for (const page of leftClosed) await page.goto('about:blank');
    await doubter.context().unrouteAll({ behavior: 'ignoreErrors' });
  });

  await upgrade();

  await test.step("tabs that still run the last release's app work with the new server", async () => {
    const onTheRoad = card(owner, 'Out', await numberOf('out'));
    await expect(onTheRoad).toBeVisible();
    await rider.context().setOffline(false);

    await expect(heading(customer, 'Delivered')).toBeVisible();
    await expect(onTheRoad).toBeHidden();
    await step(owner, 'Received', 'claimed');
    await expect(card(owner, 'New', await numberOf('claimed'))).toContainText('Paid online');
    for (const page of leftOpen) expect(await runsServersBuild(page)).toBe(false);
  });

  await test.step('everyone opens the new build, and is still signed in', async () => {
    await cook.context().setOffline(false);
    for (const page of leftOpen) await page.reload();
    for (const page of leftClosed) await page.goto('/app/');

    await expect(heading(customer, 'Delivered')).toBeVisible();
    await expect(tab(owner, 'Reports')).toBeVisible();
    await expect(tab(cook, 'Menu')).toBeVisible();
    await expect(tab(rider, 'Deliveries')).toBeVisible();
    for (const page of [...leftOpen, ...leftClosed])
      expect(await runsServersBuild(page)).toBe(true);
  });

  await test.step('the queued command, the checkout in doubt and the cart come through', async () => {
    const delayed = card(cook, 'Preparing', await numberOf('preparing'));
    await expect(delayed).toContainText('Delayed 5 min');
    await expect(delayed).not.toContainText('Sending…');

    await expect(heading(doubter, 'Placed')).toBeVisible();

    await press(shopper, /^View cart/);
    await press(shopper, /^Place order\s*₱299\.00/);
    await expect(heading(shopper, 'Placed')).toBeVisible();
  });

  const bought = [...(await ordersOf(buyers[0])), ...(await ordersOf(buyers[1]))];
  const named = (...names: string[]) => Promise.all(names.map(orderOf));
  const waiting = [...(await named('unpaid', 'claimed', 'placed')), ...bought];
  const cooking = [...waiting, ...(await named('accepted'))];
  const toTake = [...cooking, ...(await named('ready'))];

  await test.step('the kitchen finishes its part of every open order', async () => {
    await showWholeLists(cook);
    await customer.goto(`/app/orders/${String(orders.ids.unpaid)}`);
    await press(customer, 'Check the reference number');
    await fill(customer, { 'Reference number': '5555' });
    await press(customer, 'Send this number');
    await step(cook, 'Received', 'unpaid');

    for (const { number } of waiting) {
      await press(cook, `Accept, order ${number}`);
      await press(cook, '20 min');
    }
    for (const { number } of cooking) await press(cook, `Mark ready, order ${number}`);
    await step(cook, 'Mark ready', 'preparing');
    await step(cook, 'Handed over', 'readyForPickup');
  });

  await test.step("the owner is asked once about each rider's Kitchen switch", async () => {
    const question = (name: string) => text(owner, `Does ${name} need the kitchen?`);
    await expect(tab(rider, 'Menu')).toBeVisible();

    await expect(question(people.invitedRider.email)).toBeVisible();
    await press(owner, 'Keep kitchen');
    await expect(question('Sample Rider')).toBeVisible();
    await press(owner, 'Deliveries only');

    await expect(tab(rider, 'Menu')).toBeHidden();
    const staffIsRead = owner.waitForResponse(/\/staff$/);
    await owner.reload();
    await staffIsRead;
    await expect(heading(owner, 'Ready')).toBeVisible();
    await expect(text(owner, /need the kitchen\?$/)).toBeHidden();
  });

  await test.step('the rider, now without the kitchen, delivers them all', async () => {
    await showWholeLists(rider);
    await step(rider, 'Check ID', 'outWithId');
    await press(rider, 'The ID matches');
    await step(rider, 'Delivered', 'outWithId');
    for (const action of ['Start delivery', 'Delivered']) await step(rider, action, 'preparing');
    for (const { number } of toTake) {
      for (const action of ['Take this order', 'Start delivery', 'Delivered'])
        await press(rider, `${action}, order ${number}`);
    }

    await expect(heading(rider, 'No deliveries right now')).toBeVisible();
    for (const page of [customer, shopper, doubter])
      await expect(heading(page, 'Delivered')).toBeVisible();
    const stillOpen = async () =>
      (await list(`${shop.path}/orders?limit=100`)).filter(({ closedAt }) => !closedAt);
    await expect.poll(stillOpen).toEqual([]);
  });

  await test.step('nothing was done twice, and the report adds up', async () => {
    expect(await timesQueuedAreDone()).toEqual([1, 1]);
    for (const buyer of buyers) expect(await ordersOf(buyer)).toHaveLength(1);

    const others = await named('preparing', 'readyForPickup', 'out', 'outWithId');
    const sold = [...toTake, ...others];
    const sum = (some: Order[]) => some.reduce((all, { total }) => all + total, 0);
    const inCash = sold.filter(({ paymentMethod }) => paymentMethod === 'cod');
    const figure = (name: string) => owner.getByRole('group', { name, exact: true });
    await openTab(owner, 'Reports');
    await expect(figure(`Orders, ${reportBefore.orderCount + sold.length}`)).toBeVisible();
    await expect(
      figure(`Gross sales, ${pesos(reportBefore.grossSales + sum(sold))}`),
    ).toBeVisible();
    await expect(figure('Cash')).toContainText(
      `Shortfall₱1.00Collected${pesos(reportBefore.cash.collected + sum(inCash))}`,
    );
  });
});
