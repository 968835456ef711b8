/** Lower case and without accents, so that "Parañaque" is found by "paranaque". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Every word of `q` must occur in the name or the cuisine. */
export function matchesSearch(
  restaurant: { name: string; cuisine: string },
  { q = '', cuisine }: { q?: string; cuisine?: string },
): boolean {
  if (cuisine && foldText(cuisine) !== foldText(restaurant.cuisine)) return false;
  const searchable = foldText(`${restaurant.name} ${restaurant.cuisine}`);
  return foldText(q)
    .split(/\s+/)
    .every((word) => searchable.includes(word));
}
