import { button, fill, openTab, press, text } from '../support/actions';
import { expect, test } from '../support/test';
import { runSql } from './run-sql';

export function promotionTests() {
  test("an ended promotion starts again as it was typed, pauses and resumes, on the restaurant's dates", async ({
    town,
    openAs,
  }) => {
    const { owner, params, addPromotion } = await town.openShop();
    const dates = { startsAt: '2020-03-01T00:00:00+08:00', endsAt: '2098-03-09T23:59:59+08:00' };
    await addPromotion({ type: 'fixed', value: 5000, active: false, ...dates });
    await addPromotion({ code: 'OLD', endsAt: '2021-01-01T00:00:00Z' });
    const { page } = await openAs(owner, 'phone', { timezoneId: 'America/Los_Angeles' });
    await openTab(page, 'More');
    await press(page, 'Promotions');
    await expect(button(page, /^SAVE10/)).toContainText('Mar 1, 2020 – Mar 9, 2098');

    await press(page, /^SAVE10/);
    await fill(page, { 'Amount off': '20', 'Total uses': '5' });
    await press(page, 'Start it again');
    await expect(button(page, /^SAVE10/)).toContainText('Running');
    const { items } = await owner.api.listPromotions({ params, query: {} });
    expect(items[1]).toMatchObject({ value: 2000, maxUses: 5, active: true });

    for (const [action, state] of [
      ['Pause', 'Paused'],
      ['Resume', 'Running'],
    ] as const) {
      await press(page, /^SAVE10/);
      await press(page, action);
      await expect(button(page, /^SAVE10/)).toContainText(state);
    }

    await press(page, /^OLD/);
    await press(page, 'Start it again');
    await expect(text(page, 'These dates have passed. Choose new ones.')).toBeInViewport();
  });

  test('a promotion that was stored with a cap of zero can be paused', async ({
    town,
    server,
    openAs,
  }) => {
    const shop = await town.openShop();
    const { id } = await shop.addPromotion();
    await runSql(server, 'update promotions set max_discount = 0 where id = $1', [id]);
    const { page } = await openAs(shop.owner, 'phone');
    await openTab(page, 'More');
    await press(page, 'Promotions');

    await press(page, /^SAVE10/);
    await press(page, 'Pause');

    await expect(button(page, /^SAVE10/)).toContainText('Paused');
  });
}
