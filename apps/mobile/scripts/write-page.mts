import { copyFile, cp, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Metafile } from 'esbuild';
import { APP_DIR, ENTRY } from './web-app-options.mjs';

export const PUBLIC_DIR = path.join(APP_DIR, 'public');

const PAGE = 'index.html';
const MAP_WORKER = 'maplibre-gl-worker.mjs';

const addressOf = (output: string) => `/app/assets/${path.basename(output)}`;

/** They go in the head, so that they all download together, and beside a restaurant's menu. */
function scriptTags({ outputs }: Metafile) {
  const entry = Object.entries(outputs).find(([, file]) => file.entryPoint === ENTRY);
  if (!entry) throw new Error(`The bundle has no file for ${ENTRY}.`);
  const [file, { imports }] = entry;
  return [
    `<script type="module" src="${addressOf(file)}"></script>`,
    ...imports
      .filter(({ kind }) => kind === 'import-statement')
      .map((chunk) => `<link rel="modulepreload" href="${addressOf(chunk.path)}" />`),
  ].join('');
}

/** Writes the page that loads this bundle, and the files that are not bundled. */
export async function writePage(webDir: string, bundle: Metafile) {
  const template = path.join(PUBLIC_DIR, PAGE);
  await cp(PUBLIC_DIR, webDir, { recursive: true, filter: (file) => file !== template });
  const mapWorker = createRequire(import.meta.url).resolve(`maplibre-gl/dist/${MAP_WORKER}`);
  await copyFile(mapWorker, path.join(webDir, MAP_WORKER));

  const page = await readFile(template, 'utf8');
  await writeFile(path.join(webDir, PAGE), page.replace('</head>', `${scriptTags(bundle)}</head>`));
}
