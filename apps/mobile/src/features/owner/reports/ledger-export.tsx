import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../data/connection';
import { useWorkplace } from '../../../data/workplace';
import { Button } from '../../../ui/button';
import type { DateRange } from '../../../ui/range-calendar';
import { Section } from '../../../ui/section';
import { useCsvExport } from './use-report';

export function LedgerExport({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const ledgerExport = useCsvExport(useWorkplace().restaurantId, 'ledger');

  return (
    <Section title={t('reports.ledger.title')} subtitle={t('reports.ledger.hint')}>
      <Button
        variant="secondary"
        icon={Download}
        label={t('reports.ledger.export')}
        isLoading={ledgerExport.isPending}
        isDisabled={!isOnline}
        onPress={() => ledgerExport.mutate(range)}
      />
    </Section>
  );
}
