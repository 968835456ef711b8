import type { Page } from '@playwright/test';
import { packPlaces } from '../../packages/contract/src';
import { ALL_DAY, everyDay } from '../../packages/domain/src';
import { PASSWORD, type Town } from '../../packages/contract/test/town';
import { runCommand } from '../../scripts/lib/run-command';
import type { RunningServer } from '../../scripts/lib/start-server';
import { at, button, choose, field, fill, openTab, press, text } from '../support/actions';
import { pressOn } from '../support/press-on';
import { expect, type Person, test } from '../support/test';

const UNREACHABLE = /^Can’t (reach the server|sign in right now)/;
const WALLET = { provider: 'Maya', accountName: 'Sample Person', accountNumber: '0918 111 2222' };

/** Presses a button while every POST to this path reaches the server, and no reply comes back. */
async function pressAndLoseReply({ page, expectError }: Person, name: string, path: string) {
  expectError('offline');
  await page.route(`**${path}`, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort('connectionreset');
  });
  await press(page, name);
  await expect(text(page, UNREACHABLE)).toBeVisible({ timeout: 20_000 });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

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

export function formTests() {
  lostReplyTests();
  newerChangeTests();
  promotionTests();
  pinTests();
}

function lostReplyTests() {
  test('a dish whose reply was lost is saved once, with the typo corrected', async ({
    town,
    openAs,
  }) => {
    const shop = await town.openShop();
    const owner = await openAs(shop.owner, 'phone');
    const { page } = owner;
    await openTab(page, 'Menu');
    await press(page, 'Add a dish to Mains');
    await press(page, 'Add option group');
    await fill(page, {
      'Dish name': 'Turn',
      Price: '35',
      'Group name': 'Size',
      'Choice 1': 'Small',
      'Extra price': '',
    });
    await pressAndLoseReply(owner, 'Save', '/items');

    owner.expectError({ status: 422, path: /items$/ });
    await fill(page, { 'Dish name': 'Turon' });
    await press(page, 'Save');

    await expect(button(page, 'Edit Turon')).toBeVisible();
    const { categories } = await shop.owner.api.getMenu({ params: shop.params });
    expect(categories[0]?.items).toMatchObject([
      { name: 'Adobo' },
      { name: 'Turon', optionGroups: [{ choices: [{ priceDelta: 0 }] }] },
    ]);
  });

  test('a sign-up whose reply was lost ends signed in, with the details typed last', async ({
    town,
    openApp,
  }) => {
    const person = await openApp('phone');
    const { page } = person;
    const email = `${crypto.randomUUID()}@example.test`;
    await page.goto('/app/sign-up');
    await fill(page, {
      Name: 'Anna',
      Phone: '0917 123 4567',
      Email: email,
      Password: 'mistyped-one',
    });
    await pressAndLoseReply(person, 'Create account', '/auth/signUp');

    person.expectError({ status: 422, path: '/auth/signUp' });
    await fill(page, { Name: 'Ana', Password: PASSWORD });
    await press(page, 'Create account');

    await expect(button(page, 'Add an address')).toBeVisible();
    const { user } = await town.anonymous.signIn({ body: { email, password: PASSWORD } });
    expect(user.name).toBe('Ana');
  });

  test('a sign-up or an invite at a mistyped address leaves nothing there once it is corrected', async ({
    town,
    openApp,
    openAs,
  }) => {
    const { owner, params } = await town.openShop();
    const email = `${crypto.randomUUID()}@example.test`;
    const typo = `x${email}`;
    const [person, inviter] = await Promise.all([openApp('phone'), openAs(owner, 'phone')]);
    await person.page.goto('/app/sign-up');
    await fill(person.page, {
      Name: 'Ana',
      Phone: '0917 123 4567',
      Email: typo,
      Password: PASSWORD,
    });
    await inviter.page.goto('/app/kitchen/staff');
    await press(inviter.page, 'Invite someone');
    await fill(inviter.page, { Email: `y${email}` });
    await Promise.all([
      pressAndLoseReply(person, 'Create account', '/auth/signUp'),
      pressAndLoseReply(inviter, 'Send invite', '/staff'),
    ]);

    for (const [who, save] of [
      [person, 'Create account'],
      [inviter, 'Send invite'],
    ] as const) {
      who.expectError({ status: 422, path: /signUp|staff/ });
      await fill(who.page, { Email: email });
      await press(who.page, save);
    }

    await expect(button(person.page, 'Add an address')).toBeVisible();
    await expect(text(inviter.page, /^Send this link/)).toBeVisible();
    const signIn = (address: string) =>
      town.anonymous.signIn({ body: { email: address, password: PASSWORD } });
    await signIn(email);
    await expect(signIn(typo)).rejects.toThrow('wrong-credentials');
    expect((await owner.api.listStaff({ params })).items).toMatchObject([
      { isOwner: true },
      { invitedEmail: email },
    ]);
  });
}

