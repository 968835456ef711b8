import type { MemberChanges, StaffMember } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';
import { staffQuery } from '../../../data/staff';
import { toastError } from '../../../shell/toast-error';

export function useMemberSwitches({ restaurantId, id: staffId }: StaffMember) {
  return useMutation({
    mutationFn: (body: MemberChanges) =>
      api.updateStaff({ params: { restaurantId, staffId }, body }),
    onError: toastError,
    // The switch would otherwise spring back until the list has been fetched again.
    onSuccess: (saved) =>
      queryClient.setQueryData(staffQuery(restaurantId).queryKey, (members) =>
        members?.map((member) =>
          member.id === staffId
            ? {
                ...member,
                isKitchen: saved.isKitchen,
                isRider: saved.isRider,
                isKitchenUnconfirmed: saved.isKitchenUnconfirmed,
              }
            : member,
        ),
      ),
  });
}
