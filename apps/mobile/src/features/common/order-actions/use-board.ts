import { isOnBoard, type OrderStatus } from '@food-delivery/domain';
import { useMemo } from 'react';
import { useBoardOrders } from '../../../data/orders';
import { type ShownOrder, useWithPending } from '../../../data/pending-orders';
import { useWorkplace } from '../../../data/workplace';

export const COLUMNS = ['new', 'preparing', 'ready', 'out', 'done'] as const;
type Column = (typeof COLUMNS)[number];

const COLUMN_OF: Record<OrderStatus, Column> = {
  placed: 'new',
  accepted: 'preparing',
  preparing: 'preparing',
  ready: 'ready',
  out: 'out',
  delivered: 'done',
  rejected: 'done',
  cancelled: 'done',
};

/** `payments` are the transfers to confirm, which are not orders to answer yet. */
export type Board = Record<Column | 'payments', ShownOrder[]>;

const ascending = (a: string | null, b: string | null) =>
  Number((a ?? '') > (b ?? '')) - Number((a ?? '') < (b ?? ''));

/** Work is taken oldest first. Finished orders show the latest first, after any with a report to answer. */
function sortIntoColumns(orders: ShownOrder[]): Board {
  const board: Board = { payments: [], new: [], preparing: [], ready: [], out: [], done: [] };
  const sinceOf = ({ submittedAt, expiresAt }: ShownOrder) => submittedAt ?? expiresAt;
  for (const order of orders.filter(isOnBoard).sort((a, b) => ascending(sinceOf(a), sinceOf(b)))) {
    board[order.claim ? 'payments' : COLUMN_OF[order.status]].push(order);
  }
  board.done.sort(
    (a, b) => b.roadReports.length - a.roadReports.length || ascending(b.closedAt, a.closedAt),
  );
  return board;
}

/** The server's orders with this device's queued commands applied. */
export function useBoard() {
  const { data: orders, error, isPaused, refetch } = useBoardOrders(useWorkplace().restaurantId);
  const withPending = useWithPending();
  const data = useMemo(
    () => orders && sortIntoColumns(orders.map(withPending)),
    [orders, withPending],
  );
  return { data, error, isPaused, refetch };
}
