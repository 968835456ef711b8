import { AFTERWARDS_COMMANDS } from './commands/afterwards';
import type { CommandRoute, CommandRule, Occasion, OrderRefusal } from './commands/define-command';
import { KITCHEN_COMMANDS } from './commands/kitchen';
import { PAYMENT_COMMANDS } from './commands/payment';
import { ROAD_COMMANDS } from './commands/road';
import { ROAD_REPORT_COMMANDS } from './commands/road-reports';
import type { Sight } from './commands/sight';
import { type OrderState, stageOf } from './order';
import type { Actor } from './permissions';

/** The state table. It drives the API's routes, the server's checks, the buttons and the offline display. */
export const ORDER_COMMANDS = {
  ...KITCHEN_COMMANDS,
  ...ROAD_COMMANDS,
  ...ROAD_REPORT_COMMANDS,
  ...PAYMENT_COMMANDS,
  ...AFTERWARDS_COMMANDS,
};

type Table = typeof ORDER_COMMANDS;
type InputOf<Rule> = Rule extends CommandRule<infer Input> ? Input : never;

export type OrderCommandType = keyof Table;
export type OrderCommand<Type extends OrderCommandType = OrderCommandType> = {
  [Each in Type]: { type: Each; seen?: Sight } & InputOf<Table[Each]>;
}[Type];

export type RouteOf<Type extends OrderCommandType> = Table[Type]['route'];
export type RoutedCommandType = {
  [Type in OrderCommandType]: RouteOf<Type> extends CommandRoute ? Type : never;
}[OrderCommandType];
/** What a person can send to the server, or leave in an offline queue. */
export type RoutedCommand = OrderCommand<RoutedCommandType>;

export const COMMAND_TYPES = Object.keys(ORDER_COMMANDS) as OrderCommandType[];
export const ROUTED_COMMAND_TYPES = COMMAND_TYPES.filter(
  (type): type is RoutedCommandType => ORDER_COMMANDS[type].route !== undefined,
);

/** The compiler cannot see that a command's `type` picks the rule that takes its input. */
export const ruleOf = (type: OrderCommandType) => ORDER_COMMANDS[type] as CommandRule<OrderCommand>;

function refusalByTable(
  order: OrderState,
  type: OrderCommandType,
  actor: Actor,
): OrderRefusal | null {
  const { from, by, when, mayBeGivenBy } = ruleOf(type);
  if (!by.some((role) => actor.roles.includes(role))) return 'forbidden';
  if (!from.includes(stageOf(order)) || when?.(order) === false) return 'order-conflict';
  return mayBeGivenBy?.(actor, order) === false ? 'forbidden' : null;
}

/** Whether to offer a command at all. `refusalOf` has the last word. */
export function canCommand(order: OrderState, type: OrderCommandType, actor: Actor): boolean {
  return refusalByTable(order, type, actor) === null;
}

export function refusalOf(
  order: OrderState,
  command: OrderCommand,
  occasion: Occasion,
): OrderRefusal | null {
  const { type } = command;
  const refusal = refusalByTable(order, type, occasion.actor);
  const isIdInTheWay =
    refusal === 'order-conflict' &&
    type === 'deliver' &&
    canCommand(order, 'checkId', occasion.actor);
  if (isIdInTheWay) return 'id-unchecked';
  return (
    refusal ??
    ruleOf(type).refuse?.(order, command, occasion) ??
    (isOutdated(order, command) ? 'order-changed' : null)
  );
}

/** What a command should carry from the order on its maker's screen. */
export const sightOf = (order: OrderState, type: OrderCommandType): Sight =>
  ruleOf(type).dependsOn?.(order) ?? {};

/** Whether something that the command depends on is no longer as its maker saw it. */
export function isOutdated(order: OrderState, command: OrderCommand): boolean {
  const { type, seen = {} } = command;
  if (ruleOf(type).isAlreadySo?.(order, command)) return false;
  const facts: Record<string, unknown> = seen;
  return Object.entries(sightOf(order, type)).some(
    ([fact, now]) => facts[fact] !== undefined && facts[fact] !== now,
  );
}
