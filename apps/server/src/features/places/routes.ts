import { packPlaces, placeEndpoints } from '@food-delivery/contract';
import { implement } from '../../infra/http/routes';
import { currentEdition } from './edition';
import { listPlaces } from './place-store';

/** The list is large and the same for everyone, so it is packed once for each version. */
let packed: { version: string; lines: string } | undefined;

export const placeRoutes = implement(placeEndpoints, {
  getPlacesVersion: (_call, services) => currentEdition(services),

  async getPlaces(_call, services) {
    const { version, credit } = await currentEdition(services);
    if (packed?.version !== version)
      packed = { version, lines: packPlaces(await listPlaces(services.db)) };
    return { ...packed, credit };
  },
});
