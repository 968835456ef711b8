import type { BusyInput, Kitchen, PauseInput } from '@food-delivery/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { kitchenQuery } from '../../../data/kitchen';
import { queryClient } from '../../../data/query-client';
import { useWorkplace } from '../../../data/workplace';
import { toastError } from '../../../shell/toast-error';

/** Pausing and busy mode. They are not queued: a pause that arrived an hour late would do harm. */
export function useKitchen(onChanged?: () => void) {
  const { restaurantId } = useWorkplace();
  const query = kitchenQuery(restaurantId);
  const { mutate, isPending } = useMutation({
    mutationFn: (send: () => Promise<Kitchen>) => send(),
    onSuccess(kitchen) {
      queryClient.setQueryData(query.queryKey, kitchen);
      onChanged?.();
    },
    onError: toastError,
  });

  const params = { restaurantId };
  return {
    kitchen: useQuery(query).data,
    isPending,
    pause: (body: PauseInput) => mutate(() => api.pauseRestaurant({ params, body })),
    setBusy: (body: BusyInput) => mutate(() => api.setBusy({ params, body })),
  };
}
