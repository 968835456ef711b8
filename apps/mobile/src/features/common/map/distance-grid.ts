import { KM_PER_DEGREE_OF_LATITUDE, type Point } from '@food-delivery/domain';
import type { MapStyle } from '../../../platform/map-props';

const SQUARES_KM = [0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];
const SQUARES_IN_VIEW = 8;
/** Lines on each side of the middle, which is more than one drag can pass. */
const REACH = 30;

/** The server opens on a whole country only when it has no streets to show. */
export const hasNoStreets = ({ zoom, layers }: MapStyle) =>
  zoom !== undefined && zoom < 10 && !layers.some(({ type }) => type === 'raster');

/** A round size of square for a view that is so many degrees tall. */
export function squareKmFor(degrees: number): number {
  const least = (degrees * KM_PER_DEGREE_OF_LATITUDE) / SQUARES_IN_VIEW;
  return SQUARES_KM.find((km) => km >= least) ?? Math.max(...SQUARES_KM);
}

/** The style with squares on its land, which show distance and movement where no street does. */
export function withDistanceGrid(
  style: MapStyle,
  { lat, lng }: Point,
  squareKm: number,
  color: string,
): MapStyle {
  const latStep = squareKm / KM_PER_DEGREE_OF_LATITUDE;
  // Whole degrees, so that the lines stay put while the middle moves.
  const lngStep = latStep / Math.cos((Math.round(lat) * Math.PI) / 180);
  const x = (line: number) => (Math.round(lng / lngStep) + line) * lngStep;
  const y = (line: number) => (Math.round(lat / latStep) + line) * latStep;
  const lines = Array.from({ length: 2 * REACH + 1 }, (_, at) => at - REACH);
  const coordinates = lines.flatMap((line) => [
    [-REACH, REACH].map((end) => [x(line), y(end)]),
    [-REACH, REACH].map((end) => [x(end), y(line)]),
  ]);
  return {
    ...style,
    sources: {
      ...style.sources,
      grid: { type: 'geojson', data: { type: 'MultiLineString', coordinates } },
    },
    layers: [
      ...style.layers.slice(0, 1),
      { id: 'grid', type: 'line', source: 'grid', paint: { 'line-color': color } },
      ...style.layers.slice(1),
    ],
  };
}

/** `250 m`, or `1.2 km`. */
export const formatMetres = (metres: number) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${Math.round(metres / 100) / 10} km`;
