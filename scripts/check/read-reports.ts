import path from 'node:path';
import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import { ROOT } from '../lib/root';
import type { Failure } from './failures';
import type { Tally } from './tally';

interface JestReport extends Record<`num${'Passed' | 'Failed' | 'Pending' | 'Todo'}Tests`, number> {
  testResults: {
    name: string;
    status: string;
    message: string;
    assertionResults: { status: string; fullName: string; failureMessages: string[] }[];
  }[];
}

function failuresInFile({ name, message, assertionResults }: JestReport['testResults'][number]) {
  const file = path.relative(ROOT, name);
  const failures = assertionResults
    .filter(({ status }) => status === 'failed')
    .map((test) => ({
      name: `${file} › ${test.fullName}`,
      message: test.failureMessages.join('\n'),
    }));
  return failures.length > 0 ? failures : [{ name: file, message }];
}

export function readJestReport(json: string): Tally {
  const report = JSON.parse(json) as JestReport;
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests + report.numTodoTests,
    failures: report.testResults
      .filter(({ status }) => status === 'failed')
      .flatMap(failuresInFile),
  };
}

const failuresInSuite = ({ specs, suites = [] }: JSONReportSuite): Failure[] => [
  ...specs
    .filter(({ ok }) => !ok)
    .map(({ file, line, title, tests }) => ({
      name: `${file}:${line} › ${title}`,
      message: tests
        .flatMap(({ results }) => results.flatMap(({ errors }) => errors))
        .map(({ message }) => message)
        .join('\n'),
    })),
  ...suites.flatMap(failuresInSuite),
];

export function readPlaywrightReport(json: string): Tally {
  const { stats, suites, errors } = JSON.parse(json) as JSONReport;
  return {
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky,
    skipped: stats.skipped,
    failures: [
      ...errors.map(({ message = '' }) => ({ name: 'Playwright', message })),
      ...suites.flatMap(failuresInSuite),
    ],
  };
}
