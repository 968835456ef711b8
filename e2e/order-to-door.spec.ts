import {
  AFTER_UNDO,
  at,
  card,
  field,
  fill,
  heading,
  isRinging,
  openTab,
  pixelsToDoor,
  press,
  riderMarker,
  text,
} from './support/actions';
import { pressOn } from './support/press-on';
import { expect, test } from './support/test';

const RESTAURANT = { lat: 15.6215, lng: 120.948 };
const HALFWAY = { lat: 15.6238, lng: 120.9535 };

test("an order goes from a new customer's phone to their door, and outlives a restart", async ({
  openApp,
  server,
}) => {
  const people = [
    await openApp('phone'),
    await openApp('tablet'),
    await openApp('phone', { geolocation: at(RESTAURANT), permissions: ['geolocation'] }),
  ] as const;
  const [{ page: customer }, { page: staff }, { page: rider }] = people;
  await press(staff, 'Try as Staff');
  await press(rider, 'Try as Rider');

  await test.step('the customer signs up and saves an address', async () => {
    await press(customer, 'New here? Create an account');
    await fill(customer, {
      Name: 'New Customer',
      Phone: '12345',
      Email: 'new@example.test',
      Password: 'a long password',
    });
    people[0].expectError({ status: 400, path: '/auth/signUp' });
    await press(customer, 'Create account');
    await expect(field(customer, 'Phone')).toHaveAccessibleDescription(/Enter a mobile number/);
    await fill(customer, { Phone: '0917 123 4567' });
    await press(customer, 'Create account');

    await press(customer, 'Add an address');
    await fill(customer, { 'Search for a street or place': 'sampagita st' });
    await press(customer, /^Sampaguita Street/);
    await fill(customer, { 'Notes for the rider': 'Red gate' });
    await press(customer, 'Save address');
  });

  await test.step('picks dishes with options, and orders for cash', async () => {
    await fill(customer, { 'Search restaurants and dishes': 'kanto' });
    await press(customer, /Kusina sa Kanto/);
    await press(customer, /^Chicken Adobo/);
    await pressOn(customer.getByRole('radio', { name: /Garlic rice/ }));
    await pressOn(customer.getByRole('checkbox', { name: /Fried egg/ }));
    await press(customer, 'Increase Quantity');
    await press(customer, /^Add to cart\s*₱340\.00/);
    await press(customer, /^View cart/);
    await press(customer, /^Place order\s*₱389\.00/);
    await expect(heading(customer, 'Placed')).toBeVisible();
  });

  const number = (await heading(customer, /^Order \d+$/).innerText()).replace('Order ', '');

  await test.step('it rings in the kitchen, which cooks it and picks a rider', async () => {
    await expect(card(staff, 'New', number)).toContainText('2× Chicken Adobo');
    await expect(card(staff, 'New', number)).toContainText('Each: Garlic rice, Fried egg');
    await expect.poll(() => isRinging(staff)).toBe(true);
    await press(staff, `Accept, order ${number}`);
    await press(staff, '20 min');
    await expect(heading(customer, 'Accepted')).toBeVisible();
    await expect.poll(() => isRinging(staff)).toBe(false);

    await press(staff, `Start preparing, order ${number}`);
    await expect(heading(customer, 'Preparing')).toBeVisible();
    await press(staff, `Mark ready, order ${number}`);
    await expect(heading(customer, 'Ready')).toBeVisible();
    await press(staff, `Pick a rider, order ${number}`);
    await press(staff, 'Sample Rider');
  });

  await test.step('the rider rides, and the customer watches', async () => {
    await expect(text(rider, 'Red gate')).toBeVisible();
    await expect(text(rider, '₱389.00')).toBeVisible();
    await press(rider, `Start delivery, order ${number}`);
    await expect(heading(customer, 'Out for delivery')).toBeVisible();
    await expect(riderMarker(customer)).toBeVisible();
    const atFirst = await pixelsToDoor(customer);
    await rider.context().setGeolocation(at(HALFWAY));
    await expect.poll(() => pixelsToDoor(customer), { timeout: 30_000 }).toBeLessThan(atFirst / 2);

    await press(rider, `Delivered, order ${number}`);
    await expect(heading(customer, 'Delivered')).toBeVisible(AFTER_UNDO);
    await expect(riderMarker(customer)).toBeHidden();
    await expect(card(staff, 'Done today', number)).toContainText('Paid in cash');
  });

  await test.step('after a restart, a browser that has cached nothing finds it all', async () => {
    for (const { expectError } of people) expectError('offline');
    await server.restart();

    const { page } = await openApp('phone');
    await fill(page, { Email: 'new@example.test', Password: 'a long password' });
    await press(page, 'Sign in');
    await expect(text(page, /^Sampaguita Street/)).toBeVisible();
    await openTab(page, 'Orders');
    await press(page, `Order ${number} from Kusina sa Kanto, Delivered`);
    await expect(text(page, 'Paid in cash')).toBeVisible();
  });
});

test('staff reject a sample order with a reason', async ({ openApp }) => {
  const { page } = await openApp('tablet');
  await press(page, 'Try as Owner');
  await press(page, 'Send a sample order');

  await press(page, /^Reject, order/);
  await press(page, 'Reject order');
  await expect(field(page, 'Reason')).toHaveAccessibleDescription('This is needed');
  await press(page, 'The kitchen is too busy');
  await press(page, 'Reject order');
  await pressOn(
    page
      .getByRole('region', { name: 'Done today' })
      .getByRole('group')
      .filter({ hasText: 'Simulated Customer' })
      .getByRole('button'),
  );

  await expect(text(page, 'Rejected: The kitchen is too busy')).toBeVisible();
});

test('a reorder takes three taps, and a simulated kitchen and rider bring it', async ({
  openApp,
}) => {
  test.setTimeout(240_000);
  const { page } = await openApp('phone');
  await press(page, 'Try as Customer');

  await openTab(page, 'Orders');
  await press(page, 'Reorder from Silog sa Umaga');
  await press(page, /^Place order/);

  await expect(riderMarker(page)).toBeVisible({ timeout: 100_000 });
  await expect(heading(page, 'Delivered')).toBeVisible({ timeout: 100_000 });
});
