import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadMore } from '../../../data/orders';
import { useWorkplace } from '../../../data/workplace';
import { formatDateTime } from '../../../i18n/format-time';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import { useGoBack } from '../../../shell/use-go-back';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { HandoverSheet } from './handover-sheet';
import { HolderCard } from './holder-card';
import { useCashHolders, useHandovers } from './use-cash';

export function CashScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const { isOwner } = useWorkplace();
  const query = useCashHolders();
  const [countingId, setCountingId] = useState<string>();
  const counting = query.data?.find(({ userId }) => userId === countingId);

  const holders = (
    <QueryView query={query}>
      {(loaded) =>
        loaded.length === 0 ? (
          <EmptyState
            icon={Banknote}
            tone="success"
            title={t('cash.emptyTitle')}
            message={t('cash.emptyMessage')}
          />
        ) : (
          loaded.map((holder) => (
            <HolderCard
              key={holder.userId}
              holder={holder}
              onReceive={isOwner ? () => setCountingId(holder.userId) : undefined}
            />
          ))
        )
      }
    </QueryView>
  );

  return (
    <Screen
      width={isOwner ? 'wide' : 'narrow'}
      header={<Header title={t('cash.title')} onBack={goBack} />}
      banner={<OfflineBanner />}
    >
      {isOwner ? <Columns main={holders} side={<PastHandovers />} /> : holders}
      {counting && <HandoverSheet holder={counting} onClose={() => setCountingId(undefined)} />}
    </Screen>
  );
}

function PastHandovers() {
  const { t } = useTranslation();
  const money = useMoney();
  const query = useHandovers();
  if (!query.data?.length) return null;

  return (
    <Section title={t('cash.past')}>
      <ListCard>
        {query.data.map(({ id, holderName, at, orderCount, received, shortfall, note }) => (
          <ListRow
            key={id}
            title={`${holderName ?? t('cash.formerRider')} · ${money(received)}`}
            subtitle={[formatDateTime(at), t('reports.orders', { count: orderCount }), note]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              shortfall > 0 && (
                <Badge tone="danger" label={t('cash.short', { amount: money(shortfall) })} />
              )
            }
          />
        ))}
      </ListCard>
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
