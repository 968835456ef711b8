import type { Address } from '@food-delivery/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';
import { useIsSignedIn } from '../../../data/session-state';
import { createUserStore } from '../../../data/user-store';
import { seeAddress } from '../../common/cart/cart';

const addressesQuery = queryOptions({
  queryKey: ['addresses'],
  queryFn: async () => (await api.listAddresses()).items,
});

const choice = createUserStore<{ addressId?: string }>('address', {});

export const useAddresses = () => useQuery({ ...addressesQuery, enabled: useIsSignedIn() });

export function chooseAddress(addressId: string): void {
  choice.update(() => ({ addressId }));
  seeAddress(queryClient.getQueryData(addressesQuery.queryKey)?.find(({ id }) => id === addressId));
}

/** Where the customer is ordering to: the address they chose, or else their newest. */
export function useDeliveryAddress(): Address | undefined {
  const { data: addresses } = useAddresses();
  const chosenId = choice.use((state) => state.addressId);
  return addresses?.find(({ id }) => id === chosenId) ?? addresses?.[0];
}

/** Shows a saved change at once, and then asks the server again. */
export function updateAddresses(change: (addresses: Address[]) => Address[]): void {
  queryClient.setQueryData(addressesQuery.queryKey, (addresses) => change(addresses ?? []));
  void queryClient.invalidateQueries(addressesQuery);
}
