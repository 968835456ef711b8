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
