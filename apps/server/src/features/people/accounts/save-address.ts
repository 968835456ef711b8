import { type Address, type AddressInput, problem } from '@food-delivery/contract';
import type { Tx } from '../../../infra/transaction';
import { insertAddress, listAddresses } from './address-store';
import { lockUser } from './user-store';

const MAX_ADDRESSES = 50;

export async function saveAddress(tx: Tx, userId: string, input: AddressInput): Promise<Address> {
  if (!(await lockUser(tx.db, userId))) throw problem('unauthenticated');
  const saved = await listAddresses(tx.db, userId);
  if (saved.length >= MAX_ADDRESSES) throw problem('limit-reached', { limit: MAX_ADDRESSES });
  return insertAddress(tx.db, userId, input, tx.now);
}
