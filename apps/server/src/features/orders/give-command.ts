import type { Order } from '@food-delivery/contract';
import type { Actor, OrderCommand, StoredOrder } from '@food-delivery/domain';
import { found } from '../../infra/http/found';
import type { Caller } from '../../infra/http/routes';
import { type Idempotency, transactOnce } from '../../infra/idempotency';
import type { Services } from '../../infra/services';
import type { Tx } from '../../infra/transaction';
import { findOrder } from './order-list-store';
import { partyTo } from './order-party';
import { lockOrder } from './order-store';
import { showOrder } from './show-orders';
import { commandOrder } from './write-order';

interface KeyedCall {
  caller: Caller;
  idempotency: Idempotency | undefined;
}

export interface CommandCall extends KeyedCall {
  params: { orderId: string };
}

/** Makes or changes an order once for the caller's key, and answers with their view of it. */
export async function writeOrderOnce(
  { caller, idempotency }: KeyedCall,
  services: Services,
  work: (tx: Tx) => Promise<StoredOrder>,
): Promise<Order> {
  const recall = async (id: string) => found(await findOrder(services.db, id));
  return showOrder(services, await transactOnce(services, idempotency, { work, recall }), caller);
}

export async function lockAsParty(tx: Tx, { params, caller }: CommandCall) {
  const order = found(await lockOrder(tx.db, params.orderId));
  return { order, actor: partyTo(order, caller) };
}

/** Does a caller's work on an order once, with the order locked. */
export function withOrder(
  call: CommandCall,
  services: Services,
  work: (tx: Tx, order: StoredOrder, actor: Actor) => Promise<StoredOrder>,
): Promise<Order> {
  return writeOrderOnce(call, services, async (tx) => {
    const { order, actor } = await lockAsParty(tx, call);
    return work(tx, order, actor);
  });
}

export const giveCommand = (call: CommandCall, services: Services, command: OrderCommand) =>
  withOrder(call, services, (tx, order, actor) => commandOrder(tx, order, command, actor));
