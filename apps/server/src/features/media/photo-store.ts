import type { Db } from '../../infra/db/database';

export async function insertPhoto(
  db: Db,
  photo: { name: string; content: Buffer; createdAt: Date },
) {
  await db
    .insertInto('photos')
    .values(photo)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findPhoto(db: Db, name: string) {
  return db.selectFrom('photos').select('content').where('name', '=', name).executeTakeFirst();
}
