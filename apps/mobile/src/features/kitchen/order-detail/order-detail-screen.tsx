import { canCommand, isRestaurantsView } from '@food-delivery/domain';
import Bike from 'lucide-react-native/icons/bike';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../../data/orders';
import { type ShownOrder, useWithPending } from '../../../data/pending-orders';
import { actorOf } from '../../../data/sight';
import { useUser } from '../../../data/session-state';
import { formatDateTime } from '../../../i18n/format-time';
import { LoadingScreen } from '../../../shell/loading-screen';
import type { ScreenProps } from '../../../shell/routes';
import { useGoBack } from '../../../shell/use-go-back';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { Divider } from '../../../ui/divider';
import { Header } from '../../../ui/header';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Note } from '../../../ui/note';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { NextActions, useNextActions } from '../../common/order-actions/next-actions';
import { askAbout } from '../../common/order-actions/order-sheet';
import { OtherActions } from '../../common/order-actions/other-actions';
import { QueueNotices } from '../../common/order-actions/queue-notices';
import { IdClaim } from '../../common/order-display/id-claim';
import { OrderBadges } from '../../common/order-display/order-badges';
import { OrderLines } from '../../common/order-display/order-lines';
import { OrderTotals } from '../../common/order-display/order-totals';
import { PaymentState } from '../../common/order-display/payment-state';
import { hueOf } from '../../common/order-display/stage-badge';
import { GivenRating } from '../../common/restaurant/rating-views';
import { ClaimFacts } from '../board/claim-facts';
import { OrderClock } from '../board/order-clock';
import { RoadReports } from '../board/road-reports';
import { CustomerContact } from './customer-contact';
import { EventLog } from './event-log';
import { OwnerMoney, OwnerQuestions } from './owner-money';
import { ReceiptFields } from './receipt-fields';

export function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const withPending = useWithPending();
  const view = query.data?.view;

  // Someone who cooks at one restaurant may follow a link to an order of another.
  useEffect(() => {
    if (view === 'customer') navigation.replace('Tracking', { orderId });
    else if (view && !isRestaurantsView(view))
      navigation.popTo('Kitchen', { screen: 'Deliveries' });
  }, [view, orderId, navigation]);

  if (!query.data || !isRestaurantsView(query.data.view))
    return <LoadingScreen title={t('orderRecord.title')} onBack={goBack} query={query} />;
  return <OrderDetail order={withPending(query.data)} onBack={goBack} />;
}

function OrderDetail({ order, onBack }: { order: ShownOrder; onBack: () => void }) {
  const { t } = useTranslation();
  const actor = actorOf(order, useUser());
  const actions = useNextActions(order);
  const canAssign = canCommand(order, 'assign', actor);
  const isOwner = actor.roles.includes('owner');
  const subtitle = `${t('orderRecord.title')} · ${formatDateTime(order.placedAt)}`;

  const record = (
    <>
      <Card status={hueOf(order)} gap="lg">
        <Row justify="space-between" wraps>
          <OrderBadges order={order} />
          <OrderClock order={order} />
        </Row>
        <RoadReports order={order} />
        {order.rejectReason ? (
          <Banner
            tone="neutral"
            message={t('orderDetail.rejected', { reason: order.rejectReason })}
          />
        ) : null}
        {order.cancelReason && (
          <Banner
            tone="neutral"
            message={t(`orderDetail.cancelled.${order.cancelReason}`, { reason: order.cancelNote })}
          />
        )}
        {order.voidedAt && (
          <Banner
            tone="neutral"
            message={t('settle.voidedBecause', { reason: order.voidReason })}
          />
        )}
        {isOwner && <OwnerQuestions order={order} />}
        {order.claim && <ClaimFacts order={order} claim={order.claim} />}
        <OrderLines order={order} />
        <IdClaim order={order} />
        {order.note ? <Note title={t('orderRecord.wholeOrder')} text={order.note} /> : null}
        <Divider />
        <OrderTotals order={order} />
        <PaymentState order={order} />
      </Card>
      {isOwner && <OwnerMoney order={order} />}
      {order.rating && (
        <Card>
          <GivenRating rating={order.rating} />
        </Card>
      )}
      <CustomerContact order={order} />
    </>
  );
  const handling = (
    <>
      {(canAssign || order.riderId) && (
        <Section title={t('orderDetail.rider')}>
          <ListCard>
            <ListRow
              icon={Bike}
              title={order.riderName || t('orderDetail.noRider')}
              onPress={canAssign ? () => askAbout(order, 'assign') : undefined}
            />
          </ListCard>
        </Section>
      )}
      {canCommand(order, 'recordReceipt', actor) && (
        <ReceiptFields key={order.receiptNumber} order={order} />
      )}
      {order.submittedAt && (
        <Section title={t('orderDetail.actions')}>
          <OtherActions order={order} except="assign" />
        </Section>
      )}
      <EventLog order={order} />
    </>
  );

  return (
    <Screen
      width="wide"
      header={
        <Header
          title={t('board.order', { number: order.number })}
          subtitle={subtitle}
          onBack={onBack}
        />
      }
      banner={<QueueNotices />}
      footer={actions.length > 0 && <NextActions order={order} actions={actions} />}
    >
      <Columns main={record} side={handling} />
    </Screen>
  );
}
