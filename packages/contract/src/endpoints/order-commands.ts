import {
  type CommandRoute,
  ORDER_COMMANDS,
  ROUTED_COMMAND_TYPES,
  type RoutedCommand,
  type RoutedCommandType,
  type RouteOf,
} from '@food-delivery/domain';
import type { CallInput, Client } from '../core/client';
import { type Order, order } from './order';

/** What every request that changes an order has in common. */
export function commandEndpoint<const Route extends Omit<CommandRoute, 'operation'>>(route: Route) {
  const { summary, body } = route;
  return {
    summary,
    method: 'POST',
    path: `/orders/:orderId/${route.path as Route['path']}`,
    touches: ['orders', 'offers', 'ownOrders'],
    access: 'order-party',
    idempotent: true,
    output: order,
    ...({ body } as Pick<Route, 'body' & keyof Route>),
  } as const;
}

export type CommandEndpoint<Type extends RoutedCommandType> = ReturnType<
  typeof commandEndpoint<RouteOf<Type>>
>;

export const operationOf = (type: RoutedCommandType) => ORDER_COMMANDS[type].route.operation;

/** One for each command that the domain declares with a route. */
export const commandEndpoints = Object.fromEntries(
  ROUTED_COMMAND_TYPES.map((type) => [
    operationOf(type),
    commandEndpoint(ORDER_COMMANDS[type].route),
  ]),
) as { [Type in RoutedCommandType as RouteOf<Type>['operation']]: CommandEndpoint<Type> };

export type CommandClient = Client<typeof commandEndpoints>;

/** The server ignores whatever a command holds besides its route's body. */
export function sendCommand(
  client: CommandClient,
  { orderId, key, command }: { orderId: string; key: string; command: RoutedCommand },
): Promise<Order> {
  const send = client[operationOf(command.type)] as (input: CallInput) => Promise<Order>;
  return send({ params: { orderId }, idempotencyKey: key, body: command });
}
