import { View } from 'react-native';
import { useMoney } from '../../../shell/use-money';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { pictureSize, space, stroke } from '../../../ui/tokens';

export const peakOf = <Period extends { sales: number }>(periods: Period[]) =>
  periods.reduce((best, period) => (period.sales > best.sales ? period : best));

interface ColumnChartProps {
  columns: { label: string; sales: number }[];
  /** Each stands at the start of an equal part of the width. */
  axis: string[];
}

export function ColumnChart({ columns, axis }: ColumnChartProps) {
  const styles = useStyles();
  const money = useMoney();
  const peak = peakOf(columns);

  return (
    <Card gap="xs">
      <View style={styles.plot}>
        <Text variant="caption" tone="muted" isTabular aria-hidden style={styles.scale}>
          {money(peak.sales)}
        </Text>
        {columns.map((column) =>
          column.sales === 0 ? (
            <View key={column.label} style={styles.slot} />
          ) : (
            <View
              key={column.label}
              accessible
              role="img"
              aria-label={`${column.label}: ${money(column.sales)}`}
              style={[
                styles.slot,
                styles.bar,
                column === peak && styles.peak,
                { height: `${(column.sales / peak.sales) * 100}%` },
              ]}
            />
          ),
        )}
      </View>
      <Row gap="none" aria-hidden>
        {axis.map((label) => (
          <Text key={label} variant="caption" tone="muted" style={styles.slot}>
            {label}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  plot: {
    height: pictureSize.lg * 2,
    marginTop: space.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: stroke.thick,
    borderTopWidth: stroke.thin,
    borderBottomWidth: stroke.thin,
    borderTopColor: colors.line,
    borderBottomColor: colors.edge,
  },
  scale: { position: 'absolute', bottom: '100%', left: 0 },
  slot: { flex: 1 },
  bar: {
    minHeight: stroke.thick,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: tones.accent.solid,
    opacity: 0.6,
  },
  peak: { opacity: 1 },
}));
