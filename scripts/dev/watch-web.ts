import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Plugin } from 'esbuild';
import { webAppOptions } from '../../apps/mobile/scripts/web-app-options.mjs';
import { PUBLIC_DIR, writePage } from '../../apps/mobile/scripts/write-page.mjs';
import { watchBuild } from './watch-build';

/** Nothing imports the public folder, so its files are watched on behalf of the reloading script. */
const watchPublicFolder: Plugin = {
  name: 'watch-public-folder',
  setup: (bundler) =>
    bundler.onLoad({ filter: /reload-on-change\.ts$/ }, async (script) => {
      const names = await readdir(PUBLIC_DIR, { recursive: true });
      const watchFiles = names.map((name) => path.join(PUBLIC_DIR, name));
      return { contents: await readFile(script.path), loader: 'ts', watchFiles };
    }),
};

/** Keeps a development build of the web app in this folder. An open page reloads when it changes. */
export function watchWeb(webDir: string) {
  const options = webAppOptions(webDir, 'development');
  const inject = [...options.inject, './scripts/reload-on-change.ts'];
  const plugins = [...options.plugins, watchPublicFolder];
  return watchBuild({ ...options, inject, plugins }, (bundle) => writePage(webDir, bundle));
}
