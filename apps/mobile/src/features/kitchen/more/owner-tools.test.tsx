import { screen } from '@testing-library/react-native';
import { fill, newTown, openApp, openTab, press, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';

async function openMore() {
  const town = newTown();
  const shop = await town.openShop();
  await openApp(shop.owner);
  await openTab('More');
  return { town, shop, restaurant: () => shop.owner.api.getRestaurant({ params: shop.params }) };
}

test('an owner makes an unlisted code for an amount, once for each customer', async () => {
  const { shop } = await openMore();
  await press('Promotions');
  await press('New promotion');

  await fill('Code', 'suki');
  await press('An amount off', 'radio');
  await fill('Amount off', '₱50');
  await fill('Uses per customer', '1');
  await press(/^Show in Deals/, 'switch');
  await press('Save');

  expect(await see('Unlisted')).toBeVisible();
  const { items } = await shop.owner.api.listPromotions({ params: shop.params, query: {} });
  expect(items).toMatchObject([{ code: 'SUKI', type: 'fixed', value: 5000, perCustomerLimit: 1 }]);
});

test('an invite can be shared as a link', async () => {
  await openMore();
  await press('Staff');
  await press('Invite someone');

  await fill('Email', 'cook@example.test');
  await press('Send invite');
  await press('Share link');

  await until(() => expect(JSON.stringify(device.sharedMessages())).toContain('/app/join/'));
});

test('saving the settings keeps a change that another device made meanwhile', async () => {
  const { shop, restaurant } = await openMore();
  await press(/^Pause orders/, 'switch');
  await see('Not taking orders right now');
  await press('Restaurant settings');
  await fill('Delivery fee', '59');
  await shop.owner.api.updateRestaurant({ params: shop.params, body: { minOrder: 10_000 } });

  await press('Save');

  await until(async () =>
    expect(await restaurant()).toMatchObject({
      deliveryFee: 5900,
      minOrder: 10_000,
      isPaused: true,
    }),
  );
});

test('an order rings on another tab, its notification opens it, and a rider and a receipt are recorded', async () => {
  const { town, shop } = await openMore();
  await shop.hire({ isRider: true });
  const { id: orderId } = await shop.order(await town.newCustomer());
  await until(() => expect([device.isRinging(), device.notifications().length]).toEqual([true, 1]));

  device.tapNotification({ data: { kind: 'order-new', orderId } });
  await press('Accept, order 1');
  await press('15 min');
  await press('No rider yet');
  await press('Sample Rider');
  await fill('Receipt number', '000123');
  await press(/^Receipt issued/, 'checkbox');

  await until(async () =>
    expect(await shop.owner.api.getOrder({ params: { orderId } })).toMatchObject({
      prepMinutes: 15,
      riderName: 'Sample Rider',
      receiptIssued: true,
      receiptNumber: '000123',
    }),
  );
  expect(screen.getByText('12 Sampaguita Street')).toBeVisible();
  expect(device.isRinging()).toBe(false);
});
