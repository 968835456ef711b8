import type { Order } from '@food-delivery/contract';
import { awaitsPayment } from '@food-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../../data/orders';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import type { ScreenProps } from '../../../shell/routes';
import { useGoBack } from '../../../shell/use-go-back';
import { Columns } from '../../../ui/columns';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { NotificationPrompt } from '../../common/notifications/notification-prompt';
import { PickupPlace } from '../../common/order-display/pickup-place';
import { ReorderButton } from '../my-orders/reorder-button';
import { PaymentActions } from '../payment/payment-actions';
import { type CorrectedClaim, ReferenceSheet } from '../payment/reference-sheet';
import { YourMoney } from '../payment/your-money';
import { CancelButton } from './cancel-button';
import { CustomerRecord } from './customer-record';
import { DeliveryMap } from './delivery-map';
import { OrderTimeline } from './order-timeline';
import { RatingCard } from './rating-card';
import { RestaurantContact } from './restaurant-contact';
import { StatusCard } from './status-card';
import { useRiderLocation } from './use-rider-location';

export function TrackingScreen({ route }: ScreenProps<'Tracking'>) {
  const { t } = useTranslation();
  const goBack = useGoBack('Ordering');
  const query = useOrder(route.params.orderId);
  const order = query.data;

  return (
    <Screen
      width="wide"
      header={
        <Header
          title={order ? t('tracking.number', { number: order.number }) : t('tracking.title')}
          subtitle={order?.restaurantSnapshot.name}
          onBack={goBack}
        />
      }
      banner={<OfflineBanner />}
    >
      <QueryView query={query}>{(loaded) => <Tracking order={loaded} />}</QueryView>
    </Screen>
  );
}

function Tracking({ order }: { order: Order }) {
  const rider = useRiderLocation(order);
  const [corrected, setCorrected] = useState<CorrectedClaim>();
  const isUnpaid = awaitsPayment(order);
  const isUnderWay = order.closedAt === null && !isUnpaid;
  const destination = isUnderWay && order.addressSnapshot;

  return (
    <Columns
      main={
        <>
          <StatusCard order={order} rider={rider}>
            {isUnpaid && <PaymentActions order={order} onCorrect={setCorrected} />}
            {order.status === 'placed' && <CancelButton order={order} />}
            {order.closedAt && <ReorderButton order={order} />}
          </StatusCard>
          <RatingCard order={order} />
          {destination && <DeliveryMap order={order} rider={rider} destination={destination} />}
          <YourMoney order={order} onCorrect={setCorrected} />
          {corrected && (
            <ReferenceSheet
              order={order}
              claim={corrected}
              onClose={() => setCorrected(undefined)}
            />
          )}
          {isUnderWay && order.fulfilment === 'pickup' ? (
            <PickupPlace place={order.restaurantSnapshot} />
          ) : (
            <RestaurantContact restaurant={order.restaurantSnapshot} />
          )}
          {isUnderWay && <NotificationPrompt />}
        </>
      }
      side={
        <>
          <OrderTimeline order={order} />
          <CustomerRecord order={order} />
        </>
      }
    />
  );
}
