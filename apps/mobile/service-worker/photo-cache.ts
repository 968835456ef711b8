const CACHE = 'photos';
const MAX_PHOTOS = 300;

/** A photo's address comes from its content, so a stored one is never stale. */
export async function cachedPhoto(event: FetchEvent): Promise<Response> {
  const { request } = event;
  const stored = await caches.match(request, { cacheName: CACHE, ignoreVary: true });
  if (stored) return stored;

  const response = await fetch(request);
  if (response.ok) event.waitUntil(storePhoto(request, response.clone()));
  return response;
}

async function storePhoto(request: Request, response: Response) {
  const cache = await caches.open(CACHE);
  await cache.put(request, response);
  const oldestFirst = await cache.keys();
  await Promise.all(oldestFirst.slice(0, -MAX_PHOTOS).map((old) => cache.delete(old)));
}
