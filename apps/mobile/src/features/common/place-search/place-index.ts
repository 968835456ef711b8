import { type Place, unpackPlace } from '@food-delivery/contract';
import { distanceKm, type Point, wordsOf } from '@food-delivery/domain';
import { createWordIndex } from './word-index';

const MAX_RESULTS = 6;
/** How long to index before the screen gets a turn. */
const SLICE_MS = 12;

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

/** "J. P. Rizal" is typed "JP Rizal" just as often. */
const placeWordsOf = (text: string) => wordsOf(text.replace(/\b([a-z])\. ?([a-z])\./gi, '$1$2 '));

const everySpelling = (text: string) =>
  placeWordsOf(text).flatMap((word) => spellingsByWord.get(word) ?? word);

/** Keeps only the nearest so far, since sorting thousands of matches would hold up the typing. */
function nearest(places: Place[], near: Point): Place[] {
  let best: { place: Place; km: number }[] = [];
  for (const place of places) {
    const km = distanceKm(place, near);
    if (km >= (best[MAX_RESULTS - 1]?.km ?? Infinity)) continue;
    best = [...best, { place, km }].sort((a, b) => a.km - b.km).slice(0, MAX_RESULTS);
  }
  return best.map(({ place }) => place);
}

export type PlaceIndex = Awaited<ReturnType<typeof buildPlaceIndex>>;

/** Indexes the packed list a little at a time, so that the screen keeps answering. */
export async function buildPlaceIndex(packed: string) {
  const places: Place[] = [];
  const [byName, byAnything] = [createWordIndex(), createWordIndex()];

  let sliceEnd = Date.now() + SLICE_MS;
  for (const line of packed ? packed.split('\n') : []) {
    if (Date.now() > sliceEnd) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceEnd = Date.now() + SLICE_MS;
    }
    const place = unpackPlace(line);
    const name = everySpelling(place.kind === 'barangay' ? `Barangay ${place.name}` : place.name);
    byName.add(places.length, name);
    byAnything.add(places.length, [...name, ...everySpelling(`${place.area} ${place.city}`)]);
    places.push(place);
  }

  /** Nearest first. A place that is named comes before one that merely lies in the area named. */
  return function search(typed: string, near: Point): Place[] {
    // The first letter of the next word says too little to search for.
    const words = placeWordsOf(typed.replace(/\s[a-z]$/i, ''));
    const telling = words.filter((word) => !GENERIC.has(word));
    // A house number is in no list, but it is how people begin an address.
    const lenient = telling.filter((word) => !/^\d/.test(word));
    if (telling.join('').length < 2) return [];

    const tries = [
      () => byName.find(words),
      () => byName.find(telling),
      () => byAnything.find(telling),
      () => byAnything.find(lenient),
      () => byAnything.find(lenient, { forgivesTypos: true }),
    ];
    for (const find of tries) {
      const found = find().flatMap((row) => places[row] ?? []);
      if (found.length > 0) return nearest(found, near);
    }
    return [];
  };
}
