import type { Page } from '@playwright/test';
import { runCommand } from '../../scripts/lib/run-command';
import { type RunningServer, startServer } from '../../scripts/lib/start-server';
import { button, openTab, press, text } from '../support/actions';
import { expect, SET_UP_MS, test } from '../support/test';
import { changesIn } from '../tour/changes';
import { LEGS } from '../tour/legs';
import { TOUR_SERVER } from '../tour/scene';
import type { Leg, ScreenName, Stop } from '../tour/stop';
import { test as tour } from '../tour/test';
import { runSql } from './run-sql';

/** The API's shortest pause is a minute, which is too long to wait for. */
const endRushSoon = (server: RunningServer, restaurantId: string) =>
  runSql(server, 'update restaurants set paused_until = $2, busy_until = $2 where id = $1', [
    restaurantId,
    new Date(Date.now() + 8_000),
  ]);

const wordsOn = (page: Page) =>
  page.evaluate<string>(
    `[document.body.innerText, ...[...document.querySelectorAll('input, textarea')].map((field) => field.value)].join(' ').toLowerCase()`,
  );

/** This walk changes the town, so it has a server that no other test shares. */
const changingTour = tour.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startServer(TOUR_SERVER);
      await use(server);
      await server.remove();
    },
    { scope: 'worker', timeout: SET_UP_MS },
  ],
});

export function freshnessTests() {
  test('a signed-out menu and Home follow a sold-out dish, busy mode, a pause and a suspension', async ({
    server,
    town,
    openApp,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const { params, owner } = shop;
    const [{ page: menu }, { page: home }] = [
      await openApp('phone'),
      await openAs(customer, 'phone'),
    ];
    await menu.goto(`/r/${shop.slug}`);
    await expect(button(menu, /^Adobo/)).toBeVisible();
    await expect(button(home, /Sample Kitchen/)).toContainText('21 min');

    const itemId = shop.item.id;
    await owner.api.setItemAvailability({
      params: { ...params, itemId },
      body: { available: false },
    });
    await expect(text(menu, 'Unavailable')).toBeVisible();
    await owner.api.setBusy({ params, body: { extraMinutes: 30, forMinutes: 60 } });
    await expect(button(home, /Sample Kitchen/)).toContainText('51 min');
    await owner.api.pauseRestaurant({ params, body: { isPaused: true } });
    for (const page of [menu, home])
      await expect(text(page, 'Not taking orders right now')).toBeVisible();
    await runCommand(server.dataDir, 'restaurants', 'suspend', shop.id);
    await expect(button(home, /Sample Kitchen/)).toBeHidden();
  });

  test('a pause, busy mode and a deal end on open screens by the clock alone', async ({
    server,
    town,
    openApp,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const { params, owner } = shop;
    await shop.order(customer);
    await owner.api.setBusy({ params, body: { extraMinutes: 33, forMinutes: 60 } });
    const [{ page: menu }, { page: board }] = [
      await openApp('phone'),
      await openAs(owner, 'tablet'),
    ];
    await menu.goto(`/r/${shop.slug}`);
    await press(board, 'Accept, order 1');
    await owner.api.pauseRestaurant({ params, body: { isPaused: true, minutes: 30 } });

    await endRushSoon(server, shop.id);
    // The last writes, whose hints bring both screens the nearer times.
    await owner.api.updateRestaurant({ params, body: { cuisine: 'Ilocano' } });
    await shop.addPromotion({ endsAt: new Date(Date.now() + 10_000).toISOString() });
    await expect(text(menu, /^Paused · back/)).toBeVisible();
    await expect(text(menu, /10% off/)).toBeVisible();
    await expect(button(board, '53 min')).toBeVisible();

    await expect(text(menu, /^Paused/)).toBeHidden({ timeout: 15_000 });
    await expect(button(board, '53 min')).toBeHidden();
    await expect(text(board, /^Orders are paused/)).toBeHidden();
    await expect(text(menu, /10% off/)).toBeHidden();
  });

  test('receipts, payments to settle and staff follow, whether reached by a tap, Back or a reload', async ({
    server,
    town,
    openAs,
  }) => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const { params, owner } = shop;
    const sell = async () =>
      shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch', 'deliver');
    await shop.addWallet();
    await runCommand(server.dataDir, 'restaurants', 'approve', shop.id);
    const { page } = await openAs(owner, 'phone');

    await openTab(page, /^More/);
    await press(page, /^Receipts to issue/);
    await expect(text(page, 'Every receipt is ticked')).toBeVisible();
    await sell();
    await expect(button(page, 'Issued, order 1')).toBeVisible();
    await press(page, 'Back');
    await sell();
    await expect(button(page, /^Receipts to issue/)).toContainText('2');

    await page.goto('/app/kitchen/settle');
    await expect(text(page, 'Nothing to settle')).toBeVisible();
    const unpaid = await shop.order(customer, { paymentMethod: 'online' });
    const on = { params: { orderId: unpaid.id }, idempotencyKey: '' };
    const { claim } = await customer.api.claimPayment({ ...on, body: { reference: '1001' } });
    const paid = await owner.api.confirmClaim({ ...on, body: { claimId: claim?.id ?? '' } });
    await shop.advance(paid, 'reject');
    await expect(page.getByRole('group', { name: 'Order 3', exact: true })).toBeVisible();

    const cook = await town.signUp('customer', 'Sample Cook');
    const invite = await owner.api.inviteStaff({
      params,
      body: { email: cook.email, isRider: false },
    });
    await page.goto('/app/kitchen/staff');
    await expect(text(page, 'Invited')).toBeVisible();
    await cook.api.joinStaff({ body: invite });
    await expect(text(page, 'Invited')).toBeHidden();
    await expect(text(page, 'Sample Cook')).toBeVisible();
  });

  changingTour('every screen follows a change made on another device', async ({ scene, walk }) => {
    changingTour.slow();
    const changes = Object.entries(changesIn(scene)).flatMap(([screen, change]) =>
      typeof change === 'string' ? [] : { ...change, screen: screen as ScreenName },
    );
    const leg: Leg = (_scene, t) => {
      const stops = Object.values(LEGS).map((each) => each(scene, t));
      const firstOn = (screen: ScreenName) => stops.find((some) => some[screen])?.[screen]?.[0];
      return Object.fromEntries(
        changes.map(({ screen, stop }) => [
          screen,
          [{ ...firstOn(screen), ...stop, state: undefined } as Stop],
        ]),
      );
    };
    const followed: string[] = [];

    await walk(leg, {
      device: 'tablet',
      isBrief: true,
      async look({ page, name }) {
        const change = changes.find(
          ({ screen }) => screen.toLowerCase() === name.replaceAll('-', ''),
        );
        if (!change) throw new Error(`${name} has no change`);
        const word = `news${followed.push(change.screen)}x`;
        const awaited = change.shows ?? word;
        expect(await wordsOn(page)).not.toContain(awaited);
        await change.make(word);
        await expect
          .configure({ soft: true })
          .poll(() => wordsOn(page), name)
          .toContain(awaited);
      },
    });

    expect(followed).toHaveLength(changes.length);
  });
}
