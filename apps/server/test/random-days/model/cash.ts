import { believed, cashOf, refundByHandOf, type Taking, type Ticket } from './ticket';
import { addToTill, type Handover, owedOn, OWNER, pocketOf, type World } from './world';

export function takeCash(world: World, ticket: Ticket, taking: Taking) {
  const { by, amount } = taking;
  taking.day = world.today;
  if (amount > 0 || taking.isInDoubt) ticket.takings.push(taking);
  world.door.push({ day: world.today, taken: amount, returned: 0 });
  if (by === OWNER) addToTill(world, 'collected', amount);
  else world.pockets.push({ name: by, ticket, amount });
}

/**
 * The cash never existed. Whoever was short at its hand-over was that much less short, and is owed
 * only what they made up from their own money.
 */
export function neverTaken(world: World, ticket: Ticket, taking: Taking) {
  const { by, amount, handoverId, day = world.today } = taking;
  ticket.takings = ticket.takings.filter((other) => other !== taking);
  world.door.push({ day, taken: -amount, returned: 0 });
  if (by === OWNER) {
    addToTill(world, 'collected', -amount, day);
    return;
  }

  const handover = world.handovers.find(({ id }) => id === handoverId);
  world.pockets.push({
    name: by,
    ticket,
    amount: -amount + (handover ? excuse(handover, amount) : 0),
  });
}

function excuse(handover: Handover, amount: number) {
  const stillOwed = Math.min(amount, owedOn(handover));
  const forgiven = Math.min(amount - stillOwed, handover.forgiven);
  handover.expected -= stillOwed + forgiven;
  handover.forgiven -= forgiven;
  return stillOwed + forgiven;
}

/** The owner pays from the till. */
export function refundCash(world: World, ticket: Ticket, payer: string, amount: number) {
  ticket.refundedByHand += amount;
  world.door.push({ day: world.today, taken: 0, returned: amount, isFromTill: payer === OWNER });
  if (payer === OWNER) addToTill(world, 'refunded', -amount);
  else world.pockets.push({ name: payer, ticket, amount: -amount });
}

export const collectorsOf = (ticket: Ticket) => [...new Set(believed(ticket).map(({ by }) => by))];

/** The part of a refund that was paid in cash. */
export const cashToReturn = (ticket: Ticket) => Math.min(refundByHandOf(ticket), cashOf(ticket));

export function handOver(world: World, id: string, holder: string, received: number) {
  const expected = pocketOf(world, holder);
  world.handovers.push({
    id,
    holder,
    day: world.today,
    expected,
    received,
    repaid: 0,
    forgiven: 0,
  });
  world.pockets = world.pockets.filter(({ name }) => name !== holder);
  addToTill(world, 'handedOver', received);
  for (const taking of world.tickets.flatMap(({ takings }) => takings))
    if (taking.by === holder) taking.handoverId ??= id;
}
