import { foldText } from '@food-delivery/domain';
import { distance } from 'fastest-levenshtein';

export const wordsOf = (text: string) =>
  foldText(text)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

const sortedLetters = (word: string) => word.split('').sort().join('');

/** One slip in a word of four letters or more, and two in a long one. Swapped letters are one slip. */
function isNearly(typed: string, word: string): boolean {
  const allowed = Math.min(2, Math.floor(typed.length / 4));
  if (allowed === 0 || word.length < typed.length - allowed) return false;
  // The word may be only partly typed so far.
  const start = word.slice(0, typed.length);
  const slips = distance(typed, start);
  if (slips <= allowed || (slips === 2 && sortedLetters(typed) === sortedLetters(start)))
    return true;
  return word.length > typed.length && distance(typed, word.slice(0, typed.length + 1)) <= allowed;
}

/** Words, also as one text, in which an exact match is found at a stroke. */
export interface Phrase {
  words: string[];
  text: string;
}

export const phraseOf = (words: string[]): Phrase => ({ words, text: words.join(' ') });

export type WordTest = (phrase: Phrase) => boolean;

/** One test for each typed word. Menus repeat their words, so each verdict is remembered. */
export function wordTests(q: string, { forgivesTypos }: { forgivesTypos: boolean }): WordTest[] {
  return [...new Set(wordsOf(q))].map((typed) => {
    const verdicts = new Map<string, boolean>();
    function isClose(word: string) {
      if (!verdicts.has(word)) verdicts.set(word, isNearly(typed, word));
      return verdicts.get(word);
    }
    return ({ text, words }) => text.includes(typed) || (forgivesTypos && words.some(isClose));
  });
}
