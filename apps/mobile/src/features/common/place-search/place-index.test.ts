import { packPlaces, type Place } from '@food-delivery/contract';
import { buildPlaceIndex } from './place-index';

const place = (name: string, area: string, lat: number, kind: Place['kind'] = 'street'): Place => ({
  name,
  kind,
  area,
  city: 'Haraya',
  lat,
  lng: 121,
});

const PLACES = [
  place('Sampaguita Street', 'Far', 14.9),
  place('Sampaguita Street', 'Near', 14.1),
  place('Peñafrancia Avenue', 'Near', 14.2),
  place('Sta. Elena', '', 14.3, 'barangay'),
  place('J. P. Rizal Street', 'Sta. Elena', 14),
];

test.each([
  ['sampaguita', ['Sampaguita Street, Near', 'Sampaguita Street, Far']],
  ['12 Sampagita St.', ['Sampaguita Street, Near', 'Sampaguita Street, Far']],
  ['sampaguita far', ['Sampaguita Street, Far']],
  ['penafrancia ave', ['Peñafrancia Avenue, Near']],
  ['Brgy Santa Elena', ['Sta. Elena, ']],
  ['12 jp rizal ave', ['J. P. Rizal Street, Sta. Elena']],
  ['nowhere', []],
])('"%s" finds %j', async (typed, expected) => {
  const search = await buildPlaceIndex(packPlaces(PLACES));

  expect(search(typed, { lat: 14, lng: 121 }).map(({ name, area }) => `${name}, ${area}`)).toEqual(
    expected,
  );
});
