import { foldText } from './word-matcher';

interface Named {
  name: string;
  cuisine: string;
}

/** What a search reads of the restaurant itself. */
export const searchedTextOf = ({ name, cuisine }: Named) => `${name} ${cuisine}`;

/** True of all where no cuisine is asked for. */
export const hasCuisine = (restaurant: Named, cuisine: string | undefined) =>
  !cuisine || foldText(cuisine) === foldText(restaurant.cuisine);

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
