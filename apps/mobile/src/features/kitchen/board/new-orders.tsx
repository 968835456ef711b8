import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownOrder } from '../../../data/pending-orders';
import { Button } from '../../../ui/button';
import { PinnedList } from '../../../ui/pinned-list';
import { space, target } from '../../../ui/tokens';
import { askAbout } from '../../common/order-actions/order-sheet';
import { OrderCard } from './order-card';

/** Reject and the card's padding lie under Accept. */
const UNDER_ACCEPT = target.normal + space.md;

interface NewOrdersProps {
  orders: ShownOrder[];
  first: ShownOrder;
  columns: number;
  isFlush?: boolean;
}

/** While the first order is too long to show its Accept, one is pinned below. */
export function NewOrders({ orders, first, ...layout }: NewOrdersProps) {
  const { t } = useTranslation();
  const accept = (
    <Button
      size="large"
      label={t('board.acceptNumber', { number: first.number })}
      onPress={() => askAbout(first, 'accept')}
    />
  );

  return (
    <PinnedList {...layout} items={orders} pinned={accept} footOf={(card) => card - UNDER_ACCEPT}>
      {(order, ruler) => (
        <View>
          {ruler}
          <OrderCard order={order} />
        </View>
      )}
    </PinnedList>
  );
}
