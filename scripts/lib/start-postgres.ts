import { spawn } from 'node:child_process';
import { Socket } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from './root';

/** Starts a throwaway PostgreSQL cluster that lasts as long as this process. Returns its URL. */
export async function startPostgres(): Promise<string> {
  return (await startOwnPostgres()).url;
}

/** The same, for a test that also stops and starts the cluster. */
export async function startOwnPostgres() {
  const keeper = spawn(process.execPath, ['--import=tsx', path.join('scripts', 'postgres.ts')], {
    cwd: ROOT,
    stdio: ['pipe', 'pipe', 'inherit'],
    // Out of reach of a signal to this process's group, so that it lives to clean up.
    detached: true,
  });
  const lines = createInterface(keeper.stdout)[Symbol.asyncIterator]();
  const pipes = [keeper.stdin, keeper.stdout].filter((pipe) => pipe instanceof Socket);
  keeper.unref();

  async function nextLine() {
    for (const pipe of pipes) pipe.ref();
    const line = await lines.next();
    for (const pipe of pipes) pipe.unref();
    if (line.done) throw new Error('The throwaway PostgreSQL cluster did not start.');
    return line.value;
  }

  async function ask(request: string) {
    keeper.stdin.write(`${request}\n`);
    await nextLine();
  }

  return {
    url: await nextLine(),
    /** As in a crash: no checkpoint is taken, and the next start recovers from the log. */
    stop: () => ask('stop'),
    start: (maxFileBytes?: number) => ask(`start ${maxFileBytes ?? ''}`),
    remove: () => void keeper.stdin.end(),
  };
}
