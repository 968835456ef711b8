import type { Failure } from './failures';

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
  /** What went wrong, where a report of the tests says so. */
  failures?: Failure[];
}

export const NOTHING: Tally = { passed: 0, failed: 0, skipped: 0 };

/** A step that has no tests of its own counts as one. */
export const tallyOne = (succeeded: boolean): Tally =>
  succeeded ? { ...NOTHING, passed: 1 } : { ...NOTHING, failed: 1 };

export const addTallies = (tallies: Tally[]): Tally =>
  tallies.reduce(
    (sum, tally) => ({
      passed: sum.passed + tally.passed,
      failed: sum.failed + tally.failed,
      skipped: sum.skipped + tally.skipped,
    }),
    NOTHING,
  );

export const describeTally = ({ passed, failed, skipped }: Tally) =>
  `${passed} passed, ${failed} failed, ${skipped} skipped`;
