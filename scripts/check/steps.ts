import { PLANS } from '../../apps/server/test/soak/plans';
import { runSoak } from '../../apps/server/test/soak/run-soak';
import { buildStale } from '../build/build-stale';
import { npm, run, tool, type Command } from '../lib/run';
import { provideChromium, provideOwnPostgres, providePostgres } from './prerequisites';
import { runJest, runPlaywright } from './run-tests';
import { tallyOne, type Tally } from './tally';

export interface Step {
  name: string;
  /** Returns the reason when the step cannot run on this machine. */
  prepare?: () => Promise<string | undefined>;
  run: () => Promise<Tally>;
}

/** Runs every command, even after one fails, so that a single run shows all that is wrong. */
async function runAll(commands: Command[]) {
  const results = [];
  for (const command of commands) results.push(await run(command));
  return tallyOne(results.every(Boolean));
}

const afterBuilding = (targets: string[], runTests: () => Promise<Tally>) => () =>
  buildStale(targets).then(runTests);

const TYPE_CHECKS = [
  'tsconfig.source.json',
  'apps/mobile/tsconfig.source.json',
  'apps/mobile/service-worker',
  'e2e',
];
const SOURCE_FOLDERS = ['apps/server/src', 'apps/mobile/src', 'packages'];
const LAYER_RULES = ['.dependency-cruiser.cjs', '.dependency-cruiser.folders.cjs'];

// Hermes's compiler is published for Linux on x64 only.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

export const STEPS: Step[] = [
  { name: 'prettier', run: () => runAll([tool('prettier', ['--check', '.'])]) },
  { name: 'eslint', run: () => runAll([tool('eslint', ['--max-warnings=0', '.'])]) },
  {
    name: 'types',
    run: () => runAll(TYPE_CHECKS.map((project) => tool('typescript', ['-p', project], 'tsc'))),
  },
  {
    name: 'layers',
    run: () =>
      runAll(
        LAYER_RULES.map((rules) =>
          tool('dependency-cruiser', ['-c', rules, ...SOURCE_FOLDERS], 'depcruise'),
        ),
      ),
  },
  { name: 'knip', run: () => runAll([tool('knip', ['--no-progress'])]) },
  { name: 'packages', run: () => runJest('packages') },
  { name: 'server-postgres', prepare: providePostgres, run: () => runJest('server-postgres') },
  { name: 'server-embedded', run: () => runJest('server-embedded') },
  {
    name: 'outage',
    prepare: provideOwnPostgres,
    run: afterBuilding(['server'], () => runJest('outage')),
  },
  {
    name: 'soak',
    prepare: provideOwnPostgres,
    run: afterBuilding(['server'], () => runSoak(PLANS.short, '1').then(tallyOne)),
  },
  { name: 'ios', run: afterBuilding(['server'], () => runJest('ios')) },
  { name: 'android', run: afterBuilding(['server'], () => runJest('android')) },
  {
    name: 'export',
    run: () => runAll([npm('run', 'build:phones', '-w', 'apps/mobile', '--', ...BYTECODE)]),
  },
  { name: 'build', run: () => buildStale().then(() => tallyOne(true)) },
  { name: 'e2e', prepare: provideChromium, run: afterBuilding(['server', 'web'], runPlaywright) },
];
