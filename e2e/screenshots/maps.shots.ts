import type { Page } from '@playwright/test';
import { button, fill, press } from '../support/actions';
import { pressOn } from '../support/press-on';
import { type Person, test } from '../support/test';
import { test as withTomTom } from '../support/tomtom-test';
import { watchActivity } from '../tour/settle';
import { captureBothSchemes, DEVICE_AT } from './capture';

const withoutStreets = test.extend({ serverOptions: [{ command: 'serve' }, { scope: 'worker' }] });

function photographer(person: Person, width: string) {
  const settle = watchActivity(person.page);
  return async (name: string) => {
    await settle();
    await captureBothSchemes({ ...person, settle, name }, width);
  };
}

async function pickPlace(page: Page) {
  await fill(page, { 'Search for a street or place': 'marikina' });
  await pressOn(button(page, /^Marikina/).first());
}

for (const [width, device] of Object.entries(DEVICE_AT)) {
  withoutStreets(`a map with no streets at ${width}`, async ({ town, openAs }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const order = await shop.advance(await shop.order(customer), 'accept');
    const person = await openAs(customer, device);
    const shoot = photographer(person, width);

    await person.page.goto(`/app/orders/${order.id}`);
    await person.page.locator('canvas').waitFor();
    await shoot('map-no-streets-tracking');
    await person.page.goto('/app/address');
    await shoot('map-no-streets-country');
    await pickPlace(person.page);
    await shoot('map-no-streets-pin');
  });

  withTomTom(`TomTom's map at ${width}`, async ({ town, openAs, tomtom }) => {
    tomtom.state.status = 200;
    const person = await openAs(await town.signUp(), device);
    const shoot = photographer(person, width);

    await person.page.goto('/app/address');
    await pickPlace(person.page);
    await shoot('map-tomtom');
    await press(person.page, '© TomTom');
    await shoot('map-tomtom-credits');

    tomtom.state.status = 403;
    person.expectError({ status: 502, path: '/map/style.json' });
    await person.page.reload();
    await shoot('map-tomtom-refused');
  });
}
