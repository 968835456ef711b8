import { OrderSheetHost } from '../features/common/order-actions/order-sheet-host';
import { KitchenAlerts } from '../features/kitchen/board/kitchen-alerts';
import { LocationSharer } from '../features/rider/deliveries/location-sharer';

/** What must go on whichever screen is open, for someone who works at a restaurant. */
export function KitchenDuties() {
  return (
    <>
      <KitchenAlerts />
      <LocationSharer />
      <OrderSheetHost />
    </>
  );
}
