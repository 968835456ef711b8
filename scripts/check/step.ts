import { Semaphore } from 'async-mutex';
import type { Command, run } from '../lib/run';
import { tallyOne, type Tally } from './tally';

/** What a step works with while it has its turn. */
export interface Turn {
  /** Runs a command whose output goes to this step's log. */
  run: typeof run;
  cores: number;
}

export interface Step {
  name: string;
  /** It can keep several cores busy. Any other step is given one. */
  hasWorkers?: boolean;
  /** Returns the reason when the step cannot run on this machine. */
  prepare?: () => Promise<string | undefined>;
  run: (turn: Turn) => Promise<Tally>;
}

/** Runs every command, even after one fails, so that a single run shows all that is wrong. */
export async function runAll({ run, cores }: Turn, commands: Command[]) {
  const free = new Semaphore(cores);
  const results = await Promise.all(commands.map((each) => free.runExclusive(() => run(each))));
  return tallyOne(results.every(Boolean));
}
