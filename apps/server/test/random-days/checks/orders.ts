import type { Order, OrderMoney, OrderToSettle } from '@food-delivery/contract';
import {
  amountOf,
  arrived,
  dueOf,
  inDoubt,
  keptOf,
  refundByHandOf,
  refundDueOf,
  refundedOf,
  sum,
  type Ticket,
  totalOf,
  waitsForOwner,
} from '../model/ticket';
import { sourceOf, twinsOf } from '../model/transfers';
import { bodyOf, known, type Scene } from '../scene';

const STATUSES = {
  ...{ unpaid: /placed/, checking: /placed/, new: /placed/, accepted: /accepted/, out: /out/ },
  ...{ delivered: /delivered/, void: /delivered/, lost: /cancelled|rejected/ },
};

const CLAIM_STATUSES = {
  checking: /^waiting$/,
  refused: /^not-received$/,
  loose: /^(late|overtaken|unanswered)$/,
  'no-money': /^no-money$/,
  arrived: /^(received|refund-due|refunded)$/,
  carried: /^carried$/,
};

/** All that the customer has parted with for this order, less what they got back. */
export const outOfPocket = (ticket: Ticket) =>
  amountOf([...arrived(ticket), ...ticket.takings]) +
  (ticket.provider.forBill + ticket.provider.unasked) -
  refundedOf(ticket);

function paidIn({ movements }: OrderMoney) {
  const real = movements.filter(({ from, to }) => ![from, to].includes('written-off'));
  return (
    amountOf(real.filter(({ from }) => from === 'customer')) -
    amountOf(real.filter(({ to }) => to === 'customer'))
  );
}

function compare({ world }: Scene, ticket: Ticket, order: Order, money: OrderMoney) {
  const { number, day } = ticket;
  expect({
    order: `${number} of ${day}`,
    status: order.status,
    total: order.total,
    balance: order.balance,
    refunded: order.refunded,
    writtenOff: order.writtenOff,
    due: money.due,
    refundDue: money.refundDue,
    refundByHand: money.refundByHand,
    kept: money.kept,
    paid: paidIn(money),
  }).toEqual({
    order: `${number} of ${day}`,
    status: expect.stringMatching(STATUSES[ticket.stage]),
    total: totalOf(ticket),
    balance: dueOf(ticket) - refundDueOf(ticket),
    refunded: refundedOf(ticket),
    writtenOff: ticket.writtenOff,
    due: dueOf(ticket),
    refundDue: refundDueOf(ticket),
    refundByHand: refundByHandOf(ticket),
    kept: keptOf(ticket),
    paid: outOfPocket(ticket),
  });

  expect(money.claims).toHaveLength(ticket.transfers.length);
  for (const transfer of ticket.transfers) {
    const sent = { ticket, transfer };
    const twins = twinsOf(world, sent);
    const isCarriage = twins.some((twin) => twin.ticket.customer === ticket.customer);
    expect(money.claims.find(({ id }) => id === transfer.id)).toMatchObject({
      status: expect.stringMatching(CLAIM_STATUSES[transfer.state]),
      reference: expect.stringContaining(transfer.digits),
      ...(transfer.state === 'arrived' && { amount: transfer.amount }),
      ...(!isCarriage && { isRepeated: twins.length > 0 }),
    });
    if (transfer.state === 'checking')
      expect(order.claim?.carriedFrom).toBe(sourceOf(world, sent)?.ticket.number ?? null);
  }
  expect(sum(order.roadReports, ({ cash }) => cash)).toBe(amountOf(inDoubt(ticket)));
}

/** The owner's view, and the customer's where it says the same things. */
export async function checkOrder(scene: Scene, ticket: Ticket) {
  const path = `/orders/${ticket.id}`;
  const customer = scene.customerOf(ticket);
  const reader = ticket.isKnownToShop ? scene.shop.owner : customer;
  const [order, money, own] = await Promise.all(
    [reader.get(path), reader.get(`${path}/money`), customer.get(`${path}/money`)].map(bodyOf),
  );
  compare(scene, ticket, order, money);
  expect([own.due, own.refundDue, paidIn(own)]).toEqual([
    money.due,
    money.refundDue,
    paidIn(money),
  ]);
}

export const isToSettle = (ticket: Ticket) => ticket.isKnownToShop && waitsForOwner(ticket);

export async function checkSettleList(scene: Scene) {
  const { shop, world } = scene;
  const { items } = await bodyOf(shop.owner.get(`${shop.path}/settle?limit=200`));
  const listed = (items as OrderToSettle[]).map((item) => ({
    item,
    ticket: known(world.tickets.find(({ id }) => id === item.id)),
  }));

  const nameOf = ({ number, day }: Ticket) => `${number} of ${day} is to settle`;
  expect(listed.map(({ ticket }) => nameOf(ticket))).toEqual(
    world.tickets.filter(isToSettle).map(nameOf),
  );
  for (const { item, ticket } of listed) compare(scene, ticket, item.order, item);
}
