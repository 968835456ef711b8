export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;

/** No degree of latitude is longer or shorter, which makes it a cheap first filter. */
export const KM_PER_DEGREE_OF_LATITUDE = (EARTH_RADIUS_KM * Math.PI) / 180;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The straight-line distance over the Earth's surface. */
export function distanceKm(from: Point, to: Point): number {
  const northSouth = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const eastWest = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  const haversine = northSouth + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastWest;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function deliversTo(restaurant: Point & { radiusKm: number }, address: Point): boolean {
  return distanceKm(restaurant, address) <= restaurant.radiusKm;
}
