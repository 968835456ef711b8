import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { FOR_OLDEST_BROWSERS } from './web-app-options.mjs';

const NEEDED_OFFLINE = /\.(html|m?js|css|woff2?|ttf|png|svg|webmanifest)$/;

/** Writes the worker that keeps every file of this build, including those that load later. */
export async function buildServiceWorker(webDir: string): Promise<void> {
  const built = await readdir(webDir, { recursive: true });
  const files = built.filter((file) => NEEDED_OFFLINE.test(file)).sort();

  const contents = createHash('sha256');
  for (const file of files) contents.update(await readFile(path.join(webDir, file)));

  await build({
    entryPoints: ['service-worker/index.ts'],
    outfile: path.join(webDir, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: FOR_OLDEST_BROWSERS.target,
    define: {
      BUILD: JSON.stringify({
        id: contents.digest('hex').slice(0, 16),
        files: files.map((file) => `/app/${file.replaceAll(path.sep, '/')}`),
      }),
    },
  });
}
