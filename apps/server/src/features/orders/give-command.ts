import { invalidField, isProblem, type Order, problem } from '@food-delivery/contract';
import {
  type Actor,
  canCommand,
  canRide,
  type OrderCommand,
  problemsOfCash,
} from '@food-delivery/domain';
import { found } from '../../infra/http/found';
import { partyTo } from '../../infra/http/order-party';
import type { Caller } from '../../infra/http/routes';
import { type Idempotency, transactOnce } from '../../infra/idempotency';
import type { Services } from '../../infra/services';
import { transact, type Tx } from '../../infra/transaction';
import { findCashLimit, holdMember, lockOrder } from './order-store';
import { commandOrder, deadlineFrom } from './write-order';

interface CommandCall {
  params: { orderId: string };
  caller: Caller;
  idempotency: Idempotency | undefined;
}

async function lockAsParty(tx: Tx, { params, caller }: CommandCall) {
  const order = found(await lockOrder(tx.db, params.orderId));
  return { order, actor: partyTo(order, caller) };
}

/** Does a caller's work on an order once, with the order locked. */
export function withOrder(
  call: CommandCall,
  services: Services,
  work: (tx: Tx, order: Order, actor: Actor) => Promise<Order>,
): Promise<Order> {
  return transactOnce(services, call.idempotency, async (tx) => {
    const { order, actor } = await lockAsParty(tx, call);
    return work(tx, order, actor);
  });
}

export function give(call: CommandCall, services: Services, command: OrderCommand): Promise<Order> {
  return withOrder(call, services, (tx, order, actor) => commandOrder(tx, order, command, actor));
}

/** One route serves both sides: a customer takes an order back, and a kitchen calls one off. */
export function cancel(
  call: CommandCall,
  services: Services,
  reason: string | undefined,
): Promise<Order> {
  return withOrder(call, services, (tx, order, actor) => {
    if (!canCommand(order, 'callOff', actor) && !(reason && !actor.roles.includes('customer'))) {
      return commandOrder(tx, order, { type: 'cancel' }, actor);
    }
    if (!reason) throw invalidField('reason', 'required');
    return commandOrder(tx, order, { type: 'callOff', reason }, actor);
  });
}

/** A Delivered that comes too late is refused, but the rider still has the customer's money. */
export async function deliver(call: CommandCall, services: Services): Promise<Order> {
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
}

export function switchToCash(call: CommandCall, services: Services): Promise<Order> {
  return withOrder(call, services, async (tx, order, actor) => {
    const problems = problemsOfCash(order.total, await findCashLimit(tx.db, order.restaurantId));
    if (problems[0] && canCommand(order, 'switchToCash', actor))
      throw problem(problems[0].code, { problems });
    return commandOrder(tx, order, { type: 'switchToCash', expiresAt: deadlineFrom(tx) }, actor);
  });
}

export function assign(call: CommandCall, services: Services, riderId: string): Promise<Order> {
  return transactOnce(services, call.idempotency, async (tx) => {
    // Membership before order, as when someone is removed, so that the two cannot deadlock.
    const rider = await holdMember(tx.db, call.params.orderId, riderId);
    const { order, actor } = await lockAsParty(tx, call);
    if (!actor.roles.includes('staff')) throw problem('forbidden');
    if (!rider || !canRide(rider)) throw invalidField('riderId', 'unknown');
    return commandOrder(tx, order, { type: 'assign', riderId, riderName: rider.name }, actor);
  });
}
