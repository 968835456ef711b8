import { isProblem, membershipOf, Problem } from '@food-delivery/contract';
import {
  type Actor,
  actorIn,
  canCommand,
  cashAtDoor,
  type OrderCommand,
  type StoredOrder,
} from '@food-delivery/domain';
import type { Caller } from '../../infra/http/routes';
import { transact, type Tx } from '../../infra/transaction';
import { type CommandHandlers, commandOrder, giveCommand, listEvents, lockOrder } from '../orders';
import { findUser } from '../people';

type Delivered = Omit<OrderCommand<'deliver'>, 'type'>;
type Events = Awaited<ReturnType<typeof listEvents>>;

const TOO_LATE = [
  'order-conflict',
  'order-changed',
  'id-unchecked',
  'forbidden',
  'not-found',
] as const;

/** A Delivered that comes too late is refused, but its rider still has the customer's money. */
export const deliveryCommandHandlers = {
  async deliver(call, services) {
    const { params, caller, body } = call;
    try {
      return await giveCommand(call, services, { ...body, type: 'deliver' });
    } catch (error) {
      if (!isProblem(error, ...TOO_LATE)) throw error;
      const isReported = await transact(services, (tx) => report(tx, params.orderId, caller, body));
      throw isReported ? new Problem({ ...error.document, isReported }) : error;
    }
  },
} satisfies Partial<CommandHandlers>;

/** Whether it is now on record. The sender may have lost their rights here since they tapped. */
async function report(tx: Tx, orderId: string, caller: Caller, input: Delivered): Promise<boolean> {
  const order = await lockOrder(tx.db, orderId);
  if (!order) return false;
  const sender = actorIn(order, caller, membershipOf(caller, order.restaurantId));
  const riderId = carrierOf(order, sender, input);
  const rider = riderId && (await findUser(tx.db, riderId));
  if (!rider) return false;

  const events = await listEvents(tx.db, orderId);
  const own = events.filter((event) => event.riderId === rider.id);
  if (own.some(({ type }) => type === 'reportDelivery' || type === 'noteStrayCash')) return true;
  if (hasDelivered(order, events, rider.id)) return false;

  const rights = membershipOf(rider, order.restaurantId);
  // Someone who saw it in their hands took the steps before this, even if those were refused.
  const hadItInHand = input.seen?.riderId === rider.id;
  const couldHaveIt =
    own.length > 0 ||
    order.riderId === rider.id ||
    (order.status === 'cancelled' && !!rights && sender.roles.includes('kitchen')) ||
    (rights && (hadItInHand || rights.isRider || !rights.isKitchen) && wasOffered(order, events));
  const isStillTheirsToTake =
    order.closedAt === null &&
    (order.riderId === rider.id ||
      (order.riderId === null && order.status === 'ready' && rights?.isRider === true));
  if (!couldHaveIt || (isStillTheirsToTake && !hadItInHand) || order.readyBy === null) return false;

  const actor: Actor = { ...sender, roles: ['rider'] };
  const cash = input.cash ?? cashAtDoor(order);
  const type = order.status === 'cancelled' && cash > 0 ? 'noteStrayCash' : 'reportDelivery';
  if (!canCommand(order, type, actor)) return false;
  await commandOrder(
    tx,
    order,
    { type, report: { riderId: rider.id, riderName: rider.name, cash } },
    actor,
  );
  return true;
}

/** The kitchen taps Delivered for whoever carries the food. With no rider, only a cancellation matters. */
function carrierOf(order: StoredOrder, { id, roles }: Actor, { seen }: Delivered): string | null {
  if (!roles.includes('kitchen')) return id;
  const ridesOwn = roles.includes('rider') && !roles.includes('owner');
  const rider = seen?.riderId === undefined ? (ridesOwn ? id : order.riderId) : seen.riderId;
  return rider ?? (order.status === 'cancelled' ? id : null);
}

function hasDelivered({ status, riderId }: StoredOrder, events: Events, userId: string): boolean {
  const tapped = events.some(({ type, actorId }) => type === 'deliver' && actorId === userId);
  return tapped || (status === 'delivered' && riderId === userId);
}

/** Whether it was ever ready with no rider, and so on every rider's list. */
function wasOffered({ fulfilment }: StoredOrder, events: Events): boolean {
  let hasRider = false;
  for (const { type, status } of fulfilment === 'delivery' ? events : []) {
    if (type === 'assign' || type === 'unassign') hasRider = type === 'assign';
    if (status === 'ready' && !hasRider) return true;
  }
  return false;
}
