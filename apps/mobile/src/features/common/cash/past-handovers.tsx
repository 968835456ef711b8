import type { Handover } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { loadMore } from '../../../data/orders';
import { formatDateTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import type { useHandovers } from './use-cash';

interface PastHandoversProps {
  query: ReturnType<typeof useHandovers>;
  onCorrect: (handover: Handover) => void;
}

export function PastHandovers({ query, onCorrect }: PastHandoversProps) {
  const { t } = useTranslation();
  const money = useMoney();
  if (!query.data?.length) return null;

  function renderRow(handover: Handover) {
    const { id, holderName, at, orderCount, received, repaid, forgiven, owed, note } = handover;
    const details = [
      formatDateTime(at),
      received < 0 ? t('cash.paidBack') : t('reports.orders', { count: orderCount }),
      repaid > 0 && `${t('cash.repaid')} ${money(repaid)}`,
      forgiven > 0 && `${t('cash.forgiven')} ${money(forgiven)}`,
      note,
    ];
    return (
      <ListRow
        key={id}
        title={`${holderName ?? t('cash.formerRider')} · ${money(received)}`}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          owed > 0 && <Badge tone="danger" label={t('cash.short', { amount: money(owed) })} />
        }
        onPress={received < 0 ? undefined : () => onCorrect(handover)}
      />
    );
  }

  return (
    <Section title={t('cash.past')}>
      <ListCard>{query.data.map(renderRow)}</ListCard>
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => loadMore(query)}
        />
      )}
    </Section>
  );
}
