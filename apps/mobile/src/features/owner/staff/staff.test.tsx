import { screen, userEvent, within } from '@testing-library/react-native';
import { fill, newTown, openApp, openTab, press, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { api } from '../../../data/api';

async function openStaff() {
  const shop = await newTown().openShop();
  await openApp(shop.owner);
  await openTab('More');
  await press(/^Staff/);
  return { shop, members: async () => (await shop.owner.api.listStaff(shop)).items };
}

/** A switch ignores a press just after it has appeared or changed. */
async function flip(name: RegExp, place: ReturnType<typeof within> = screen) {
  const control = (await place.findAllByRole('switch', { name })).at(-1) ?? screen.root;
  await until(() => expect(control).not.toHaveStyle({ pointerEvents: 'none' }));
  await userEvent.press(control);
}

test('an invite to a rider starts with Kitchen off, and one with neither switch is refused', async () => {
  const { members } = await openStaff();
  await press('Invite someone');
  await fill('Email', 'new.rider@example.test');

  await flip(/^Rider/);
  expect(screen.getByRole('switch', { name: /^Kitchen/ })).not.toBeChecked();
  await flip(/^Kitchen/);
  await flip(/^Kitchen/);
  await flip(/^Rider/);
  await press('Send invite');
  const error = await see('Switch on Kitchen, Rider or both');
  await flip(/^Rider/);
  await until(() => expect(error).not.toBeOnTheScreen());
  await press('Send invite');

  await see('Invite ready');
  expect((await members()).at(-1)).toMatchObject({ isKitchen: false, isRider: true });
});

test("someone who joins appears at once, and their card's switches are saved", async () => {
  const { shop, members } = await openStaff();
  await see('Sample Owner');
  await shop.hire();
  const card = within(await screen.findByLabelText('Sample Cook'));

  await flip(/^Kitchen/, card);
  await see(/^With both off/);
  await flip(/^Rider/, card);

  await until(async () =>
    expect((await members()).at(-1)).toMatchObject({ isKitchen: false, isRider: true }),
  );
});

test("an invite's page names the restaurant and what it allows, and says when it is used", async () => {
  const town = newTown();
  const [shop, person] = [await town.openShop(), await town.signUp()];
  const body = { email: person.email, isRider: true };
  const { inviteToken } = await shop.owner.api.inviteStaff({ params: shop.params, body });
  await openApp();
  await see('Sign in');

  device.openLink(`fooddelivery://app/join/${inviteToken}`);
  await see('Join Sample Kitchen');
  expect(screen.getByText(/^You take deliveries/)).toBeVisible();
  expect(screen.queryByText(/^You see every order/)).toBeNull();

  device.sendToBackground();
  await person.api.joinStaff({ body: { inviteToken } });
  device.bringToFront();
  expect(await see('This link no longer works')).toBeVisible();
  expect(screen.queryByText('Create account')).toBeNull();
});

test("an open invite's page follows the owner's switches, and a withdrawal", async () => {
  const shop = await newTown().openShop();
  const body = { email: 'rider@example.test', isRider: true };
  const { id: staffId, inviteToken } = await shop.owner.api.inviteStaff({
    params: shop.params,
    body,
  });
  const params = { ...shop.params, staffId };
  await openApp();
  await see('Sign in');
  device.openLink(`fooddelivery://app/join/${inviteToken}`);
  await see('Join Sample Kitchen');

  await shop.owner.api.updateStaff({ params, body: { isKitchen: true } });
  expect(await see(/^You see every order/)).toBeVisible();

  await shop.owner.api.removeStaff({ params });
  expect(await see('This link no longer works')).toBeVisible();
});

test('a member who opens their used link is told that they have joined', async () => {
  const town = newTown();
  const [shop, person] = [await town.openShop(), await town.signUp()];
  const body = { email: person.email, isRider: false };
  const { inviteToken } = await shop.owner.api.inviteStaff({ params: shop.params, body });
  await person.api.joinStaff({ body: { inviteToken } });
  await openApp(person);
  await screen.findByRole('tab', { name: 'Menu' });

  device.openLink(`fooddelivery://app/join/${inviteToken}`);

  expect(await see('You are already on the team at Sample Kitchen')).toBeVisible();
});

test('the owner is asked about each rider who kept the kitchen, never over a ringing order', async () => {
  const town = newTown();
  const shop = await town.openShop();
  const riders = [];
  for (const name of ['Ana', 'Ben', 'Cai']) {
    const rider = await shop.hire({ isRider: true, isKitchen: true });
    riders.push(rider);
    await rider.api.updateMe({ body: { name } });
  }
  // Only an upgrade sets the mark, so it is put on the reply here, for those not yet answered.
  const answered = new Set<string>();
  const { listStaff, updateStaff } = api;
  jest.spyOn(api, 'updateStaff').mockImplementation((input) => {
    answered.add(input.params.staffId);
    return updateStaff(input);
  });
  jest.spyOn(api, 'listStaff').mockImplementation(async (input) => {
    const list = await listStaff(input);
    for (const member of list.items)
      member.isKitchenUnconfirmed = member.isRider && member.isKitchen && !answered.has(member.id);
    return list;
  });
  await openApp(shop.owner);
  await see('Does Ana need the kitchen?');

  const order = await shop.order(await town.newCustomer());
  await screen.findByRole('button', { name: 'Accept, order 1' });
  expect(screen.queryByText(/need the kitchen/)).toBeNull();
  await shop.advance(order, 'accept');

  await press('Deliveries only');
  await see('Does Ben need the kitchen?');
  await press('Keep kitchen');
  const last = await see('Does Cai need the kitchen?');
  const params = { ...shop.params, staffId: riders[2]?.staffId ?? '' };
  await shop.owner.api.updateStaff({ params, body: { isKitchen: false } });

  await until(() => expect(last).not.toBeOnTheScreen());
  const { items } = await shop.owner.api.listStaff(shop);
  expect(items.map(({ isKitchen }) => isKitchen)).toEqual([true, false, true, false]);
});
