import { type Place, unpackPlace } from '@food-delivery/contract';
import { distanceKm, foldText, type Point } from '@food-delivery/domain';
import MiniSearch, { type SearchOptions } from 'minisearch';

const MAX_RESULTS = 6;
/** Small enough to index between two frames on a slow phone. */
const CHUNK_SIZE = 250;

const SPELLINGS = [
  ['street', 'st'],
  ['saint', 'st'],
  ['avenue', 'ave', 'av'],
  ['road', 'rd'],
  ['drive', 'dr'],
  ['boulevard', 'blvd'],
  ['highway', 'hwy'],
  ['extension', 'ext'],
  ['subdivision', 'subd'],
  ['barangay', 'brgy', 'bgy'],
  ['santa', 'sta'],
  ['santo', 'sto'],
  ['general', 'gen'],
];

const spellingsByWord = new Map(
  SPELLINGS.flat().map((word) => [
    word,
    [...new Set(SPELLINGS.filter((group) => group.includes(word)).flat())],
  ]),
);

/** Words that say what kind of place it is. Many rows lack them, so they never rule a place out. */
const GENERIC = new Set('street st avenue ave road rd barangay brgy bgy city'.split(' '));

const wordsOf = (text: string) =>
  foldText(text)
    // "J. P. Rizal" is typed "JP Rizal" just as often.
    .replace(/\b([a-z])\. ?([a-z])\./g, '$1$2 ')
    .split(/[\s.,()/&#–-]+/)
    .filter(Boolean);

export type PlaceIndex = Awaited<ReturnType<typeof buildPlaceIndex>>;

/** Indexes the packed list a little at a time, so that the screen keeps answering. */
export async function buildPlaceIndex(packed: string) {
  const lines = packed ? packed.split('\n') : [];
  const places: Place[] = [];
  const index = new MiniSearch({
    fields: ['name', 'where'],
    tokenize: wordsOf,
    processTerm: (word) => spellingsByWord.get(word) ?? word,
    searchOptions: {
      combineWith: 'AND',
      prefix: (word) => word.length > 1,
      processTerm: (word) => word,
    },
  });

  for (const [id, line] of lines.entries()) {
    if (id > 0 && id % CHUNK_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
    const place = unpackPlace(line);
    places.push(place);
    index.add({
      id,
      name: place.kind === 'barangay' ? `Barangay ${place.name}` : place.name,
      where: `${place.area} ${place.city}`,
    });
  }

  /** Nearest first. A place that is named comes before one that merely lies in the area named. */
  return function search(typed: string, near: Point): Place[] {
    // The first letter of the next word says too little to search for.
    const words = wordsOf(typed.replace(/\s[a-z]$/i, ''));
    const telling = words.filter((word) => !GENERIC.has(word));
    // A house number is in no list, but it is how people begin an address.
    const lenient = telling.filter((word) => !/^\d/.test(word)).join(' ');
    const tries: [string, SearchOptions][] = [
      [words.join(' '), { fields: ['name'] }],
      [telling.join(' '), { fields: ['name'] }],
      [telling.join(' '), {}],
      [lenient, {}],
      [lenient, { fuzzy: (word) => (word.length > 3 ? 0.25 : false), maxFuzzy: 2 }],
    ];
    if (telling.join('').length < 2) return [];

    const distinct = new Map(tries.map((attempt) => [JSON.stringify(attempt), attempt]));
    for (const [query, options] of distinct.values()) {
      const found = index.search(query, options).flatMap(({ id }) => places[id as number] ?? []);
      if (found.length === 0) continue;
      return found
        .map((place) => ({ place, km: distanceKm(place, near) }))
        .sort((a, b) => a.km - b.km)
        .slice(0, MAX_RESULTS)
        .map(({ place }) => place);
    }
    return [];
  };
}
