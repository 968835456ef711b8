import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { tool } from '../lib/run';
import { playwright } from './prerequisites';
import type { Turn } from './step';
import { NOTHING, type Tally } from './tally';

type JestReport = Record<`num${'Passed' | 'Failed' | 'Pending' | 'Todo'}Tests`, number>;

interface PlaywrightReport {
  stats: Record<'expected' | 'unexpected' | 'flaky' | 'skipped', number>;
}

export function runJest({ run, cores }: Turn, selection: string[]): Promise<Tally> {
  const args = ['--ci', `--maxWorkers=${cores}`, '--json', ...selection];
  return tallyReport(
    (file) => run(tool('jest', [...args, `--outputFile=${file}`])),
    (json) => {
      const report = JSON.parse(json) as JestReport;
      const skipped = report.numPendingTests + report.numTodoTests;
      return { passed: report.numPassedTests, failed: report.numFailedTests, skipped };
    },
  );
}

export function runPlaywright({ run, cores }: Turn, files: string[]): Promise<Tally> {
  const options = ['--forbid-only', `--workers=${cores}`, '--reporter=list,json'];
  const command = playwright('test', ...options, ...files);
  return tallyReport(
    (file) => run(command, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file } }),
    (json) => {
      const { expected, unexpected, flaky, skipped } = (JSON.parse(json) as PlaywrightReport).stats;
      return { passed: expected, failed: unexpected + flaky, skipped };
    },
  );
}

async function tallyReport(
  runTests: (reportFile: string) => Promise<boolean>,
  readReport: (json: string) => Tally,
): Promise<Tally> {
  const folder = await mkdtemp(path.join(tmpdir(), 'food-delivery-report-'));
  const file = path.join(folder, 'report.json');
  const succeeded = await runTests(file);
  const tally = existsSync(file) ? readReport(await readFile(file, 'utf8')) : NOTHING;
  await rm(folder, { recursive: true });
  // A run can fail with no failed test: a file that does not load, or no tests at all.
  return succeeded ? tally : { ...tally, failed: Math.max(tally.failed, 1) };
}
