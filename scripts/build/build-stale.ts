import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hashFiles } from '../lib/hash-files';
import { ROOT } from '../lib/root';
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const SHARED_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'packages', 'scripts/build'];

const TARGETS = [
  { name: 'server', inputs: ['apps/server/src'], output: 'dist/cli.mjs', build: buildServer },
  { name: 'web', inputs: ['apps/mobile'], output: 'dist/web/index.html', build: buildWeb },
];

// Tests, installed packages and what the builds themselves write.
const NOT_INPUTS =
  /\.test\.tsx?$|\/(node_modules|\.expo|\.cache)$|^apps\/mobile\/(android|dist|ios|test)$/;

/** Builds the named targets, or all of them, unless their inputs are the same as last time. */
export async function buildStale(names: string[] = []) {
  const unknown = names.find((name) => !TARGETS.some((target) => target.name === name));
  if (unknown) throw new Error(`There is no build target "${unknown}": choose server or web.`);

  for (const { name, inputs, output, build } of TARGETS) {
    if (names.length > 0 && !names.includes(name)) continue;

    const stamp = path.join(ROOT, '.cache', `built-${name}`);
    const hash = await hashFiles([...SHARED_INPUTS, ...inputs], NOT_INPUTS);
    const isBuilt = existsSync(stamp) && existsSync(path.join(ROOT, output));
    if (isBuilt && (await readFile(stamp, 'utf8')) === hash) continue;

    console.log(`Building: ${name}`);
    // A build that is broken off must not be mistaken for the one before it.
    await rm(stamp, { force: true });
    await build();
    await mkdir(path.dirname(stamp), { recursive: true });
    await writeFile(stamp, hash);
  }
}
