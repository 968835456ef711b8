import { collectorsOf, refundCash, takeCash } from '../model/cash';
import {
  dueOf,
  isLeftUnpaid,
  onlineForBill,
  refundByHandOf,
  type Ticket,
  totalOf,
} from '../model/ticket';
import { refundByTransfer } from '../model/transfers';
import { OWNER } from '../model/world';
import { COOK, RIDERS, type Scene } from '../scene';
import { orderStep, partOf, sceneStep } from './step';

const isUndecided = ({ awaits }: Ticket) => awaits.refundDecision === true;

async function decide(ticket: Ticket, { give }: Scene, isRefunded: boolean, withheld?: number) {
  await give(OWNER, ticket, 'decideRefund', { isRefunded, withheld });
  ticket.awaits.refundDecision = false;
  ticket.refundWasDeclined = !isRefunded;
  if (isRefunded) ticket.keeps.online = withheld ?? 0;
}

type Pay = (ticket: Ticket, scene: Scene, amount: number) => Promise<void>;

const fromAccount: Pay = async (ticket, { give, world, dice, wallets, newDigits }, amount) => {
  const { id: accountId, provider } = dice.pick(wallets);
  const input = { amount, paidFrom: 'account', accountId, reference: newDigits() };
  await give(OWNER, ticket, 'refund', input);
  refundByTransfer(world, ticket, provider, amount);
};

const fromTill: Pay = async (ticket, { give, world }, amount) => {
  await give(OWNER, ticket, 'refund', { amount, paidFrom: 'till' });
  refundCash(world, ticket, OWNER, amount);
};

const fromPocket: Pay = async (ticket, { give, world, dice, person }, amount) => {
  const payer = collectorsOf(ticket).find((name) => name !== OWNER) ?? dice.pick(RIDERS);
  await give(OWNER, ticket, 'refund', { amount, paidFrom: 'pocket', holderId: person(payer).id });
  refundCash(world, ticket, payer, amount);
};

const inPart = (pay: Pay) =>
  orderStep(
    (ticket) => refundByHandOf(ticket) > 1,
    (ticket, scene) => pay(ticket, scene, partOf(scene, refundByHandOf(ticket))),
  );

const lacksReceipt = ({ stage, hasReceipt }: Ticket) => stage === 'delivered' && !hasReceipt;

export const WITHHOLDING_STEPS = {
  'a failed delivery is refunded in part': orderStep(
    (ticket) => isUndecided(ticket) && onlineForBill(ticket) > 1,
    (ticket, scene) =>
      decide(ticket, scene, true, partOf(scene, Math.min(onlineForBill(ticket), totalOf(ticket)))),
  ),
};

export const SETTLING_STEPS = {
  'a failed delivery is refunded': orderStep(
    isUndecided,
    (ticket, scene) => decide(ticket, scene, true),
    { settles: true },
  ),
  'a failed delivery is not refunded': orderStep(
    isUndecided,
    (ticket, scene) => decide(ticket, scene, false),
    { settles: true },
  ),

  'part of a refund is sent from an account': inPart(fromAccount),
  'part of a refund is paid from the till': inPart(fromTill),
  'part of a refund is paid from a pocket': inPart(fromPocket),
  'the rest of a refund is paid': orderStep(
    (ticket) => refundByHandOf(ticket) > 0,
    (ticket, scene) =>
      scene.dice.pick([fromAccount, fromTill, fromPocket])(ticket, scene, refundByHandOf(ticket)),
    { settles: true },
  ),
  'a refund of more than is due is refused': orderStep(
    (ticket) => refundByHandOf(ticket) > 0,
    async (ticket, { shop }) => {
      const input = { amount: refundByHandOf(ticket) + 1, paidFrom: 'till' };
      await shop.owner.post(`/orders/${ticket.id}/refund`, input).expect(400);
    },
  ),

  'a balance is collected': orderStep(
    isLeftUnpaid,
    async (ticket, { give, world, dice }) => {
      const [by, due] = [dice.pick([OWNER, COOK]), dueOf(ticket)];
      const amount = dice.pick([due, Math.ceil(due / 2)]);
      await give(by, ticket, 'collect', { amount });
      takeCash(world, ticket, { by, amount });
    },
    { settles: true },
  ),
  'a balance is written off': orderStep(
    isLeftUnpaid,
    async (ticket, { give }) => {
      await give(OWNER, ticket, 'writeOff');
      ticket.writtenOff += dueOf(ticket);
    },
    { settles: true },
  ),

  'receipts are ticked': sceneStep(
    ({ world }) => world.tickets.some(lacksReceipt),
    async ({ world, give }) => {
      for (const ticket of world.tickets.filter(lacksReceipt)) {
        const receiptNumber = `${ticket.day}/${ticket.number}`;
        await give(COOK, ticket, 'receipt', { receiptIssued: true, receiptNumber });
        ticket.hasReceipt = true;
      }
    },
    { settles: true },
  ),
};
