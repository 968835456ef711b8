import type { Order } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pictureUri } from '../../../data/connection';
import { formatDateTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Picture } from '../../../ui/picture';
import { Pressable } from '../../../ui/pressable';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Stars } from '../../../ui/stars';
import { Text } from '../../../ui/text';
import { summariseLines } from '../../common/order-display/order-wording';
import { BalanceBadges, TestPaymentBadge } from '../../common/order-display/payment-state';
import { describeStage, StageBadge } from '../../common/order-display/stage-badge';
import { ReorderButton } from './reorder-button';

export const HistoryCard = memo(function HistoryCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const {
    id: orderId,
    number,
    restaurantSnapshot: { name, logoUrl },
  } = order;
  const track = () => navigation.navigate('Tracking', { orderId });

  return (
    <Card style={styles.card}>
      <Pressable
        aria-label={t('history.open', { number, name, status: describeStage(order, t) })}
        onPress={track}
      >
        <Row gap="md" align="flex-start">
          <Picture uri={pictureUri(logoUrl)} name={name} size="md" />
          <Stack gap="none" fills>
            <Text variant="large" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" numberOfLines={1}>
              {summariseLines(order, t)}
            </Text>
            <Text variant="small" tone="muted" isTabular>
              {`${formatDateTime(order.placedAt)} · ${money(order.total)}`}
            </Text>
          </Stack>
        </Row>
      </Pressable>

      <Row justify="space-between" wraps>
        <Row wraps fills>
          <StageBadge order={order} />
          {order.rating && <Stars value={order.rating.stars} />}
          <BalanceBadges order={order} />
          <TestPaymentBadge order={order} />
        </Row>
        {order.closedAt ? (
          <ReorderButton key={orderId} order={order} />
        ) : (
          <Button label={t('history.track')} onPress={track} />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
