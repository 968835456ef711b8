import type { ColumnType } from 'kysely';

/** Read as ISO 8601 text. */
export type Timestamp = ColumnType<string, string | Date, string | Date>;

/** `pg` would send an array as a PostgreSQL array, so a JSON list is written as text. */
export type JsonList<Item> = ColumnType<Item[], string, string>;
