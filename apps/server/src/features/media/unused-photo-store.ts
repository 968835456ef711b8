import path from 'node:path';
import { sql } from 'kysely';
import { DAY, secondsAfter } from '../../infra/clock';
import type { Db } from '../../infra/db/database';
import type { Routine } from '../../infra/scheduler';
import { PHOTO_REFERENCES } from './photo-references';

/** A photo is uploaded before the form that will use it is saved. */
const GRACE_DAYS = 7;

function namesIn(reference: string) {
  const table = sql.table(reference.slice(0, reference.indexOf('.')));
  return sql<string>`(
    select (regexp_matches(held::text, '/photos/([0-9a-f]+[.]webp)', 'g'))[1]
    from (select distinct ${sql.ref(reference)}::text as held from ${table}) different
  )`;
}

const deleteUnused = (db: Db) =>
  db
    .deleteFrom('photos')
    .where((photo) =>
      photo.and(PHOTO_REFERENCES.map((column) => photo('name', 'not in', namesIn(column)))),
    );

/** At once, with no time of grace. */
export async function deleteUnusedPhotos(db: Db, urls: string[]): Promise<void> {
  const names = urls.map((url) => path.posix.basename(url));
  if (names.length > 0) await deleteUnused(db).where('name', 'in', names).execute();
}

export const photoCleanUp: Routine = {
  name: 'photo-clean-up',
  everySeconds: DAY,
  async run({ db, clock }) {
    const cutoff = secondsAfter(clock.now(), -GRACE_DAYS * DAY);
    await deleteUnused(db).where('createdAt', '<', cutoff.toISOString()).execute();
  },
};
