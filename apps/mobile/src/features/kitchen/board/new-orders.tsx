import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';
import type { ShownOrder } from '../../../data/pending-orders';
import { Button } from '../../../ui/button';
import { LongList } from '../../../ui/long-list';
import { makeStyles } from '../../../ui/theme';
import { space, stroke, target } from '../../../ui/tokens';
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
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [measured, setMeasured] = useState({ id: first.id, height: 0 });
  const [isScrolledTo, setIsScrolledTo] = useState(false);
  const overflow = (measured.id === first.id ? measured.height : 0) - UNDER_ACCEPT - room;
  const followScroll = ({ contentOffset }: NativeScrollEvent) =>
    setIsScrolledTo(contentOffset.y > 0 && contentOffset.y >= overflow);
  // Without the key, a recycled card of the same height would report none for its new order.
  const ruler = (
    <View
      key={first.id}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) =>
        setMeasured({ id: first.id, height: nativeEvent.layout.height })
      }
    />
  );

  return (
    <View style={styles.fills} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <LongList
        {...layout}
        items={orders}
        keyOf={({ id }) => id}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
      >
        {(order) => (
          <View>
            {order.id === first.id && ruler}
            <OrderCard order={order} />
          </View>
        )}
      </LongList>
      {overflow > 0 && !isScrolledTo && (
        <View style={styles.pinned}>
          <Button
            key={first.id}
            size="large"
            label={t('board.acceptNumber', { number: first.number })}
            onPress={() => askAbout(first, 'accept')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fills: { flex: 1 },
  pinned: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: stroke.thin,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
