import { fork } from 'node:child_process';
import path from 'node:path';
import { ROOT } from '../../../../scripts/lib/root';
import type { Plan } from './plans';
import type { Findings } from './run-plan';

const FAULTS_SHOWN = 15;

function runApart(plan: Plan, seed: string): Promise<Findings> {
  const child = fork(
    path.join(ROOT, 'apps/server/test/soak/run-plan.ts'),
    [JSON.stringify([plan, seed])],
    {
      execArgv: ['-r', 'tsx/cjs'],
      // As on a phone: React's development build is several times slower.
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
  return new Promise((resolve) => {
    child.once('message', (findings) => resolve(findings as Findings));
    child.once('close', () => resolve({ counts: {}, faults: ['The run ended with no findings.'] }));
  });
}

/** Faults are printed as soon as an engine ends, which can be long before the other does. */
async function runAndTell(plan: Plan, seed: string) {
  const { counts, faults } = await runApart(plan, seed);
  console.log(`${plan.engine}: ${faults.length} faults`);
  for (const fault of faults.slice(0, FAULTS_SHOWN)) console.log(`  ${fault}`);
  return { engine: plan.engine, counts, faults };
}

/** Runs the engines side by side, prints their counts, and tells whether every audit passed. */
export async function runSoak(plans: Plan[], seed: string): Promise<boolean> {
  console.log(`Soaking with the seed "${seed}".`);
  const runs = await Promise.all(plans.map((plan) => runAndTell(plan, seed)));

  const names = [...new Set(runs.flatMap(({ counts }) => Object.keys(counts)))].sort((a, b) =>
    a.localeCompare(b),
  );
  const rowOf = (name: string) => ({
    ...Object.fromEntries(runs.map(({ engine, counts }) => [engine, counts[name] ?? 0])),
    total: runs.reduce((sum, { counts }) => sum + (counts[name] ?? 0), 0),
  });
  console.table(Object.fromEntries(names.map((name) => [name, rowOf(name)])));

  return runs.every(({ faults }) => faults.length === 0);
}
