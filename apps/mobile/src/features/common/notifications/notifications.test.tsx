import { newTown, openApp, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { api } from '../../../data/api';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { eas: { projectId: 'sample' } } } },
}));

test('a tap that launches the app opens its order', async () => {
  const town = newTown();
  const shop = await town.openShop();
  const { id: orderId } = await shop.order(await town.newCustomer());
  device.tapNotification({ data: { kind: 'order-new', orderId } });

  await openApp(shop.owner);

  expect(await see('12 Sampaguita Street')).toBeVisible();
});

test("notifications allowed in the system's settings are registered on return", async () => {
  const registerDevice = jest.spyOn(api, 'registerDevice');
  const town = newTown();
  const shop = await town.openShop();
  await shop.order(await town.newCustomer());
  device.setPermission('notifications', 'denied');
  await openApp(shop.owner);
  await until(() => expect(device.isRinging()).toBe(true));
  expect(registerDevice).not.toHaveBeenCalled();

  device.sendToBackground();
  device.setPermission('notifications', 'granted');
  device.bringToFront();

  await until(() =>
    expect(registerDevice).toHaveBeenCalledWith({
      body: expect.objectContaining({ token: 'ExponentPushToken[sample]' }),
    }),
  );
});

test('staff who have blocked notifications are warned until they allow them', async () => {
  const info = await api.getServerInfo();
  jest.spyOn(api, 'getServerInfo').mockResolvedValue({ ...info, canPush: true });
  const shop = await newTown().openShop();
  device.setPermission('notifications', 'denied');
  await openApp(shop.owner);
  const warning = await see(/Notifications are blocked/);

  device.sendToBackground();
  device.setPermission('notifications', 'granted');
  device.bringToFront();

  await until(() => expect(warning).not.toBeOnTheScreen());
});
