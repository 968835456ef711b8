import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './root';

interface RunOptions {
  env?: Record<string, string>;
  /** An open file that takes what the command prints. */
  output?: number;
}

/** A program and its arguments. */
export type Command = [string, ...string[]];

export function launch([program, ...args]: Command, { env, output }: RunOptions = {}) {
  return spawn(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', output ?? 'inherit', output ?? 'inherit'],
  });
}

export async function succeeds(child: ChildProcess): Promise<boolean> {
  await once(child, 'exit');
  return child.exitCode === 0;
}

/** Runs a command and tells whether it succeeded. */
export const run = (command: Command, options?: RunOptions) => succeeds(launch(command, options));

/** An installed package's program. Node runs it directly, so no shell reads the arguments. */
export function tool(packageName: string, args: string[], name = packageName): Command {
  const folder = path.join(ROOT, 'node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>;
  };
  const script = typeof bin === 'string' ? bin : bin[name];
  if (!script) throw new Error(`${packageName} has no program named ${name}.`);
  return [process.execPath, path.join(folder, script), ...args];
}

/** The npm that started this script. */
export function npm(...args: string[]): Command {
  const script = process.env.npm_execpath;
  if (!script) throw new Error('Start this script with `npm run`.');
  return [process.execPath, script, ...args];
}
