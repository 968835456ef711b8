import type { Place } from '@food-delivery/contract';
import type { Tags } from './osm-elements';
import type { MapShape } from './place-store';

const ROADS: [RegExp, MapShape['kind']][] = [
  [/^(motorway|trunk|primary)(_link)?$/, 'main'],
  [/^(secondary|tertiary)(_link)?$/, 'secondary'],
  [/^(residential|unclassified|living_street|road)$/, 'street'],
  [/^(service|pedestrian|track)$/, 'path'],
];

const LANDMARK_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'office',
  'building',
  'healthcare',
  'public_transport',
  'landuse',
];

export function shapeKindOf(tags: Tags): MapShape['kind'] | undefined {
  if (tags.highway) return ROADS.find(([pattern]) => pattern.test(tags.highway ?? ''))?.[1];
  if (tags.waterway === 'river' || tags.waterway === 'canal') return 'river';
  if (tags.natural === 'water') return 'water';
  return tags.leisure === 'park' ? 'park' : undefined;
}

export function placeKindOf(tags: Tags, isWay: boolean): Place['kind'] | undefined {
  if (/^(city|town|municipality)$/.test(tags.place ?? '')) return 'city';
  if (/^(suburb|quarter|village|neighbourhood|hamlet)$/.test(tags.place ?? '')) return 'barangay';
  if (isWay && tags.highway) return 'street';
  return LANDMARK_KEYS.some((key) => tags[key]) ? 'landmark' : undefined;
}
