import { useQuery } from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { menuQuery } from '../../data/menu';
import { useGoBack } from '../../navigation/use-go-back';
import { LoadingScreen } from '../../shell/loading-screen';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { cart } from '../cart/cart';
import { CheckoutForm } from './checkout-form';

export function CheckoutScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Ordering');
  const restaurantId = cart.use(({ restaurant, lines }) =>
    lines.length > 0 ? restaurant?.id : undefined,
  );
  const query = useQuery({ ...menuQuery(restaurantId ?? ''), enabled: restaurantId !== undefined });
  const title = t('checkout.title');

  if (!restaurantId) {
    return (
      <Screen header={<Header title={title} onBack={goBack} />}>
        <EmptyState
          icon={ShoppingBag}
          title={t('checkout.emptyTitle')}
          action={{ label: t('checkout.emptyAction'), onPress: goBack }}
        />
      </Screen>
    );
  }
  if (!query.data) return <LoadingScreen title={title} onBack={goBack} query={query} />;
  return (
    <CheckoutForm
      menu={query.data}
      header={<Header title={title} subtitle={query.data.restaurant.name} onBack={goBack} />}
    />
  );
}
