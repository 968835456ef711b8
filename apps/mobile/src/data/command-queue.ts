import type { Order, ProblemCode } from '@food-delivery/contract';
import type { RoutedCommand } from '@food-delivery/domain';
import { i18n } from '../i18n';
import { exclusively } from '../platform/exclusive';
import { randomId } from '../platform/random-id';
import { showToast } from '../platform/toast';
import { api } from './api';
import { reloadCash } from './cash';
import { useConnection } from './connection';
import { catchUpOn } from './fetch-order';
import { storeOrder } from './order-cache';
import { type QueuedCommand, replayCommands } from './replay-commands';
import { serverNow } from './server-time';
import { createUserStore } from './user-store';

/** A command that the server refused. It stays on show until someone dismisses it. */
export interface DroppedCommand extends QueuedCommand {
  code: ProblemCode;
}

interface Queue {
  pending: QueuedCommand[];
  dropped: DroppedCommand[];
}

function eachOnce<Command extends QueuedCommand>(...commands: Command[]) {
  return [...new Map(commands.map((command) => [command.key, command])).values()];
}

const EMPTY: Queue = { pending: [], dropped: [] };

const queue = createUserStore('commands', EMPTY, {
  merge: (own, setAside) => ({
    pending: eachOnce(...own.pending, ...setAside.pending),
    dropped: eachOnce(...own.dropped, ...setAside.dropped),
  }),
});

export const usePendingCommands = () => queue.use((state) => state.pending);
export const useDroppedCommands = () => queue.use((state) => state.dropped);

/** Online or not, a command is stored first and sent second, so the offline path runs every day. */
export function giveCommand({ id, number }: Order, command: RoutedCommand): void {
  const queuedAt = serverNow().toISOString();
  const queued = { key: randomId(), orderId: id, orderNumber: number, command, queuedAt };
  queue.update(({ pending }) => ({ pending: [...pending, queued] }));
  sendQueuedCommands();
}

export function dismissDropped(key: string): void {
  queue.update(({ dropped }) => ({ dropped: dropped.filter((command) => command.key !== key) }));
}

function remove({ key }: QueuedCommand) {
  queue.update(({ pending }) => ({ pending: pending.filter((command) => command.key !== key) }));
}

/** Later steps of the same order usually fall with the first, and one notice covers them all. */
function drop(queued: QueuedCommand, code: ProblemCode) {
  const isSameOrder = ({ orderId }: QueuedCommand) => orderId === queued.orderId;
  const isFollowUp = queue.read().dropped.some(isSameOrder);
  if (!isFollowUp) queue.update(({ dropped }) => ({ dropped: [...dropped, { ...queued, code }] }));
  remove(queued);
  catchUpOn(queued.orderId);
  // The server notes the cash of a Delivered that it refuses.
  if (queued.command.type === 'deliver') void reloadCash();
  showToast({
    kind: 'error',
    title: i18n.t('errors.commandDropped', { number: queued.orderNumber }),
  });
}

export const hasQueuedCommand = (orderId: string) =>
  queue.read().pending.some((queued) => queued.orderId === orderId);

let nextReplay: Promise<void> | undefined;

/** One replay runs at a time, in all tabs together. Callers who wait for it share the next. */
export function replayQueue(): Promise<void> {
  return (nextReplay ??= exclusively('command-queue', () => {
    nextReplay = undefined;
    return replayCommands(api, {
      list: () => queue.read().pending,
      onDone(queued, order) {
        storeOrder(order);
        remove(queued);
      },
      onRefused: (queued, { code }) => drop(queued, code),
    });
  }));
}

export function sendQueuedCommands(): void {
  if (useConnection.getState().isOnline && queue.read().pending.length > 0) void replayQueue();
}
