import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './root';

/** Runs an operator's command of the built product on this data folder, and returns what it printed. */
export async function runCommand(dataDir: string, ...args: string[]): Promise<string> {
  const command = [path.join(ROOT, 'dist/cli.mjs'), ...args];
  const { stdout } = await promisify(execFile)(process.execPath, command, {
    env: { DATA_DIR: dataDir },
  });
  return stdout;
}
