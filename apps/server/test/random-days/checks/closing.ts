import type { Closing, Handover } from '@food-delivery/contract';
import {
  amountOf,
  dueOf,
  isLeftUnpaid,
  isOpen,
  refundDueOf,
  sum,
  type Ticket,
  totalOf,
  waitsForOwner,
} from '../model/ticket';
import { holdersOf, owedOn, PROVIDER, type World } from '../model/world';
import { bodyOf, type Scene } from '../scene';
import { isToSettle } from './orders';

const tally = (tickets: Ticket[], amount: (ticket: Ticket) => number) => ({
  orderCount: tickets.length,
  amount: sum(tickets, amount),
});

export const walletNamed = ({ wallets }: Scene, account: string) =>
  wallets.find(({ provider }) => account.includes(provider))?.provider ?? PROVIDER;

function tillOn({ till }: World, date: string) {
  const entries = till.filter(({ day }) => day === date);
  const line = (name: string) => amountOf(entries.filter((entry) => entry.line === name));
  return {
    collected: line('collected'),
    handedOver: line('handedOver'),
    repaid: line('repaid'),
    refunded: 0 - line('refunded'),
    expected: amountOf(entries),
  };
}

/** What each wallet gained. */
function gains(scene: Scene, entries: { wallet: string; received: number; sent: number }[]) {
  const names = [PROVIDER, ...scene.wallets.map(({ provider }) => provider)];
  const gainOf = (name: string) =>
    sum(entries, ({ wallet, received, sent }) => (wallet === name ? received - sent : 0));
  return Object.fromEntries(names.map((name) => [name, gainOf(name)]));
}

function whatIsOpen(world: World) {
  const { tickets, handovers } = world;
  return {
    holders: Object.fromEntries(holdersOf(world)),
    shortfalls: handovers.map(owedOn).filter((owed) => owed > 0),
    toSettleCount: tickets.filter(isToSettle).length,
    openOrderCount: tickets.filter((ticket) => ticket.isKnownToShop && isOpen(ticket)).length,
    missingReceiptCount: tickets.filter(
      ({ stage, hasReceipt }) => stage === 'delivered' && !hasReceipt,
    ).length,
  };
}

export async function checkClosing(scene: Scene, date: string) {
  const { shop, world } = scene;
  const closing: Closing = await bodyOf(shop.owner.get(`${shop.path}/closing?date=${date}`));
  const wallets = closing.wallets.map((entry) => ({
    ...entry,
    wallet: walletNamed(scene, entry.account),
  }));
  const open = whatIsOpen(world);
  const { tickets } = world;

  expect({
    ...closing,
    wallets: gains(scene, wallets),
    holders: Object.fromEntries(closing.holders.map(({ name, amount }) => [name, amount])),
    shortfalls: closing.shortfalls.map(({ owed }) => owed).reverse(),
    openOrders: undefined,
  }).toEqual({
    date,
    today: world.today,
    sales: tally(
      tickets.filter(({ day, stage }) => day === date && stage === 'delivered'),
      totalOf,
    ),
    till: tillOn(world, date),
    wallets: gains(
      scene,
      world.wallets.filter(({ day }) => day === date),
    ),
    refundsDue: tally(
      tickets.filter((ticket) => refundDueOf(ticket) > 0),
      refundDueOf,
    ),
    unpaid: tally(tickets.filter(isLeftUnpaid), dueOf),
    repeatedReceipts: [],
    ...open,
    isDone:
      !tickets.some(waitsForOwner) &&
      Object.values(open).every((part) =>
        typeof part === 'number' ? part === 0 : Object.keys(part).length === 0,
      ),
  });

  // The list that the owner ticks must come to the figures above it.
  for (const { received, sent, movements } of closing.wallets)
    expect(sum(movements, ({ to, amount }) => (to === 'account' ? amount : -amount))).toBe(
      received - sent,
    );
}

export async function checkHandovers({ shop, world }: Scene) {
  const { items } = await bodyOf(shop.owner.get(`${shop.path}/handovers?limit=200`));
  expect((items as Handover[]).toReversed()).toMatchObject(
    world.handovers.map((handover) => {
      const { holder, expected, received, repaid, forgiven } = handover;
      const shortfall = expected - received;
      return { holderName: holder, received, shortfall, repaid, forgiven, owed: owedOn(handover) };
    }),
  );
}
