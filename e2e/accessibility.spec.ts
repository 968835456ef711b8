import type { Page } from '@playwright/test';
import { PASSWORD } from '../packages/contract/test/town';
import { button, card, field, heading } from './support/actions';
import { findViolations } from './support/axe';
import { pressByKey, typeByKey } from './support/keyboard';
import { tapsToReach } from './support/taps';
import { expect } from './support/test';
import { setScheme } from './tour/colour-scheme';
import { LEGS } from './tour/legs';
import { test } from './tour/test';

for (const [name, leg] of Object.entries(LEGS)) {
  test(`axe finds nothing serious on the ${name} screens, light or dark`, async ({ walk }) => {
    test.slow();
    await walk(leg, {
      device: 'phone',
      async look({ page, name: sight }) {
        expect.soft(await findViolations(page), sight).toEqual([]);
        const width = await page.evaluate(() => document.documentElement.scrollWidth);
        expect.soft(width, `${sight} does not scroll sideways`).toBe(page.viewportSize()?.width);
        await setScheme(page, 'dark');
        // The markup is the same in the dark, so only the rules about colour can answer otherwise.
        const inDark = await findViolations(page, {
          runOnly: ['color-contrast', 'link-in-text-block'],
        });
        expect.soft(inDark, `${sight}, dark`).toEqual([]);
        await setScheme(page, 'light');
      },
    });
  });
}

async function signInByKey(page: Page, { email }: { email: string }) {
  await typeByKey(field(page, 'Email'), email);
  await typeByKey(field(page, 'Password'), PASSWORD);
  await page.keyboard.press('Enter');
}

test('an order is placed and accepted by keyboard alone', async ({ town, openApp }) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const choices = ['Small', 'Large'].map((name) => ({ name, priceDelta: 0 }));
  await shop.addItem({
    name: 'Iced Tea',
    optionGroups: [{ name: 'Size', required: true, maxPick: 1, choices }],
  });
  const [{ page }, { page: board }] = [await openApp('tablet'), await openApp('tablet')];

  await signInByKey(page, customer);
  await pressByKey(button(page, /Sample Kitchen/));
  await pressByKey(button(page, /^Iced Tea/));
  await pressByKey(page.getByRole('radio', { name: 'Large' }), 'Space');
  await pressByKey(button(page, /^Add to cart/));
  await pressByKey(button(page, /^View cart/));
  await pressByKey(button(page, /^Place order/));
  await expect(heading(page, 'Placed')).toBeVisible();

  await signInByKey(board, shop.owner);
  await expect(card(board, 'New')).toContainText('Iced TeaLarge');
  expect(await findViolations(board), 'the wide board').toEqual([]);
  await pressByKey(button(board, 'Accept, order 1'));
  await pressByKey(button(board, '20 min'));
  await expect(heading(page, 'Accepted')).toBeVisible();
});

test('a reorder takes two taps, and so does accepting it', async ({ town, openAs }) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch', 'deliver');
  const { page } = await openAs(customer, 'phone');

  const toReorder = await tapsToReach(heading(page, 'Placed'), page, [
    /^Place order/,
    /^View cart/,
    /^Order again from Sample Kitchen/,
  ]);
  expect(toReorder).toHaveLength(2);

  const { page: board } = await openAs(shop.owner, 'phone');
  const toAccept = await tapsToReach(heading(page, 'Accepted'), board, [
    /^20 min/,
    /^Accept, order 2/,
  ]);
  expect(toAccept).toHaveLength(2);
});
