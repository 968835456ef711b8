import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildStale } from './build/build-stale';
import { ROOT } from './lib/root';
import { runScript } from './lib/run-script';

runScript(async () => {
  await buildStale();
  // In this process, not a child, so arguments, signals and the exit code need no passing on.
  await import(pathToFileURL(path.join(ROOT, 'dist/cli.mjs')).href);
});
