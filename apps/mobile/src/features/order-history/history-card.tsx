import type { Order } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { pictureUri } from '../../data/connection';
import { formatDateTime } from '../../i18n/format-time';
import { useMoney } from '../../shell/use-money';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TestPaymentBadge } from '../order-record/payment-state';
import { StageBadge } from '../order-record/stage-badge';
import { ReorderButton } from './reorder-button';

export const HistoryCard = memo(function HistoryCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const {
    id: orderId,
    number,
    status,
    lines,
    restaurantSnapshot: { name, logoUrl },
  } = order;
  const track = () => navigation.navigate('Tracking', { orderId });

  return (
    <Card>
      <Pressable
        aria-label={t('history.open', { number, name, status: t(`common.status.${status}`) })}
        onPress={track}
      >
        <Row gap="md" align="flex-start">
          <Picture uri={pictureUri(logoUrl)} name={name} size="md" />
          <Stack gap="none" fills>
            <Text variant="large">{name}</Text>
            <Text variant="small" numberOfLines={1}>
              {lines
                .map((line) => t('history.line', { count: line.qty, name: line.name }))
                .join(', ')}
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
          {order.refundStatus === 'due' && (
            <Badge tone="warning" label={t('orderRecord.payment.refundDue')} />
          )}
          <TestPaymentBadge order={order} />
        </Row>
        {order.closedAt ? (
          <ReorderButton key={orderId} order={order} />
        ) : (
          <Button label={t('home.track')} onPress={track} />
        )}
      </Row>
    </Card>
  );
});
