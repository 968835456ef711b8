import { canCommand, isRestaurantsView } from '@food-delivery/domain';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { kitchenQuery } from '../../../data/kitchen';
import { menuQuery } from '../../../data/menu';
import { useCachedOrder } from '../../../data/orders';
import { useWithPending } from '../../../data/pending-orders';
import { useUser } from '../../../data/session-state';
import { actorOf } from '../../../data/sight';
import { ridersQuery } from '../../../data/staff';
import { Sheet } from '../../../ui/sheet';
import { AcceptSheet } from './accept-sheet';
import { AmountSheet } from './amount-sheet';
import { IdCheckSheet } from './id-check-sheet';
import { closeOrderSheet, type Question, useOrderSheet } from './order-sheet';
import { OtherActions } from './other-actions';
import { OvertakenSheet } from './overtaken-sheet';
import { ReasonSheet } from './reason-sheet';
import { RiderSheet } from './rider-sheet';
import { VoidSheet } from './void-sheet';

/** Loads the riders and the usual prep time ahead, so that both questions can be asked offline. */
export function useKitchenSheetsAhead(restaurantId: string): void {
  useQuery({ ...menuQuery(restaurantId), notifyOnChangeProps: [] });
  // Its `changesAt` ends the day on whichever screen is open.
  useQuery({ ...kitchenQuery(restaurantId), notifyOnChangeProps: [] });
  useQuery({ ...ridersQuery(restaurantId), notifyOnChangeProps: [] });
}

export function OrderSheetHost() {
  const open = useOrderSheet((state) => state.open);
  return open ? <OrderSheet {...open} /> : null;
}

/** Shows the order as it is now, which another device may have changed or taken out of sight. */
function OrderSheet({ kind, orderId, number }: Question) {
  const { t } = useTranslation();
  const user = useUser();
  const cached = useCachedOrder(orderId);
  const withPending = useWithPending();
  if (!cached) return <OvertakenSheet number={number} />;

  const order = withPending(cached);
  const isRiders = kind === 'checkId' || kind === 'failDelivery';
  const isOpenToThem = isRiders || isRestaurantsView(order.view);
  if (!isOpenToThem || (kind !== 'more' && !canCommand(order, kind, actorOf(order, user))))
    return <OvertakenSheet number={number} order={order} />;

  switch (kind) {
    case 'accept':
      return <AcceptSheet order={order} />;
    case 'confirmClaim':
      return order.claim && <AmountSheet order={order} claim={order.claim} />;
    case 'assign':
    case 'dispatch':
      return <RiderSheet order={order} isLeaving={kind === 'dispatch'} />;
    case 'checkId':
      return <IdCheckSheet order={order} />;
    case 'void':
      return <VoidSheet order={order} />;
    case 'more':
      return (
        <Sheet title={t('board.order', { number })} isOpen onClose={closeOrderSheet}>
          <OtherActions order={order} />
        </Sheet>
      );
    default:
      return <ReasonSheet order={order} type={kind} />;
  }
}
