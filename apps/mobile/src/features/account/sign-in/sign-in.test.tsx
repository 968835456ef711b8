import { screen } from '@testing-library/react-native';
import { runCommand } from '../../../../../../scripts/lib/run-command';
import { PASSWORD } from '../../../../../../packages/contract/test/town';
import { fill, newTown, openApp, press, see } from '../../../../test/app';
import { device } from '../../../../test/device';
import { realFetch } from '../../../../test/network';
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

test.each([
  ['Keep it', 'kept'],
  ['Delete it', 'gone'],
])(
  'after a lost sign-up and a new address, "%s" leaves the first account %s',
  async (answer, fate) => {
    const [first, second] = [1, 2].map(() => `${crypto.randomUUID()}@example.test`);
    await openApp();
    await press('New here? Create an account');
    await fill('Name', 'Ana');
    await fill('Phone', '0917 123 4567');
    await fill('Email', first);
    await fill('Password', PASSWORD);
    const phoneFetch = globalThis.fetch;
    const sends = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
      if (init?.method !== 'POST') return phoneFetch(url, init);
      await realFetch(url, init);
      device.goOffline();
      throw new TypeError('The reply was lost');
    });
    await press('Create account');
    await see('Can’t sign in right now');
    sends.mockRestore();
    device.goOnline();

    await fill('Email', second);
    await press('Create account');
    await see(new RegExp(`made an account for ${first}`));
    await press(answer);

    await screen.findByRole('tab', { name: 'Home', selected: true });
    const fateOf = (email: string) =>
      newTown()
        .anonymous.signIn({ body: { email, password: PASSWORD } })
        .then(
          () => 'kept',
          () => 'gone',
        );
    expect([await fateOf(first), await fateOf(second)]).toEqual([fate, 'kept']);
  },
);
