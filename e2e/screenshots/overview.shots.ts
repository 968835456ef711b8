import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT } from '../../scripts/lib/root';
import { addToCart, at, button, heading, press, riderMarker } from '../support/actions';
import { type Device, expect, test } from '../support/test';
import { watchActivity } from '../tour/settle';
import { sideBySide } from './side-by-side';

const HALFWAY = { lat: 15.6238, lng: 120.9535 };
const SIZES = { phone: { width: 360, height: 800 }, tablet: { width: 1280, height: 800 } };

/** The button on the newest order that offers it. */
const act = (board: Page, action: string) =>
  button(board, new RegExp(`^${action}, order`))
    .last()
    .click();

async function cook(board: Page, ...actions: string[]) {
  await act(board, 'Accept');
  await press(board, '20 min');
  for (const action of actions) await act(board, action);
}

test('the README’s picture', async ({ openApp }) => {
  async function tryAs(role: string, device: Device) {
    const { page } = await openApp(device, {
      viewport: SIZES[device],
      deviceScaleFactor: 2,
      permissions: ['geolocation', 'notifications'],
      geolocation: at(HALFWAY),
    });
    const settle = watchActivity(page);
    await press(page, `Try as ${role}`);
    async function picture() {
      await page.mouse.move(-1, -1);
      await expect(page.getByText(/^Order update/)).toHaveCount(0);
      await settle();
      return page.screenshot();
    }
    return { page, picture };
  }
  const customer = await tryAs('Customer', 'phone');
  const board = await tryAs('Staff', 'tablet');
  const rider = await tryAs('Rider', 'phone');
  const home = await customer.picture();

  await addToCart(customer.page, 'Kusina sa Kanto', 'Kare-Kare');
  await press(customer.page, /^View cart/);
  await press(customer.page, /^Place order/);
  await cook(board.page, 'Mark ready');
  await act(rider.page, 'Take this order');
  await act(rider.page, 'Start delivery');
  await expect(heading(customer.page, 'Out for delivery')).toBeVisible();
  await expect(riderMarker(customer.page)).toBeVisible();
  const [tracking, delivery] = [await customer.picture(), await rider.picture()];

  for (const actions of [['Mark ready'], ['Start preparing']]) {
    await press(board.page, 'Send a sample order');
    await cook(board.page, ...actions);
  }
  await press(board.page, 'Send a sample order');
  await expect(button(board.page, /^Accept, order/)).toBeVisible();

  const overview = await sideBySide([home, tracking, await board.picture(), delivery]);
  await overview.webp({ quality: 76 }).toFile(path.join(ROOT, 'docs/images/overview.webp'));
});
