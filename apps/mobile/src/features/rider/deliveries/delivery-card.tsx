import { awaitsIdCheck } from '@food-delivery/domain';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownOrder } from '../../../data/pending-orders';
import { useUser } from '../../../data/session-state';
import { CallButton } from '../../../shell/call-button';
import { NavigateButton } from '../../../shell/navigate-button';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EvenRow } from '../../../ui/even-row';
import { Fact } from '../../../ui/fact';
import { Note } from '../../../ui/note';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { act, askAbout } from '../../common/order-actions/order-sheet';
import { IdClaim } from '../../common/order-display/id-claim';
import { OrderBadges } from '../../common/order-display/order-badges';
import { summariseLines } from '../../common/order-display/order-wording';
import { TestPaymentBadge } from '../../common/order-display/payment-state';
import { CashAtDoor } from './cash-at-door';

export const DeliveryCard = memo(function DeliveryCard({ order }: { order: ShownOrder }) {
  const { t } = useTranslation();

  const { number, status, customerName, customerPhone, addressSnapshot: address } = order;
  if (!address) return null;

  return (
    <Card status={status} gap="sm" aria-label={t('board.order', { number })}>
      <Row justify="space-between" wraps>
        <Row align="baseline">
          <Text variant="display" isTabular>
            {t('board.number', { number })}
          </Text>
          <Text tone="muted">{t('home.distance', { km: order.distanceKm.toFixed(1) })}</Text>
        </Row>
        <OrderBadges order={order} />
      </Row>
      <Stack gap="xs">
        <Text variant="heading">{address.line}</Text>
        <Text tone="muted" numberOfLines={1}>
          {customerName}
        </Text>
      </Stack>
      {address.notes ? <Note text={address.notes} /> : null}
      {status !== 'out' && (
        <Fact icon={ShoppingBag} tone="default" label={summariseLines(order, t)} />
      )}
      <IdClaim order={order} />
      <CashAtDoor order={order} />
      <TestPaymentBadge order={order} />
      <EvenRow>
        <CallButton name={customerName} phone={customerPhone} />
        <NavigateButton to={address} />
      </EvenRow>
      <RiderAction order={order} />
      {status === 'out' && order.idDiscount?.check === 'missing' && (
        <Button
          variant="quiet"
          label={t('idDiscount.checkAgain')}
          onPress={() => askAbout(order, 'checkId')}
        />
      )}
      {status === 'out' && order.riderId !== null && (
        <Button
          variant="quiet"
          label={t('rider.couldNotDeliver')}
          aria-label={t('board.actionOn', { action: t('rider.couldNotDeliver'), number })}
          onPress={() => askAbout(order, 'failDelivery')}
        />
      )}
    </Card>
  );
});

function RiderAction({ order }: { order: ShownOrder }) {
  const { t } = useTranslation();
  const { id: riderId, name: riderName } = useUser();
  const button = (label: string, onPress: () => void) => (
    <Button
      size="large"
      label={label}
      aria-label={t('board.actionOn', { action: label, number: order.number })}
      onPress={onPress}
    />
  );

  if (order.riderId === null)
    return button(t('rider.take'), () => act(order, { type: 'assign', riderId, riderName }));
  if (order.status === 'ready')
    return button(t('rider.start'), () => act(order, { type: 'dispatch' }));
  if (order.status === 'out' && awaitsIdCheck(order))
    return button(t('board.action.checkId'), () => askAbout(order, 'checkId'));
  if (order.status === 'out')
    return button(t('rider.delivered'), () => act(order, { type: 'deliver' }));
  return <Banner tone="neutral" message={t('rider.inKitchen')} />;
}
