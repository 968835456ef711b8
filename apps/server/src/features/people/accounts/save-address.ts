import {
  type accountEndpoints,
  type Address,
  addressInput,
  type AddressInput,
  assertAsSeen,
  type BodyOf,
  problem,
} from '@food-delivery/contract';
import { found } from '../../../infra/http/found';
import type { Tx } from '../../../infra/transaction';
import {
  type AddressKey,
  findAddress,
  insertAddress,
  listAddresses,
  updateAddress,
} from './address-store';
import { lockUser } from './user-store';

const MAX_ADDRESSES = 50;

export async function saveAddress(tx: Tx, userId: string, input: AddressInput): Promise<Address> {
  if (!(await lockUser(tx.db, userId))) throw problem('unauthenticated');
  const saved = await listAddresses(tx.db, userId);
  if (saved.length >= MAX_ADDRESSES) throw problem('limit-reached', { limit: MAX_ADDRESSES });
  return insertAddress(tx.db, userId, input, tx.now);
}

export async function changeAddress(
  { db }: Tx,
  key: AddressKey,
  { seen, ...changes }: BodyOf<typeof accountEndpoints.updateAddress>,
): Promise<Address> {
  await lockUser(db, key.userId);
  assertAsSeen(addressInput, found(await findAddress(db, key)), { ...changes, seen });
  return found(await updateAddress(db, key, changes));
}
