import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../lib/root';
import { tool } from '../lib/run';

const TEST_CODE = /(^|\/)test\/|\.test\.tsx?$/;

/** These shape the tests without being imported by them. */
const TEST_SETTINGS =
  /^package-lock\.json$|(jest|babel)\.config\.|\/test\/(set-up|environment|\w+-shared-server)/;

/** Races, killed processes and sweeps of every endpoint: over half of the server's test time. */
const SLOW_TEST = /\.(postgres|embedded)\.test\.ts$/;

/** One engine and one phone. */
export const QUICK_PROJECTS = [
  '--selectProjects=unit',
  '--selectProjects=server-postgres',
  '--selectProjects=android',
];

async function listTests(...args: string[]) {
  const [program, ...rest] = tool('jest', ['--listTests', '--json', ...args]);
  const { stdout } = await promisify(execFile)(program, rest, { cwd: ROOT });
  return (JSON.parse(stdout) as string[]).map((file) =>
    path.relative(ROOT, file).replaceAll(path.sep, '/'),
  );
}

const listImporters = async (files: string[], ...args: string[]): Promise<string[]> =>
  files.length > 0 ? listTests(...args, '--findRelatedTests', ...files) : [];

/**
 * Nearly every test loads the whole server or the whole app, so imports alone would choose them all.
 * `nearby` are the tests in a folder that holds changed source, and those whose own code changed.
 * `related` are the other tests that import a change, apart from the slow ones.
 */
export async function chooseTests(changed: string[]) {
  const testCode = changed.filter((file) => TEST_CODE.test(file));
  const sources = changed.filter((file) => !TEST_CODE.test(file));
  const [all, withChangedCode, importers] = await Promise.all([
    listTests(),
    listImporters(testCode),
    changed.some((file) => TEST_SETTINGS.test(file))
      ? listTests(...QUICK_PROJECTS)
      : listImporters(sources, ...QUICK_PROJECTS),
  ]);

  const isBesideChange = (test: string) =>
    sources.some((file) => file.startsWith(`${path.posix.dirname(test)}/`));
  const nearby = all.filter((test) => isBesideChange(test) || withChangedCode.includes(test));
  const related = importers.filter((test) => !nearby.includes(test) && !SLOW_TEST.test(test));
  return { nearby, related, total: all.length };
}
