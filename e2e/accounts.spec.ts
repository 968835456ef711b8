import type { RunningServer } from '../scripts/lib/start-server';
import { PASSWORD } from '../packages/contract/test/town';
import { button, field, fill, heading, openTab, press, signIn, text } from './support/actions';
import { pressOn } from './support/press-on';
import { expect, type Person, test } from './support/test';

/** The demo prints its mail. */
async function codeFor(server: RunningServer, email: string) {
  const latest = () =>
    /Your code is (\d{6})/.exec(
      server.output().split(`Mail to ${email}`).slice(1).at(-1) ?? '',
    )?.[1];
  await expect.poll(latest).toBeDefined();
  return latest() ?? '';
}

/** Someone who is removed may still ask for what they could see a moment before. */
function expectLateRefusals(expectError: Person['expectError']) {
  for (const status of [403, 404]) expectError({ status, path: /^\/(restaurants|orders)\// });
}

test('someone new signs in by code, chooses to run a restaurant, and lands on Setup', async ({
  openApp,
  server,
}) => {
  const { page } = await openApp('phone');

  await press(page, 'Use an email code');
  await fill(page, { Email: ' By.Code@example.test ' });
  await press(page, 'Send code');
  await fill(page, { Code: await codeFor(server, 'by.code@example.test') });
  await press(page, 'Sign in');
  await pressOn(page.getByRole('radio', { name: 'I run a restaurant' }));
  await fill(page, { Name: 'Code Owner', Phone: '9171234567' });
  await press(page, 'Continue');

  await expect(heading(page, 'Set up your restaurant')).toBeVisible();
  await fill(page, { 'Restaurant name': 'Half Typed' });
  await page.reload();
  await expect(field(page, 'Restaurant name')).toHaveValue('Half Typed');
});

test('a reset password signs the other device out', async ({ openApp, openAs, server, town }) => {
  const customer = await town.signUp();
  const other = await openAs(customer, 'phone');
  other.expectError({ status: 401, path: /./ });
  const { page } = await openApp('phone');

  await press(page, 'Forgot password?');
  await fill(page, { Email: customer.email });
  await press(page, 'Send code');
  await fill(page, {
    Code: await codeFor(server, customer.email),
    'New password': 'another password',
  });
  await press(page, 'Save and sign in');

  await expect(heading(page, 'Add a delivery address')).toBeVisible();
  await expect(text(other.page, /^You were signed out/)).toBeVisible();
  await signIn(other.page, customer, 'another password');
});

test('an invited rider signs up from the link, and is shut out when removed', async ({
  openApp,
  openAs,
  town,
}) => {
  const shop = await town.openShop();
  const order = await shop.advance(await shop.order(await town.newCustomer()), 'accept');
  const { page: owner } = await openAs(shop.owner, 'tablet');
  await openTab(owner, 'More');
  await press(owner, 'Staff');
  await press(owner, 'Invite someone');
  await fill(owner, { Email: 'invited@example.test' });
  await pressOn(owner.getByRole('dialog').getByRole('switch', { name: /Rider/ }));
  await press(owner, 'Send invite');
  const link = await field(owner, 'Invite link').inputValue();
  await press(owner, 'Close');

  const { page, expectError } = await openApp('phone');
  await page.goto(link);
  await expect(heading(page, 'Join Sample Kitchen')).toBeVisible();
  await press(page, 'Create account');
  await fill(page, {
    Name: 'Invited Rider',
    Phone: '09171234567',
    Email: 'invited@example.test',
    Password: PASSWORD,
  });
  await press(page, 'Create account');
  await press(page, 'Join the team');
  await expect(heading(page, 'Deliveries')).toBeVisible();

  for (const kitchenPage of ['staff', 'orders', 'menu', `orders/${order.id}`]) {
    await page.goto(`/app/kitchen/${kitchenPage}`);
    await expect(heading(page, 'No deliveries right now')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveText(['Deliveries', 'More']);
  }
  await press(owner, 'Remove Invited Rider');
  expectLateRefusals(expectError);
  await press(owner, 'Remove');
  await expect(heading(page, 'Add a delivery address')).toBeVisible();

  expectError({ status: 404, path: /invites/ });
  await page.goto(link);
  await expect(heading(page, 'This link no longer works')).toBeVisible();
});

test('a removed cook with a second workplace keeps nothing of an open order, after a reload too', async ({
  openAs,
  town,
}) => {
  const [shop, second] = [await town.openShop(), await town.openShop({ name: 'Second Kitchen' })];
  const cook = await shop.hire();
  const body = { email: cook.email, isRider: false };
  await cook.api.joinStaff({
    body: await second.owner.api.inviteStaff({ params: second.params, body }),
  });
  const order = await shop.order(await town.newCustomer());
  const { page, expectError } = await openAs(cook, 'phone');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  const orderPage = `/app/kitchen/orders/${order.id}`;
  await page.goto(orderPage);
  await expect(text(page, '12 Sampaguita Street')).toBeVisible();
  await expect.poll(stored).toContain('Sampaguita');

  expectLateRefusals(expectError);
  await shop.owner.api.removeStaff({ params: { ...shop.params, staffId: cook.staffId } });

  await expect(text(page, 'Second Kitchen')).toBeVisible();
  expect(await stored()).not.toContain('Sampaguita');
  await page.goto(orderPage);
  await expect(text(page, 'This no longer exists.')).toBeVisible();
  expect((await page.content()) + (await stored())).not.toContain('Sampaguita');
});

test('deleting an account waits for its order, and then signs out', async ({ openAs, town }) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const order = await shop.order(customer);
  const { page, expectError } = await openAs(customer, 'phone');
  expectError({ status: 409, path: '/me' });
  expectError({ status: 401, path: /./ });
  await openTab(page, 'Profile');
  await press(page, 'Delete account');
  await fill(page, { Password: PASSWORD });

  await press(page, 'Delete my account');
  await expect(text(page, /once your orders in progress have ended/)).toBeVisible();
  await shop.advance(order, 'reject');
  await press(page, 'Delete my account');

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .not.toMatch(/Sampaguita|Sample Customer/);
});

test('an online payment that fails can be retried, and a rejected order is refunded', async ({
  openAs,
  town,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const order = await shop.order(customer, { paymentMethod: 'online' });
  const { page } = await openAs(customer, 'phone');
  await press(page, /^Track/);

  await press(page, /^Pay now/);
  await press(page, 'Make this payment fail');
  await press(page, /^Try paying again/);
  await press(page, 'Pay ₱299.00');
  await expect(text(page, 'Paid online')).toBeVisible();
  await shop.advance(order, 'reject');

  await expect(text(page, 'Your test payment of ₱299.00 was refunded.')).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'Orders');
  await expect(text(page, 'Refunded')).toBeVisible();
});
