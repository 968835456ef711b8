const DAY_MS = 24 * 60 * 60_000;
const MANILA_OFFSET_MS = 8 * 60 * 60_000;
/** Longer than any test that counts on "today" takes, on a busy machine too. */
const MARGIN_MS = 90_000;

/** Order numbers, "Done today" and reports start again at midnight. Zero unless that is near. */
export function msUntilNewDay(): number {
  const left = DAY_MS - ((Date.now() + MANILA_OFFSET_MS) % DAY_MS);
  return left < MARGIN_MS ? left : 0;
}
