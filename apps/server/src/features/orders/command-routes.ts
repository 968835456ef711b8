import {
  type CommandEndpoint,
  commandEndpoints,
  invalidField,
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
import { findRestaurant } from '../restaurants';
import {
  type CommandCall,
  giveCommand,
  lockAsParty,
  withOrder,
  writeOrderOnce,
} from './give-command';
import { holdMember } from './order-store';
import { commandOrder } from './write-order';

export type CommandHandlers = { [Type in RoutedCommandType]: Handler<CommandEndpoint<Type>> };

/** The commands that need more than their route's body. Leaving one out below does not compile. */
type Incomplete = {
  [Type in RoutedCommandType]: { type: Type } & BodyOfRoute<RouteOf<Type>> extends OrderCommand
    ? never
    : Type;
}[RoutedCommandType];

const OWN_HANDLERS: Pick<CommandHandlers, Incomplete> & Partial<CommandHandlers> = {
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

  switchToCash: (call, services) =>
    withOrder(call, services, async (tx, order, actor) => {
      const restaurant = await findRestaurant(tx.db, order.restaurantId);
      const problems = problemsOfCash(order.total, restaurant?.maxCashOrder ?? null);
      if (problems[0] && canCommand(order, 'switchToCash', actor))
        throw problem(problems[0].code, { problems });
      return commandOrder(tx, order, { type: 'switchToCash' }, actor);
    }),
};

/**
 * A route for every command that the domain gives one. Most are their body and nothing more.
 * A feature that stands above this one gives a handler for those that need it.
 */
export const commandRoutes = (handlers: Partial<CommandHandlers>) =>
  ROUTED_COMMAND_TYPES.map((type): Route => {
    const name = operationOf(type);
    const giveAsSent = (call: CommandCall & { body?: object }, services: Services) =>
      giveCommand(call, services, { ...call.body, type } as OrderCommand);
    const handler = handlers[type] ?? OWN_HANDLERS[type] ?? giveAsSent;
    return { name, endpoint: commandEndpoints[name], handler };
  });
