// Has people use the last release in their browsers, then puts today's build in its place.
import { buildStale } from './build/build-stale';
import { playwright, provideChromium } from './check/prerequisites';
import { lastReleaseCli } from './lib/last-release';
import { run } from './lib/run';
import { runScript } from './lib/run-script';

runScript(async () => {
  const obstacle = await provideChromium();
  if (obstacle) throw new Error(`The upgrade test needs a browser: ${obstacle}.`);

  const RELEASE_CLI = await lastReleaseCli();
  await buildStale();
  const command = playwright('test', '--config', 'e2e/last-release', ...process.argv.slice(2));
  process.exitCode = (await run(command, { env: { RELEASE_CLI } })) ? 0 : 1;
});
