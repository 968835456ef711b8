import type { ClaimInput } from '@food-delivery/contract';
import { api } from '../../../data/api';
import { storeOrder } from '../../../data/order-cache';
import { useCreateOnce } from '../../../forms/use-create-once';

/** Reports a transfer, or corrects one, once however often its reply is lost. */
export function useSendClaim(orderId: string) {
  const createOnce = useCreateOnce<ClaimInput>();
  return async (claim: ClaimInput) => {
    const order = await createOnce(claim, {
      create: (body, idempotencyKey) =>
        api.claimPayment({ params: { orderId }, idempotencyKey, body }),
    });
    storeOrder(order);
    return order;
  };
}
