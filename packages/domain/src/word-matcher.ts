import { distance } from 'fastest-levenshtein';

/** Lower case and without accents, so that "Parañaque" is found by "paranaque". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

export const wordsOf = (text: string) =>
  foldText(text)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

const sortedLetters = (word: string) => word.split('').sort().join('');

/** Nobody is sure which letters of "spaghetti" or "cappuccino" are doubled. */
const undoubled = (word: string) => word.replace(/([a-z])\1/g, '$1');

/** One slip in a word of four letters or more, and two in a long one. Swapped letters are one slip. */
export function isNearlyWord(asTyped: string, asWritten: string): boolean {
  const allowed = Math.min(2, Math.floor(asTyped.length / 4));
  if (allowed === 0) return false;
  const [typed, word] = [undoubled(asTyped), undoubled(asWritten)];
  if (word.length < typed.length - allowed) return false;
  // The word may be only partly typed so far.
  const start = word.slice(0, typed.length);
  const slips = distance(typed, start);
  if (slips <= allowed || (slips === 2 && sortedLetters(typed) === sortedLetters(start)))
    return true;
  return word.length > typed.length && distance(typed, word.slice(0, typed.length + 1)) <= allowed;
}

/** Text that is ready to be searched many times. */
export interface Phrase {
  words: string[];
  /** The words as one text, in which an exact match is found at a stroke. */
  text: string;
  /** Likewise each word joined to the next, with a space before it. */
  pairs: string;
}

export function phraseOf(...texts: string[]): Phrase {
  const lists = texts.map(wordsOf);
  const words = [...new Set(lists.flat())];
  const pairs = lists.flatMap((list) =>
    list.slice(1).map((next, at) => ` ${list[at] ?? ''}${next}`),
  );
  return { words, text: words.join(' '), pairs: [...new Set(pairs)].join('') };
}

export type WordTest = (phrase: Phrase) => boolean;

/**
 * One test for each typed word. It may be part of a word, as "silog" is of "tapsilog", or two words
 * run together, as "halohalo" is.
 */
function wordTests(q: string, forgivesTypos: boolean): WordTest[] {
  return [...new Set(wordsOf(q))].map((typed) => {
    // Menus repeat their words, so each verdict is remembered.
    const verdicts = new Map<string, boolean>();
    function isClose(word: string) {
      if (!verdicts.has(word)) verdicts.set(word, isNearlyWord(typed, word));
      return verdicts.get(word);
    }
    return ({ words, text, pairs }) =>
      text.includes(typed) || pairs.includes(` ${typed}`) || (forgivesTypos && words.some(isClose));
  });
}

/** Typos are forgiven only when nothing is spelt as typed, or "lugaw" would find "lugar" too. */
export function searchWords<Found>(q: string, search: (tests: WordTest[]) => Found[]): Found[] {
  if (wordsOf(q).length === 0) return [];
  const exact = search(wordTests(q, false));
  return exact.length > 0 ? exact : search(wordTests(q, true));
}

/** Those with every typed word in their text. With nothing typed, all of them. */
export function findByWords<Item>(
  items: Item[],
  q: string,
  textOf: (item: Item) => string,
): Item[] {
  if (q.trim() === '') return items;
  const phrased = items.map((item) => ({ item, phrase: phraseOf(textOf(item)) }));
  return searchWords(q, (tests) =>
    phrased.flatMap(({ item, phrase }) => (tests.every((test) => test(phrase)) ? [item] : [])),
  );
}
