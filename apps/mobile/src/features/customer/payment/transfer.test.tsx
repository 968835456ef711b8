import { screen } from '@testing-library/react-native';
import { runCommand } from '../../../../../../scripts/lib/run-command';
import { checkOut, fill, newTown, openApp, openTab, press, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';

jest.mock('../../../platform/server-url', () => ({ serverUrl: process.env.TRANSFER_SERVER_URL }));

const ONLINE = { paymentMethod: 'online' } as const;

async function scene() {
  const town = newTown();
  const [shop, customer] = [
    await town.openShop({ isVatRegistered: true }),
    await town.newCustomer(),
  ];
  await shop.addWallet();
  await runCommand(process.env.TRANSFER_DATA_DIR ?? '', 'restaurants', 'approve', shop.id);
  async function claim(reference: string) {
    const on = { params: { orderId: (await shop.order(customer, ONLINE)).id }, idempotencyKey: '' };
    const order = await customer.api.claimPayment({ ...on, body: { reference } });
    const answer = (verdict: 'confirmClaim' | 'refuseClaim', amount?: number) =>
      shop.owner.api[verdict]({ ...on, body: { claimId: order.claim?.id ?? '', amount } });
    return { order, on, answer, money: () => customer.api.getOrderMoney(on) };
  }
  return { shop, customer, claim };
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

test('a reference is corrected while it is checked, after Not received and once confirmed, and stays one transfer', async () => {
  const { customer, claim } = await scene();
  const { answer, money } = await claim('1111');
  async function correct(opener: string, reference: string, button = 'Send this number') {
    await press(opener);
    await fill('Reference number', reference);
    expect(screen.queryByText(/Send this exact amount/)).toBeNull();
    await press(button);
    await until(() => expect(screen.queryByLabelText('Reference number')).not.toBeOnTheScreen());
  }
  await openApp(customer);
  await press(/^Track/);

  await correct('Correct the reference', '1112');
  await see('Ref. 1112');
  await answer('refuseClaim');
  await see('Your transfer was not found');
  await press('Pay cash instead');
  await see(/^You will pay ₱299.00 in cash. The owner will still look for your transfer/);
  await press('Keep the transfer');
  await correct('Check the reference number', '1113');
  await see('Checking payment');
  await answer('confirmClaim');
  await see('Your transfer was received');
  await correct('Correct the reference', '1114', 'Save');

  await see('Corrected to 1114');
  expect(await money()).toMatchObject({
    claims: [{ reference: '1114', status: 'received' }],
    movements: [{ amount: 29_900 }],
    refundDue: 0,
  });
});

test('the same reference, sent again after No money arrived, goes back to the owner and says so', async () => {
  const { shop, customer, claim } = await scene();
  const { order, on, money } = await claim('2222');
  await customer.api.cancelOrder({ ...on, body: {} });
  await shop.owner.api.recordNoMoney({
    params: { ...shop.params, claimId: order.claim?.id ?? '' },
  });
  await openApp(customer);
  await openTab('Orders');
  await press(/^Order 1 from/);
  await see('The owner looked, and no money arrived');

  await press('Correct the reference');
  await press('Send this number');

  await see('The owner will look for your transfer, and refund it if it arrived.');
  expect(device.toasts().map(({ title }) => title)).toContain(
    'The owner will look for this number',
  );
  expect((await money()).claims).toMatchObject([{ status: 'late' }]);
});

test('too much comes back, to an account that is a number and that the customer has seen', async () => {
  const { shop, customer, claim } = await scene();
  const { on, answer, money } = await claim('3333');
  await answer('confirmClaim', 30_000);
  await openApp(customer);
  await openTab('Orders');
  await see('₱1.00 to refund');
  await press(/^Order 1 from/);
  await see('The restaurant owes you ₱1.00, and has yet to send it back.');

  await press('Say where to send a refund');
  await fill('Wallet or bank', 'GCash');
  await fill('Account number', 'abc');
  await press('Save');
  await see(/^Enter the wallet’s mobile number/);
  const elsewhere = { provider: 'Maya', accountName: 'Sample', accountNumber: '0998 765 4321' };
  await customer.api.setRefundAccount({ ...on, body: elsewhere });
  await fill('Account number', '0917 000 1111');
  await press('Save');
  await see('Changed since you opened this');
  expect((await money()).refundAccount).toEqual(elsewhere);
  await press('Save');
  await see(/^Refund to GCash 0917 000 1111/);

  await shop.owner.api.refundOrder({
    ...on,
    body: { amount: 100, paidFrom: 'account', reference: '9999' },
  });
  await see('₱1.00 was refunded to you.');
  expect(await see('Ref. 9999')).toBeVisible();
  expect(await see('From GCash 0917 123 4567')).toBeVisible();
});

test('one tap confirms a transfer and accepts its order, and a short one leaves cash to collect', async () => {
  const { shop, customer, claim } = await scene();
  const whole = await claim('4444');
  await openApp(shop.owner);
  await see('1× Adobo');

  await press('Received, and accept at 20 min, order 1');
  await until(async () =>
    expect(await customer.api.getOrder(whole.on)).toMatchObject({
      status: 'accepted',
      prepMinutes: 20,
      balance: 0,
    }),
  );

  const short = await claim('Ref4444');
  await see('Reference used before');
  await press('A different amount, order 2');
  await fill('Amount that arrived', '250');
  await see('The total is ₱299.00, so ₱49.00 will be collected in cash.');
  await press('Received, and accept later');
  await see('₱49.00 due in cash');
  await until(async () =>
    expect(await customer.api.getOrder(short.on)).toMatchObject({
      status: 'placed',
      balance: 4900,
    }),
  );
});
