import type { Order, Problem, ProblemCode } from '@food-delivery/contract';
import { type RoutedCommand, sightOf } from '@food-delivery/domain';
import { i18n } from '../i18n';
import { exclusively } from '../platform/exclusive';
import { randomId } from '../platform/random-id';
import { playOnce } from '../platform/sound';
import { showToast } from '../platform/toast';
import { api } from './api';
import { reloadCash } from './cash';
import { useConnection } from './connection';
import { catchUpOn } from './fetch-order';
import { storeOrder } from './order-cache';
import { isHeld, type QueuedCommand, replayCommands } from './replay-commands';
import { serverNow } from './server-time';
import { createUserStore } from './user-store';

/** A command that the server refused. It stays on show until someone dismisses it. */
export interface DroppedCommand extends QueuedCommand {
  code: ProblemCode;
  /** A Delivered that is on record all the same, with its cash, for the kitchen to confirm. */
  isReported?: boolean;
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

const isDeliver = ({ command }: QueuedCommand) => command.type === 'deliver';

export const usePendingCommands = () => queue.use((state) => state.pending);
export const useDroppedCommands = () => queue.use((state) => state.dropped);
export const useHasRefusedDelivery = () => queue.use(({ dropped }) => dropped.some(isDeliver));

/**
 * Online or not, a command is stored first and sent second, so the offline path runs every day. It
 * carries what this order shows, unless it says what was seen earlier. Returns the command's key.
 */
export function giveCommand(order: Order, given: RoutedCommand, { holdMs = 0 } = {}): string {
  const queuedAt = serverNow().toISOString();
  const queued: QueuedCommand = {
    key: randomId(),
    orderId: order.id,
    orderNumber: order.number,
    command: { ...given, seen: { at: queuedAt, ...(given.seen ?? sightOf(order, given.type)) } },
    queuedAt,
    ...(holdMs > 0 && { hold: { from: Date.now(), to: Date.now() + holdMs } }),
  };
  // The step before this one must go first, and so can no longer be undone.
  endHolds(({ orderId }) => orderId === order.id);
  queue.update(({ pending }) => ({ pending: [...pending, queued] }));
  sendQueuedCommands();
  return queued.key;
}

function endHolds(isEnded: (queued: QueuedCommand) => boolean) {
  if (!queue.read().pending.some((queued) => queued.hold && isEnded(queued))) return;
  queue.update(({ pending }) => ({
    pending: pending.map((queued) => (isEnded(queued) ? { ...queued, hold: undefined } : queued)),
  }));
}

export function releaseCommand(key: string): void {
  endHolds((queued) => queued.key === key);
  sendQueuedCommands();
}

/** False once its hold has ended, since it may then have reached the server. */
export function withdrawCommand(key: string): boolean {
  const held = queue.read().pending.find((queued) => queued.key === key && isHeld(queued));
  if (held) remove(held);
  return held !== undefined;
}

export function dismissDropped(key: string): void {
  queue.update(({ dropped }) => ({ dropped: dropped.filter((command) => command.key !== key) }));
}

function remove({ key }: QueuedCommand) {
  queue.update(({ pending }) => ({ pending: pending.filter((command) => command.key !== key) }));
}

/**
 * Later steps of the same order usually fall with the first, and one notice covers them all. A
 * Delivered is sent whatever fell before it, and what became of it is the news that matters.
 */
function drop(queued: QueuedCommand, { code, document: { isReported } }: Problem) {
  const isSameOrder = ({ orderId }: QueuedCommand) => orderId === queued.orderId;
  const isEarlierStep = (other: QueuedCommand) => isSameOrder(other) && !isDeliver(other);
  if (isDeliver(queued) || !queue.read().dropped.some(isEarlierStep)) {
    queue.update(({ dropped }) => ({
      dropped: [
        ...dropped.filter((other) => !isEarlierStep(other)),
        { ...queued, code, isReported },
      ],
    }));
    // It comes when the signal does, which may be with the phone in a pocket.
    playOnce('cancelled');
  }
  remove(queued);
  // Marking out rested on that choice of rider, and would send another one off with the food.
  if (queued.command.type === 'assign')
    queue
      .read()
      .pending.filter((later) => isSameOrder(later) && later.command.type === 'dispatch')
      .forEach(remove);
  catchUpOn(queued.orderId);
  if (isReported) void reloadCash();
  if ([queued, ...queue.read().pending.filter(isSameOrder)].some(isDeliver)) return;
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
      onRefused: drop,
    });
  }));
}

export function sendQueuedCommands(): void {
  if (useConnection.getState().isOnline && queue.read().pending.length > 0) void replayQueue();
}
