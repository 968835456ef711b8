import {
  type CommandClient,
  isProblem,
  isRefusal,
  type Order,
  type Problem,
  sendCommand,
  Unreachable,
} from '@food-delivery/contract';
import type { RoutedCommand } from '@food-delivery/domain';

export interface QueuedCommand {
  /** The idempotency key: however often it is sent, the command takes effect once. */
  key: string;
  orderId: string;
  orderNumber: string;
  command: RoutedCommand;
  queuedAt: string;
  /** While it can be undone: the span, on the device's clock, in which it is not sent. */
  hold?: { from: number; to: number };
}

/** A clock that is set back ends the hold too. */
export const isHeld = ({ hold }: QueuedCommand) =>
  hold !== undefined && hold.from <= Date.now() && Date.now() < hold.to;

interface Queue {
  list: () => QueuedCommand[];
  onDone: (queued: QueuedCommand, order: Order) => void;
  onRefused: (queued: QueuedCommand, refusal: Problem) => void;
}

/**
 * Sends the queue's commands one at a time, oldest first, until it is empty or the server cannot be
 * reached or is too busy. A command that the server fails on holds up its own order and no other.
 */
export async function replayCommands(client: CommandClient, queue: Queue): Promise<void> {
  const failedOrders = new Set<string>();
  const next = () =>
    queue.list().find((queued) => !isHeld(queued) && !failedOrders.has(queued.orderId));

  for (let queued = next(); queued; queued = next()) {
    try {
      queue.onDone(queued, await sendCommand(client, queued));
    } catch (error) {
      if (error instanceof Unreachable || isProblem(error, 'overloaded')) return;
      if (isRefusal(error)) queue.onRefused(queued, error);
      else failedOrders.add(queued.orderId);
    }
  }
}
