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
  if (q === '') return true;
  const searchable = foldText(`${restaurant.name} ${restaurant.cuisine}`);
  return foldText(q)
    .split(/\s+/)
    .every((word) => searchable.includes(word));
}

export const RESTAURANT_SORTS = ['distance', 'eta', 'fee', 'rating'] as const;
export type RestaurantSort = (typeof RESTAURANT_SORTS)[number];

interface Sortable {
  id: string;
  isOpen: boolean;
  distanceKm: number;
  etaMinutes: number;
  deliveryFee: number;
  rating: number | null;
}

const RANKS: Record<RestaurantSort, (restaurant: Sortable) => number> = {
  distance: ({ distanceKm }) => distanceKm,
  eta: ({ etaMinutes }) => etaMinutes,
  fee: ({ deliveryFee }) => deliveryFee,
  rating: ({ rating }) => -(rating ?? 0),
};

/** Open ones come first whatever the sort, and the nearer wins a tie. */
export function compareRestaurants(sort: RestaurantSort) {
  const rank = RANKS[sort];
  return (a: Sortable, b: Sortable) =>
    Number(b.isOpen) - Number(a.isOpen) ||
    rank(a) - rank(b) ||
    a.distanceKm - b.distanceKm ||
    (a.id < b.id ? -1 : 1);
}
