import { setTimeout as sleep } from 'node:timers/promises';
import type { Order } from '@food-delivery/contract';
import { awaitsIdCheck, moneyOutcomesOf, stageOf, type RoutedCommand } from '@food-delivery/domain';
import type { Dice } from '../dice';
import type { Person, Scene } from './scene';

const reason = 'Out of rice';

/** `isNew` is true the first time that this person sees the order at this stage. */
type Decide = (order: Order, dice: Dice, isNew: boolean) => RoutedCommand | false;

/** Acts on what a list shows, which may be stale, or ahead of the server by a whole queue. */
export async function workList(
  scene: Scene,
  { phone, dice }: Person,
  list: 'board' | 'deliveries',
  decide: Decide,
) {
  const seen = new Set<string>();
  while (!scene.isOver) {
    await sleep(80 + dice.upTo(120));
    for (const order of phone.app().orders(list)) {
      const sight = order.id + stageOf(order);
      const command = decide(order, dice, !seen.has(sight));
      seen.add(sight);
      if (!command) continue;
      phone.countTap();
      phone.app().giveCommand(order, command);
    }
  }
}

export const asKitchen =
  (riderIds: string[]): Decide =>
  (order, dice, isNew) => {
    const rarely = (odds: number) => isNew && dice.chance(odds);
    const { claim } = order;
    if (claim) {
      return { type: dice.chance(0.95) ? 'confirmClaim' : 'refuseClaim', claimId: claim.id };
    }
    switch (stageOf(order)) {
      case 'placed':
        // Paid orders are few, and even a short run must owe some refunds.
        return rarely(order.paidOnline > 0 ? 0.25 : 0.05)
          ? { type: 'reject', reason }
          : { type: 'accept', prepMinutes: 15 };
      case 'accepted':
        if (rarely(0.15)) return { type: 'delay', minutes: 5 };
        return { type: rarely(0.25) ? 'prepare' : 'ready' };
      case 'preparing':
        return rarely(0.05) ? { type: 'callOff', reason } : { type: 'ready' };
      case 'ready':
        return rarely(0.1) && { type: 'assign', riderId: dice.pick(riderIds), riderName: '' };
      case 'out':
        return rarely(0.08) && { type: 'callOff', reason };
      case 'delivered':
        if (rarely(0.05)) return { type: 'void', reason, money: dice.pick(moneyOutcomesOf(order)) };
        return (
          rarely(0.05) && {
            type: 'recordReceipt',
            receiptIssued: true,
            receiptNumber: order.number,
          }
        );
      default:
        return settle(order, dice);
    }
  };

function settle(order: Order, dice: Dice): RoutedCommand | false {
  if (order.refundDecision === 'undecided')
    return { type: 'decideRefund', isRefunded: dice.chance(0.5) };
  const isUnsettled = order.hasStrayCash && order.moneyOutcome === null;
  return (
    isUnsettled && {
      type: 'settleStrayCash',
      money: dice.pick(['never-taken', 'returned', 'kept'] as const),
    }
  );
}

export const asRider =
  (riderId: string): Decide =>
  (order, dice, isNew) => {
    const isMine = order.riderId === riderId;
    if (order.status === 'ready')
      return (isMine || (order.riderId === null && dice.chance(0.4))) && { type: 'dispatch' };
    if (order.status !== 'out' || !isMine) return false;
    if (awaitsIdCheck(order)) return { type: 'checkId', isShown: dice.chance(0.7) };
    return isNew && dice.chance(0.03)
      ? { type: 'failDelivery', reason: 'Nobody home' }
      : { type: 'deliver' };
  };
