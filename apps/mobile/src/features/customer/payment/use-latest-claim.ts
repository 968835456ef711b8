import type { Order } from '@food-delivery/contract';
import { isClaimUnconfirmed } from '@food-delivery/domain';
import { useOrderMoney } from '../../common/order-display/use-order-money';
import type { CorrectedClaim } from './reference-sheet';

/** The transfer that is being checked, or else the last that nobody has confirmed. */
export function useLatestClaim(order: Order): CorrectedClaim | undefined {
  const { data } = useOrderMoney(order, { enabled: order.claimedAt !== null });
  if (order.claim) return { ...order.claim, status: 'waiting' };
  return data?.claims.filter(({ status }) => isClaimUnconfirmed(status)).pop();
}
