import { neverTaken, takeCash } from '../model/cash';
import {
  believed,
  dueOf,
  inDoubt,
  isOpen,
  lose,
  onlineForBill,
  refundedOf,
  type Taking,
  type Ticket,
  turnUp,
} from '../model/ticket';
import { OWNER } from '../model/world';
import { bodyOf, COOK, known, RIDERS, type Scene } from '../scene';
import { orderStep, stepOn } from './step';

const hasRider = ({ stage, rider, offline, takings }: Ticket) =>
  stage === 'out' && rider !== undefined && offline.length + takings.length === 0;

/** The rider goes on to the door with no signal, and takes what their own screen asks for. */
function goOffline(ticket: Ticket, { dice }: Scene) {
  const sawId = ticket.senior === 'unchecked' ? dice.chance(0.5) : undefined;
  const amount = dueOf(sawId === false ? { ...ticket, senior: 'missing' } : ticket);
  ticket.offline.push({ by: known(ticket.rider), amount, sawId, isInDoubt: true });
}

const reportLate = (fits: (ticket: Ticket) => boolean) =>
  orderStep(
    (ticket) => ticket.offline.length > 0 && fits(ticket),
    async (ticket, { person, world }) => {
      const taking = known(ticket.offline.pop());
      const { body } = await person(taking.by).post(`/orders/${ticket.id}/deliver`, {
        cash: taking.amount,
      });
      expect(body).toMatchObject({ isReported: true });
      takeCash(world, ticket, taking);
      if (ticket.stage !== 'lost' || taking.amount === 0) return;
      ticket.keeps.cash = Infinity;
      ticket.awaits.wordOnCash = true;
    },
    { weight: 0.4, settles: true },
  );

const answer = (
  word: string,
  fits: (ticket: Ticket) => boolean,
  follow: (ticket: Ticket, taking: Taking, scene: Scene) => void,
) =>
  stepOn(
    ({ world }) =>
      world.tickets
        .filter(fits)
        .flatMap((ticket) => inDoubt(ticket).map((taking) => ({ ticket, taking }))),
    async ({ ticket, taking }, scene) => {
      const { roadReports } = await bodyOf(scene.person(OWNER).get(`/orders/${ticket.id}`));
      const input = { reportedAt: roadReports[inDoubt(ticket).indexOf(taking)].at, answer: word };
      await scene.give(COOK, ticket, 'answerReport', input);
      turnUp(ticket, () => {
        follow(ticket, taking, scene);
        taking.isInDoubt = false;
      });
    },
    { settles: true },
  );

const isDelivered = ({ stage }: Ticket) => stage === 'delivered';
const isLost = ({ stage }: Ticket) => stage === 'lost';

export const ROAD_REPORT_STEPS = {
  'the kitchen takes an order from an offline rider': orderStep(hasRider, async (ticket, scene) => {
    goOffline(ticket, scene);
    ticket.rider = known(RIDERS.find((name) => name !== ticket.rider));
    await scene.give(COOK, ticket, 'assign', { riderId: scene.person(ticket.rider).id });
  }),
  'the kitchen cancels under an offline rider': orderStep(hasRider, async (ticket, scene) => {
    goOffline(ticket, scene);
    await scene.give(COOK, ticket, 'cancel', { reason: 'No word from the rider' });
    lose(ticket, 'restaurant');
  }),

  "a Delivered comes for another rider's order": reportLate(isOpen),
  'a Delivered comes for a delivered order': reportLate(({ stage }) =>
    ['delivered', 'void'].includes(stage),
  ),
  'a Delivered comes for a cancelled order': reportLate(isLost),

  'a report ends the order': answer('delivered', isOpen, (ticket, { by, sawId }) => {
    Object.assign(ticket, { stage: 'delivered', rider: by });
    if (ticket.senior === 'unchecked') ticket.senior = sawId ? 'shown' : 'missing';
  }),
  "a report takes another rider's place": answer(
    'delivered',
    (ticket) => isDelivered(ticket) && refundedOf(ticket) === 0,
    (ticket, _taking, { world }) => {
      for (const other of believed(ticket)) neverTaken(world, ticket, other);
    },
  ),
  'both riders delivered': answer('delivered-too', isDelivered, () => undefined),
  // The customer has eaten, so a transfer that has not gone back is the owner's to decide on.
  'a cancelled order was delivered': answer('delivered', isLost, (ticket, _taking, scene) => {
    const isUnsent = scene.isByTransfer && onlineForBill(ticket) > 0 && refundedOf(ticket) === 0;
    if (!isUnsent || ticket.refundWasDeclined) return;
    ticket.keeps.online = Infinity;
    ticket.awaits.refundDecision = true;
  }),
  'a report is untrue': answer(
    'not-delivered',
    () => true,
    (ticket, taking, { world }) => {
      neverTaken(world, ticket, taking);
      if (ticket.takings.length === 0) ticket.awaits.wordOnCash = false;
    },
  ),
};
