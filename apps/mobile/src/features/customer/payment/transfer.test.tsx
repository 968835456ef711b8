import { runCommand } from '../../../../../../scripts/lib/run-command';
import { checkOut, fill, newTown, openApp, press, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';

jest.mock('../../../platform/server-url', () => ({ serverUrl: process.env.TRANSFER_SERVER_URL }));

async function scene() {
  const town = newTown();
  const [shop, customer] = [
    await town.openShop({ isVatRegistered: true }),
    await town.newCustomer(),
  ];
  await shop.addWallet();
  await runCommand(process.env.TRANSFER_DATA_DIR ?? '', 'restaurants', 'approve', shop.id);
  return { shop, customer };
}

test('a senior checks out, copies the amount and claims the transfer', async () => {
  const { shop, customer } = await scene();
  await openApp(customer);
  await checkOut(shop.name);

  await press('Senior citizen or PWD discount');
  await fill('Name on the ID', 'Lola Sample');
  await fill('ID number', '007-123');
  await press('Increase their servings of Adobo');
  await press(/agrees/, 'checkbox');
  await press('Use this ID');
  await press(/^Pay online/, 'radio');
  await press(/^Place order ₱227\.57/);
  await press('Copy Amount');
  await fill('Reference number', '1234 5678');
  await press('I’ve sent it');

  expect(await see('Checking payment')).toBeVisible();
  expect(device.clipboard()).toBe('227.57');
  expect(
    (await shop.owner.api.listBoardOrders({ params: shop.params, query: {} })).items,
  ).toMatchObject([{ claim: { reference: '12345678' }, idDiscount: { name: 'Lola Sample' } }]);
});

test('a claim rings, and Received tapped offline makes the order new on reconnecting', async () => {
  const { shop, customer } = await scene();
  const params = { orderId: (await shop.order(customer, { paymentMethod: 'online' })).id };
  await openApp(shop.owner);
  await customer.api.claimPayment({ params, idempotencyKey: '', body: { reference: '1234' } });
  await see('Payments to confirm');
  await until(() => expect(device.isRinging()).toBe(true));

  device.goOffline();
  await press('Received, order 1');
  await see('Paid online');
  device.goOnline();

  await until(async () =>
    expect((await customer.api.getOrder({ params })).paymentStatus).toBe('paid'),
  );
});
