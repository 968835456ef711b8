// Adds to Expo's web export what Metro does not emit: MapLibre's worker and the service worker.
import { createHash } from 'node:crypto';
import { copyFile, readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

const WEB_DIR = path.resolve('../../dist/web');
const MAP_WORKER = 'maplibre-gl-worker.mjs';
const NEEDED_OFFLINE = /\.(html|m?js|css|woff2?|ttf|png|svg|webmanifest)$/;

const mapWorker = createRequire(import.meta.url).resolve(`maplibre-gl/dist/${MAP_WORKER}`);
await copyFile(mapWorker, path.join(WEB_DIR, MAP_WORKER));

const exported = await readdir(WEB_DIR, { recursive: true });
const files = exported.filter((file) => NEEDED_OFFLINE.test(file)).sort();

const contents = createHash('sha256');
for (const file of files) contents.update(await readFile(path.join(WEB_DIR, file)));

await build({
  entryPoints: ['service-worker/index.ts'],
  outfile: path.join(WEB_DIR, 'service-worker.js'),
  bundle: true,
  minify: true,
  target: 'es2020',
  define: {
    BUILD: JSON.stringify({
      id: contents.digest('hex').slice(0, 16),
      files: files.map((file) => `/app/${file.replaceAll(path.sep, '/')}`),
    }),
  },
});
