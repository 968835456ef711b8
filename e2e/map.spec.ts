import { button, fill, openTab, press, signIn, text } from './support/actions';
import { pressOn } from './support/press-on';
import { expect } from './support/test';
import { test } from './support/tomtom-test';

test("with a key, the map is TomTom's tiles with their credit, and a pin can be placed by hand", async ({
  town,
  openAs,
  tomtom,
}) => {
  tomtom.state.status = 200;
  const customer = await town.signUp();
  const { page } = await openAs(customer, 'phone');
  await press(page, 'Add an address');
  await fill(page, { 'Search for a street or place': 'marikina', Address: '9 Unlisted Alley' });
  await pressOn(button(page, /^Marikina/).first());

  await expect.poll(() => tomtom.state.paths.join()).toMatch(/\/map\/1\/tile\/basic\/main\/17\//);
  await press(page, '© TomTom');
  await expect(text(page, '© 1992 - 2027 TomTom')).toBeVisible();
  await press(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('region', { name: 'Pin on the map' }).click({ position: { x: 20, y: 20 } });
  await press(page, 'Save address');

  await expect(text(page, 'No restaurants deliver here yet.')).toBeVisible();
  const [saved] = (await customer.api.listAddresses()).items;
  expect(saved?.line).toBe('9 Unlisted Alley');
  // North-west of Marikina's own point, which is 14.6481, 121.1133.
  expect(saved?.lat).toBeGreaterThan(14.6485);
  expect(saved?.lng).toBeLessThan(121.113);
});

for (const status of [403, 429]) {
  test(`when TomTom answers ${status}, addresses are text and no ETA shows`, async ({
    town,
    openApp,
    tomtom,
  }) => {
    Object.assign(tomtom.state, { status, paths: [] });
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    await shop.advance(await shop.order(customer), 'accept');
    const { page, expectError } = await openApp('phone');
    expectError({ status: 502, path: '/map/style.json' });
    await signIn(page, customer);

    await press(page, /^Track/);
    await expect(text(page, 'Delivering to 12 Sampaguita Street')).toBeVisible();
    await expect(text(page, 'Estimated arrival')).toBeHidden();
    await press(page, 'Back');
    await expect(button(page, /(?<!from )Sample Kitchen/)).not.toContainText('min');
    await openTab(page, 'Profile');
    await press(page, 'Add an address');
    await expect(text(page, /Type the address below/)).toBeVisible();
    expect(tomtom.state.paths).toHaveLength(1);
  });
}
