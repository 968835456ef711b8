import { hasRoadReports } from '@food-delivery/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../data/connection';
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
import { askAbout } from '../../common/order-actions/order-sheet';
import { IdClaim } from '../../common/order-display/id-claim';
import { OrderBadges } from '../../common/order-display/order-badges';
import { summariseLines } from '../../common/order-display/order-wording';
import { TestPaymentBadge } from '../../common/order-display/payment-state';
import { CashAtDoor } from './cash-at-door';
import { RiderAction } from './rider-action';

interface Props {
  order: ShownOrder;
}

export const DeliveryCard = memo(function DeliveryCard({
  order,
  ruler,
}: Props & { ruler?: ReactNode }) {
  const { t } = useTranslation();
  const { number, status } = order;
  const isTaken = order.riderId !== null;

  return (
    <Card status={status} gap="sm" aria-label={t('board.order', { number })}>
      <Stack gap="sm">
        {ruler}
        <Row justify="space-between" wraps>
          <Row align="baseline">
            <Text variant="display" isTabular>
              {t('board.number', { number })}
            </Text>
            <Text tone="muted">{t('home.distance', { km: order.distanceKm.toFixed(1) })}</Text>
          </Row>
          <OrderBadges order={order} />
        </Row>
        {hasRoadReports(order) && <ReportedDelivered order={order} />}
        <Pickup order={order} />
        {isTaken && order.addressSnapshot ? <Door order={order} /> : <Area order={order} />}
        <CashAtDoor order={order} />
        <TestPaymentBadge order={order} />
        {isTaken && <IdClaim order={order} />}
        {isTaken && order.addressSnapshot && <Notes order={order} />}
        {isTaken && <Contacts order={order} />}
        <RiderAction order={order} />
      </Stack>
      {status === 'out' && order.idDiscount?.check === 'missing' && (
        <Button
          variant="quiet"
          label={t('idDiscount.checkAgain')}
          onPress={() => askAbout(order, 'checkId')}
        />
      )}
      {status === 'out' && (
        <Button
          variant="quiet"
          label={t('rider.couldNotDeliver')}
          aria-label={t('board.actionOn', { action: t('rider.couldNotDeliver'), number })}
          onPress={() => askAbout(order, 'failDelivery')}
        />
      )}
      {/* On the road the bag is packed, and the cash and the button come first. */}
      {status === 'out' && <Dishes order={order} />}
    </Card>
  );
});

/** The customer may have the food already, and may have paid for it. */
function ReportedDelivered({ order }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="danger" title={t('rider.reportedByOther')} message={t('rider.askFirst')} />
      <CallKitchen order={order} />
    </>
  );
}

function CallKitchen({ order: { restaurantSnapshot } }: Props) {
  const { t } = useTranslation();
  const { name, phone } = restaurantSnapshot;
  return phone ? <CallButton name={name} phone={phone} label={t('rider.callKitchen')} /> : null;
}

/** On every offer. After that, only someone with several restaurants needs to be told which. */
function Pickup({ order: { riderId, status, restaurantSnapshot } }: Props) {
  const { t } = useTranslation();
  const hasOnePlace = useUser().memberships.length === 1;
  if (riderId !== null && hasOnePlace) return null;
  const { name, addressLine } = restaurantSnapshot;
  const label = status === 'out' ? name : t('rider.pickUpAt', { name, address: addressLine });
  return <Fact icon={Store} tone="default" label={label} />;
}

/** All that an offer tells of where it goes, and all that a rider has who took it with no signal. */
function Area({ order: { area, addressSnapshot, riderId } }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The kitchen's view has the address itself, and no area.
  const place = addressSnapshot?.line ?? area;

  return (
    <>
      {place ? <Text variant="heading">{t('rider.toArea', { area: place })}</Text> : null}
      {riderId === null && !addressSnapshot && (
        <Text variant="small" tone="muted">
          {t('rider.addressOnceTaken')}
        </Text>
      )}
      {riderId !== null && (
        <Banner
          tone={isOnline ? 'neutral' : 'warning'}
          icon={MapPinOff}
          message={t(isOnline ? 'rider.addressComing' : 'rider.noAddressYet')}
        />
      )}
    </>
  );
}

function Door({ order: { addressSnapshot: address, customerName } }: Props) {
  return (
    <Stack gap="xs">
      <Text variant="heading">{address?.line}</Text>
      <Text tone="muted" numberOfLines={1}>
        {customerName}
      </Text>
    </Stack>
  );
}

/** They can be long, so they come after the cash. */
function Notes({ order }: Props) {
  const { t } = useTranslation();
  const { addressSnapshot: address, note } = order;
  return (
    <>
      {address?.notes ? <Note text={address.notes} /> : null}
      {note ? <Note title={t('orderRecord.wholeOrder')} text={note} /> : null}
      {order.status !== 'out' && <Dishes order={order} />}
    </>
  );
}

function Dishes({ order }: Props) {
  const { t } = useTranslation();
  if (order.lines.length === 0) return null;
  return <Fact icon={ShoppingBag} tone="default" label={summariseLines(order, t)} />;
}

/** The customer, or else the kitchen, which has their address. */
function Contacts({ order }: Props) {
  const { addressSnapshot: address, customerName, customerPhone } = order;
  if (!address) return hasRoadReports(order) ? null : <CallKitchen order={order} />;
  return (
    <EvenRow>
      <CallButton name={customerName} phone={customerPhone} />
      <NavigateButton to={address} />
    </EvenRow>
  );
}
