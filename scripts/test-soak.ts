import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runOverload } from '../apps/server/test/soak/overload';
import { PLANS } from '../apps/server/test/soak/plans';
import { runSoak } from '../apps/server/test/soak/run-soak';
import { buildStale } from './build/build-stale';
import { provideOwnPostgres } from './check/prerequisites';
import { runScript } from './lib/run-script';

runScript(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: randomUUID().slice(0, 8) },
      engine: { type: 'string' },
      short: { type: 'boolean', default: false },
      overload: { type: 'boolean', default: false },
    },
  });
  const plans = PLANS[values.short ? 'short' : 'long'].filter(
    ({ engine }) => engine === (values.engine ?? engine),
  );
  if (plans.length === 0) throw new Error('The engine is postgres or embedded.');
  const obstacle =
    plans.some(({ engine }) => engine === 'postgres') && (await provideOwnPostgres());
  if (obstacle) throw new Error(`The soak needs PostgreSQL: ${obstacle}.`);

  await buildStale(['server']);
  const results = [];
  if (values.overload) for (const { engine } of plans) results.push(await runOverload(engine));
  else results.push(await runSoak(plans, values.seed));
  process.exitCode = results.every(Boolean) ? 0 : 1;
});
