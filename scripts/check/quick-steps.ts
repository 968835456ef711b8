import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../lib/root';
import { chooseTests, QUICK_PROJECTS } from './choose-tests';
import { eslintQuickly, knip, layers, prettier, types } from './lint-steps';
import { providePostgres } from './prerequisites';
import { runJest } from './run-tests';
import type { Step } from './step';
import { browserTests, build, jestProject } from './steps';

const LINT_SETTINGS = /^(package-lock\.json|eslint\.config\.mjs|\.prettier.*)$|tsconfig.*\.json$/;
const CODE = /\.[cm]?[jt]sx?$/;

/** With no change to go by: all of the lint, and the tests that need no server. */
export const BASIC_STEPS = [
  eslintQuickly(['.']),
  types,
  prettier(['.']),
  layers,
  knip,
  { ...jestProject('unit'), hasWorkers: false },
];

const jestFiles = (name: string, projects: string[]) => (files: string[]) =>
  ({
    name,
    hasWorkers: true,
    prepare: files.some((file) => file.startsWith('apps/server/')) ? providePostgres : undefined,
    run: (turn) => runJest(turn, [...projects, '--runTestsByPath', ...files]),
  }) satisfies Step;

const ifAny = (files: string[], toStep: (files: string[]) => Step) =>
  files.length > 0 ? [toStep(files)] : [];

/** The steps for these changed files, the quickest to find a fault first. Prints what it chose. */
export async function chooseQuickSteps(changed: string[]): Promise<Step[]> {
  const present = changed.filter((file) => existsSync(path.join(ROOT, file)));
  const lintsAll = changed.some((file) => LINT_SETTINGS.test(file));
  const specs = present.filter((file) => file.endsWith('.spec.ts'));
  const { nearby, related, total } = await chooseTests(changed);

  console.log(
    [
      `Lint:    ${lintsAll ? 'every file, since its settings changed' : 'the changed files'}`,
      `Nearby:  ${nearby.length} test files beside the change, on both engines or phones`,
      `Related: ${related.length} more that import it, on PostgreSQL or Android`,
      `Browser: ${specs.length} changed test files`,
      `Left to npm test: ${total - nearby.length - related.length} of Jest's ${total} files, the other browser tests, the soak and the phone bundles`,
      '',
    ].join('\n'),
  );
  return [
    { ...types, hasWorkers: true },
    ...ifAny(lintsAll ? ['.'] : present.filter((file) => CODE.test(file)), eslintQuickly),
    ...ifAny(lintsAll ? ['.'] : present, prettier),
    layers,
    knip,
    build,
    ...ifAny(nearby, jestFiles('nearby', [])),
    ...ifAny(related, jestFiles('related', QUICK_PROJECTS)),
    ...ifAny(specs, browserTests),
  ];
}
