import type { Report } from '@food-delivery/contract';
import { sumOf } from '@food-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDay, formatMonth, formatWeekday } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/section';
import { ColumnChart, peakOf } from './column-chart';
import { Bars } from './ranked-bars';

type Days = Report['salesByDay'];

/** Up to this many days each get a row. More get a chart, and their rows on request. */
const MOST_ROWS = 10;
/** More days than this would be hairlines on a phone, and are added up by month. */
const MOST_COLUMNS = 62;
const AXIS_PARTS = 4;

export function byMonth(days: Days): Days {
  const months = new Set(days.map(({ date }) => date.slice(0, 'YYYY-MM'.length)));
  return [...months].map((month) => {
    const own = days.filter(({ date }) => date.startsWith(month));
    return {
      date: `${month}-01`,
      sales: sumOf(own.map(({ sales }) => sales)),
      orderCount: sumOf(own.map(({ orderCount }) => orderCount)),
    };
  });
}

const nameOfDay = (date: string) => `${formatWeekday(date)}, ${formatDay(date)}`;

export function SalesByDay({ days }: { days: Days }) {
  const { t } = useTranslation();
  const money = useMoney();
  const [showsEachDay, setShowsEachDay] = useState(false);
  const isMonthly = days.length > MOST_COLUMNS;
  const hasChart = !isMonthly && days.length > MOST_ROWS;
  const periods = isMonthly ? byMonth(days) : days;
  const [best, most] = [peakOf(days), peakOf(periods).sales || 1];
  const axis = Array.from({ length: AXIS_PARTS }, (_, part) =>
    formatDay((days[Math.floor((part * days.length) / AXIS_PARTS)] ?? best).date),
  );

  return (
    <Section
      title={t(isMonthly ? 'reports.byMonth' : 'reports.byDay')}
      subtitle={t('reports.bestDay', { date: formatDate(best.date), amount: money(best.sales) })}
    >
      {hasChart && (
        <ColumnChart
          columns={days.map(({ date, sales }) => ({ label: nameOfDay(date), sales }))}
          axis={axis}
        />
      )}
      {hasChart && !showsEachDay ? (
        <Button
          variant="quiet"
          label={t('reports.showEachDay')}
          onPress={() => setShowsEachDay(true)}
        />
      ) : (
        <Bars
          rows={periods.map(({ date, sales, orderCount }) => ({
            key: date,
            label: isMonthly ? formatMonth(date) : nameOfDay(date),
            detail: t('reports.orders', { count: orderCount }),
            sales,
            share: sales / most,
          }))}
        />
      )}
    </Section>
  );
}
