import { formatAmount } from '@food-delivery/domain';
import { newTown } from '../../../../test/app';
import { i18n } from '../../../i18n';
import { ticketHtml } from './ticket-html';

test('a ticket says to collect cash only while the order is open', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  async function printAfter(...steps: ('reject' | 'accept' | 'ready' | 'dispatch' | 'deliver')[]) {
    const order = await shop.advance(await shop.order(customer), ...steps);
    const html = ticketHtml(order, 58, { t: i18n.t, money: formatAmount });
    return html.match(/Collect in cash|Paid in cash/g);
  }

  expect(await printAfter('accept')).toEqual(['Collect in cash']);
  expect(await printAfter('accept', 'ready', 'dispatch', 'deliver')).toEqual(['Paid in cash']);
  expect(await printAfter('reject')).toBeNull();
});

test('a ticket follows the balance of a part payment', async () => {
  const town = newTown();
  const shop = await town.openShop();
  const order = await shop.advance(await shop.order(await town.newCustomer()), 'accept');
  const amountsOf = (changes: Partial<typeof order>) =>
    /Total299.00(.*)This is not/.exec(
      ticketHtml({ ...order, ...changes }, 58, { t: i18n.t, money: formatAmount }).replace(
        /<[^>]+>/g,
        '',
      ),
    )?.[1];
  const delivered = { status: 'delivered', closedAt: order.updatedAt } as const;

  expect(amountsOf({ paidOnline: 25_000 })).toBe('Paid online250.00Collect in cash49.00');
  expect(amountsOf({ paidOnline: 30_000 })).toBe(
    'Paid online300.00Refund due1.00Paid. Collect nothing.',
  );
  expect(amountsOf({ ...delivered, paidOnline: 25_000, paidCash: 4000 })).toBe(
    'Paid online250.00Paid in cash40.00Not paid yet9.00',
  );
});
