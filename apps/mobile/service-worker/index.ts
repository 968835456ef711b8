import { cachedPhoto } from './photo-cache';
import { appFile, appPage, dropOldBuilds, storeThisBuild } from './shell-cache';

declare const self: ServiceWorkerGlobalScope;

/** The app's screens and restaurants' links. The server has other pages, which are not the app. */
const APP_PAGE = /^\/(app\/|r\/[\w-]+$)/;

// A kitchen's tab is never closed. A worker that waited for that would go on opening the old build
// whenever the network was down, long after the tab had moved to the new one.
self.addEventListener('install', (event) => {
  event.waitUntil(storeThisBuild().then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim()));
});

// Everything else, and so every API reply, passes by untouched.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  const isWholeRead = request.method === 'GET' && !request.headers.has('range');
  if (origin !== self.location.origin || !isWholeRead) return;

  if (request.mode === 'navigate' && APP_PAGE.test(pathname)) event.respondWith(appPage(request));
  else if (pathname.startsWith('/app/')) event.respondWith(appFile(request));
  else if (pathname.startsWith('/photos/')) event.respondWith(cachedPhoto(event));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showApp(event.notification.data));
});

async function showApp(tap: unknown) {
  const windows = await self.clients.matchAll({ type: 'window' });
  const openWindow = windows.find(({ url }) => APP_PAGE.test(new URL(url).pathname));
  const appWindow = openWindow ?? (await self.clients.openWindow('/app/'));
  appWindow?.postMessage(tap);
  await appWindow?.focus();
}
