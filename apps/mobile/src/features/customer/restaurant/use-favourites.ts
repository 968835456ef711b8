import { subjects } from '@food-delivery/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';
import { useUser } from '../../../data/session-state';
import { toastError } from '../../../shell/toast-error';

const queryKey = ['favourites'];

export function useFavouriteIds(): string[] {
  const { data } = useQuery({
    queryKey,
    queryFn: async () => (await api.listFavourites()).items,
    meta: { dependsOn: [subjects.favourites(useUser().id)] },
  });
  return data ?? [];
}

/** Shows at once, and is taken back if it fails. */
export function useSetFavourite(restaurantId: string): (isFavourite: boolean) => void {
  const params = { restaurantId };
  return useMutation({
    mutationKey: queryKey,
    scope: { id: 'favourites' },
    mutationFn: (isFavourite: boolean) =>
      isFavourite ? api.addFavourite({ params }) : api.removeFavourite({ params }),
    async onMutate(isFavourite) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<string[]>(queryKey, (ids = []) => [
        ...ids.filter((id) => id !== restaurantId),
        ...(isFavourite ? [restaurantId] : []),
      ]);
    },
    onError(error, isFavourite) {
      queryClient.setQueryData<string[]>(queryKey, (ids = []) =>
        isFavourite ? ids.filter((id) => id !== restaurantId) : [...ids, restaurantId],
      );
      toastError(error);
    },
  }).mutate;
}
