import type { Db, Tables } from '../../infra/db/database';
import { prepare } from '../../infra/db/prepare';

const kitchenOf = prepare((db, { restaurantId }: { restaurantId: string }) =>
  db
    .selectFrom('staffMembers')
    .select('userId')
    .where('restaurantId', '=', restaurantId)
    .where('isKitchen', 'is', true),
);

export async function listKitchenIds(db: Db, restaurantId: string): Promise<string[]> {
  const members = await kitchenOf.all(db, { restaurantId });
  return members.flatMap(({ userId }) => userId ?? []);
}

/** A device belongs to whoever signed in on it last, and a session has one device. */
export async function saveDeviceToken(db: Db, device: Tables['deviceTokens']): Promise<void> {
  await db.deleteFrom('deviceTokens').where('sessionId', '=', device.sessionId).execute();
  await db
    .insertInto('deviceTokens')
    .values(device)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
    .execute();
}

export function listDevices(db: Db, userId: string) {
  return db
    .selectFrom('deviceTokens')
    .select(['token', 'language'])
    .where('userId', '=', userId)
    .execute();
}

export async function deleteDeviceToken(db: Db, token: string): Promise<void> {
  await db.deleteFrom('deviceTokens').where('token', '=', token).execute();
}
