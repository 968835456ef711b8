import { mkdir, open, readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Mutex, Semaphore } from 'async-mutex';
import { ROOT } from '../lib/root';
import { run } from '../lib/run';
import { describeFailures, type Failure } from './failures';
import type { Step, Turn } from './step';
import { addTallies, describeTally, NOTHING, type Tally, tallyOne } from './tally';

/** Each test worker takes about a gigabyte, so more cores than this are left alone. */
export const CORES = Math.min(availableParallelism(), 8);

const LOGS = path.join(ROOT, '.cache/logs');
const TAIL_LINES = 12;
const SKIPS_FAIL = ['true', '1'].includes(process.env.CI ?? '');

interface Schedule {
  /** How many cores go to a step that has workers. */
  share: number;
  /** Once a step has failed, those that have not begun are left out. */
  stopsEarly?: boolean;
}

/** apt installs one thing at a time. */
const preparations = new Mutex();

async function attempt(step: Step, turn: Turn) {
  try {
    const obstacle = step.prepare && (await preparations.runExclusive(step.prepare));
    if (obstacle) return { tally: { ...NOTHING, skipped: 1 }, detail: obstacle };
    const tally = await step.run(turn);
    // Only the last line of the output has the words "passed" and "failed", for tools to read.
    const count = tally.passed + tally.failed + tally.skipped;
    return { tally, detail: count > 1 ? `${tally.passed} of ${count} tests` : '' };
  } catch (error) {
    console.error(`${step.name}:`, error);
    const failures = [{ name: step.name, message: String(error) }];
    return { tally: { ...tallyOne(false), failures }, detail: '' };
  }
}

/** A step that names no test is known by the end of its output. */
function failuresOf({ name }: Step, { failed, failures = [] }: Tally, output: string): Failure[] {
  if (failed === 0 || failures.length > 0) return failures;
  return [{ name, message: output.trim().split('\n').slice(-TAIL_LINES).join('\n') }];
}

/** Steps run side by side, so each writes to a file, which is printed whole when the step ends. */
async function runStep(step: Step, cores: number) {
  const logFile = path.join(LOGS, `${step.name}.log`);
  const log = await open(logFile, 'w');
  console.log(`Started ${step.name}`);
  const startedAt = performance.now();
  const { tally, detail } = await attempt(step, {
    cores,
    run: (command, options) => run(command, { ...options, output: log.fd }),
  });
  const seconds = ((performance.now() - startedAt) / 1000).toFixed(1);
  await log.close();

  const verdict = tally.failed > 0 ? 'FAIL' : tally.skipped > 0 ? 'SKIP' : 'ok';
  const output = await readFile(logFile, 'utf8');
  console.log(`\n== ${step.name}: ${verdict} ==\n${output}`);
  const line = `${verdict.padEnd(5)}${step.name.padEnd(16)}${seconds.padStart(6)} s  ${detail}`;
  return { tally, line: line.trimEnd(), failures: failuresOf(step, tally, output) };
}

function summarise(results: { tally: Tally; line: string; failures?: Failure[] }[]) {
  const total = addTallies(results.map(({ tally }) => tally));
  const hasForbiddenSkip = SKIPS_FAIL && total.skipped > 0;
  console.log(`\n${results.map(({ line }) => line).join('\n')}\n`);
  for (const line of describeFailures(results.flatMap(({ failures = [] }) => failures)))
    console.log(line);
  console.log(`It took ${process.uptime().toFixed(0)} s on ${CORES} cores.`);
  if (hasForbiddenSkip) console.log('CI is set, so a skip fails the run.');
  console.log(describeTally(total));
  return total.failed === 0 && !hasForbiddenSkip;
}

/**
 * Starts each step, in order, as soon as enough cores are free, so that the machine is kept full and
 * never overloaded. Prints a summary, and sets the exit code.
 */
export async function runSteps(steps: Step[], { share, stopsEarly = false }: Schedule) {
  await mkdir(LOGS, { recursive: true });
  const freeCores = new Semaphore(CORES);
  let hasFailed = false;

  async function takeTurn(step: Step, cores: number) {
    if (stopsEarly && hasFailed) return { tally: NOTHING, line: `-    ${step.name}, not started` };
    const result = await runStep(step, cores);
    hasFailed ||= result.tally.failed > 0;
    return result;
  }

  const results = await Promise.all(
    steps.map((step) => {
      const cores = step.hasWorkers ? share : 1;
      return freeCores.runExclusive(() => takeTurn(step, cores), cores);
    }),
  );
  process.exitCode = summarise(results) ? 0 : 1;
}
