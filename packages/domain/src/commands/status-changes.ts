import { isActive, type OrderState, type OrderStatus } from '../order';
import type { StateChanges } from './define-command';

export function changesOfStatus(
  { timeline }: OrderState,
  status: OrderStatus,
  at: string,
): StateChanges {
  // Ready may follow Accepted directly, and the food was prepared all the same.
  const skipped = status === 'ready' && { preparing: at };
  return {
    status,
    timeline: { ...skipped, ...timeline, [status]: at },
    expiresAt: null,
    closedAt: isActive(status) ? null : at,
  };
}
