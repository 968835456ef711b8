import { problem } from '@food-delivery/contract';

/** What belongs to someone else gets the same answer as what does not exist. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw problem('not-found');
  return row;
}
