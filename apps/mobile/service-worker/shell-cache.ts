/** Filled in by the web build. */
declare const BUILD: { id: string; files: string[] };

const CACHE_PREFIX = 'shell-';
const CACHE = CACHE_PREFIX + BUILD.id;
const PAGE = '/app/index.html';
const STALL_MS = 3_000;

const hasHashedName = (url: string) => url.includes('/app/assets/');

const download = (file: string) =>
  new Request(file, { cache: hasHashedName(file) ? 'default' : 'no-cache' });

/** The page goes in last, so a cache that has it is whole. */
export async function storeThisBuild(): Promise<void> {
  const page = await fetch(download(PAGE));
  // Behind a proxy, the page may come from a server that has another build.
  const scripts = (await page.clone().text()).match(/\/app\/assets\/[^"]+/g);
  if (!scripts?.every((script) => BUILD.files.includes(script))) {
    throw new Error('The page is not of this build');
  }
  const cache = await caches.open(CACHE);
  await cache.addAll(BUILD.files.filter((file) => file !== PAGE).map(download));
  await cache.put(PAGE, page);
}

/** The build before this one stays, for the tabs that still run it and have yet to load a part. */
export async function dropOldBuilds(): Promise<void> {
  const names = await caches.keys();
  const others = names.filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  let hasKeptOne = false;
  for (const cacheName of others.reverse()) {
    if (!hasKeptOne && (await caches.match(PAGE, { cacheName, ignoreVary: true })))
      hasKeptOne = true;
    else await caches.delete(cacheName);
  }
}

export function appPage(request: Request): Promise<Response> {
  return networkFirst(request, PAGE);
}

export async function appFile(request: Request): Promise<Response> {
  if (!hasHashedName(request.url)) return networkFirst(request, request.url);
  // In any build's cache, since the page may be of another build than this worker.
  return (await caches.match(request.url, { ignoreVary: true })) ?? fetch(request);
}

/** The stored copy stands in when the network is down or stalls, or the server is failing. */
async function networkFirst(request: Request, storedUrl: string): Promise<Response> {
  const stored = await caches.match(storedUrl, { cacheName: CACHE, ignoreVary: true });
  if (!stored) return fetch(request);

  const fresh = fetch(request).then(
    (response) => (response.status >= 500 ? stored : response),
    () => stored,
  );
  const stalled = new Promise<Response>((resolve) => setTimeout(() => resolve(stored), STALL_MS));
  return Promise.race([fresh, stalled]);
}
