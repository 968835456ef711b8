import { type Centavos, sumOf } from './money';
import type { OrderState } from './order';

type Bill = Pick<OrderState, 'total' | 'paidOnline'>;

/** What is to be collected with the food. */
export const cashDue = ({ total, paidOnline }: Bill): Centavos => total - paidOnline;

/** The change to bring, if the customer has said what they will pay with. */
export function changeDue(order: Bill & { changeFor: Centavos | null }): Centavos | null {
  return order.changeFor === null ? null : Math.max(0, order.changeFor - cashDue(order));
}

/**
 * Shares a hand-over's shortfall among its orders, so that the cash of any range of dates adds up.
 * What was received covers the first orders first.
 */
export function shortfallsOf(collected: readonly Centavos[], received: Centavos): Centavos[] {
  let missing = Math.max(0, sumOf(collected) - received);
  const lastFirst = [...collected].reverse().map((amount) => {
    const share = Math.min(amount, missing);
    missing -= share;
    return share;
  });
  return lastFirst.reverse();
}
