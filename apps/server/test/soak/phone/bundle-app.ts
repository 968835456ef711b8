import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { build } from 'esbuild';
import { ROOT } from '../../../../../scripts/lib/root';
import type { Handset, HeadlessApp } from '../../../../mobile/test/headless/handset';

const HEADLESS = path.join(ROOT, 'apps/mobile/test/headless');
const ADAPTERS =
  /\/(platform\/(storage|secrets|random-id|server-url|toast|sound|connectivity|foreground)|ui\/confirm)$/;

const hurried =
  (schedule: typeof setInterval, pace: number) =>
  (task: () => void, ms = 0) =>
    schedule(task, ms / pace);

interface Device {
  handset: Handset;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  WebSocket: unknown;
}

export type Launch = (device: Device) => HeadlessApp;

/** The app keeps its state in modules, so each launch runs a fresh copy of one bundle. */
export async function bundleApp(pace: number): Promise<Launch> {
  const { outputFiles } = await build({
    entryPoints: [path.join(HEADLESS, 'app.tsx')],
    bundle: true,
    write: false,
    format: 'cjs',
    platform: 'node',
    jsx: 'automatic',
    external: ['react', 'react-test-renderer', 'yup', 'luxon', 'i18next'],
    plugins: [
      {
        name: 'headless-platform',
        setup: (bundler) =>
          bundler.onResolve({ filter: ADAPTERS }, () => ({
            path: path.join(HEADLESS, 'platform.ts'),
          })),
      },
    ],
  });
  const globals = {
    require: createRequire(path.join(HEADLESS, 'app.tsx')),
    // The query cache polls only where there is a window.
    window: {},
    setTimeout: hurried(setTimeout, pace),
    setInterval: hurried(setInterval, pace),
    performance: { now: () => performance.now() * pace },
  };
  const names = ['module', 'handset', 'fetch', 'WebSocket', ...Object.keys(globals)];
  const run = compileFunction(outputFiles.map(({ text }) => text).join(''), names, {
    filename: 'headless-app.js',
  }) as (...values: unknown[]) => void;

  return ({ handset, fetch, WebSocket }) => {
    const module = {} as { exports: { app: HeadlessApp } };
    run(module, handset, fetch, WebSocket, ...Object.values(globals));
    return module.exports.app;
  };
}
