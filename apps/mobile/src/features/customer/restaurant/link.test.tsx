import { act, screen } from '@testing-library/react-native';
import { PASSWORD } from '../../../../../../packages/contract/test/town';
import {
  addToCart,
  fill,
  newTown,
  openApp,
  openTab,
  press,
  see,
  until,
} from '../../../../test/app';
import { device } from '../../../../test/device';
import { api } from '../../../data/api';
import { setUser } from '../../../data/session-state';
import { applyLanguage, chooseLanguage } from '../../../i18n/language';
import { serverUrl } from '../../../platform/server-url';

afterEach(() => chooseLanguage('en'));

async function fillCartAndSignIn(customer) {
  await press(/^Adobo/);
  await press(/^Add to cart/);
  await press(/^View cart/);
  await press('I already have an account');
  await fill('Email', customer.email);
  await fill('Password', PASSWORD);
  await press('Sign in');
}

test('a link opens the menu for a guest, who signs in at checkout and keeps the cart', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop({ offersPickup: true }), await town.newCustomer()];
  await openApp();
  await see('New here? Create an account');

  device.openLink(`${serverUrl}/r/${shop.slug}?fbclid=1`);
  await fillCartAndSignIn(customer);
  await openTab('Pickup');
  await press(/^Place order ₱250\.00/);

  await until(async () =>
    expect((await customer.api.listMyOrders({ query: {} })).items).toMatchObject([
      { fulfilment: 'pickup' },
    ]),
  );
});

test('a guest is told when their cart takes the place of the one that their account held', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await openApp(customer);
  await addToCart(shop.name, 'Adobo');
  await see(/^View cart/);
  act(() => setUser(null, { wasForcedOut: true }));
  await see('New here? Create an account');

  device.openLink(`${serverUrl}/r/${shop.slug}`);
  await fillCartAndSignIn(customer);

  expect(await see(/^This cart has taken the place of your earlier one/)).toBeVisible();
});

test('a phone set to Tagalog gets Filipino', async () => {
  device.setLanguages('ceb', 'tl', 'en');
  await applyLanguage();
  await openApp(await newTown().newCustomer());

  expect(await see('Mga order')).toBeVisible();
});

test('someone who signs in at checkout is not told to add the address that they have', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await openApp();
  await see('New here? Create an account');
  const listAddresses = api.listAddresses;
  const slowList = jest.spyOn(api, 'listAddresses').mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 300));
    return listAddresses();
  });

  device.openLink(`${serverUrl}/r/${shop.slug}`);
  await fillCartAndSignIn(customer);

  await see('Deliver to');
  slowList.mockRestore();
  expect(screen.getByText('12 Sampaguita Street')).toBeVisible();
});
