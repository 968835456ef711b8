import { useQuery } from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { menuQuery } from '../../../data/menu';
import { useSession } from '../../../data/session-state';
import { LoadingScreen } from '../../../shell/loading-screen';
import { useGoBack } from '../../../shell/use-go-back';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { cart } from '../../common/cart/cart';
import { CompleteProfileScreen } from '../../common/identity/complete-profile-screen';
import { useAddresses } from '../addresses/use-addresses';
import { CheckoutForm } from './checkout-form';
import { GuestCheckout } from './guest-checkout';
import { RefusalNotice } from './refusal-notice';
import { SendingOrder } from './sending-order';

/** It exists for guests too, so it is still here, with their cart, once they have signed in. */
export function CheckoutScreen() {
  const user = useSession((state) => state.user);
  if (user?.name === '') return <CompleteProfileScreen isRoleKnown />;
  return <Checkout key={user?.id} isGuest={!user} />;
}

function Checkout({ isGuest }: { isGuest: boolean }) {
  const { t } = useTranslation();
  const goBack = useGoBack('Ordering');
  const restaurantId = cart.use(({ restaurant, lines }) =>
    lines.length > 0 ? restaurant?.id : undefined,
  );
  const query = useQuery({ ...menuQuery(restaurantId ?? ''), enabled: restaurantId !== undefined });
  const addresses = useAddresses();
  const inDoubt = cart.use((state) => state.inDoubt);
  const title = t('checkout.title');

  if (inDoubt) return <SendingOrder request={inDoubt.request} onBack={goBack} />;
  if (!restaurantId) {
    return (
      <Screen header={<Header title={title} onBack={goBack} />}>
        <RefusalNotice />
        <EmptyState
          icon={ShoppingBag}
          title={t('checkout.emptyTitle')}
          action={{ label: t('checkout.emptyAction'), onPress: goBack }}
        />
      </Screen>
    );
  }
  if (!query.data) return <LoadingScreen title={title} onBack={goBack} query={query} />;
  // Until they have come, the form would tell someone who has an address to add one.
  if (!isGuest && !addresses.data)
    return <LoadingScreen title={title} onBack={goBack} query={addresses} />;
  const Form = isGuest ? GuestCheckout : CheckoutForm;
  return (
    <Form
      menu={query.data}
      header={<Header title={title} subtitle={query.data.restaurant.name} onBack={goBack} />}
    />
  );
}
