import type { MemberChanges, StaffMember } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { reloadStaff } from '../../../data/staff';
import { toastError } from '../../../shell/toast-error';

export function useMemberSwitches({ restaurantId, id: staffId }: StaffMember) {
  return useMutation({
    mutationFn: (body: MemberChanges) =>
      api.updateStaff({ params: { restaurantId, staffId }, body }),
    onError: toastError,
    onSettled: reloadStaff,
  });
}