function newerChangeTests() {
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

function promotionTests() {
  test("an ended promotion starts again as it was typed, pauses and resumes, on the restaurant's dates", async ({
    town,
    openAs,
  }) => {
    const { owner, params, addPromotion } = await town.openShop();
    const dates = { startsAt: '2020-03-01T00:00:00+08:00', endsAt: '2098-03-09T23:59:59+08:00' };
    await addPromotion({ type: 'fixed', value: 5000, active: false, ...dates });
    await addPromotion({ code: 'OLD', endsAt: '2021-01-01T00:00:00Z' });
    const { page } = await openAs(owner, 'phone', { timezoneId: 'America/Los_Angeles' });
    await openTab(page, 'More');
    await press(page, 'Promotions');
    await expect(button(page, /^SAVE10/)).toContainText('Mar 1, 2020 – Mar 9, 2098');

    await press(page, /^SAVE10/);
    await fill(page, { 'Amount off': '20', 'Total uses': '5' });
    await press(page, 'Start it again');
    await expect(button(page, /^SAVE10/)).toContainText('Running');
    const { items } = await owner.api.listPromotions({ params, query: {} });
    expect(items[1]).toMatchObject({ value: 2000, maxUses: 5, active: true });

    for (const [action, state] of [
      ['Pause', 'Paused'],
      ['Resume', 'Running'],
    ] as const) {
      await press(page, /^SAVE10/);
      await press(page, action);
      await expect(button(page, /^SAVE10/)).toContainText(state);
    }

    await press(page, /^OLD/);
    await press(page, 'Start it again');
    await expect(text(page, 'These dates have passed. Choose new ones.')).toBeInViewport();
  });
}

function pinTests() {
  test('a rough position sets no pin, and Finish leads to the pin that is missing', async ({
    town,
    openAs,
  }) => {
    const geolocation = { ...at(town.home), accuracy: 5000 };
    const { page } = await openAs(await town.signUp('owner'), 'phone', {
      geolocation,
      permissions: ['geolocation'],
    });
    await expect(text(page, /within 5 km, so no pin was set/)).toBeVisible();
    await fill(page, {
      'Restaurant name': 'Kusina',
      Cuisine: 'Filipino',
      'Street address': '1 Market Road',
    });
    await pressOn(page.getByRole('checkbox'));

    await press(page, 'Finish');

    const error = page.getByRole('alert').filter({ hasText: /^Search for a place/ });
    await expect(error).toBeInViewport();
    await expect(page.locator(':focus')).toContainText('Search for a place');
  });

  test('an address follows the street picked last, keeps its pin from Back, and asks for a door', async ({
    town,
    openAs,
  }) => {
    const customer = await town.signUp();
    const { page } = await openAs(customer, 'phone');
    const streets = ['Sampaguita Street', 'Rizal Street'].map((name, index) => ({
      name,
      kind: 'street' as const,
      area: 'Poblacion',
      city: 'San Isidro',
      lat: 15.6 + index / 100,
      lng: 120.9,
    }));
    await page.route('**/places', (route) =>
      route.fulfill({ json: { version: 'two', credit: '', lines: packPlaces(streets) } }),
    );
    const pick = async (street: string) => {
      await fill(page, { 'Search for a street or place': street });
      await pressOn(button(page, new RegExp(`^${street}`)).first());
    };
    await press(page, 'Add an address');
    await page
      .getByRole('region', { name: 'Pin on the map' })
      .click({ position: { x: 20, y: 20 } });
    await press(page, 'Back');
    await press(page, 'Keep editing');

    await pick('Sampaguita Street');
    await pick('Rizal Street');
    await expect(field(page, 'Address')).toHaveValue(/^Rizal/);
    await press(page, 'Save address');
    await expect(text(page, /^How will the rider find your door/)).toBeInViewport();
    await fill(page, { 'Notes for the rider': 'Red gate' });
    await press(page, 'Save address');

    await expect
      .poll(async () => (await customer.api.listAddresses()).items)
      .toMatchObject([{ line: expect.stringMatching(/^Rizal/), notes: 'Red gate' }]);
  });
}
