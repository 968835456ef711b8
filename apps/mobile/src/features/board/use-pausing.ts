import { useMutation } from '@tanstack/react-query';
import { api } from '../../data/api';
import { storeRestaurant } from '../../data/menu';
import { toastError } from '../../shell/toast-error';

export function usePausing(restaurantId: string) {
  return useMutation({
    mutationFn: (isPaused: boolean) =>
      api.pauseRestaurant({ params: { restaurantId }, body: { isPaused } }),
    onSuccess: (restaurant) => storeRestaurant(restaurant),
    onError: toastError,
  });
}
