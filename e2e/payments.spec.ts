import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { PASSWORD, type Town } from '../packages/contract/test/town';
import { runCommand } from '../scripts/lib/run-command';
import { type RunningServer, startServer } from '../scripts/lib/start-server';
import {
  addToCart,
  AFTER_UNDO,
  button,
  card,
  choose,
  fill,
  heading,
  isRinging,
  openTab,
  press,
  text,
} from './support/actions';
import { pressOn } from './support/press-on';
import { expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

async function openPayableShop(town: Town, server: RunningServer, fields = {}) {
  const shop = await town.openShop(fields);
  await shop.addWallet();
  await runCommand(server.dataDir, 'restaurants', 'approve', shop.id);
  return shop;
}

async function orderByTransfer(page: Page, restaurant = 'Sample Kitchen', dish = 'Adobo') {
  await page.goto('/app/home');
  await addToCart(page, restaurant, dish);
  await press(page, /^View cart/);
  await choose(page, /^Pay online/);
  await press(page, /^Place order/);
  await expect(heading(page, 'Pay by transfer')).toBeVisible();
}

async function claim(page: Page, reference: string) {
  await fill(page, { 'Reference number': reference });
  await press(page, 'I’ve sent it');
  // The app steps back through the browser's history, which would undo a `goto` made meanwhile.
  await expect(page).toHaveURL(/\/orders\/[^/]+$/);
}

async function download(page: Page, name: string) {
  const started = page.waitForEvent('download');
  await press(page, name);
  return readFile(await (await started).path());
}

test('an owner adds a wallet, the operator approves, and a transfer becomes a new order', async ({
  town,
  server,
  openAs,
}) => {
  const shop = await town.openShop();
  const { page: owner, expectError } = await openAs(shop.owner, 'phone');
  const { page } = await openAs(await town.newCustomer(), 'phone', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await openTab(owner, 'More');
  await press(owner, 'Ways to be paid');
  await press(owner, 'Add a way to be paid');
  await fill(owner, {
    'Account name': 'Sample Owner',
    'Account number': '0917 123 4567',
    Password: 'not it',
  });
  await owner.getByRole('textbox', { name: 'Wallet or bank' }).fill('GCash');
  const chooser = owner.waitForEvent('filechooser');
  await press(owner, 'Add photo: QR code');
  const screenshot = sharp({
    create: { width: 500, height: 1000, channels: 3, background: 'blue' },
  });
  await (
    await chooser
  ).setFiles({ name: 'qr.png', mimeType: 'image/png', buffer: await screenshot.png().toBuffer() });
  await expect(button(owner, 'Replace: QR code')).toBeVisible();
  expectError({ status: 400, path: /payment-accounts$/ });
  await press(owner, 'Save');
  await expect(text(owner, 'This isn’t correct')).toBeVisible();
  await fill(owner, { Password: PASSWORD });
  await press(owner, 'Save');
  await expect(text(owner, 'Waiting for approval')).toBeVisible();

  await addToCart(page, shop.name, 'Adobo');
  await press(page, /^View cart/);
  await expect(page.getByRole('radiogroup', { name: 'Payment' }).getByRole('radio')).toHaveText([
    'Cash on delivery',
  ]);
  expect(await runCommand(server.dataDir, 'restaurants', 'list')).toContain(
    `waiting for approval\n  ${shop.id}`,
  );
  await runCommand(server.dataDir, 'restaurants', 'approve', shop.id);
  await owner.reload();
  await expect(text(owner, 'Transfers are on')).toBeVisible();

  await page.reload();
  await choose(page, /^Pay online/);
  await press(page, /^Place order/);
  for (const [label, copied] of [
    ['Amount', '299.00'],
    ['GCash number', '09171234567'],
  ]) {
    await press(page, `Copy ${label}`);
    expect(await page.evaluate('navigator.clipboard.readText()')).toBe(copied);
  }
  expect(await sharp(await download(page, 'Save QR code')).metadata()).toMatchObject({
    format: 'png',
    width: 500,
    height: 1000,
  });
  await claim(page, 'Ref. No. 1234 567 890123');
  await expect(heading(page, 'Checking payment')).toBeVisible();

  await press(owner, 'View');
  await expect(heading(owner, 'Payments to confirm')).toBeVisible();
  await expect(owner.getByRole('group', { name: 'Order 1' })).toContainText(
    '₱299.00Ref. 1234567890123To GCash 0917 123 4567',
  );
  expect([await isRinging(owner), await button(owner, 'Accept, order 1').count()]).toEqual([
    true,
    0,
  ]);
  await press(owner, 'Received, order 1');
  await expect(button(owner, 'Accept, order 1')).toBeVisible();
  await expect(heading(page, 'Placed')).toBeVisible();
});

test('after Not received the customer corrects the reference or pays cash, and a reused one is flagged', async ({
  town,
  server,
  openAs,
}) => {
  const shop = await openPayableShop(town, server);
  const { page: board } = await openAs(shop.owner, 'tablet');
  const { page } = await openAs(await town.newCustomer(), 'phone');

  await orderByTransfer(page);
  await claim(page, '1111');
  await press(board, 'Not received, order 1');
  await press(page, 'Check the reference number');
  await fill(page, { 'Reference number': '1112' });
  await press(page, 'Send this number');
  await expect(card(board, 'Payments to confirm', '1')).toContainText('Ref. 1112');
  await press(board, 'Received, and accept at 20 min, order 1');
  await expect(card(board, 'Preparing', '1')).toContainText('Paid online');
  await expect(text(page, 'Your transfer was received')).toBeVisible();
  await expect(text(page, /^Ref\. /)).toHaveText(['Ref. 1112']);

  await orderByTransfer(page);
  await claim(page, '1112');
  await expect(card(board, 'Payments to confirm', '2')).toContainText('Reference used before');
  await press(board, 'Not received, order 2');
  await expect(text(page, /^The restaurant couldn’t find your transfer/)).toBeVisible();
  await press(page, 'Pay cash instead');
  await expect(text(page, /The owner will still look for your transfer/)).toBeVisible();
  await pressOn(button(page, 'Pay cash instead').last());
  await expect(card(board, 'New', '2')).toContainText('Cash on delivery');

  // Order 1's mistyped reference was corrected, and left nothing behind.
  await openTab(board, 'More, 1');
  await press(board, /^Payments to settle/);
  await expect(board.getByRole('group', { name: 'Order 2' })).toContainText('is also on order 1');
  await press(board, 'No money arrived');
  await press(board, 'Confirm');
  await expect(text(page, 'The owner looked, and no money arrived')).toBeVisible();
});

test('a rejected, an overtaken and a late transfer all wait for the owner, who refunds them', async ({
  town,
  server,
  openAs,
}) => {
  const shop = await openPayableShop(town, server);
  const { page: board } = await openAs(shop.owner, 'tablet');
  const { page } = await openAs(await town.newCustomer(), 'phone');
  async function cancel() {
    await press(page, 'Cancel order');
    await press(page, 'Yes, cancel it');
    await expect(heading(page, 'Cancelled')).toBeVisible();
  }

  await orderByTransfer(page);
  await claim(page, '1001');
  await cancel();

  await orderByTransfer(page);
  await press(page, 'Back');
  await cancel();
  await press(page, 'Already sent the money?');
  await expect(text(page, 'Don’t send any money now')).toBeVisible();
  await claim(page, '1002');

  await orderByTransfer(page);
  await claim(page, '1003');
  await press(board, 'Received, order 3');
  await press(board, 'Reject, order 3');
  await press(board, 'We are closing');
  await press(board, 'Reject order');
  await expect(text(page, 'Refund due').first()).toBeVisible();
  await press(page, 'Say where to send a refund');
  await fill(page, { 'Wallet or bank': 'Maya', 'Account number': '0998 765 4321' });
  await press(page, 'Save');

  await openTab(board, 'More, 3');
  await press(board, /^Payments to settle/);
  const entry = (number: number) => board.getByRole('group', { name: `Order ${number}` });
  await expect(entry(1)).toContainText('then cancelled or switched to cash');
  await expect(entry(2)).toContainText('after the order stopped waiting');
  await expect(entry(3)).toContainText('Refund to Maya 0998 765 4321, Sample Customer');
  await pressOn(entry(3).getByRole('button', { name: 'Record refund' }));
  await fill(board, { 'Refund’s reference number': '7777 0001' });
  await press(board, 'Mark as refunded');

  await expect(entry(3)).toBeHidden();
  await expect(text(page, 'Ref. 77770001')).toBeVisible();
  await expect(text(page, 'Refund due')).toHaveCount(0);
});

test('a short transfer leaves cash for the door, and once cancelled it pays for the next order', async ({
  town,
  server,
  openAs,
}) => {
  const shop = await openPayableShop(town, server);
  const { page: board } = await openAs(shop.owner, 'tablet');
  const { page } = await openAs(await town.newCustomer(), 'phone');
  const restInCash = text(page, /Pay the other ₱49.00 in cash/);

  await orderByTransfer(page);
  await claim(page, '5005');
  await press(board, 'A different amount, order 1');
  await fill(board, { 'Amount that arrived': '250' });
  await press(board, 'Received, and accept later');
  await expect(card(board, 'New', '1')).toContainText('₱49.00 due in cash');
  await expect(restInCash).toBeVisible();
  await press(page, 'Cancel order');
  await expect(text(page, /^The restaurant will refund your ₱250.00/)).toBeVisible();
  await press(page, 'Yes, cancel it');
  await expect(text(page, /^The restaurant owes you ₱250.00/)).toBeVisible();
  const cancelled = page.url();

  await orderByTransfer(page);
  await expect(heading(page, 'You already sent ₱250.00')).toBeVisible();
  await press(page, 'Use that transfer');
  await expect(card(board, 'Payments to confirm', '2')).toContainText(
    'First given for cancelled order 1',
  );
  await press(board, 'Received, and accept at 20 min, order 2');
  await expect(card(board, 'Preparing', '2')).toContainText('₱49.00 due in cash');
  await expect(text(page, 'Paid with your earlier transfer')).toBeVisible();
  await expect(restInCash).toBeVisible();

  await page.goto(cancelled);
  await expect(text(page, 'Used for your next order')).toBeVisible();
  await expect(text(page, /owes you/)).toHaveCount(0);
});

test('a senior gets the discount over a smaller code, and the rider checks the ID', async ({
  town,
  server,
  openAs,
}) => {
  const [shop, customer] = [
    await openPayableShop(town, server, { isVatRegistered: true }),
    await town.newCustomer(),
  ];
  await shop.addItem({ name: 'Kare-kare', price: 28_000 });
  await shop.addPromotion();
  const { page: board } = await openAs(shop.owner, 'tablet');
  const { page: rider } = await openAs(await shop.hire({ isRider: true }), 'phone');
  const { page } = await openAs(customer, 'phone');
  async function checkOutAsSenior() {
    await page.goto('/app/home');
    await addToCart(page, shop.name, 'Kare-kare');
    await press(page, /^View cart/);
    await press(page, 'Senior citizen or PWD discount');
    await fill(page, { 'Name on the ID': 'Lola Sample', 'ID number': '007-123' });
    await press(page, 'Increase their servings of Kare-kare');
    await pressOn(page.getByRole('checkbox', { name: /agrees/ }));
    await press(page, 'Use this ID');
    await expect(text(page, /the difference is due in cash\.$/)).toBeVisible();
  }
  const claimed = 'Senior citizen discount claimedLola Sample007-1231 of 1× Kare-kare';
  async function sendOut(number: number) {
    await press(board, `Accept, order ${number}`);
    await expect(board.getByRole('dialog')).toContainText(claimed);
    await press(board, '20 min');
    await press(board, `Mark ready, order ${number}`);
    await press(rider, `Take this order, order ${number}`);
    await press(rider, `Start delivery, order ${number}`);
    await press(rider, `Check ID, order ${number}`);
  }

  await checkOutAsSenior();
  await fill(page, { 'Promo code': 'SAVE10' });
  await press(page, 'Apply');
  await expect(text(page, /^SAVE10 is kept for another time/)).toBeVisible();
  await press(page, /^Place order\s*₱249\.00/);
  await expect(card(board, 'New')).toContainText(claimed);
  await sendOut(1);
  await press(rider, 'The ID matches');
  await press(rider, 'Delivered, order 1');

  await checkOutAsSenior();
  await choose(page, /^Pay online/);
  await press(page, /^Place order/);
  await claim(page, '2002');
  await press(board, 'Received, order 2');
  await sendOut(2);
  await press(rider, 'No ID');
  await expect(rider.getByRole('group', { name: 'Order 2' })).toContainText(
    'Collect in cash₱80.00',
  );
  await expect(text(page, 'Have ₱80.00 ready in cash.')).toBeVisible();
  await press(rider, 'Delivered, order 2');
  await expect(card(board, 'Done today', '2')).toBeVisible(AFTER_UNDO);

  await checkOutAsSenior();
  await press(page, /^Place order/);
  await press(board, 'Reject, order 3');
  await press(board, 'The senior or PWD claim doesn’t look right');
  await press(board, 'Reject order');
  await expect(text(page, /claim doesn’t look right$/)).toBeVisible();

  await openTab(board, 'Reports');
  await expect(board.getByRole('group', { name: 'Senior and PWD discounts' })).toContainText(
    'VAT removed₱30.00Senior/PWD 20%₱50.00Total₱80.00',
  );
  expect((await download(board, 'Export log')).toString()).toMatch(
    /Lola Sample,No\. 007-123,Yes,.*249\.00\r\n.*,No,.*329\.00/,
  );
});

test('in the demo, a simulated kitchen confirms a transfer by itself', async ({ openApp }) => {
  test.slow();
  const demo = await startServer({ command: 'demo', settings: { PAYMENTS: 'transfer' } });
  try {
    const { page } = await openApp('phone', { baseURL: demo.url });
    await press(page, 'Try as Customer');
    await openTab(page, 'Orders');
    await pressOn(button(page, /^Reorder from/).first());
    await choose(page, /^Pay online/);
    await press(page, /^Place order/);
    await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
    await claim(page, '12345678');

    await expect(text(page, 'Your transfer was received')).toBeVisible({ timeout: 30_000 });
    await page.close();
  } finally {
    await demo.remove();
  }
});
