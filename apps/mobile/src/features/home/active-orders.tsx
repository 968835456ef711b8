import { stageOf } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { useMyOrders } from '../../data/orders';
import { Banner } from '../../ui/banner';

export function ActiveOrders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: orders = [] } = useMyOrders();

  return orders
    .filter(({ closedAt }) => closedAt === null)
    .map((order) => (
      <Banner
        key={order.id}
        icon={Bike}
        title={
          stageOf(order) === 'unpaid' ? t('tracking.unpaid') : t(`common.status.${order.status}`)
        }
        message={order.restaurantSnapshot.name}
        action={{
          label: t('home.track'),
          onPress: () => navigation.navigate('Tracking', { orderId: order.id }),
        }}
      />
    ));
}
