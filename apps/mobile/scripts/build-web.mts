// Builds the web app into dist/web: the scripts, the page, the public folder and the service worker.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildServiceWorker } from './build-service-worker.mjs';
import { bundleWebApp } from './bundle-web-app.mjs';
import { writePage } from './write-page.mjs';

const WEB_DIR = path.resolve('../../dist/web');

await rm(WEB_DIR, { recursive: true, force: true });
await writePage(WEB_DIR, await bundleWebApp(WEB_DIR));
await buildServiceWorker(WEB_DIR);
