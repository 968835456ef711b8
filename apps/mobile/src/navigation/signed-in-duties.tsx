import { useWorkplaceIfAny } from '../data/workplace';
import { useCheckoutRecovery } from '../features/checkout/use-checkout-recovery';
import { useOrderNotifications } from '../features/notifications/use-order-notifications';
import { PasswordSheetHost } from '../features/profile/public/password-sheet';
import { AlarmBanner } from '../shell/part-stand-ins';
import { kitchen } from './lazy-parts';
import { navigateWhenReady } from './navigation-ref';

const KitchenDuties = kitchen.component('KitchenDuties', AlarmBanner);

/** What must go on whichever screen is open, for as long as someone is signed in. */
export function SignedInDuties() {
  useOrderNotifications();
  useCheckoutRecovery((orderId) => navigateWhenReady('Tracking', { orderId }));
  const isMember = useWorkplaceIfAny() !== undefined;

  return (
    <>
      <PasswordSheetHost />
      {isMember && <KitchenDuties />}
    </>
  );
}
