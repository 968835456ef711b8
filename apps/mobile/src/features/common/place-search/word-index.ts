import { isNearlyWord } from '@food-delivery/domain';

/**
 * Finds numbered rows by their words. A town has far fewer words than places, so a search reads the
 * words. It matches only their beginnings: with so many names, "ana" is inside hundreds.
 */
export function createWordIndex() {
  const rowsByWord = new Map<string, number[]>();

  function rowsWith(typed: string, forgivesTypos: boolean): Set<number> {
    if (typed.length === 1) return new Set(rowsByWord.get(typed));
    const found = new Set<number>();
    rowsByWord.forEach((rows, word) => {
      if (word.startsWith(typed) || (forgivesTypos && isNearlyWord(typed, word)))
        for (const row of rows) found.add(row);
    });
    return found;
  }

  return {
    add(row: number, words: string[]) {
      for (const word of words) if (!rowsByWord.get(word)?.push(row)) rowsByWord.set(word, [row]);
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
