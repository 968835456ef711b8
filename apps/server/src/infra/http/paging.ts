import type { Page } from '@food-delivery/contract';
import { sql } from 'kysely';

const DEFAULT_PAGE_SIZE = 50;

export interface PageQuery {
  /** The id of the last item on the page before. */
  cursor?: string;
  limit?: number;
}

/** One more than a page holds: the extra row shows that another page follows. */
export function rowsToRead({ limit = DEFAULT_PAGE_SIZE }: PageQuery): number {
  return limit + 1;
}

/** Keeps the rows that come after the cursor's, in a table sorted by a time and then by id. */
export function pastCursor(
  { cursor }: PageQuery,
  table: string,
  time: string,
  direction: 'asc' | 'desc' = 'desc',
) {
  if (cursor === undefined) return sql<boolean>`true`;
  const place = sql`${sql.ref(`${table}.${time}`)}, ${sql.ref(`${table}.id`)}`;
  const after = sql.raw(direction === 'asc' ? '>' : '<');
  return sql<boolean>`(${place}) ${after} (select ${place} from ${sql.table(table)} where id = ${cursor})`;
}

export function toPage<Item extends { id: string }>(rows: Item[], query: PageQuery): Page<Item> {
  const items = rows.slice(0, rowsToRead(query) - 1);
  return { items, nextCursor: rows.length > items.length ? (items.at(-1)?.id ?? null) : null };
}

/** For a list that its own limit keeps short. */
export function onlyPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
