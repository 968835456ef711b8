import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runOverload } from '../apps/server/test/soak/overload';
import { runSoak } from '../apps/server/test/soak/run-soak';
import { buildStale } from './build/build-stale';
import { provideOwnPostgres } from './check/prerequisites';
import { runScript } from './lib/run-script';

runScript(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: randomUUID().slice(0, 8) },
      short: { type: 'boolean', default: false },
      overload: { type: 'boolean', default: false },
    },
  });
  const obstacle = await provideOwnPostgres();
  if (obstacle) throw new Error(`The soak needs PostgreSQL: ${obstacle}.`);

  await buildStale(['server']);
  const results = values.overload
    ? [await runOverload('postgres'), await runOverload('embedded')]
    : [await runSoak(values.short ? 'short' : 'long', values.seed)];
  process.exitCode = results.every(Boolean) ? 0 : 1;
});
