import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { ROOT } from './root';
import { npm } from './run';

const LAST_RELEASE = { version: '0.1.0', commit: '55735e3' };

/** The last release's command: `RELEASE_CLI`, or one that is built once from git history. */
export async function lastReleaseCli(): Promise<string> {
  if (process.env.RELEASE_CLI) return path.resolve(process.env.RELEASE_CLI);
  const { version, commit } = LAST_RELEASE;
  // Outside the checkout, where its build cannot pick up one of today's packages.
  const folder = path.join(homedir(), '.cache', 'food-delivery', `${version}-${commit}`);
  const stamp = path.join(folder, 'is-built');
  if (!existsSync(stamp)) {
    console.log(`Building ${version} in ${folder}. This takes a few minutes the first time.`);
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder, { recursive: true });
    const inFolder = (program: string, ...args: string[]) =>
      execFileSync(program, args, { cwd: folder, stdio: 'inherit' });
    inFolder('git', 'clone', '--quiet', '--no-checkout', ROOT, '.');
    inFolder('git', 'checkout', '--quiet', '--detach', commit);
    inFolder(...npm('run', 'build'));
    await writeFile(stamp, '');
  }
  return path.join(folder, 'dist/cli.mjs');
}
