import { type Entry, sum } from './read-books';

const IN_HAND = 'accepted preparing ready out';
const COOKED = 'ready out delivered cancelled';
const ANY = `unpaid claimed placed ${IN_HAND} delivered rejected cancelled`;

/** Where each step may be taken and where it leads. Written apart from the product's own table. */
const LEGAL: Partial<Record<string, [from: string, to?: string]>> = {
  claimPayment: ['unpaid claimed', 'claimed'],
  correctClaim: [ANY],
  flagClaim: ['claimed'],
  confirmClaim: ['claimed', 'placed'],
  refuseClaim: ['claimed', 'unpaid'],
  confirmPayment: ['unpaid', 'placed'],
  failPayment: ['unpaid'],
  switchToCash: ['unpaid claimed', 'placed'],
  cancel: ['unpaid claimed placed', 'cancelled'],
  expire: ['unpaid claimed placed', 'cancelled'],
  accept: ['placed', 'accepted'],
  reject: ['placed', 'rejected'],
  prepare: ['accepted', 'preparing'],
  ready: ['preparing', 'ready'],
  dispatch: ['ready', 'out'],
  deliver: ['out', 'delivered'],
  failDelivery: ['out', 'cancelled'],
  callOff: [IN_HAND, 'cancelled'],
  delay: ['accepted preparing'],
  assign: [IN_HAND],
  checkId: ['out'],
  recordReceipt: [`${IN_HAND} delivered`],
  void: ['delivered'],
  decideRefund: ['cancelled'],
  noteStrayCash: ['cancelled'],
  settleStrayCash: ['cancelled'],
  unassign: [IN_HAND],
  reportDelivery: [COOKED],
  answerReport: [COOKED],
  collectBalance: ['delivered'],
  writeOffBalance: ['delivered'],
  refund: [ANY],
  claimLate: [`placed ${IN_HAND} delivered rejected cancelled`],
  settleClaim: [ANY],
  oweRefund: [ANY],
  completeRefund: [ANY],
};

/** A step that is taken once, or once more for each of these others. */
const ONCE_ONLY = {
  void: [],
  decideRefund: ['answerReport'],
  settleStrayCash: ['noteStrayCash'],
};

const statusOf = (stage: string) => (['unpaid', 'claimed'].includes(stage) ? 'placed' : stage);

export function* auditHistory(order: Entry) {
  const { events } = order;
  const [first, ...steps] = events;
  if (first?.type !== 'place') yield 'A history does not begin with the order being placed';
  if (events.some(({ version }, index) => version !== index + 1)) yield 'A history has a gap';
  if (steps.some(({ at }, index) => at < (events[index]?.at ?? '')))
    yield 'A history goes back in time';

  let stage = order.paymentProvider ? 'unpaid' : 'placed';
  for (const { type, status } of steps) {
    const isBelieved = type === 'answerReport' && status === 'delivered' && stage !== 'cancelled';
    const [from = '', to = isBelieved ? 'delivered' : stage] = LEGAL[type] ?? [];
    if (!from.split(' ').includes(stage) || status !== statusOf(to))
      yield `The step ${type} is not legal from ${stage}`;
    stage = to;
  }
  if (order.status !== statusOf(stage) || order.version !== events.length)
    yield 'An order is not where its history ends';

  const count = (type: string) => events.filter((event) => event.type === type).length;
  for (const [type, reopeners] of Object.entries<string[]>(ONCE_ONLY))
    if (count(type) > 1 + sum(reopeners, count)) yield `The step ${type} was taken twice`;
  if (order.delayMinutes !== 5 * count('delay')) yield 'The delays do not add up';
}
