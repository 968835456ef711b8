import type { Order } from '@food-delivery/contract';
import {
  canCommand,
  changesOf,
  isOutdated,
  minutesAfter,
  USUAL_WAIT_SECONDS,
} from '@food-delivery/domain';
import { useCallback } from 'react';
import { usePendingCommands } from './command-queue';
import { useUser } from './session-state';
import { actorOf } from './sight';

export type ShownOrder = Order & { isPending?: true };

/**
 * Shows an order as it will be once its queued commands arrive. Nothing is ever rolled back: a
 * command that the server refuses leaves the queue, and the server's order shows again.
 */
export function useWithPending(): (order: Order) => ShownOrder {
  const user = useUser();
  const pending = usePendingCommands();
  return useCallback(
    (order) =>
      pending
        .filter(({ orderId }) => orderId === order.id)
        .reduce<ShownOrder>((shown, { command, queuedAt }) => {
          const actor = actorOf(shown, user);
          if (!canCommand(shown, command.type, actor) || isOutdated(shown, command)) return shown;
          // Only for the moment before the server gives the real deadline.
          const deadline = minutesAfter(queuedAt, USUAL_WAIT_SECONDS / 60).toISOString();
          const changes = changesOf(shown, command, { actor, at: queuedAt, deadline });
          return { ...shown, ...changes, isPending: true };
        }, order),
    [pending, user],
  );
}
