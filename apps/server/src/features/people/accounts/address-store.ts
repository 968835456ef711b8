import type { Address, AddressInput } from '@food-delivery/contract';
import type { Db } from '../../../infra/db/database';
import { prepare } from '../../../infra/db/prepare';

export interface AddressKey {
  userId: string;
  id: string;
}

export function listAddresses(db: Db, userId: string): Promise<Address[]> {
  return db
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

const addressByKey = prepare((db, key: AddressKey) =>
  db
    .selectFrom('addresses')
    .selectAll()
    .where((row) => row.and(key)),
);

export function findAddress(db: Db, key: AddressKey): Promise<Address | undefined> {
  return addressByKey.first(db, key);
}

export function insertAddress(db: Db, userId: string, address: AddressInput, createdAt: Date) {
  return db
    .insertInto('addresses')
    .values({ ...address, userId, createdAt })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateAddress(db: Db, key: AddressKey, changes: Partial<AddressInput>) {
  return db
    .updateTable('addresses')
    .set({ ...changes, ...key })
    .where((row) => row.and(key))
    .returningAll()
    .executeTakeFirst();
}

export function deleteAddress(db: Db, key: AddressKey) {
  return db
    .deleteFrom('addresses')
    .where((row) => row.and(key))
    .returning('id')
    .executeTakeFirst();
}
