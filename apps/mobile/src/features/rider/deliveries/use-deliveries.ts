import { useUser } from '../../../data/session-state';
import { useBoard } from '../../common/order-actions/use-board';

/** The rider's own orders, the most pressing first, and then the ready ones that nobody has taken. */
export function useDeliveries() {
  const { id } = useUser();
  const { data: board, ...query } = useBoard();
  const mine = board
    ? [...board.out, ...board.ready, ...board.preparing].filter(({ riderId }) => riderId === id)
    : [];
  const data = board && [
    ...mine,
    ...board.ready.filter(
      ({ riderId, fulfilment }) => riderId === null && fulfilment === 'delivery',
    ),
  ];
  return { ...query, data, ownCount: mine.length };
}
