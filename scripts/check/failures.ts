import { stripVTControlCharacters } from 'node:util';

export interface Failure {
  /** A test, or a step that has none. */
  name: string;
  message: string;
}

/** CI may keep only the last 40 lines of the output. */
const MAX_LINES = 32;
const MIN_LINES_EACH = 4;
const MAX_LINE_LENGTH = 220;

/** Blank lines, quoted source and the frames of libraries. */
const NOISE = /^$|^>?\s*\d*\s*\||^at .*(node_modules|node:|<anonymous>)/;

/** Each failure with the start of its message, in few enough lines to survive in a log's tail. */
export function describeFailures(failures: Failure[]): string[] {
  const shown = failures.slice(0, MAX_LINES / MIN_LINES_EACH);
  const lines = shown.flatMap(({ name, message }) => {
    const details = stripVTControlCharacters(message)
      .split('\n')
      .map((line) => line.trim())
      .filter((line) => !NOISE.test(line))
      .map((line) => `    ${line.slice(0, MAX_LINE_LENGTH)}`);
    return [`FAIL ${name}`, ...details].slice(0, MAX_LINES / shown.length);
  });
  const more = failures.length - shown.length;
  return more > 0 ? [...lines, `and ${more} more`] : lines;
}
