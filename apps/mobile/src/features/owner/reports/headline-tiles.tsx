import type { Report } from '@food-delivery/contract';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Fact } from '../../../ui/fact';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { daysIn } from './range-presets';

export function HeadlineTiles({ report }: { report: Report }) {
  const { t } = useTranslation();
  const money = useMoney();

  return (
    <Stack>
      <Tile report={report} figure="grossSales" format={money}>
        <Divider />
        <AmountRow label={t('reports.food')} amount={money(report.foodSales)} />
        <AmountRow label={t('reports.deliveryFees')} amount={money(report.deliveryFees)} />
        <AmountRow label={t('reports.discounts')} amount={money(0 - report.discounts)} />
      </Tile>
      <Row gap="md" align="stretch" wraps>
        <Tile report={report} figure="orderCount" format={String} />
        <Tile report={report} figure="averageOrderValue" format={money} />
      </Row>
      <Text variant="small" tone="muted">
        {t('reports.comparison', { count: daysIn(report) })}
      </Text>
    </Stack>
  );
}

interface TileProps {
  report: Report;
  figure: keyof Report['previous'];
  format: (value: number) => string;
  children?: ReactNode;
}

function Tile({ report, figure, format, children }: TileProps) {
  const { t } = useTranslation();
  const label = t(`reports.${figure}`);
  const value = format(report[figure]);
  const before = report.previous[figure];

  return (
    <Card
      gap="sm"
      aria-label={t('common.labelWithValue', { label, value })}
      style={!children && styles.half}
    >
      <Stack gap="xs">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant={children ? 'display' : 'title'} isTabular>
          {value}
        </Text>
        <Change ratio={report[figure] / before} previous={format(before)} />
      </Stack>
      {children}
    </Card>
  );
}

function Change({ ratio, previous }: { ratio: number; previous: string }) {
  const { t } = useTranslation();
  const percent = Math.round(Math.abs(ratio - 1) * 100);

  if (!Number.isFinite(ratio) || percent === 0) {
    return (
      <Text variant="small" tone="muted">
        {percent === 0 ? t('reports.level', { previous }) : t('reports.nothingBefore')}
      </Text>
    );
  }
  return ratio > 1 ? (
    <Fact icon={TrendingUp} tone="success" label={t('reports.up', { percent, previous })} />
  ) : (
    <Fact icon={TrendingDown} label={t('reports.down', { percent, previous })} />
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '40%' } });
