import { expect, test } from '@playwright/test';
import { startExpoStandIn } from '../apps/server/test/expo-stand-in';
import { createTown } from '../packages/contract/test/town';
import { startServer } from '../scripts/lib/start-server';

// The built server loads Expo's library from outside its bundle, which no test of the source does.
test("the built server pushes a new order to the owner's phone", async () => {
  const expo = await startExpoStandIn();
  const server = await startServer({
    command: 'serve',
    settings: { PUSH: 'expo', EXPO_BASE_URL: expo.url },
  });
  try {
    const town = createTown(server.url);
    const shop = await town.openShop();
    const token = 'ExponentPushToken[sample]';
    await shop.owner.api.registerDevice({ body: { token, platform: 'android', language: 'en' } });

    const { id: orderId } = await shop.order(await town.newCustomer());

    await expect
      .poll(() => expo.state.batches.flat())
      .toMatchObject([{ to: token, channelId: 'order-new', data: { kind: 'order-new', orderId } }]);
  } finally {
    await server.remove();
    expo.stop();
  }
});
