import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { ShownOrder } from '../../../data/pending-orders';
import { Count } from '../../../ui/count';
import { LongList } from '../../../ui/long-list';
import { Row } from '../../../ui/row';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { useBreakpoint } from '../../../ui/use-breakpoint';
import { type Board, COLUMNS } from '../../common/order-actions/use-board';
import { chooseSection, type Section, useChosenSection } from './chosen-section';
import { NewOrders } from './new-orders';
import { OrderCard } from './order-card';
import { SampleOrderButton } from './sample-order-button';

const isUrgent = (section: Section, orders: ShownOrder[]) =>
  (section === 'new' || section === 'payments') && orders.length > 0;

/** Five columns side by side where they fit, and otherwise one at a time. */
export function BoardColumns({ board }: { board: Board }) {
  const styles = useStyles();
  if (useBreakpoint() !== 'desktop') return <Segments board={board} />;

  return (
    <Row fills align="stretch" style={styles.columns}>
      {COLUMNS.map((column) => (
        <Stack key={column} gap="sm" fills>
          {/* Done has no buttons, so Received never appears under a finger that meant another. */}
          {column === 'done' && board.payments.length > 0 && (
            <Pane section="payments" orders={board.payments} />
          )}
          <Pane
            section={column}
            orders={board[column]}
            givesWay={column === 'done' && board.payments.length > 0}
          />
        </Stack>
      ))}
    </Row>
  );
}

interface PaneProps {
  section: Section;
  orders: ShownOrder[];
  /** Shows only its heading, to leave the room to the pane above. */
  givesWay?: boolean;
}

/** Every event sorts the board anew, but leaves most columns with the orders that they had. */
const isSamePane = ({ orders: before, ...was }: PaneProps, { orders: after, ...is }: PaneProps) =>
  shallow(before, after) && shallow(was, is);

const Pane = memo(function Pane({ section, orders, givesWay = false }: PaneProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`board.column.${section}`);

  return (
    <View role="region" aria-label={label} style={[styles.pane, !givesWay && styles.fills]}>
      <Row padding="md" justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {label}
        </Text>
        <Count value={orders.length} tone={isUrgent(section, orders) ? 'accent' : 'neutral'} />
      </Row>
      {!givesWay && <Cards section={section} orders={orders} columns={1} isFlush />}
    </View>
  );
}, isSamePane);

function Segments({ board }: { board: Board }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const columns = useBreakpoint() === 'phone' ? 1 : 3;
  const { chosen } = useChosenSection();
  useEffect(() => () => chooseSection('new'), []);
  const sections: Section[] = board.payments.length > 0 ? ['payments', ...COLUMNS] : [...COLUMNS];
  // With no new order to look at, the payment that is ringing takes its place.
  const wanted = chosen === 'new' && board.new.length === 0 ? 'payments' : chosen;
  const shown = sections.includes(wanted) ? wanted : 'new';
  const options = sections.map((value) => ({
    value,
    label: t(`board.segment.${value}`),
    count: board[value].length,
    isUrgent: isUrgent(value, board[value]),
  }));

  return (
    <>
      <Stack gap="sm" style={styles.segments}>
        <SegmentedControl
          label={t('board.columns')}
          options={options}
          value={shown}
          onChange={chooseSection}
        />
        {shown === 'payments' && (
          <Text variant="heading" headingLevel={2}>
            {t('board.column.payments')}
          </Text>
        )}
      </Stack>
      <Cards key={shown} section={shown} orders={board[shown]} columns={columns} />
    </>
  );
}

interface CardsProps {
  section: Section;
  orders: ShownOrder[];
  columns: number;
  isFlush?: boolean;
}

function Cards({ section, orders, ...layout }: CardsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPhone = useBreakpoint() === 'phone';
  const [first] = orders;
  // Turning the device starts the list at its top again, which no scroll event reports.
  if (section === 'new' && first)
    return <NewOrders key={layout.columns} {...layout} orders={orders} first={first} />;

  const empty =
    section === 'payments' ? undefined : (
      <Stack align="center" style={styles.empty}>
        <Text tone="muted" align="center">
          {t(`board.empty.${section}`)}
        </Text>
        {section === 'new' && isPhone && <SampleOrderButton />}
      </Stack>
    );

  return (
    <LongList {...layout} items={orders} keyOf={({ id }) => id} empty={empty}>
      {(order) => <OrderCard order={order} />}
    </LongList>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  segments: { paddingHorizontal: space.lg, paddingTop: space.xs },
  columns: { padding: space.lg, paddingTop: space.sm },
  pane: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.sunken },
  fills: { flex: 1 },
  empty: { paddingHorizontal: space.lg, paddingVertical: space.xxxl },
}));
