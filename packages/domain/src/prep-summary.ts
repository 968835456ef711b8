import { isCooking, type OrderStatus } from './order';
import type { OrderLine } from './order-line';

export interface PrepTotal {
  itemId: string;
  name: string;
  /** In accepted orders that are not ready yet. */
  toCook: number;
  /** In orders that nobody has answered yet. */
  incoming: number;
  /** `toCook`, split by options and note. */
  ways: { description: string; qty: number }[];
}

/** What is to be cooked across orders, the most first. */
export function prepSummary(
  orders: readonly { status: OrderStatus; lines: OrderLine[] }[],
): PrepTotal[] {
  const totals = new Map<string, PrepTotal>();
  for (const { status, lines } of orders) {
    if (status !== 'placed' && !isCooking(status)) continue;
    for (const line of lines) {
      const { itemId, name, qty } = line;
      const total = totals.get(itemId) ?? { itemId, name, toCook: 0, incoming: 0, ways: [] };
      totals.set(itemId, total);
      if (status === 'placed') total.incoming += qty;
      else addToCook(total, line);
    }
  }
  return [...totals.values()].sort((a, b) => b.toCook - a.toCook || b.incoming - a.incoming);
}

function addToCook(total: PrepTotal, { options, note, qty }: OrderLine) {
  const description = [...options.map(({ name }) => name), note].filter(Boolean).join(', ');
  const way = total.ways.find((known) => known.description === description);
  total.toCook += qty;
  if (way) way.qty += qty;
  else total.ways.push({ description, qty });
}
