import { STEPS, type Step } from './check/steps';
import { addTallies, describeTally, NOTHING, tallyOne } from './check/tally';
import { runScript } from './lib/run-script';

const SKIPS_FAIL = ['true', '1'].includes(process.env.CI ?? '');

function chooseSteps(names: string[]) {
  const known = STEPS.map((step) => step.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no step "${unknown}". Choose from: ${known.join(', ')}.`);
  return names.length > 0 ? STEPS.filter((step) => names.includes(step.name)) : STEPS;
}

async function attempt(step: Step) {
  try {
    const obstacle = await step.prepare?.();
    if (obstacle) return { tally: { ...NOTHING, skipped: 1 }, detail: obstacle };
    const tally = await step.run();
    // Only the last line of the output has the words "passed" and "failed", for tools to read.
    const count = tally.passed + tally.failed + tally.skipped;
    return { tally, detail: count > 1 ? `${tally.passed} of ${count} tests` : '' };
  } catch (error) {
    console.error(error);
    return { tally: tallyOne(false), detail: '' };
  }
}

async function runStep(step: Step) {
  console.log(`\n== ${step.name} ==`);
  const startedAt = performance.now();
  const { tally, detail } = await attempt(step);
  const seconds = ((performance.now() - startedAt) / 1000).toFixed(1);
  const verdict = tally.failed > 0 ? 'FAIL' : tally.skipped > 0 ? 'SKIP' : 'ok';
  const line = `${verdict.padEnd(5)}${step.name.padEnd(16)}${seconds.padStart(6)} s  ${detail}`;
  return { tally, line: line.trimEnd() };
}

runScript(async () => {
  const results = [];
  for (const step of chooseSteps(process.argv.slice(2))) results.push(await runStep(step));

  const total = addTallies(results.map(({ tally }) => tally));
  const hasForbiddenSkip = SKIPS_FAIL && total.skipped > 0;
  console.log(`\n${results.map(({ line }) => line).join('\n')}\n`);
  if (hasForbiddenSkip) console.log('CI is set, so a skip fails the run.');
  console.log(describeTally(total));
  process.exitCode = total.failed > 0 || hasForbiddenSkip ? 1 : 0;
});
