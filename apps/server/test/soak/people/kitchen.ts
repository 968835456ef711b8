import { setTimeout as sleep } from 'node:timers/promises';
import type { Order } from '@food-delivery/contract';
import {
  MONEY_OUTCOMES,
  moneyOutcomesOf,
  REFUND_PAYERS,
  reportAnswersOf,
  type RoutedCommand,
  stageOf,
} from '@food-delivery/domain';
import type { Dice } from '../../dice';
import { type Person, queue, type Scene } from './scene';

const reason = 'Out of rice';

/** Acts on what the board shows, which may be stale, or ahead of the server by a whole queue. */
export async function workBoard(scene: Scene, cook: Person, riderIds: string[]) {
  const { phone, dice } = cook;
  const seen = new Set<string>();
  while (!scene.isOver) {
    await sleep(80 + dice.upTo(120));
    for (const order of phone.app().orders('board')) {
      const sight = order.id + stageOf(order);
      const isNew = !seen.has(sight);
      seen.add(sight);
      const command =
        answer(order, dice) ?? advance(order, dice, riderIds, (odds) => isNew && dice.chance(odds));
      if (!command) continue;
      queue(cook, order, command);
      // As from a second device, which still shows the promise that the first has just put off.
      if (command.type === 'delay') scene.witness.stale.add(queue(cook, order, command));
    }
  }
}

/** The questions that an order can put to the kitchen and the owner. */
function answer(order: Order, dice: Dice): RoutedCommand | undefined {
  const { claim, total, roadReports } = order;
  if (claim) {
    if (dice.chance(0.05)) return { type: 'refuseClaim', claimId: claim.id };
    const amount = dice.chance(0.2) ? 1 + dice.upTo(2 * total) : undefined;
    return { type: 'confirmClaim', claimId: claim.id, amount };
  }
  if (roadReports[0] && (!order.hasStrayCash || dice.chance(0.7))) {
    const word = dice.chance(0.5) ? 'delivered' : dice.pick(reportAnswersOf(order));
    return { type: 'answerReport', reportedAt: roadReports[0].at, answer: word };
  }
  if (order.refundDecision === 'undecided')
    return { type: 'decideRefund', isRefunded: dice.chance(0.5) };
  if (order.hasStrayCash && order.moneyOutcome === null) {
    const money = dice.pick(MONEY_OUTCOMES);
    return { type: 'settleStrayCash', money, returnedBy: dice.pick(REFUND_PAYERS) };
  }
  return undefined;
}

/** `rarely` can be true only the first time that the order is seen at its stage. */
function advance(
  order: Order,
  dice: Dice,
  riderIds: string[],
  rarely: (odds: number) => boolean,
): RoutedCommand | false {
  const assign = () => ({ type: 'assign', riderId: dice.pick(riderIds), riderName: '' }) as const;
  switch (stageOf(order)) {
    case 'placed':
      // Paid orders are few, and even a short run must owe some refunds.
      return rarely(order.paidOnline > 0 ? 0.25 : 0.05)
        ? { type: 'reject', reason }
        : { type: 'accept', prepMinutes: 15 };
    case 'accepted':
      if (rarely(0.25)) return { type: 'delay', minutes: 5 };
      return { type: rarely(0.25) ? 'prepare' : 'ready' };
    case 'preparing':
      return rarely(0.05) ? { type: 'callOff', reason } : { type: 'ready' };
    case 'ready':
      return rarely(0.1) && assign();
    case 'out':
      if (order.riderId === null) return assign();
      return rarely(0.05) && { type: 'callOff', reason };
    case 'delivered':
      if (rarely(0.08)) {
        const money = dice.pick(moneyOutcomesOf(order));
        return { type: 'void', reason, money, returnedBy: dice.pick(REFUND_PAYERS) };
      }
      return (
        rarely(0.05) && { type: 'recordReceipt', receiptIssued: true, receiptNumber: order.number }
      );
    default:
      return false;
  }
}
