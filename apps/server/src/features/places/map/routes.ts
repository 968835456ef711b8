import { mapEndpoints, problem } from '@food-delivery/contract';
import { HOUR } from '../../../infra/clock';
import { type Caller, implement } from '../../../infra/http/routes';
import { spendTry } from '../../../infra/rate-limit';
import type { Services } from '../../../infra/services';
import { currentEdition } from '../edition';
import { streetStyle } from './street-style';
import { MAX_STREET_ZOOM, streetTile } from './street-tile';
import { readTile } from './tile-address';
import { holderOfTilePass, tilePassOf } from './tile-pass';
import { fetchTomTomCopyright, fetchTomTomTile, MAX_TOMTOM_ZOOM, tomTomStyle } from './tomtom';

const TOMTOM_REQUESTS = { name: 'tomtom', max: 2_000, windowSeconds: HOUR };
const TOWN_ZOOM = 14;
const COUNTRY_ZOOM = 5;

async function spendQuota(services: Services, caller: Caller | undefined): Promise<Caller> {
  if (!caller) throw problem('unauthenticated');
  await spendTry(services, TOMTOM_REQUESTS, caller.id);
  return caller;
}

export const mapRoutes = implement(mapEndpoints, {
  async getMapStyle({ caller, query: { scheme } }, services) {
    const { TOMTOM_API_KEY, PUBLIC_URL } = services.config;
    const { version, credit, middle, hasStreets } = await currentEdition(services);
    const view = {
      version: 8,
      center: [middle.lng, middle.lat],
      zoom: hasStreets ? TOWN_ZOOM : COUNTRY_ZOOM,
    };
    if (!TOMTOM_API_KEY)
      return JSON.stringify({ ...view, ...streetStyle(scheme, PUBLIC_URL, version, credit) });

    const { sessionId } = await spendQuota(services, caller);
    // A phone's map does not report failed tiles, so one is tried here and fails the whole style.
    await fetchTomTomTile(services, { z: 0, x: 0, y: 0 }, scheme);
    return JSON.stringify({
      ...view,
      ...tomTomStyle(scheme, PUBLIC_URL, tilePassOf(services, sessionId)),
    });
  },

  async getStreetTile({ params, reply }, { db }) {
    const tile = await streetTile(db, readTile(params, MAX_STREET_ZOOM));
    // An import changes the version in the address.
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    return tile;
  },

  async getTomTomTile({ params, query, reply }, services) {
    const tile = readTile(params, MAX_TOMTOM_ZOOM);
    await spendQuota(services, await holderOfTilePass(services, query.pass));
    const { content, cacheControl } = await fetchTomTomTile(services, tile, query.scheme);
    if (cacheControl) reply.header('cache-control', cacheControl);
    return content;
  },

  async getMapCopyright({ caller }, services) {
    if (!services.config.TOMTOM_API_KEY) return (await currentEdition(services)).credit;
    await spendQuota(services, caller);
    return fetchTomTomCopyright(services);
  },
});
