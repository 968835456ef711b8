import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import type { Db } from '../../../infra/db/database';
import { boundsOfTile, type Tile } from './tile-address';
import { listPlacesIn, listShapesIn } from './tile-store';

/** Tiles stop here; the map magnifies these for closer views. */
export const MAX_STREET_ZOOM = 14;

const FIRST_ZOOM = {
  city: 5,
  main: 9,
  water: 10,
  river: 10,
  secondary: 11,
  park: 12,
  barangay: 12,
  street: 13,
  path: 14,
  landmark: 14,
};

/** Cut from the database on request, so that a large map costs the server no memory. */
export async function streetTile(db: Db, tile: Tile): Promise<Buffer> {
  const bounds = boundsOfTile(tile, 1 / 64);
  const kinds = Object.entries(FIRST_ZOOM).flatMap(([kind, zoom]) => (zoom <= tile.z ? kind : []));
  const shapes = await listShapesIn(db, bounds, kinds);
  // A street's name is written along its line, and not at its place in the search list.
  const places = await listPlacesIn(
    db,
    bounds,
    kinds.filter((kind) => kind !== 'street'),
  );

  const features = [
    ...shapes.map(({ name, kind, points }): Feature => ({
      type: 'Feature',
      properties: { name, kind },
      geometry:
        kind === 'water' || kind === 'park'
          ? { type: 'Polygon', coordinates: [points] }
          : { type: 'LineString', coordinates: points },
    })),
    ...places.map(({ name, kind, lat, lng }): Feature => ({
      type: 'Feature',
      properties: { name, kind },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  ];
  const options = { clip: true, maxZoom: MAX_STREET_ZOOM };
  const town = geoJSONToTile(
    { type: 'FeatureCollection', features },
    tile.z,
    tile.x,
    tile.y,
    options,
  );
  return Buffer.from(fromGeojsonVt({ town }, { version: 2, extent: 4096 }));
}
