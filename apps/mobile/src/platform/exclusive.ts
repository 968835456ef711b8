import { takeTurns } from './take-turns';

/** Runs the task while no other caller, in any tab, runs one of that name. Not re-entrant. */
export const exclusively = takeTurns;
