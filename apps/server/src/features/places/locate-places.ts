import type { Place } from '@food-delivery/contract';
import { distanceKm, KM_PER_DEGREE_OF_LATITUDE } from '@food-delivery/domain';

const AREA_REACH_KM = 2;
const CITY_REACH_KM = 20;

/** Finds the nearest candidate within reach, looking only at its own band of latitude and the next. */
function nearestOf(candidates: Place[], reachKm: number) {
  const bandOf = ({ lat }: Place) => Math.floor((lat * KM_PER_DEGREE_OF_LATITUDE) / reachKm);
  const bands = new Map<number, Place[]>();
  for (const candidate of candidates) {
    for (const band of [-1, 0, 1].map((step) => bandOf(candidate) + step)) {
      if (!bands.get(band)?.push(candidate)) bands.set(band, [candidate]);
    }
  }
  return (place: Place): string => {
    let nearest = { name: '', km: reachKm };
    for (const candidate of bands.get(bandOf(place)) ?? []) {
      const km = distanceKm(place, candidate);
      if (km < nearest.km) nearest = { name: candidate.name, km };
    }
    return nearest.name;
  };
}

/** An extract rarely says which barangay or city a street is in, so the nearest stands for it. */
export function locatePlaces(places: Place[], towns: Place[]): Place[] {
  const ofKind = (wanted: Place['kind']) => places.filter(({ kind }) => kind === wanted);
  const nearestArea = nearestOf(ofKind('barangay'), AREA_REACH_KM);
  const nearestCity = nearestOf([...ofKind('city'), ...towns], CITY_REACH_KM);
  return places.map((place) => ({
    ...place,
    area: place.kind === 'street' || place.kind === 'landmark' ? nearestArea(place) : '',
    city: place.city || nearestCity(place),
  }));
}
