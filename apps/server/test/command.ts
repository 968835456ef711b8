import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from '../../../scripts/lib/free-port';
import { ROOT } from '../../../scripts/lib/root';
import { until } from './until';

interface Database {
  databaseUrl?: string;
  dataDir: string;
}

/** Starts `food-delivery` from source, in a process of its own that inherits no setting. */
function launch(args: string[], database: Database, settings: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ['--import=tsx', 'apps/server/src/cli/main.ts', ...args], {
    cwd: ROOT,
    env: { DATABASE_URL: database.databaseUrl, DATA_DIR: database.dataDir, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  const ended = once(child, 'close').then(() => ({ status: child.exitCode, output }));
  return { child, ended, output: () => output };
}

export const runCommand = (...launching: Parameters<typeof launch>) => launch(...launching).ended;

/** A real `serve` process, once it says that it is ready. */
export async function startProcess(database: Database, settings: NodeJS.ProcessEnv = {}) {
  const PORT = String(await freePort());
  const { child, ended, output } = launch(['serve'], database, { PORT, ...settings });

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }

  await until(() => output().includes('is ready') || child.exitCode !== null);
  if (child.exitCode !== null) throw new Error(`It did not start:\n${output()}`);
  return { url: `http://127.0.0.1:${PORT}`, output, stop };
}
