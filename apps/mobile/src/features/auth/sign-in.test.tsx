import { screen } from '@testing-library/react-native';
import { PASSWORD } from '../../../../../packages/contract/test/town';
import { fill, newTown, openApp, press } from '../../../test/app';
import { device } from '../../../test/device';

async function signIn(email: string, password = PASSWORD) {
  await fill('Email', email);
  await fill('Password', password);
  await press('Sign in');
}

test('a customer opens on Home', async () => {
  const customer = await newTown().signUp();
  await openApp();

  await signIn(customer.email);

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a rider opens on their deliveries', async () => {
  const rider = await (await newTown().openShop()).hire({ isRider: true });
  await openApp();

  await signIn(rider.email);

  expect(await screen.findByRole('tab', { name: 'Deliveries', selected: true })).toBeVisible();
});

test('with no network, signing in says that it cannot be done right now', async () => {
  await openApp();
  device.goOffline();

  await signIn('someone@example.test');

  expect(await screen.findByText('Can’t sign in right now')).toBeVisible();
});
