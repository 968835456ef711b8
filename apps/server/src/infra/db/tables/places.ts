import type { Place } from '@food-delivery/contract';
import type { Generated } from 'kysely';
import type { JsonList } from './columns';

export interface PlaceTables {
  /** Each import replaces the rows of its own source. `lat` and `lng` are the middle of them. */
  placeSources: {
    name: 'towns' | 'list' | 'extract';
    version: Generated<string>;
    credit: string;
    lat: number;
    lng: number;
  };
  places: Place & { source: string };
  mapShapes: {
    source: string;
    name: string;
    /** `water` and `park` are areas; the rest are lines. */
    kind: 'main' | 'secondary' | 'street' | 'path' | 'river' | 'water' | 'park';
    points: JsonList<[lng: number, lat: number]>;
    bounds: string;
  };
}
