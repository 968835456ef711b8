import type { InferType } from 'yup';
import { flag, id, instant, integer, shape, text } from '../fields';

/** What the maker of a decision saw, and when. A caller may leave out any part, or the whole. */
export const seen = shape({
  at: instant(),
  riderId: id().nullable(),
  hasLeft: flag(),
  hasEnded: flag(),
  delayMinutes: integer(0, Number.MAX_SAFE_INTEGER),
  reference: text(80),
  carriedFrom: text(20).nullable(),
  balance: integer(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
})
  .partial()
  .optional();

export type Sight = NonNullable<InferType<typeof seen>>;

/** When a decision was made, which is before it arrives if it waited in an offline queue. */
export function decidedAt(sight: Sight | undefined, { from, to }: { from: string; to: string }) {
  const time = Math.min(Date.parse(sight?.at ?? to), Date.parse(to));
  return new Date(Math.max(time, Date.parse(from)));
}
