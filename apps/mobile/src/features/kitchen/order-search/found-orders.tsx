import type { Order, OrderFilter } from '@food-delivery/contract';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadMore, useOrderSearch } from '../../../data/orders';
import { type ShownOrder, useWithPending } from '../../../data/pending-orders';
import { useWorkplace } from '../../../data/workplace';
import { QueryView } from '../../../shell/query-view';
import { Card } from '../../../ui/card';
import { LongList } from '../../../ui/long-list';
import { OrderSummary } from '../../common/order-display/order-summary';

interface FoundOrdersProps {
  filter: OrderFilter;
  /** Takes an order off the list as soon as it has been dealt with. */
  isListed?: (order: Order) => boolean;
  /** Leaves out the badges, for a list that is not about how the orders stand. */
  isPlain?: boolean;
  empty: ReactElement;
  children?: (order: ShownOrder) => ReactNode;
}

export function FoundOrders({
  filter,
  isListed = () => true,
  isPlain,
  empty,
  children,
}: FoundOrdersProps) {
  const { t } = useTranslation();
  const withPending = useWithPending();
  const query = useOrderSearch(useWorkplace().restaurantId, filter, { enabled: useIsFocused() });
  const orders = (query.data ?? []).map(withPending).filter(isListed);

  return (
    <LongList
      items={orders}
      keyOf={({ id }) => id}
      onEndReached={() => loadMore(query)}
      empty={<QueryView query={query}>{() => empty}</QueryView>}
    >
      {(order) => (
        <Card key={order.id} padding="md" aria-label={t('board.order', { number: order.number })}>
          <OrderSummary order={order} isPlain={isPlain} />
          {children?.(order)}
        </Card>
      )}
    </LongList>
  );
}
