import { spawn } from 'node:child_process';
import { Socket } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from './root';

/** Starts a throwaway PostgreSQL cluster that lasts as long as this process. Returns its URL. */
export async function startPostgres(): Promise<string> {
  const keeper = spawn(process.execPath, ['--import=tsx', path.join('scripts', 'postgres.ts')], {
    cwd: ROOT,
    stdio: ['pipe', 'pipe', 'inherit'],
    // Out of reach of a signal to this process's group, so that it lives to clean up.
    detached: true,
  });
  for await (const url of createInterface(keeper.stdout)) {
    keeper.unref();
    for (const pipe of [keeper.stdin, keeper.stdout]) if (pipe instanceof Socket) pipe.unref();
    return url;
  }
  throw new Error('The throwaway PostgreSQL cluster did not start.');
}
