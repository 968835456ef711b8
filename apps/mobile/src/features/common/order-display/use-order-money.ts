import { type Order, subjects } from '@food-delivery/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { useUser } from '../../../data/session-state';

/**
 * For the order's customer and its restaurant's owner. A movement raises the order's version; a
 * refund account, or a repeat on another order, does not.
 */
export function useOrderMoney(order: Order, { enabled = true } = {}) {
  const { id: orderId, restaurantId, version, view, claim } = order;
  const { id: userId } = useUser();
  return useQuery({
    queryKey: ['order-money', restaurantId, orderId, version],
    queryFn: () => api.getOrderMoney({ params: { orderId } }),
    enabled,
    // A transfer that is being carried here is for what was sent then, not for what is asked now.
    select: (money) => ({
      ...money,
      claims: money.claims.map((each) =>
        each.id === claim?.id ? { ...each, amount: claim.amount } : each,
      ),
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: {
      dependsOn: [
        subjects.ownMoney(userId),
        ...(view === 'owner' ? [subjects.money(restaurantId)] : []),
      ],
      isTransient: true,
    },
  });
}
