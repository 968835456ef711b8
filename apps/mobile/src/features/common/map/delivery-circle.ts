import { KM_PER_DEGREE_OF_LATITUDE, type Point } from '@food-delivery/domain';
import type { MapStyle } from '../../../platform/map-props';

const SIDES = 64;

/** The style with a restaurant's delivery area drawn on top. */
export function withDeliveryCircle(
  style: MapStyle,
  { lat, lng }: Point,
  radiusKm: number,
  color: string,
): MapStyle {
  const latReach = radiusKm / KM_PER_DEGREE_OF_LATITUDE;
  const lngReach = latReach / Math.cos((lat * Math.PI) / 180);
  const ring = Array.from({ length: SIDES + 1 }, (_, side) => {
    const angle = ((side % SIDES) / SIDES) * 2 * Math.PI;
    return [lng + lngReach * Math.cos(angle), lat + latReach * Math.sin(angle)];
  });
  return {
    ...style,
    sources: {
      ...style.sources,
      area: { type: 'geojson', data: { type: 'Polygon', coordinates: [ring] } },
    },
    layers: [
      ...style.layers,
      {
        id: 'area',
        type: 'fill',
        source: 'area',
        paint: { 'fill-color': color, 'fill-opacity': 0.06 },
      },
      {
        id: 'area-edge',
        type: 'line',
        source: 'area',
        paint: { 'line-color': color, 'line-width': 2 },
      },
    ],
  };
}
