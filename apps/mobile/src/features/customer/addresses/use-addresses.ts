import { type Address, subjects } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';
import { useSession } from '../../../data/session-state';
import { createUserStore } from '../../../data/user-store';
import { seeAddress } from '../../common/cart/cart';

const queryKey = ['addresses'];

const choice = createUserStore<{ addressId?: string }>('address', {});

export function useAddresses() {
  const userId = useSession((state) => state.user?.id);
  return useQuery({
    queryKey,
    queryFn: async () => (await api.listAddresses()).items,
    enabled: userId !== undefined,
    meta: { dependsOn: userId ? [subjects.addresses(userId)] : [] },
  });
}

export function chooseAddress(addressId: string): void {
  choice.update(() => ({ addressId }));
  seeAddress(queryClient.getQueryData<Address[]>(queryKey)?.find(({ id }) => id === addressId));
}

/** Where the customer is ordering to: the address they chose, or else their newest. */
export function useDeliveryAddress(): Address | undefined {
  const { data: addresses } = useAddresses();
  const chosenId = choice.use((state) => state.addressId);
  return addresses?.find(({ id }) => id === chosenId) ?? addresses?.[0];
}

/** Shows a saved change at once, ahead of the list's next reply. */
export function updateAddresses(change: (addresses: Address[]) => Address[]): void {
  queryClient.setQueryData<Address[]>(queryKey, (addresses) => change(addresses ?? []));
}
