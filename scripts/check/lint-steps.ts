import { tool } from '../lib/run';
import { runAll, type Step } from './step';

const TYPE_CHECKS = {
  server: 'tsconfig.source.json',
  app: 'apps/mobile/tsconfig.source.json',
  e2e: 'e2e',
  'service-worker': 'apps/mobile/service-worker',
};
const SOURCE_FOLDERS = ['apps/server/src', 'apps/mobile/src', 'packages'];
const LAYER_RULES = ['.dependency-cruiser.cjs', '.dependency-cruiser.folders.cjs'];

const cacheIn = (file: string) => [
  '--cache',
  '--cache-strategy=content',
  `--cache-location=.cache/${file}`,
];

const eslint = (args: string[]): Step => ({
  name: 'eslint',
  run: (turn) => runAll(turn, [tool('eslint', ['--max-warnings=0', ...args])]),
});

/**
 * A type-aware rule can come to fail in a file because another file changed. ESLint's cache looks
 * only at the file itself, so the full run goes without it.
 */
export const eslintAll = eslint(['.']);

export const eslintQuickly = (paths: string[]) =>
  eslint([...cacheIn('eslint'), '--no-warn-ignored', ...paths]);

export const prettier = (paths: string[]): Step => ({
  name: 'prettier',
  run: (turn) =>
    runAll(turn, [
      tool('prettier', ['--check', '--ignore-unknown', ...cacheIn('prettier'), ...paths]),
    ]),
});

const typeCheck = ([name, project]: [string, string]) => {
  const incremental = ['--incremental', '--tsBuildInfoFile', `.cache/${name}.tsbuildinfo`];
  return tool('typescript', ['-p', project, ...incremental], 'tsc');
};

export const types: Step = {
  name: 'types',
  run: (turn) => runAll(turn, Object.entries(TYPE_CHECKS).map(typeCheck)),
};

const cruise = (rules: string) =>
  tool('dependency-cruiser', ['-c', rules, ...SOURCE_FOLDERS], 'depcruise');

export const layers: Step = {
  name: 'layers',
  run: (turn) => runAll(turn, LAYER_RULES.map(cruise)),
};

export const knip: Step = {
  name: 'knip',
  run: (turn) => runAll(turn, [tool('knip', ['--no-progress'])]),
};
