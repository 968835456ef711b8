// Runs the demo as a release is built and served, but unminified, with source maps and with React's
// development checks. A change restarts the server or reloads the page.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { copyApiReference, serverOptions } from './build/build-server';
import { watchBuild } from './dev/watch-build';
import { watchWeb } from './dev/watch-web';
import { ROOT } from './lib/root';
import { launch, succeeds } from './lib/run';
import { runScript } from './lib/run-script';

const OUTPUT = path.join(ROOT, '.cache/dev');

function startDemo() {
  const demo = [path.join(OUTPUT, 'cli.mjs'), 'demo', ...process.argv.slice(2)];
  const child = launch([process.execPath, '--enable-source-maps', ...demo]);
  const ended = succeeds(child);
  return {
    async stop() {
      child.kill();
      await ended;
    },
  };
}

runScript(async () => {
  let server: ReturnType<typeof startDemo> | undefined;
  async function quit() {
    await server?.stop();
    process.exit();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void quit());

  await rm(OUTPUT, { recursive: true, force: true });
  await copyApiReference(OUTPUT);
  // The server looks for the web app as it starts.
  await watchWeb(path.join(OUTPUT, 'web'));
  await watchBuild({ ...serverOptions(OUTPUT), sourcemap: true }, async () => {
    // The old one must let go of the port and the database first.
    await server?.stop();
    server = startDemo();
  });
});
