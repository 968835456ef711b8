import type { Command } from './run';

/** POSIX counts this limit in blocks. */
const BLOCK_BYTES = 512;

/** Runs a command whose writes fail past this size of file, much as they would on a full disk. */
export function limitFiles(command: Command, maxFileBytes: number | undefined): Command {
  if (maxFileBytes === undefined) return command;
  const blocks = String(Math.ceil(maxFileBytes / BLOCK_BYTES));
  return ['/bin/sh', '-c', 'ulimit -f "$0" && exec "$@"', blocks, ...command];
}
