import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { loadMore } from '../../data/orders';
import { useGoBack } from '../../navigation/use-go-back';
import { OwnerScreen } from '../../shell/owner-screen';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { LongList } from '../../ui/long-list';
import { Screen } from '../../ui/screen';
import { QueueNotices } from '../board/queue-notices';
import { OrderSummary } from '../past-orders/order-summary';
import { OwnerDecisions } from './owner-decisions';
import { useUndecidedOrders } from './use-undecided-orders';

export function SettleScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const query = useUndecidedOrders();

  return (
    <OwnerScreen title={t('settle.title')} query={query}>
      {(orders) => (
        <Screen
          isFixed
          header={<Header title={t('settle.title')} onBack={goBack} />}
          banner={<QueueNotices />}
        >
          <LongList
            items={orders}
            keyOf={({ id }) => id}
            onEndReached={() => loadMore(query)}
            empty={
              <EmptyState
                icon={Scale}
                tone="success"
                title={t('settle.emptyTitle')}
                message={t('settle.emptyMessage')}
              />
            }
          >
            {(order) => (
              <Card padding="md" aria-label={t('board.order', { number: order.number })}>
                <OrderSummary order={order} />
                <OwnerDecisions order={order} />
              </Card>
            )}
          </LongList>
        </Screen>
      )}
    </OwnerScreen>
  );
}
