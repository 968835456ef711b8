import { cashDue } from '../balance';
import { flag, id, money, shape } from '../fields';
import { totalSaved } from '../id-discount';
import { collection } from '../ledger';
import { awaitsIdCheck, HANDOVER, IN_HAND, isAtHandover, type OrderState } from '../order';
import type { Actor } from '../permissions';
import { defineCommand, type StateChanges } from './define-command';
import { reasonInput } from './kitchen';
import { seen } from './sight';

const KITCHEN_OR_RIDER = ['kitchen', 'rider'] as const;

interface Carrier {
  riderId: string;
  riderName: string;
}

const isDelivery = ({ fulfilment }: OrderState) => fulfilment === 'delivery';

/** The kitchen and the owner act on a rider's behalf; riders leave each other's orders alone. */
function isFreeOrOwn({ id: actorId, roles }: Actor, { riderId }: OrderState): boolean {
  const isRider = roles.includes('rider') && !roles.includes('owner');
  return !isRider || riderId === null || riderId === actorId;
}

/** Someone who only rides must have taken the order first. */
function mayHandOver(actor: Actor, order: OrderState): boolean {
  return actor.roles.includes('kitchen') ? isFreeOrOwn(actor, order) : order.riderId === actor.id;
}

export function changesOfIdCheck(
  { idDiscount, discount, total }: OrderState,
  isShown: boolean,
): StateChanges {
  if (!idDiscount) return {};
  const granted = isShown ? totalSaved(idDiscount) : 0;
  return {
    idDiscount: { ...idDiscount, check: isShown ? 'confirmed' : 'missing' },
    discount: granted,
    // A rider's view has no subtotal, so the total cannot be added up afresh.
    total: total + discount - granted,
  };
}

/** Nobody at a door asks for more than the bill with no discount. */
export const refusalOfCash = ({ total, discount }: OrderState, cash = 0) =>
  cash > total + discount ? 'order-conflict' : null;

/** Who carries the food, and how it reaches the customer: at their door, or over the counter. */
export const ROAD_COMMANDS = {
  assign: defineCommand({
    route: {
      operation: 'assignOrder',
      path: 'assign',
      summary: 'Give the order to a rider, or take it as one',
      body: shape({ riderId: id(), seen }),
    },
    from: IN_HAND,
    by: KITCHEN_OR_RIDER,
    when: isDelivery,
    // Food that went out with no rider named is taken from nobody.
    dependsOn: ({ riderId, status }) => ({
      riderId,
      hasLeft: status === 'out' && riderId !== null,
    }),
    isAlreadySo: (order, input: Carrier) => order.riderId === input.riderId,
    refuse(order, input: Carrier, { actor }) {
      if (input.riderId === actor.id) return isFreeOrOwn(actor, order) ? null : 'rider-taken';
      return actor.roles.includes('kitchen') ? null : 'forbidden';
    },
    change: (_order, { riderId, riderName }) => ({ riderId, riderName }),
  }),

  unassign: defineCommand({
    from: IN_HAND,
    by: ['system'],
    change: () => ({ riderId: null, riderName: '' }),
  }),

  dispatch: defineCommand({
    route: {
      operation: 'dispatchOrder',
      path: 'dispatch',
      summary: 'Start the delivery; a rider takes an order that has no rider yet',
    },
    from: ['ready'],
    to: 'out',
    by: KITCHEN_OR_RIDER,
    when: isDelivery,
    mayBeGivenBy: isFreeOrOwn,
    change: ({ riderId }, _input, { actor }) =>
      riderId === null && actor.roles.includes('rider')
        ? { riderId: actor.id, riderName: actor.name }
        : {},
  }),

  checkId: defineCommand({
    route: {
      operation: 'checkId',
      path: 'checkId',
      summary: 'Say whether the senior or PWD ID was shown; without it the full price is due',
      body: shape({ isShown: flag() }),
    },
    from: HANDOVER,
    by: KITCHEN_OR_RIDER,
    when: (order) => isAtHandover(order) && order.idDiscount !== null,
    mayBeGivenBy: mayHandOver,
    // It can go either way until the food is handed over: people do find their ID in another bag.
    change: (order, { isShown }) => changesOfIdCheck(order, isShown),
  }),

  deliver: defineCommand({
    route: {
      operation: 'deliverOrder',
      path: 'deliver',
      summary:
        'Mark delivered, with the `cash` taken if that is not what is due. If the order has moved on this is refused, but its cash is recorded and the kitchen is asked to confirm it',
      body: shape({ cash: money().optional(), seen }),
    },
    from: HANDOVER,
    to: 'delivered',
    by: KITCHEN_OR_RIDER,
    when: (order) => isAtHandover(order) && !awaitsIdCheck(order),
    mayBeGivenBy: mayHandOver,
    // The cash goes on the rider's record, so it matters who that is.
    dependsOn: ({ riderId }) => ({ riderId }),
    refuse: (order, { cash }) => refusalOfCash(order, cash),
    moves: (order, { cash }, { actor }) => [
      collection(cash ?? cashDue(order), order.riderId ?? actor.id),
    ],
  }),

  failDelivery: defineCommand({
    route: {
      operation: 'failDelivery',
      path: 'fail',
      summary: 'End a delivery that could not be made, with a reason',
      body: reasonInput,
    },
    from: HANDOVER,
    to: 'cancelled',
    by: KITCHEN_OR_RIDER,
    when: isAtHandover,
    mayBeGivenBy: mayHandOver,
    change: ({ paidOnline }, { reason }) => ({
      cancelReason: 'failed-delivery',
      cancelNote: reason,
      ...(paidOnline > 0 && { refundDecision: 'undecided' }),
    }),
  }),
};
