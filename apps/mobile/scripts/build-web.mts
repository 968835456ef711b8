// Builds the web app into dist/web: the public folder, the scripts, the page and the service worker.
import { copyFile, cp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { buildServiceWorker } from './build-service-worker.mjs';
import { bundleWebApp } from './bundle-web-app.mjs';

const WEB_DIR = path.resolve('../../dist/web');
const PAGE = path.join(WEB_DIR, 'index.html');
const MAP_WORKER = 'maplibre-gl-worker.mjs';

await rm(WEB_DIR, { recursive: true, force: true });
await cp('public', WEB_DIR, { recursive: true });

const mapWorker = createRequire(import.meta.url).resolve(`maplibre-gl/dist/${MAP_WORKER}`);
await copyFile(mapWorker, path.join(WEB_DIR, MAP_WORKER));

// In the head, so that they all download together, and beside the menu in a restaurant's page.
const { entry, imported } = await bundleWebApp(WEB_DIR);
const tags = [
  `<script type="module" src="${entry}"></script>`,
  ...imported.map((chunk) => `<link rel="modulepreload" href="${chunk}" />`),
];
const page = await readFile(PAGE, 'utf8');
await writeFile(PAGE, page.replace('</head>', `${tags.join('')}</head>`));

await buildServiceWorker(WEB_DIR);
