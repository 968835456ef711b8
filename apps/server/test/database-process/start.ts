import { fork } from 'node:child_process';
import path from 'node:path';

export type Fault = 'failing-disk' | 'kill-while-writing' | 'fast-intervals';

/** Opens the embedded database in another process, for tests in which that process must die. */
export function startDatabaseProcess(dataDir: string, fault?: Fault) {
  const child = fork(path.join(__dirname, 'main.ts'), {
    execArgv: ['-r', 'tsx/cjs', '-r', path.join(__dirname, 'instruments.ts')],
    env: { ...process.env, DATA_DIR: dataDir, FAULT: fault },
    silent: true,
  });
  let errors = '';
  child.stderr?.on('data', (text) => (errors += String(text)));
  const ended = new Promise<{ code: number | null; errors: string }>((resolve) => {
    child.once('close', (code) => resolve({ code, errors }));
  });

  /** Tells whether the statement was acknowledged before the process ended. */
  function execute(statement: string) {
    const acknowledged = new Promise((resolve) => child.once('message', () => resolve(true)));
    child.send(statement, () => undefined);
    return Promise.race([acknowledged, ended.then(() => false)]);
  }

  function kill() {
    child.kill('SIGKILL');
    return ended;
  }
  return { execute, kill, ended };
}
