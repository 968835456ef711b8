import { problem } from '@food-delivery/contract';
import type { Services } from '../../../infra/services';
import type { Tile } from './tile-address';

const TIMEOUT_MS = 5_000;
export const MAX_TOMTOM_ZOOM = 22;

type Scheme = 'light' | 'dark';

/** The key is in the address, so neither the address nor the error is ever logged or passed on. */
async function ask({ config, log }: Services, path: string, query: Record<string, string> = {}) {
  if (!config.TOMTOM_API_KEY) throw problem('not-found');
  const url = new URL(path, config.TOMTOM_URL);
  url.search = new URLSearchParams({ ...query, key: config.TOMTOM_API_KEY }).toString();

  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    () => undefined,
  );
  const content = await response?.arrayBuffer().catch(() => undefined);
  if (!response?.ok || !content) {
    log.warn({ status: response?.status }, 'TomTom did not serve the map');
    throw problem('map-unavailable');
  }
  return { content: Buffer.from(content), cacheControl: response.headers.get('cache-control') };
}

/** TomTom's terms allow no shared cache, so every tile is fetched for the one who asks. */
export function fetchTomTomTile(services: Services, { z, x, y }: Tile, scheme: Scheme) {
  return ask(
    services,
    `/map/1/tile/basic/${scheme === 'dark' ? 'night' : 'main'}/${z}/${x}/${y}.png`,
  );
}

export async function fetchTomTomCopyright(services: Services): Promise<Buffer> {
  return (await ask(services, '/map/2/copyrights')).content;
}

export function tomTomStyle(scheme: Scheme, publicUrl: string, pass: string) {
  const tiles = [`${publicUrl}/map/tomtom/{z}/{x}/{y}?scheme=${scheme}&pass=${pass}`];
  return {
    sources: {
      town: {
        type: 'raster',
        tiles,
        tileSize: 256,
        maxzoom: MAX_TOMTOM_ZOOM,
        attribution: '© TomTom',
      },
    },
    layers: [{ id: 'tiles', type: 'raster', source: 'town' }],
  };
}
