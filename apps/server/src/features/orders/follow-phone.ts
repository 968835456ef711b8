import type { User } from '@food-delivery/contract';
import type { Tx } from '../../infra/transaction';
import { lockOpenOrdersOf } from './order-store';
import { commandOrder } from './write-order';

/** A kitchen or a rider must be able to call. An order that has ended keeps the number that it had. */
export async function followPhone(
  tx: Tx,
  { id, name, phone }: Pick<User, 'id' | 'name' | 'phone'>,
): Promise<void> {
  for (const order of await lockOpenOrdersOf(tx.db, id))
    await commandOrder(
      tx,
      order,
      { type: 'changePhone', phone },
      { id, name, roles: ['customer'] },
    );
}
