import { buildStale } from './build/build-stale';
import { playwright, provideChromium } from './check/prerequisites';
import { run } from './lib/run';
import { runScript } from './lib/run-script';

runScript(async () => {
  const obstacle = await provideChromium();
  if (obstacle) throw new Error(`End-to-end tests need a browser: ${obstacle}.`);

  await buildStale();
  process.exitCode = (await run(playwright('test', ...process.argv.slice(2)))) ? 0 : 1;
});
