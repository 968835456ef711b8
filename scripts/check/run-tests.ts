import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { tool } from '../lib/run';
import { playwright } from './prerequisites';
import { readJestReport, readPlaywrightReport } from './read-reports';
import { CORES } from './run-steps';
import type { Turn } from './step';
import { NOTHING, type Tally } from './tally';

export function runJest({ run, cores }: Turn, selection: string[]): Promise<Tally> {
  const args = ['--ci', `--maxWorkers=${cores}`, '--json', ...selection];
  return tallyReport(
    (file) => run(tool('jest', [...args, `--outputFile=${file}`])),
    readJestReport,
  );
}

export function runPlaywright({ run, cores }: Turn, files: string[]): Promise<Tally> {
  // A browser test often waits, and an extra worker uses that time.
  const workers = Math.min(cores + 1, CORES);
  const options = ['--forbid-only', `--workers=${workers}`, '--reporter=list,json'];
  const command = playwright('test', ...options, ...files);
  return tallyReport(
    (file) => run(command, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file } }),
    readPlaywrightReport,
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
