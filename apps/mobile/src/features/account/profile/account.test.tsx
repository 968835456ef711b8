import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PASSWORD } from '../../../../../../packages/contract/test/town';
import { fill, newTown, openApp, openTab, press, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';

const codeFor = (email: string) =>
  waitFor(() => {
    const [code] =
      /(?<=Your code is )\d{6}/.exec(
        readFileSync(path.join(process.env.MAIL_FOLDER ?? '', email), 'utf8'),
      ) ?? [];
    if (!code) throw new Error('No code has come yet');
    return code;
  });

test('a first sign-in by code warns that the password goes, and then asks for a new one', async () => {
  const { email } = await newTown().signUp();
  await openApp();
  await press('Use an email code');
  await fill('Email', email);
  await press('Send code');
  await see(/signing in by code removes its password/);

  await fill('Code', await codeFor(email));
  await press('Sign in');
  await fill('New password', 'another password');
  await press('Save');

  await until(() => expect(JSON.stringify(device.toasts())).toContain('Password saved'));
});

test('an invite link leads through sign-up to the restaurant side', async () => {
  const shop = await newTown().openShop();
  const email = `invited-${shop.owner.email}`;
  const { inviteToken } = await shop.owner.api.inviteStaff({
    params: shop.params,
    body: { email, isRider: false },
  });
  await openApp();
  await see('Sign in');

  device.openLink(`fooddelivery://app/join/${inviteToken}`);
  await press('Create account');
  await fill('Name', 'Invited Cook');
  await fill('Phone', '0917 123 4567');
  await fill('Email', email);
  await fill('Password', PASSWORD);
  await press('Create account');
  await press('Join the team');

  expect(await see('New orders ring here')).toBeVisible();
});

test("with location denied, an unlisted street saves by a pin placed by hand, and the map's own move places none", async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.signUp()];
  device.setPermission('location', 'denied');
  await openApp(customer);
  await press('Add an address');
  await fill('Address', '9 Unlisted Alley');
  const map = await screen.findByLabelText('Pin on the map');
  const moveMapTo = (center: number[]) =>
    fireEvent(map, 'regionDidChange', { nativeEvent: { center, userInteraction: true } });

  moveMapTo(map.props.mapStyle.center);
  await press('Save address');
  await see('Search for a place, use your location or tap the map');
  moveMapTo([town.home.lng, town.home.lat]);
  await press('Save address');

  expect(await see(shop.name)).toBeVisible();
  expect((await customer.api.listAddresses()).items).toMatchObject([
    { line: '9 Unlisted Alley', ...town.home },
  ]);
});

test('deleting the account needs its password, and signs out', async () => {
  const customer = await newTown().signUp();
  await openApp(customer);
  await openTab('Profile');
  await press('Delete account');

  await fill('Password', 'wrong');
  await press('Delete my account');
  await see('This isn’t correct');
  await fill('Password', PASSWORD);
  await press('Delete my account');

  expect(await see('New here? Create an account')).toBeVisible();
  await expect(customer.api.getMe()).rejects.toThrow('unauthenticated');
});
