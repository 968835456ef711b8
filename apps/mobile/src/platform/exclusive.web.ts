import type * as Native from './exclusive';
import { takeTurns } from './take-turns';

// Browsers offer Web Locks only on https and localhost. Elsewhere a tab can order only its own callers.
export const exclusively: typeof Native.exclusively = async (name, task) =>
  window.isSecureContext ? navigator.locks.request(name, task) : takeTurns(name, task);
