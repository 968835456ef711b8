import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';
import { toastError } from '../../../shell/toast-error';

const favouritesQuery = queryOptions({
  queryKey: ['favourites'],
  queryFn: async () => (await api.listFavourites()).items,
});

export const useFavouriteIds = () => useQuery(favouritesQuery).data ?? [];

/** Shows at once, and is taken back if it fails. */
export function useSetFavourite(restaurantId: string): (isFavourite: boolean) => void {
  const params = { restaurantId };
  return useMutation({
    scope: { id: 'favourites' },
    mutationFn: (isFavourite: boolean) =>
      isFavourite ? api.addFavourite({ params }) : api.removeFavourite({ params }),
    async onMutate(isFavourite) {
      await queryClient.cancelQueries(favouritesQuery);
      queryClient.setQueryData(favouritesQuery.queryKey, (ids = []) => [
        ...ids.filter((id) => id !== restaurantId),
        ...(isFavourite ? [restaurantId] : []),
      ]);
    },
    onError(error, isFavourite) {
      queryClient.setQueryData(favouritesQuery.queryKey, (ids = []) =>
        isFavourite ? ids.filter((id) => id !== restaurantId) : [...ids, restaurantId],
      );
      toastError(error);
    },
  }).mutate;
}
