import { isCooking } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownOrder } from '../../../data/pending-orders';
import { useMoney } from '../../../shell/use-money';
import { Card } from '../../../ui/card';
import { Fact } from '../../../ui/fact';
import { Pressable } from '../../../ui/pressable';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { NextActions, useNextActions } from '../../common/order-actions/next-actions';
import { IdClaim } from '../../common/order-display/id-claim';
import { OrderBadges } from '../../common/order-display/order-badges';
import { PaymentState } from '../../common/order-display/payment-state';
import { hueOf } from '../../common/order-display/stage-badge';
import { ClaimFacts } from './claim-facts';
import { LateFrame, OrderClock } from './order-clock';
import { RoadReports } from './road-reports';
import { TicketLines } from './ticket-lines';

/** A list reuses it for other orders. The keys keep a press that began on one from ending on another. */
export const OrderCard = memo(function OrderCard({ order }: { order: ShownOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const actions = useNextActions(order);
  const { id: orderId, number, status, customerName, riderName, closedAt, readyBy, claim } = order;

  return (
    <Card status={hueOf(order)} padding="md" aria-label={t('board.order', { number })}>
      <Pressable
        key={`open ${orderId}`}
        aria-label={t('board.openOrder', { number })}
        onPress={() => navigation.navigate('OrderDetail', { orderId })}
      >
        <Stack gap="xs">
          <Row justify="space-between" wraps>
            <Text variant={closedAt ? 'title' : 'hero'} isTabular>
              {t('board.number', { number })}
            </Text>
            <OrderClock order={order} />
          </Row>
          {!claim && <OrderBadges order={order} />}
        </Stack>
      </Pressable>
      <RoadReports order={order} />
      {claim && <ClaimFacts order={order} claim={claim} />}
      {!closedAt && (
        <>
          <TicketLines order={order} />
          <IdClaim order={order} />
        </>
      )}
      <Stack gap="xs">
        <Row justify="space-between" wraps>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {customerName}
          </Text>
          {!claim && (
            <Text variant="strong" isTabular>
              {money(order.total)}
            </Text>
          )}
        </Row>
        {!claim && <PaymentState order={order} />}
        {riderName && !closedAt ? <Fact icon={Bike} label={riderName} /> : null}
      </Stack>
      {!closedAt && <NextActions key={orderId} order={order} actions={actions} hasMore />}
      {readyBy && isCooking(status) && <LateFrame readyBy={readyBy} />}
    </Card>
  );
});
