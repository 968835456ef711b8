import { billChanges, type OrderCommand, type StoredOrder } from '@food-delivery/domain';
import type { Step } from './order-store';

/** One tap can be two steps in an order's history. */
function namesOf(before: StoredOrder, after: StoredOrder, { type }: OrderCommand) {
  const own = { type, status: after.status };
  if (type === 'ready' && before.status === 'accepted')
    return [{ type: 'prepare', status: 'preparing' } as const, own];
  if (type === 'confirmClaim' && after.status === 'accepted')
    return [{ type, status: before.status }, { ...own, type: 'accept' } as const];
  return [own];
}

/** A late Delivered is accepted from someone who once held the order, and only once from each. */
function riderConcerned(before: StoredOrder, after: StoredOrder, command: OrderCommand) {
  if ('report' in command) return command.report.riderId;
  return before.riderId === after.riderId ? null : before.riderId;
}

export function stepsOf(before: StoredOrder, after: StoredOrder, command: OrderCommand): Step[] {
  const changes = billChanges(before, after);
  return namesOf(before, after, command).map((step, index) => ({
    ...step,
    version: before.version + index + 1,
    riderId: riderConcerned(before, after, command),
    billChanges: changes.length > 0 ? JSON.stringify(changes) : null,
  }));
}
