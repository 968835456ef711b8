import { useWorkplaceIfAny } from '../data/workplace';
import { type Alert, AlertBar } from '../features/common/notifications/alert-bar';
import {
  OrderSheetHost,
  useKitchenSheetsAhead,
} from '../features/common/order-actions/order-sheet-host';
import { useRefusedDeliveries } from '../features/common/order-actions/use-refused-deliveries';
import { useKitchenAlerts } from '../features/kitchen/board/use-kitchen-alerts';
import { LocationSharer } from '../features/rider/deliveries/location-sharer';
import { useDeliveryAlerts } from '../features/rider/deliveries/use-delivery-alerts';

/** What must go on whichever screen is open, for a member of a restaurant. */
export function WorkDuties() {
  const restaurantId = useWorkplaceIfAny()?.restaurantId;
  const alerts = [...useRefusedDeliveries(), ...useDeliveryAlerts()];

  return (
    <>
      {restaurantId ? (
        <KitchenDuties key={restaurantId} restaurantId={restaurantId} otherAlerts={alerts} />
      ) : (
        <AlertBar alerts={alerts} />
      )}
      <LocationSharer />
      <OrderSheetHost />
    </>
  );
}

function KitchenDuties({
  restaurantId,
  otherAlerts,
}: {
  restaurantId: string;
  otherAlerts: Alert[];
}) {
  useKitchenSheetsAhead(restaurantId);
  return <AlertBar alerts={[...useKitchenAlerts(), ...otherAlerts]} />;
}
