import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { useMyOrders } from '../../data/orders';
import { Banner } from '../../ui/banner';
import { describeStage } from '../order-record/stage-badge';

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
        title={describeStage(order, t)}
        message={order.restaurantSnapshot.name}
        action={{
          label: t('home.track'),
          onPress: () => navigation.navigate('Tracking', { orderId: order.id }),
        }}
      />
    ));
}
