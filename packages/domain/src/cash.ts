import type { Move, Place } from './ledger';
import { type Centavos, sumOf } from './money';

/** Part of one person's cash, or of their shortfall, by the order that it came from. */
export interface Share {
  orderId: string;
  amount: Centavos;
}

export type OrderMove = Move & { orderId: string };

/** Takes an amount from the first shares first. Those that it does not reach are left out. */
export function takeFrom<Part extends Share>(shares: readonly Part[], amount: Centavos): Part[] {
  let left = amount;
  return shares
    .map((share) => {
      const taken = Math.max(0, Math.min(share.amount, left));
      left -= taken;
      return { ...share, amount: taken };
    })
    .filter((share) => share.amount > 0);
}

export const totalOfShares = (shares: readonly Share[]): Centavos =>
  sumOf(shares.map(({ amount }) => amount));

export function moving(shares: readonly Share[], kind: Move['kind'], from: Place, to: Place) {
  return shares.map(({ orderId, amount }): OrderMove => ({ orderId, amount, kind, from, to }));
}

/**
 * Empties a pocket order by order, so that the cash of any range of dates adds up. What was received
 * covers the oldest orders first. A share below zero is owed to the holder, and is set against the rest.
 */
export function movesOfHandover(held: readonly Share[], received: Centavos): OrderMove[] {
  const owedBack = held
    .filter(({ amount }) => amount < 0)
    .map((share) => ({ ...share, amount: -share.amount }));
  const newestFirst = [...held].reverse();
  return [
    ...moving(owedBack, 'hand-over', 'till', 'pocket'),
    ...moving(takeFrom(held, received + totalOfShares(owedBack)), 'hand-over', 'pocket', 'till'),
    ...moving(
      takeFrom(newestFirst, totalOfShares(held) - received),
      'shortfall',
      'pocket',
      'short',
    ),
  ];
}
