import { newTown, openApp, see } from '../../test/app';
import { device } from '../../test/device';
import { serverUrl } from '../platform/server-url';

test("a restaurant's link from a chat app starts the closed app on its menu", async () => {
  const shop = await newTown().openShop();
  device.launchBy(`${serverUrl}/r/${shop.slug}?fbclid=IwAR_1`);
  await openApp();

  expect(await see('Adobo')).toBeVisible();
});

test('an invite link starts the closed app on the invitation', async () => {
  const town = newTown();
  const [shop, cook] = [await town.openShop(), await town.signUp()];
  const { inviteToken } = await shop.owner.api.inviteStaff({
    params: shop.params,
    body: { email: cook.email, isRider: false },
  });
  device.launchBy(`${serverUrl}/app/join/${inviteToken}`);
  await openApp(cook);

  expect(await see('Join the team')).toBeVisible();
});
