import { cashToReturn, collectorsOf, neverTaken, refundCash } from '../model/cash';
import { believed, cashOf, inDoubt, refundedOf, type Ticket } from '../model/ticket';
import { OWNER, type World } from '../model/world';
import { known } from '../scene';
import { orderStep, type Step } from './step';

interface Fate {
  money: 'never-taken' | 'returned' | 'kept';
  returnedBy?: 'till' | 'collector' | 'nobody-yet';
}

const FATES: Record<string, Fate> = {
  'never taken': { money: 'never-taken' },
  kept: { money: 'kept' },
  'returned from the till': { money: 'returned', returnedBy: 'till' },
  'returned by its collector': { money: 'returned', returnedBy: 'collector' },
  'to be returned': { money: 'returned', returnedBy: 'nobody-yet' },
};

/** People do not say that cash was never taken once some of it has been given back. */
const suits = (ticket: Ticket, { money, returnedBy }: Fate) =>
  (money !== 'never-taken' || refundedOf(ticket) === 0) &&
  (returnedBy !== 'collector' || new Set(ticket.takings.map(({ by }) => by)).size === 1);

function meetFate(world: World, ticket: Ticket, { money, returnedBy }: Fate) {
  ticket.keeps.cash = money === 'kept' ? Infinity : 0;
  if (money === 'never-taken')
    for (const taking of believed(ticket)) neverTaken(world, ticket, taking);
  if (returnedBy === 'till') refundCash(world, ticket, OWNER, cashToReturn(ticket));
  if (returnedBy === 'collector')
    refundCash(world, ticket, known(collectorsOf(ticket)[0]), cashToReturn(ticket));
}

const voiding = (fate: Fate, fits: (ticket: Ticket) => boolean) =>
  orderStep(
    (ticket) => ticket.stage === 'delivered' && fits(ticket),
    async (ticket, { give, world }) => {
      await give(OWNER, ticket, 'void', { reason: 'Mistake', ...fate });
      Object.assign(ticket, { stage: 'void', voidOutcome: fate.money });
      ticket.keeps.online = fate.money === 'kept' ? Infinity : 0;
      meetFate(world, ticket, fate);
    },
  );

const isHandedOver = (ticket: Ticket) => believed(ticket).some(({ handoverId }) => handoverId);

function stepsOf([name, fate]: [string, Fate]): [string, Step][] {
  const hasCash = (ticket: Ticket) => cashOf(ticket) > 0 && suits(ticket, fate);
  const settleStray = orderStep(
    (ticket) => ticket.awaits.wordOnCash === true && suits(ticket, fate),
    async (ticket, { give, world }) => {
      await give(OWNER, ticket, 'settleCash', fate);
      ticket.awaits.wordOnCash = false;
      for (const taking of inDoubt(ticket)) taking.isInDoubt = false;
      meetFate(world, ticket, fate);
    },
    { settles: true },
  );
  return [
    [`a void before a hand-over, ${name}`, voiding(fate, (t) => hasCash(t) && !isHandedOver(t))],
    [`a void after a hand-over, ${name}`, voiding(fate, (t) => hasCash(t) && isHandedOver(t))],
    [`a cancelled order's cash, ${name}`, settleStray],
  ];
}

const isPrepaid = (ticket: Ticket) => ticket.wasOnline && cashOf(ticket) === 0;

export const VOID_STEPS = {
  ...Object.fromEntries(Object.entries(FATES).flatMap(stepsOf)),
  'a prepaid void, kept': voiding({ money: 'kept' }, isPrepaid),
  'a prepaid void, to be returned': voiding(known(FATES['to be returned']), isPrepaid),
};
