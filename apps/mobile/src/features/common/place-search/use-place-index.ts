import { endpoints, replyShapeOf } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { largeStorage } from '../../../platform/large-storage';
import { buildPlaceIndex, type PlaceIndex } from './place-index';

const KEY = 'places';
const SHAPE = replyShapeOf([endpoints.getPlaces]);

type PlaceList = Awaited<ReturnType<typeof api.getPlaces>>;

let loaded: { version: string; credit: string; search: PlaceIndex } | undefined;

/** Downloads the list only when the server has a newer one. With no network, the kept one serves. */
async function loadIndex() {
  const version = await api.getPlacesVersion().then(
    (edition) => edition.version,
    () => undefined,
  );
  if (loaded && (version === undefined || version === loaded.version)) return loaded;

  // A device that cannot keep the list, such as a private window, downloads it each time.
  const kept = await largeStorage.get(KEY).catch(() => undefined);
  const saved = kept ? (JSON.parse(kept) as PlaceList & { shape?: string }) : undefined;
  let list: PlaceList | undefined = saved?.shape === SHAPE ? saved : undefined;
  if (!list || (version !== undefined && version !== list.version)) {
    list = await api.getPlaces();
    await largeStorage.set(KEY, JSON.stringify({ ...list, shape: SHAPE })).catch(() => undefined);
  }
  loaded = {
    version: list.version,
    credit: list.credit,
    search: await buildPlaceIndex(list.lines),
  };
  return loaded;
}

export function usePlaceIndex() {
  return useQuery({
    queryKey: [KEY],
    queryFn: loadIndex,
    networkMode: 'always',
    meta: { dependsOn: [], isTransient: true },
  });
}
