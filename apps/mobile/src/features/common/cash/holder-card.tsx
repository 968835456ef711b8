import type { CashHolder } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../i18n/format-time';
import { describeStatus } from '../../../i18n/language';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { ListRow } from '../../../ui/list-row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

export function HolderCard({
  holder: { name, amount, orderCount, orders },
  canOpenOrders,
  onReceive,
}: {
  holder: CashHolder;
  /** An order's record is the kitchen's. */
  canOpenOrders: boolean;
  onReceive?: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const isOwed = amount < 0;

  return (
    <Card padding="none" gap="none" aria-label={name}>
      <Stack padding="lg">
        <Stack gap="none" accessible>
          <Text variant="label" tone="muted">
            {isOwed ? t('cash.owedTo', { name }) : t('cash.holds', { name, count: orderCount })}
          </Text>
          <Text variant="display" isTabular>
            {money(Math.abs(amount))}
          </Text>
          {isOwed && (
            <Text variant="small" tone="muted">
              {t('cash.owedWhy')}
            </Text>
          )}
        </Stack>
        {onReceive && (
          <Button
            size="large"
            label={t(isOwed ? 'cash.payBack' : 'cash.receive')}
            aria-label={t(isOwed ? 'cash.payBackTo' : 'cash.receiveFrom', { name })}
            onPress={onReceive}
          />
        )}
      </Stack>
      {orders.map((order) => (
        <Fragment key={order.id}>
          <Divider />
          <ListRow
            title={t('board.order', { number: order.number })}
            subtitle={[
              formatDateTime(order.collectedAt),
              order.isStray && describeStatus('cancelled'),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={<Text isTabular>{money(order.amount)}</Text>}
            onPress={
              canOpenOrders
                ? () => navigation.navigate('OrderDetail', { orderId: order.id })
                : undefined
            }
          />
        </Fragment>
      ))}
      {orderCount > orders.length && (
        <ListRow title={t('cash.earlier', { count: orderCount - orders.length })} />
      )}
    </Card>
  );
}
