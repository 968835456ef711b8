import { everyPage, subjects } from '@food-delivery/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { useWorkplace } from '../../../data/workplace';
import { toastError } from '../../../shell/toast-error';

export function useBlocks(customerId?: string) {
  const { restaurantId, isOwner } = useWorkplace();
  const params = { restaurantId };
  const query = useQuery({
    queryKey: ['blocks', restaurantId, customerId],
    queryFn: () => everyPage((cursor) => api.listBlocks({ params, query: { customerId, cursor } })),
    enabled: isOwner,
    meta: { dependsOn: [subjects.blocks(restaurantId)], isTransient: true },
  });
  const { mutate } = useMutation({
    mutationFn: (send: () => Promise<unknown>) => send(),
    onError: toastError,
  });

  return {
    query,
    block: (orderId: string) => mutate(() => api.blockCustomer({ params, body: { orderId } })),
    unblock: (id: string) =>
      mutate(() => api.unblockCustomer({ params: { ...params, customerId: id } })),
  };
}
