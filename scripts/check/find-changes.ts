import { spawnSync } from 'node:child_process';
import { ROOT } from '../lib/root';

/** What git printed, or nothing if it failed, as it does where there is no such branch or no git. */
function git(...args: string[]) {
  const { status, stdout } = spawnSync('git', args, { cwd: ROOT, encoding: 'utf8' });
  return status === 0 ? stdout.trim() : '';
}

/** A branch is compared with main, and main with its upstream. */
function findBase() {
  const isOnMain = git('branch', '--show-current') === 'main';
  for (const name of [...(isOnMain ? [] : ['main']), 'origin/main', '@{upstream}']) {
    const commit = git('merge-base', 'HEAD', name);
    if (commit) return { name, commit };
  }
  return { name: 'the last commit', commit: 'HEAD' };
}

/** The files that differ from the base: committed or not, new or deleted. */
export function findChanges() {
  const base = findBase();
  const files = [
    git('diff', '--name-only', '--relative', '--no-renames', '-z', base.commit),
    git('ls-files', '--others', '--exclude-standard', '-z'),
  ].flatMap((names) => names.split('\0').filter(Boolean));
  return { base: base.name, files };
}
