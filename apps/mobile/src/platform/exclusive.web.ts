import type * as Native from './exclusive';
import { takeTurns } from './take-turns';

// Web Locks are missing on plain http and before Safari 15.4, and refused where storage is blocked.
// A tab can then order only its own callers.
const hasLocks = Promise.resolve()
  .then(() => navigator.locks.query())
  .then(
    () => true,
    () => false,
  );

export const exclusively: typeof Native.exclusively = async (name, task) =>
  (await hasLocks) ? navigator.locks.request(name, task) : takeTurns(name, task);
