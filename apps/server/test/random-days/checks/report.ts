import type { Report } from '@food-delivery/contract';
import {
  amountOf,
  dueOf,
  inDoubt,
  keptOf,
  onlineForBill,
  refundDueOf,
  refundedOf,
  sum,
  type Ticket,
  totalOf,
} from '../model/ticket';
import { owedOn, type World } from '../model/world';
import { bodyOf, type Scene } from '../scene';
import { centavos, readCsv } from './csv';

const at = ({ tickets }: World, stage: Ticket['stage']) =>
  tickets.filter((ticket) => ticket.stage === stage);

/** How a sale was paid. What came online counts first, and an overpayment is no part of it. */
function split(ticket: Ticket) {
  const unpaid = dueOf(ticket) + ticket.writtenOff;
  const paid = totalOf(ticket) - unpaid;
  const online = Math.min(paid, onlineForBill(ticket));
  return { online, cash: paid - online, unpaid };
}

const fateOf = (ticket: Ticket) => (refundDueOf(ticket) > 0 ? 'refund-due' : ticket.voidOutcome);

const isInQuestion = (ticket: Ticket) =>
  inDoubt(ticket).length > 0 || ticket.transfers.some(({ state }) => state === 'loose');

function cashOf(world: World) {
  const { door, till, handovers } = world;
  return {
    collected: sum(door, ({ taken }) => taken),
    held: amountOf(world.pockets),
    handedOver: amountOf(till.filter(({ line }) => line !== 'refunded')),
    returned: sum(door, ({ returned }) => returned),
    returnedFromTill: sum(door, ({ returned, isFromTill }) => (isFromTill ? returned : 0)),
    shortfall: sum(handovers, owedOn),
    forgiven: sum(handovers, ({ forgiven }) => forgiven),
  };
}

function lossesOf(world: World) {
  const losses: Record<string, number> = {};
  for (const ticket of at(world, 'lost').filter(({ isKnownToShop }) => isKnownToShop)) {
    const cause = ticket.lossCause ?? '';
    losses[cause] = (losses[cause] ?? 0) + totalOf(ticket);
  }
  return losses;
}

export async function checkReport({ shop, world }: Scene) {
  const path = `${shop.path}/report?from=${world.days[0]}&to=${world.today}`;
  const report: Report = await bodyOf(shop.owner.get(path));
  const [sales, voids] = [at(world, 'delivered'), at(world, 'void')];
  const paidBy = (method: string) =>
    report.byPaymentMethod.find(({ paymentMethod }) => paymentMethod === method)?.sales ?? 0;

  expect({
    grossSales: report.grossSales,
    orderCount: report.orderCount,
    salesByDay: report.salesByDay.map((day) => [day.date, day.sales]),
    split: { online: paidBy('online'), cash: paidBy('cod'), unpaid: report.unpaid },
    cash: report.cash,
    refunds: report.refunds,
    lost: Object.fromEntries(report.lostOrders.map(({ cause, total }) => [cause, total])),
    voidTotal: report.voidTotal,
    voids: Object.fromEntries(report.voids.map((v) => [v.id, [v.moneyOutcome, v.refundDue]])),
  }).toEqual({
    grossSales: sum(sales, totalOf),
    orderCount: sales.length,
    salesByDay: world.days.map((date) => [
      date,
      sum(sales, (ticket) => (ticket.day === date ? totalOf(ticket) : 0)),
    ]),
    split: {
      online: sum(sales, (ticket) => split(ticket).online),
      cash: sum(sales, (ticket) => split(ticket).cash),
      unpaid: sum(sales, (ticket) => split(ticket).unpaid),
    },
    cash: cashOf(world),
    refunds: {
      sent: sum(world.tickets, refundedOf),
      due: sum(world.tickets, refundDueOf),
      keptWithoutSale: sum(world.tickets, keptOf),
    },
    lost: lossesOf(world),
    voidTotal: sum(voids, totalOf),
    voids: Object.fromEntries(voids.map((t) => [t.id, [fateOf(t), refundDueOf(t)]])),
  });
}

export async function checkReportCsv(scene: Scene) {
  const table = await readCsv(scene, 'report.csv');

  expect(
    table(/^Date$/).map((row) => ({
      order: [row.Date, row.Order],
      total: centavos(row.Total),
      online: centavos(row['Paid online']),
      cash: centavos(row['Paid in cash']),
      unpaid: centavos(row.Unpaid),
    })),
  ).toEqual(
    at(scene.world, 'delivered').map((ticket) => ({
      order: [ticket.day, ticket.number],
      total: totalOf(ticket),
      ...split(ticket),
    })),
  );

  expect(
    table(/^Voided/).map((row) => ({
      order: row.Order,
      total: centavos(row.Total),
      fate: row.Money?.toLowerCase().replace(' ', '-'),
      hasReceipt: Boolean(row['Receipt number']),
    })),
  ).toEqual(
    at(scene.world, 'void').map((ticket) => ({
      order: ticket.number,
      total: totalOf(ticket),
      fate: isInQuestion(ticket) && refundDueOf(ticket) === 0 ? 'to-settle' : fateOf(ticket),
      hasReceipt: Boolean(ticket.hasReceipt),
    })),
  );
}
