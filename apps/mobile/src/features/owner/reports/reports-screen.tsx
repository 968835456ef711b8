import { isProblem } from '@food-delivery/contract';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../data/connection';
import { useWorkplace } from '../../../data/workplace';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import type { DateRange } from '../../../ui/range-calendar';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { RangePicker } from './range-picker';
import { ReportFigures } from './report-figures';
import { useCsvExport, useReport } from './use-report';

export function ReportsScreen() {
  const { t } = useTranslation();
  const { restaurantId } = useWorkplace();
  const isOnline = useIsOnline();
  const [range, setRange] = useState<DateRange>();
  const [lastKnownToday, setLastKnownToday] = useState<string>();
  const query = useReport(restaurantId, range ?? {});
  const csvExport = useCsvExport(restaurantId, 'order-record');

  const report = isProblem(query.error, 'owner-only') ? undefined : query.data;
  const today = report?.today ?? lastKnownToday;

  function choose(next: DateRange | undefined) {
    setLastKnownToday(today);
    setRange(next);
  }

  const exportButton = report && (
    <Button
      label={t('reports.export')}
      icon={Download}
      variant="secondary"
      isLoading={csvExport.isPending}
      isDisabled={!isOnline}
      onPress={() => csvExport.mutate(report)}
    />
  );

  return (
    <Screen
      width="wide"
      header={<Header title={t('reports.title')} actions={exportButton} />}
      banner={<OfflineBanner />}
    >
      {today && <RangePicker today={today} value={range} onChange={choose} />}
      <QueryView query={query}>{(loaded) => <ReportFigures report={loaded} />}</QueryView>
      {report && (
        <Text variant="small" tone="muted">
          {t('reports.notice')}
        </Text>
      )}
    </Screen>
  );
}
