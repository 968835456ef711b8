/** Filled in by the web build. */
declare const BUILD: { id: string; files: string[] };

const CACHE_PREFIX = 'shell-';
const CACHE = CACHE_PREFIX + BUILD.id;
const PAGE = '/app/index.html';
const STALL_MS = 3_000;

const hasHashedName = (url: string) => url.includes('/app/assets/');

export async function storeThisBuild(): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.addAll(
    BUILD.files.map(
      (file) => new Request(file, { cache: hasHashedName(file) ? 'default' : 'no-cache' }),
    ),
  );
}

export async function dropOtherBuilds(): Promise<void> {
  const names = await caches.keys();
  const others = names.filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(others.map((name) => caches.delete(name)));
}

export function appPage(request: Request): Promise<Response> {
  return networkFirst(request, PAGE);
}

export async function appFile(request: Request): Promise<Response> {
  if (!hasHashedName(request.url)) return networkFirst(request, request.url);
  // In any build's cache, since the page may be of a newer build than this worker.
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
