import { takeCash } from '../model/cash';
import { dueOf, inDoubt, lose, onlineForBill, type Ticket, totalOf } from '../model/ticket';
import { OWNER } from '../model/world';
import { COOK, RIDERS, type Scene } from '../scene';
import { place } from './ordering';
import { orderStep, partOf, sceneStep, type Step } from './step';

const isOut = ({ stage }: Ticket) => stage === 'out';
const carrierOf = ({ rider }: Ticket) => rider ?? OWNER;
const isAtDoor = (ticket: Ticket) => isOut(ticket) && ticket.senior !== 'unchecked';

const checkId = (isShown: boolean) =>
  orderStep(
    (ticket) => isOut(ticket) && ticket.senior === 'unchecked',
    async (ticket, { give }) => {
      await give(carrierOf(ticket), ticket, 'checkId', { isShown });
      ticket.senior = isShown ? 'shown' : 'missing';
    },
    { weight: 0.5, settles: true },
  );

async function sendOut(ticket: Ticket, { give, dice }: Scene) {
  if (ticket.stage === 'new') await give(COOK, ticket, 'accept', { prepMinutes: 20 });
  await give(COOK, ticket, 'ready');
  ticket.rider = dice.chance(0.85) ? dice.pick(RIDERS) : undefined;
  await give(ticket.rider ?? COOK, ticket, 'dispatch');
  ticket.stage = 'out';
}

async function deliver(ticket: Ticket, { give, world }: Scene, cash: number) {
  await give(carrierOf(ticket), ticket, 'deliver', { cash });
  takeCash(world, ticket, { by: carrierOf(ticket), amount: cash });
  ticket.stage = 'delivered';
}

const delivery = (fits: (ticket: Ticket) => boolean, traits?: Partial<Step>) =>
  orderStep(
    (ticket) => isAtDoor(ticket) && fits(ticket),
    (ticket, scene) => deliver(ticket, scene, dueOf(ticket)),
    traits,
  );

const isPartPaid = (ticket: Ticket) => onlineForBill(ticket) > 0 && dueOf(ticket) > 0;

const fail = (isPrepaid: boolean) =>
  orderStep(
    (ticket) => isOut(ticket) && onlineForBill(ticket) > 0 === isPrepaid,
    async (ticket, { give }) => {
      await give(carrierOf(ticket), ticket, 'fail', { reason: 'Nobody home' });
      lose(ticket, 'failed-delivery');
      if (!isPrepaid) return;
      ticket.keeps.online = Infinity;
      ticket.awaits.refundDecision = true;
    },
  );

export const ROAD_STEPS = {
  'a cash sale goes without a hitch': sceneStep(
    () => true,
    async (scene) => {
      const ticket = await place(scene, 'cod', { isSenior: false });
      await sendOut(ticket, scene);
      await deliver(ticket, scene, dueOf(ticket));
    },
    { weight: 0.05 },
  ),

  'the food goes out': orderStep(({ stage }) => stage === 'new' || stage === 'accepted', sendOut, {
    weight: 1.5,
    settles: true,
  }),

  'an ID is shown': checkId(true),
  'an ID check fails': checkId(false),

  'it is delivered': delivery(() => true, { weight: 0.8, settles: true }),
  'a prepaid order is delivered': delivery((ticket) => onlineForBill(ticket) === totalOf(ticket)),
  'a prepaid order is delivered at full price, for want of an ID': delivery(
    (ticket) => ticket.senior === 'missing' && isPartPaid(ticket),
  ),
  'it is delivered, and the customer is short': orderStep(
    (ticket) => isAtDoor(ticket) && dueOf(ticket) > 1 && inDoubt(ticket).length === 0,
    (ticket, scene) => deliver(ticket, scene, partOf(scene, dueOf(ticket))),
  ),

  'a cash delivery fails': fail(false),
  'a prepaid delivery fails': fail(true),
};

export const UNEVEN_DELIVERY_STEPS = {
  'a part-paid order is delivered': delivery(
    (ticket) => ticket.senior !== 'missing' && isPartPaid(ticket),
  ),
  'an overpaid order is delivered': delivery((ticket) => onlineForBill(ticket) > totalOf(ticket)),
};
