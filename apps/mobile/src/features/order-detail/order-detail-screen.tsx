import { canCommand } from '@food-delivery/domain';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../data/orders';
import { actorOf, type ShownOrder, useWithPending } from '../../data/pending-orders';
import { useUser } from '../../data/session-state';
import { formatDateTime } from '../../i18n/format-time';
import type { ScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/use-go-back';
import { LoadingScreen } from '../../shell/loading-screen';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Divider } from '../../ui/divider';
import { Header } from '../../ui/header';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Note } from '../../ui/note';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ClaimFacts } from '../board/public/claim-facts';
import { OrderBadges } from '../board/public/order-badges';
import { OrderClock } from '../board/public/order-clock';
import { QueueNotices } from '../board/public/queue-notices';
import { NextActions, useNextActions } from '../order-actions/public/next-actions';
import { askAbout } from '../order-actions/public/order-sheet';
import { OtherActions } from '../order-actions/public/other-actions';
import { IdClaim } from '../order-record/public/id-claim';
import { OrderLines } from '../order-record/public/order-lines';
import { OrderTotals } from '../order-record/public/order-totals';
import { PaymentState } from '../order-record/public/payment-state';
import { GivenRating } from '../ratings/public/rating-views';
import { OwnerDecisions } from '../settle/public/owner-decisions';
import { CustomerContact } from './customer-contact';
import { EventLog } from './event-log';
import { ReceiptFields } from './receipt-fields';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const query = useOrder(route.params.orderId);
  const withPending = useWithPending();

  if (!query.data)
    return <LoadingScreen title={t('orderRecord.title')} onBack={goBack} query={query} />;
  return <OrderDetail order={withPending(query.data)} onBack={goBack} />;
}

function OrderDetail({ order, onBack }: { order: ShownOrder; onBack: () => void }) {
  const { t } = useTranslation();
  const actor = actorOf(order, useUser());
  const actions = useNextActions(order);
  const canAssign = canCommand(order, 'assign', actor);
  const subtitle = `${t('orderRecord.title')} · ${formatDateTime(order.placedAt)}`;

  const record = (
    <>
      <Card status={order.status} gap="lg">
        <Row justify="space-between" wraps>
          <OrderBadges order={order} />
          <OrderClock order={order} />
        </Row>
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
        <OwnerDecisions order={order} />
        {order.claim && <ClaimFacts order={order} claim={order.claim} />}
        <OrderLines order={order} />
        <IdClaim order={order} />
        {order.note ? <Note title={t('orderRecord.wholeOrder')} text={order.note} /> : null}
        <Divider />
        <OrderTotals order={order} />
        <PaymentState order={order} />
      </Card>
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
