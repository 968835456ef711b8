import { buildStale } from '../build/build-stale';
import { npm } from '../lib/run';
import { eslintAll, knip, layers, prettier, types } from './lint-steps';
import {
  provideChromium,
  provideOwnPostgres,
  providePostgres,
  provideWebKit,
} from './prerequisites';
import { runJest, runPlaywright } from './run-tests';
import { runAll, type Step, type Turn } from './step';
import { tallyOne } from './tally';

let building: Promise<void> | undefined;

/** The steps that run the built product share one build. */
const afterBuilding = (run: Step['run']) => async (turn: Turn) => {
  await (building ??= buildStale());
  return run(turn);
};

export const build: Step = {
  name: 'build',
  run: afterBuilding(() => Promise.resolve(tallyOne(true))),
};

export const browserTests = (files: string[]): Step => ({
  name: 'e2e',
  hasWorkers: true,
  prepare: provideChromium,
  run: afterBuilding((turn) => runPlaywright(turn, files)),
});

const webKit: Step = {
  name: 'webkit',
  prepare: provideWebKit,
  run: afterBuilding((turn) => runPlaywright(turn, ['--config=e2e/webkit'])),
};

export const jestProject = (name: string): Step => ({
  name,
  hasWorkers: true,
  run: (turn) => runJest(turn, [`--selectProjects=${name}`]),
});

const onBuiltServer = (step: Step): Step => ({ ...step, run: afterBuilding(step.run) });

// Hermes's compiler is published for Linux on x64 only.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

function exportForPhones(turn: Turn) {
  const options = [`--max-workers=${turn.cores}`, ...BYTECODE];
  return runAll(turn, [npm('run', 'build:phones', '-w', 'apps/mobile', '--', ...options)]);
}

const soak = (turn: Turn) => runAll(turn, [npm('run', 'test:soak', '--', '--short', '--seed=1')]);

/**
 * In the order in which they start. The longest goes first, steps of one core fill those beside it,
 * and short steps come last, so that no core waits long for the end.
 */
export const STEPS: Step[] = [
  browserTests([]),
  eslintAll,
  types,
  prettier(['.']),
  layers,
  knip,
  build,
  onBuiltServer({ ...jestProject('outage'), hasWorkers: false, prepare: provideOwnPostgres }),
  jestProject('server-embedded'),
  { ...jestProject('server-postgres'), prepare: providePostgres },
  onBuiltServer(jestProject('android')),
  webKit,
  onBuiltServer(jestProject('ios')),
  onBuiltServer({ name: 'soak', hasWorkers: true, prepare: provideOwnPostgres, run: soak }),
  { name: 'export', hasWorkers: true, run: exportForPhones },
  jestProject('unit'),
];
