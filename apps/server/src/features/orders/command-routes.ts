import {
  type CommandEndpoint,
  commandEndpoints,
  invalidField,
  isProblem,
  operationOf,
  problem,
} from '@food-delivery/contract';
import {
  type BodyOfRoute,
  canCommand,
  canRide,
  type OrderCommand,
  problemsOfCash,
  ROUTED_COMMAND_TYPES,
  type RoutedCommandType,
  type RouteOf,
} from '@food-delivery/domain';
import type { Handler, Route } from '../../infra/http/routes';
import type { Services } from '../../infra/services';
import { transact } from '../../infra/transaction';
import { findRestaurant } from '../restaurants';
import { type CommandCall, lockAsParty, withOrder, writeOrderOnce } from './give-command';
import { holdMember } from './order-store';
import { commandOrder } from './write-order';

type Handlers = { [Type in RoutedCommandType]: Handler<CommandEndpoint<Type>> };

/** The commands that need more than their route's body. Leaving one out below does not compile. */
type Incomplete = {
  [Type in RoutedCommandType]: { type: Type } & BodyOfRoute<RouteOf<Type>> extends OrderCommand
    ? never
    : Type;
}[RoutedCommandType];

const give = (call: CommandCall, services: Services, command: OrderCommand) =>
  withOrder(call, services, (tx, order, actor) => commandOrder(tx, order, command, actor));

const OWN_HANDLERS: Pick<Handlers, Incomplete> & Partial<Handlers> = {
  // One route serves both sides: a customer takes an order back, and a kitchen calls one off.
  callOff: (call, services) =>
    withOrder(call, services, (tx, order, actor) => {
      const { reason, seen } = call.body;
      if (!canCommand(order, 'callOff', actor) && !(reason && !actor.roles.includes('customer')))
        return commandOrder(tx, order, { type: 'cancel' }, actor);
      if (!reason) throw invalidField('reason', 'required');
      return commandOrder(tx, order, { type: 'callOff', reason, seen }, actor);
    }),

  assign: (call, services) =>
    writeOrderOnce(call, services, async (tx) => {
      const { riderId, seen } = call.body;
      // Membership before order, as when someone is removed, so that the two cannot deadlock.
      const rider = await holdMember(tx.db, call.params.orderId, riderId);
      const { order, actor } = await lockAsParty(tx, call);
      // Before the next check, which would tell a customer or a rider who else works here.
      const isTaking = riderId === actor.id && actor.roles.includes('rider');
      if (!isTaking && !actor.roles.includes('kitchen')) throw problem('forbidden');
      if (!rider || !canRide(rider)) throw invalidField('riderId', 'unknown');
      return commandOrder(
        tx,
        order,
        { type: 'assign', riderId, riderName: rider.name, seen },
        actor,
      );
    }),

  // A Delivered that comes too late is refused, but the rider still has the customer's money.
  async deliver(call, services) {
    try {
      return await give(call, services, { type: 'deliver' });
    } catch (error) {
      if (!isProblem(error, 'order-conflict')) throw error;
      await transact(services, async (tx) => {
        const { order, actor } = await lockAsParty(tx, call);
        if (canCommand(order, 'noteStrayCash', actor))
          await commandOrder(tx, order, { type: 'noteStrayCash' }, actor);
      });
      throw error;
    }
  },

  switchToCash: (call, services) =>
    withOrder(call, services, async (tx, order, actor) => {
      const restaurant = await findRestaurant(tx.db, order.restaurantId);
      const problems = problemsOfCash(order.total, restaurant?.maxCashOrder ?? null);
      if (problems[0] && canCommand(order, 'switchToCash', actor))
        throw problem(problems[0].code, { problems });
      return commandOrder(tx, order, { type: 'switchToCash' }, actor);
    }),
};

/** A route for every command that the domain gives one. Most are their body and nothing more. */
export const commandRoutes = ROUTED_COMMAND_TYPES.map((type): Route => {
  const name = operationOf(type);
  const giveAsSent = (call: CommandCall & { body?: object }, services: Services) =>
    give(call, services, { ...call.body, type } as OrderCommand);
  return { name, endpoint: commandEndpoints[name], handler: OWN_HANDLERS[type] ?? giveAsSent };
});
