import type { Point } from '@food-delivery/domain';
import { shape } from '@food-delivery/domain/fields';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';

export const PLACE_KINDS = ['street', 'landmark', 'barangay', 'city'] as const;

export interface Place extends Point {
  name: string;
  kind: (typeof PLACE_KINDS)[number];
  area: string;
  city: string;
}

/** A line for each place, with tabs between its fields: half the size of JSON on a phone's disk. */
export function packPlaces(places: Place[]): string {
  const pack = ({ name, kind, area, city, lat, lng }: Place) =>
    [name, PLACE_KINDS.indexOf(kind), area, city, lat.toFixed(5), lng.toFixed(5)].join('\t');
  return places.map(pack).join('\n');
}

export function unpackPlace(line: string): Place {
  const [name = '', kind, area = '', city = '', lat, lng] = line.split('\t');
  return {
    name,
    kind: PLACE_KINDS[Number(kind)] ?? 'landmark',
    area,
    city,
    lat: Number(lat),
    lng: Number(lng),
  };
}

const edition = { version: out.text, credit: out.text };

export const placeEndpoints = defineEndpoints({
  getPlacesVersion: {
    summary: 'The version of the place list, which changes with every import',
    method: 'GET',
    path: '/places/version',
    access: 'anyone',
    output: shape(edition),
  },
  getPlaces: {
    summary: 'The whole place list, to search on the device: name, kind, area, city, lat and lng',
    method: 'GET',
    path: '/places',
    access: 'anyone',
    isLarge: true,
    output: shape({ ...edition, lines: out.text }),
  },
});
