// A backup is gzipped JSON, one entry to a line: the header, batches of rows, and the end.
// Values are in PostgreSQL's text form, which both engines read back exactly.

export const FORMAT = 'food-delivery-backup-1';

export interface Header {
  format: typeof FORMAT;
  release: string;
  createdAt: string;
  /** The newest migration that had run. */
  schema: string;
  tables: { name: string; columns: string[] }[];
  sequences: { name: string; value: string }[];
}

export interface Batch {
  table: string;
  rows: (string | null)[][];
}

/** gzip's checksum finds a changed byte; this finds a line that was lost or edited. */
export interface End {
  sha256: string;
}

export type Entry = Header | Batch;
