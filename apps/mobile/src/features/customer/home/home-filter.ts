import type { RestaurantSort } from '@food-delivery/domain';

export interface HomeFilter {
  q: string;
  sort: RestaurantSort;
  cuisine?: string;
  isFavourite?: boolean;
}

export interface FilterProps {
  filter: HomeFilter;
  onChange: (filter: HomeFilter) => void;
}

export const NO_FILTER: HomeFilter = { q: '', sort: 'distance' };
