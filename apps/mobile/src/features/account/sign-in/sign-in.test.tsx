import { screen } from '@testing-library/react-native';
import { runCommand } from '../../../../../../scripts/lib/run-command';
import { PASSWORD } from '../../../../../../packages/contract/test/town';
import { fill, newTown, openApp, press } from '../../../../test/app';
import { device } from '../../../../test/device';
import { navigateWhenReady } from '../../../shell/navigation-ref';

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

test("the operator's link sets a new password and signs its holder in", async () => {
  const { email } = await newTown().signUp();
  const printed = await runCommand(process.env.SERVER_DATA_DIR ?? '', 'accounts', 'reset', email);
  await openApp();

  navigateWhenReady('ResetLink', { token: /reset\/(\S+)/.exec(printed)?.[1] ?? '' });
  await fill('New password', 'kare-kare-with-bagoong');
  await press('Save and sign in');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
