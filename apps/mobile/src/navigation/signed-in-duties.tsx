import { useWorkplaceIfAny } from '../data/workplace';
import { KitchenAlerts } from '../features/board/kitchen-alerts';
import { useCheckoutRecovery } from '../features/checkout/use-checkout-recovery';
import { useOrderNotifications } from '../features/notifications/use-order-notifications';
import { OrderSheetHost } from '../features/order-actions/order-sheet-host';
import { PasswordSheetHost } from '../features/profile/password-sheet';
import { LocationSharer } from '../features/rider/location-sharer';
import { navigateWhenReady } from './navigation-ref';

/** What must go on whichever screen is open, for as long as someone is signed in. */
export function SignedInDuties() {
  useOrderNotifications();
  useCheckoutRecovery((orderId) => navigateWhenReady('Tracking', { orderId }));
  const isMember = useWorkplaceIfAny() !== undefined;

  return (
    <>
      <PasswordSheetHost />
      {isMember && (
        <>
          <KitchenAlerts />
          <LocationSharer />
          <OrderSheetHost />
        </>
      )}
    </>
  );
}
