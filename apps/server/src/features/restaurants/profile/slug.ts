import { foldText } from '@food-delivery/domain';
import type { Db } from '../../../infra/db/database';
import { listSlugsLike } from './restaurant-store';

const MAX_LENGTH = 40;

/** A closed restaurant keeps its slug, so that an old poster never leads to a stranger. */
export async function freeSlug(db: Db, name: string): Promise<string> {
  const words = foldText(name)
    .replaceAll('&', ' and ')
    .match(/[a-z\d]+/g) ?? ['restaurant'];
  const stem = words.join('-').slice(0, MAX_LENGTH).replace(/-$/, '');
  const taken = new Set(await listSlugsLike(db, stem));

  let slug = stem;
  for (let count = 2; taken.has(slug); count += 1) slug = `${stem}-${count}`;
  return slug;
}
