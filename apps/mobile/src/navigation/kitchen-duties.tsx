import { KitchenAlerts } from '../features/board/kitchen-alerts';
import { OrderSheetHost } from '../features/order-actions/order-sheet-host';
import { LocationSharer } from '../features/rider/location-sharer';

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
