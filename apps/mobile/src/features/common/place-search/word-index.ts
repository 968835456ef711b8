import SearchableMap from 'minisearch/SearchableMap';

const MAX_TYPOS = 2;
const LETTERS_A_TYPO = 4;

/**
 * Finds numbered rows by their words. MiniSearch's own search scores every match, which takes too
 * long for a common prefix, and places are ranked by distance anyway.
 */
export function createWordIndex() {
  const rowsByWord = new SearchableMap<number[]>();

  function rowsWith(word: string, forgivesTypos: boolean): Set<number> {
    const lists =
      word.length > 1 ? [...rowsByWord.atPrefix(word).values()] : [rowsByWord.get(word) ?? []];
    if (forgivesTypos && word.length >= LETTERS_A_TYPO) {
      const typos = Math.min(MAX_TYPOS, Math.round(word.length / LETTERS_A_TYPO));
      for (const [rows] of rowsByWord.fuzzyGet(word, typos).values()) lists.push(rows);
    }
    const found = new Set<number>();
    for (const rows of lists) for (const row of rows) found.add(row);
    return found;
  }

  return {
    add(row: number, words: string[]) {
      for (const word of words) rowsByWord.fetch(word, () => []).push(row);
    },

    /** The rows that have, for each of these words, one that begins with it. */
    find(words: string[], { forgivesTypos = false } = {}): number[] {
      const [first, ...others] = words;
      let found = first === undefined ? [] : [...rowsWith(first, forgivesTypos)];
      for (const word of others) {
        if (found.length === 0) break;
        const rows = rowsWith(word, forgivesTypos);
        found = found.filter((row) => rows.has(row));
      }
      return found;
    },
  };
}
