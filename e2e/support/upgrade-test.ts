import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../../scripts/lib/root';
import { startServer } from '../../scripts/lib/start-server';
import { SET_UP_MS, test as base } from './test';

const BUILT = path.join(ROOT, 'dist');
const SCRIPT_NAME = /\.([A-Z0-9]{8})\.js\b/g;
const WORKER_BUILD_ID = /(?<=id:")(?=[0-9a-f]{16}")/g;

/** Replaces the web app with one that differs as a new build does: every script has a new name. */
async function installWebBuild(web: string, name: string, { keepsOldScripts = false } = {}) {
  const from = path.join(BUILT, 'web');
  const renamed = (text: string) => text.replace(SCRIPT_NAME, `.$1-${name}.js`);
  const isCode = (file: string) => /\.(js|html)$/.test(file);
  const isOld = (file: string) =>
    /\.(br|gz)$/.test(file) || (!keepsOldScripts && /^assets.*\.js$/.test(file));
  for (const file of (await readdir(web, { recursive: true })).filter(isOld))
    await rm(path.join(web, file));
  // In order, so that the page and the worker come after the assets that they name.
  for (const file of (await readdir(from, { recursive: true })).filter(isCode).sort()) {
    const text = renamed(await readFile(path.join(from, file), 'utf8'));
    await writeFile(path.join(web, renamed(file)), text.replace(WORKER_BUILD_ID, name));
  }
}

type Install = (name: string, options?: { keepsOldScripts: boolean }) => Promise<void>;

/** A server that runs from a copy of the build, which a test can replace. It starts with "one". */
export const test = base.extend<{ install: Install }, { copy: string }>({
  copy: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this
    async ({}, use) => {
      // Inside the checkout, where the server finds its installed packages.
      await mkdir(path.join(ROOT, '.cache'), { recursive: true });
      const copy = await mkdtemp(path.join(ROOT, '.cache', 'upgrade-'));
      await cp(BUILT, copy, { recursive: true });
      await use(copy);
      await rm(copy, { recursive: true });
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ copy }, use) => {
      const server = await startServer({ command: 'serve', cli: path.join(copy, 'cli.mjs') });
      await use(server);
      await server.remove();
    },
    { scope: 'worker', timeout: SET_UP_MS },
  ],

  install: [
    async ({ copy }, use) => {
      const install: Install = (...build) => installWebBuild(path.join(copy, 'web'), ...build);
      await install('one');
      await use(install);
    },
    { auto: true },
  ],
});
