import { newTown, openApp, openTab, see } from '../../../../test/app';
import type * as TicketLinesModule from './ticket-lines';

const mockDrawn = new Set<string>();

// A card draws its lines whenever it is drawn itself.
jest.mock('./ticket-lines', (): typeof TicketLinesModule => {
  const { TicketLines } = jest.requireActual<typeof TicketLinesModule>('./ticket-lines');
  return {
    TicketLines(props) {
      mockDrawn.add(props.order.id);
      return <TicketLines {...props} />;
    },
  };
});

test('one live event redraws one card', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const accepted = async () => shop.advance(await shop.order(customer), 'accept');
  const orders = [await accepted(), await accepted(), await accepted()] as const;
  const delay = (orderId: string, minutes: number) =>
    shop.owner.api.delayOrder({ params: { orderId }, idempotencyKey: '', body: { minutes } });
  await openApp(shop.owner);
  await openTab(/^Preparing/);
  // Once this is shown, the app has finished starting and is hearing events.
  await delay(orders[0].id, 5);
  await see('Delayed 5 min');
  expect(mockDrawn.size).toBe(3);

  mockDrawn.clear();
  await delay(orders[1].id, 10);
  await see('Delayed 10 min');

  expect([...mockDrawn]).toEqual([orders[1].id]);
});
