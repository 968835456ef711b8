import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownOrder } from '../../data/pending-orders';
import { Count } from '../../ui/count';
import { LongList } from '../../ui/long-list';
import { Row } from '../../ui/row';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useBreakpoint } from '../../ui/use-breakpoint';
import { OrderCard } from './order-card';
import { type Board, type Column, COLUMNS } from './use-board';

/** Five columns side by side where they fit, and otherwise one at a time. */
export function BoardColumns({ board }: { board: Board }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const breakpoint = useBreakpoint();
  const [chosen, setChosen] = useState<Column>('new');
  const columns = COLUMNS.map((value) => ({
    value,
    label: t(`board.column.${value}`),
    count: board[value].length,
    isUrgent: value === 'new' && board.new.length > 0,
  }));

  if (breakpoint !== 'desktop') {
    return (
      <>
        <View style={styles.segments}>
          <SegmentedControl
            label={t('board.columns')}
            options={columns}
            value={chosen}
            onChange={setChosen}
          />
        </View>
        <Cards
          key={chosen}
          column={chosen}
          orders={board[chosen]}
          columns={breakpoint === 'phone' ? 1 : 3}
        />
      </>
    );
  }
  return (
    <Row fills align="stretch" style={styles.columns}>
      {columns.map(({ value, label, count, isUrgent }) => (
        <View key={value} role="region" aria-label={label} style={styles.column}>
          <Row padding="md" justify="space-between">
            <Text variant="heading" headingLevel={2}>
              {label}
            </Text>
            <Count value={count} tone={isUrgent ? 'accent' : 'neutral'} />
          </Row>
          <Cards column={value} orders={board[value]} columns={1} isFlush />
        </View>
      ))}
    </Row>
  );
}

interface CardsProps {
  column: Column;
  orders: ShownOrder[];
  columns: number;
  isFlush?: boolean;
}

function Cards({ column, orders, ...layout }: CardsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const empty = (
    <Text tone="muted" align="center" style={styles.empty}>
      {t(`board.empty.${column}`)}
    </Text>
  );
  return (
    <LongList {...layout} items={orders} keyOf={({ id }) => id} empty={empty}>
      {/* The key keeps a press that began on one order from ending on a recycled card. */}
      {(order) => <OrderCard key={order.id} order={order} />}
    </LongList>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  segments: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  columns: { padding: space.lg, paddingTop: space.sm },
  column: { flex: 1, overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.sunken },
  empty: { paddingHorizontal: space.lg, paddingVertical: space.xxxl },
}));
