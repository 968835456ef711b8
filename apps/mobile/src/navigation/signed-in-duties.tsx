import { useState } from 'react';
import { useHasRefusedDelivery } from '../data/command-queue';
import { useIsMember } from '../data/workplace';
import { PasswordSheetHost } from '../features/account/profile/password-sheet';
import { useOrderNotifications } from '../features/common/notifications/use-order-notifications';
import { useCheckoutRecovery } from '../features/customer/checkout/use-checkout-recovery';
import { navigateWhenReady } from '../shell/navigation-ref';
import { AlarmBanner } from '../shell/part-stand-ins';
import { kitchen } from './lazy-parts';

const WorkDuties = kitchen.component('WorkDuties', AlarmBanner);

/** What must go on whichever screen is open, for as long as someone is signed in. */
export function SignedInDuties() {
  useOrderNotifications();
  useCheckoutRecovery({
    onPlaced: (orderId) => navigateWhenReady('Tracking', { orderId }),
    onRefused: () => navigateWhenReady('Checkout', undefined),
  });
  const isMember = useIsMember();
  // A rider who was removed on the road must still learn what became of their Delivered.
  const hasRefusedDelivery = useHasRefusedDelivery();
  // Someone who is taken off the team must still be told of the orders that went with that.
  const [wasMember, setWasMember] = useState(isMember);
  if (isMember && !wasMember) setWasMember(true);

  return (
    <>
      <PasswordSheetHost />
      {(wasMember || hasRefusedDelivery) && <WorkDuties />}
    </>
  );
}
