import { cp, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build, type Metafile } from 'esbuild';
import { APP_DIR, ENTRY, FOR_OLDEST_BROWSERS } from './web-app-options.mjs';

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

/** MapLibre publishes its worker for newer browsers than ours. */
function buildMapWorker(webDir: string) {
  return build({
    ...FOR_OLDEST_BROWSERS,
    entryPoints: [createRequire(import.meta.url).resolve(`maplibre-gl/dist/${MAP_WORKER}`)],
    outfile: path.join(webDir, MAP_WORKER),
    bundle: true,
    minify: true,
    format: 'esm',
  });
}

/** Writes the page that loads this bundle, and the files that are not bundled. */
export async function writePage(webDir: string, bundle: Metafile) {
  const template = path.join(PUBLIC_DIR, PAGE);
  await cp(PUBLIC_DIR, webDir, { recursive: true, filter: (file) => file !== template });
  await buildMapWorker(webDir);

  const page = await readFile(template, 'utf8');
  await writeFile(path.join(webDir, PAGE), page.replace('</head>', `${scriptTags(bundle)}</head>`));
}
