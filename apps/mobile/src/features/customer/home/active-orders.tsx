import type { Order } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useMyOrders } from '../../../data/orders';
import { Card } from '../../../ui/card';
import { ChipRow } from '../../../ui/chip-row';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { contentWidth } from '../../../ui/tokens';
import { OrderProgress } from '../../common/order-display/order-progress';
import { describeStage } from '../../common/order-display/stage-badge';

/** Several lie side by side, so that they never push the restaurants off the screen. */
export function ActiveOrders() {
  const { t } = useTranslation();
  const orders = useMyOrders().data?.filter(({ closedAt }) => closedAt === null) ?? [];

  if (orders.length <= 1) return orders[0] && <ActiveOrder order={orders[0]} />;
  return (
    <ChipRow label={t('history.title')}>
      {orders.map((order) => (
        <ActiveOrder key={order.id} order={order} style={styles.oneOfSeveral} />
      ))}
    </ChipRow>
  );
}

function ActiveOrder({ order, style }: { order: Order; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    id: orderId,
    number,
    restaurantSnapshot: { name },
  } = order;
  const status = describeStage(order, t);

  return (
    <Card
      padding="md"
      gap="sm"
      aria-label={t('home.trackNamed', { number, name, status })}
      onPress={() => navigation.navigate('Tracking', { orderId })}
      style={style}
    >
      <Row>
        <Stack gap="none" fills>
          <Text variant="heading">{status}</Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {name}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
      <OrderProgress order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({ oneOfSeveral: { width: contentWidth.tile } });
