import type { Db } from '../../infra/db/database';

export async function insertPhoto(
  db: Db,
  photo: { name: string; content: Buffer; createdAt: Date },
) {
  await db
    .insertInto('photos')
    .values(photo)
    // Uploading it again renews its time of grace before the clean-up.
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ createdAt: photo.createdAt }))
    .execute();
}

export function findPhoto(db: Db, name: string) {
  return db.selectFrom('photos').select('content').where('name', '=', name).executeTakeFirst();
}
