import { packPlaces } from '../../packages/contract/src';
import { at, button, field, fill, press, text } from '../support/actions';
import { pressOn } from '../support/press-on';
import { expect, test } from '../support/test';

export function pinTests() {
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
