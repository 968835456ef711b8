import { execFile, spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { freePort } from './free-port';
import { limitFiles } from './limit-files';
import { ROOT } from './root';

export interface ServerOptions {
  command?: 'demo' | 'serve';
  settings?: Record<string, string>;
  /** An installed copy of the command, instead of this checkout's. */
  cli?: string;
}

/** What differs for one start only. */
interface StartOptions extends Pick<ServerOptions, 'settings' | 'cli'> {
  maxFileBytes?: number;
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export const BUILT_CLI = path.join(ROOT, 'dist/cli.mjs');
const POLL_MS = 20;
const MAX_POLLS = 6_000;

// Nothing else is inherited, so a developer's own DATABASE_URL or SMTP_URL never reaches a test.
const SYSTEM_VARIABLES = ['PATH', 'HOME', 'TMPDIR', 'TEMP', 'SystemRoot'];

/** Starts the built server on a free port with an empty data folder, and waits until it answers. */
export async function startServer({
  command = 'demo',
  settings,
  cli = BUILT_CLI,
}: ServerOptions = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'food-delivery-data-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...Object.fromEntries(SYSTEM_VARIABLES.map((name) => [name, process.env[name]])),
    DATA_DIR: dataDir,
    PORT: String(port),
    ...settings,
  };
  let output = '';
  let pid = 0;
  let isRunning = false;
  let endProcess: ((signal: NodeJS.Signals) => Promise<unknown>) | undefined;

  async function start({ settings: changes, cli: build = cli, maxFileBytes }: StartOptions = {}) {
    const [program, ...args] = limitFiles([process.execPath, build, command], maxFileBytes);
    const child = spawn(program, args, { env: { ...env, ...changes } });
    pid = child.pid ?? 0;
    isRunning = true;
    child.once('exit', () => (isRunning = false));
    const closed = new Promise((resolve) => child.once('close', resolve));
    endProcess = (signal) => (child.kill(signal) ? closed : Promise.resolve());
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (output += text));
    }

    for (let polls = 0; !(await isHealthy(url)); polls += 1) {
      if (child.exitCode !== null || child.signalCode !== null || polls === MAX_POLLS) {
        await stop('SIGKILL');
        throw new Error(`The server did not start. It printed:\n${output}`);
      }
      await sleep(POLL_MS);
    }
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    await endProcess?.(signal);
  }

  async function remove() {
    await stop('SIGKILL');
    await rm(dataDir, { recursive: true, force: true });
  }

  await start().catch(async (error: unknown) => {
    await remove();
    throw error;
  });
  return {
    url,
    dataDir,
    pid: () => pid,
    /** All that it has printed, across restarts. The demo prints its mail here. */
    output: () => output,
    isRunning: () => isRunning,
    /** Runs an operator's command with this server's build and settings. */
    run: (args: string[], { settings: changes, cli: build = cli }: ServerOptions = {}) =>
      promisify(execFile)(process.execPath, [build, ...args], { env: { ...env, ...changes } }),
    /** Ends the process and keeps its data. Pass 'SIGKILL' for a crash. */
    stop,
    /** Starts it again on the same data and port, stopping it first if it is running. */
    restart: (options?: StartOptions) => stop().then(() => start(options)),
    /** Ends the process and deletes its data. */
    remove,
  };
}

// Not `fetch`, which the phone test presets replace.
function isHealthy(url: string): Promise<boolean> {
  return new Promise((resolve) => {
    get(`${url}/healthz`, { agent: false }, (response) => {
      resolve(response.resume().statusCode === 200);
    }).on('error', () => resolve(false));
  });
}
