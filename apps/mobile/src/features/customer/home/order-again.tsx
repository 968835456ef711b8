import type { Order } from '@food-delivery/contract';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { isSale } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pictureUri } from '../../../data/connection';
import { useMyOrders } from '../../../data/orders';
import { Card } from '../../../ui/card';
import { ChipRow } from '../../../ui/chip-row';
import { Icon } from '../../../ui/icon';
import { Picture } from '../../../ui/picture';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { contentWidth } from '../../../ui/tokens';
import { summariseLines } from '../../common/order-display/order-wording';
import { useReorder } from '../my-orders/use-reorder';

const MAX_SHOWN = 3;

/** The last meal from each of the last few restaurants. */
export function OrderAgain() {
  const { t } = useTranslation();
  const delivered = useMyOrders().data?.filter(isSale) ?? [];
  const latest = delivered.filter(
    (order) => order === delivered.find(({ restaurantId }) => restaurantId === order.restaurantId),
  );
  if (latest.length === 0) return null;

  return (
    <ChipRow label={t('home.orderAgain')}>
      {latest.slice(0, MAX_SHOWN).map((order) => (
        <PastMeal key={order.id} order={order} />
      ))}
    </ChipRow>
  );
}

function PastMeal({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useReorder(order);
  const { name, logoUrl } = order.restaurantSnapshot;

  return (
    <Card
      padding="sm"
      aria-label={t('home.orderAgainNamed', { name })}
      onPress={() => isPending || mutate()}
      style={styles.card}
    >
      <Row gap="md">
        <Picture uri={pictureUri(logoUrl)} name={name} size="md" isDimmed={isPending} />
        <Stack gap="none" fills>
          <Text variant="caption" tone="accent">
            {t('home.orderAgain')}
          </Text>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {summariseLines(order, t)}
          </Text>
        </Stack>
        <Icon icon={RotateCcw} tone="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: contentWidth.tile } });
