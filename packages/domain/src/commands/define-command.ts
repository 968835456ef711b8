import type { AnyObjectSchema, InferType } from 'yup';
import type { Move } from '../ledger';
import type { OrderStage, OrderState, OrderStatus } from '../order';
import type { Actor, ActorRole } from '../permissions';
import type { Sight } from './sight';

export type StateChanges = Partial<OrderState & { customerPhone: string }>;

export type OrderRefusal =
  | 'forbidden'
  | 'order-conflict'
  | 'order-changed'
  | 'order-expired'
  | 'rider-taken'
  | 'id-unchecked';

/** Who gives a command, and when. Times are ISO 8601. */
export interface Occasion {
  actor: Actor;
  at: string;
  /** The deadline of an order that starts waiting now, for payment or for the restaurant. */
  deadline: string;
}

export interface CommandRule<Input> {
  from: readonly OrderStage[];
  /** Left out where the command changes something other than the status. */
  to?: OrderStatus;
  by: readonly ActorRole[];
  /** What must also be true of the order, and of who asks, for the command to be offered. */
  when?: (order: OrderState) => boolean;
  mayBeGivenBy?: (actor: Actor, order: OrderState) => boolean;
  /** The facts on which the decision rests. It is refused if its maker saw others. */
  dependsOn?: (order: OrderState) => Omit<Sight, 'at'>;
  /** Whether the order is already as the decision would leave it, so that nothing seen matters. */
  isAlreadySo?: (order: OrderState, input: Input) => boolean;
  /** A last check, for what depends on the input or the time. */
  refuse?: (order: OrderState, input: Input, occasion: Occasion) => OrderRefusal | null;
  /** What changes besides the status. */
  change?: (order: OrderState, input: Input, occasion: Occasion) => StateChanges;
  /** The money that moves. It goes into the ledger, and the order's sums follow from it. */
  moves?: (order: OrderState, input: Input, occasion: Occasion) => Move[];
}

/** How a command is sent: `POST /orders/:orderId/{path}`. */
export interface CommandRoute {
  /** Its name in the typed client and in the API reference. */
  operation: string;
  path: string;
  summary: string;
  body?: AnyObjectSchema;
}

export type BodyOfRoute<Route> = Route extends { body: infer Body extends AnyObjectSchema }
  ? InferType<Body>
  : unknown;

/**
 * Declares a command, once. One with a route gets its endpoint, its handler and its replay from an
 * offline queue. Its input is the route's body, unless `change` asks for another.
 */
export function defineCommand<
  const Route extends CommandRoute | undefined = undefined,
  Input = BodyOfRoute<Route>,
>(command: CommandRule<Input> & { route?: Route }) {
  return command as CommandRule<Input> & { route: Route };
}
