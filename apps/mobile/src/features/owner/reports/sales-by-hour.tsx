import type { Report } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { formatHour } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Section } from '../../../ui/section';
import { ColumnChart, peakOf } from './column-chart';

const LABELLED_HOURS = [0, 6, 12, 18];

export function SalesByHour({ hours }: { hours: Report['salesByHour'] }) {
  const { t } = useTranslation();
  const money = useMoney();
  const columns = hours.map(({ hour, sales }) => ({ label: formatHour(hour), sales }));
  const peak = peakOf(columns);

  return (
    <Section
      title={t('reports.byHour')}
      subtitle={t('reports.busiest', { hour: peak.label, amount: money(peak.sales) })}
    >
      <ColumnChart columns={columns} axis={LABELLED_HOURS.map(formatHour)} />
    </Section>
  );
}
