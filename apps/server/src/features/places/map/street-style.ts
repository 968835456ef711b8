import { MAX_STREET_ZOOM } from './street-tile';

const PALETTES = {
  light: {
    land: '#F1EBE0',
    water: '#B5D6EC',
    park: '#CFE5BF',
    road: '#FFFFFF',
    main: '#FDE3A7',
    casing: '#DDD2C2',
    ink: '#5C524A',
  },
  dark: {
    land: '#1F1A16',
    water: '#1A3244',
    park: '#1F3020',
    road: '#433A33',
    main: '#66522D',
    casing: '#15110E',
    ink: '#CBC0B5',
  },
};

/** Widths in pixels at zoom 12 and at zoom 18, narrowest first. */
const ROAD_WIDTHS = { path: [0.2, 7], street: [0.5, 18], secondary: [1.5, 24], main: [2.5, 30] };

const FONT = 'Inter';

const ofKind = (...kinds: string[]) => ({
  source: 'town',
  'source-layer': 'town',
  filter: ['match', ['get', 'kind'], kinds, true, false],
});

function line(id: string, kind: string, color: string, [far = 0, near = 0]: number[]) {
  return {
    id,
    type: 'line',
    ...ofKind(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 12, far, 18, near],
    },
  };
}

/** The server's own streets, in the app's colours. */
export function streetStyle(
  scheme: keyof typeof PALETTES,
  publicUrl: string,
  version: string,
  attribution: string,
) {
  const colors = PALETTES[scheme];
  const roads = Object.entries(ROAD_WIDTHS);
  const names = (id: string, kinds: string[], zooms: object, layout: object) => ({
    id,
    type: 'symbol',
    ...ofKind(...kinds),
    ...zooms,
    layout: { 'text-field': ['get', 'name'], 'text-font': [FONT], 'text-size': 12, ...layout },
    paint: { 'text-color': colors.ink, 'text-halo-color': colors.land, 'text-halo-width': 1.2 },
  });

  return {
    'font-faces': { [FONT]: `${publicUrl}/app/fonts/inter-map.ttf` },
    sources: {
      town: {
        type: 'vector',
        tiles: [`${publicUrl}/map/streets/${version}/{z}/{x}/{y}`],
        maxzoom: MAX_STREET_ZOOM,
        attribution,
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      { id: 'parks', type: 'fill', ...ofKind('park'), paint: { 'fill-color': colors.park } },
      { id: 'water', type: 'fill', ...ofKind('water'), paint: { 'fill-color': colors.water } },
      line('rivers', 'river', colors.water, [3, 50]),
      ...roads.map(([kind, [far = 0, near = 0]]) =>
        line(`${kind}-casing`, kind, colors.casing, [far + 1, near + 3]),
      ),
      ...roads.map(([kind, widths]) =>
        line(kind, kind, kind === 'main' ? colors.main : colors.road, widths),
      ),
      names(
        'landmarks',
        ['landmark'],
        { minzoom: 15.5 },
        { 'text-size': 11, 'text-max-width': 8, 'text-padding': 12 },
      ),
      names(
        'street-names',
        [...Object.keys(ROAD_WIDTHS), 'river'],
        { minzoom: 13 },
        { 'symbol-placement': 'line', 'text-size': 11 },
      ),
      names(
        'areas',
        ['barangay'],
        { maxzoom: 15 },
        { 'text-transform': 'uppercase', 'text-letter-spacing': 0.08, 'text-size': 10 },
      ),
      names('cities', ['city'], { maxzoom: 14 }, { 'text-size': 14, 'text-padding': 16 }),
    ],
  };
}
