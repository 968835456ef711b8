import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { loadMore, useMyOrders } from '../../../data/orders';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { LongList } from '../../../ui/long-list';
import { Screen } from '../../../ui/screen';
import { useIsWide } from '../../../ui/use-breakpoint';
import { HistoryCard } from './history-card';

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const query = useMyOrders();

  return (
    <Screen
      isFixed
      width="wide"
      header={<Header title={t('history.title')} />}
      banner={<OfflineBanner />}
    >
      <QueryView query={query}>
        {(orders) => (
          <LongList
            items={[
              ...orders.filter(({ closedAt }) => !closedAt),
              ...orders.filter(({ closedAt }) => closedAt),
            ]}
            keyOf={({ id }) => id}
            columns={isWide ? 2 : 1}
            onEndReached={() => loadMore(query)}
            empty={
              <EmptyState
                icon={ReceiptText}
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
                action={{
                  label: t('checkout.emptyAction'),
                  onPress: () => navigation.navigate('Ordering', { screen: 'Home' }),
                }}
              />
            }
          >
            {(order) => <HistoryCard order={order} />}
          </LongList>
        )}
      </QueryView>
    </Screen>
  );
}
