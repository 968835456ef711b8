import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadMore } from '../../../data/orders';
import { useUser } from '../../../data/session-state';
import { useWorkplaceIfAny } from '../../../data/workplace';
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
import { type RestaurantCash, useCash, useHandovers } from './use-cash';

export function CashScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const isOwner = useWorkplaceIfAny()?.isOwner;
  const query = useCash();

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
          loaded.map((cash) => <Holders key={cash.place.restaurantId} cash={cash} />)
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
    </Screen>
  );
}

function Holders({ cash: { place, isReceiving, holders } }: { cash: RestaurantCash }) {
  const hasOtherPlaces = useUser().memberships.length > 1;
  const [countingId, setCountingId] = useState<string>();
  const counting = holders.find(({ userId }) => userId === countingId);

  const cards = (
    <>
      {holders.map((holder) => (
        <HolderCard
          key={holder.userId}
          holder={holder}
          canOpenOrders={place.isKitchen}
          onReceive={isReceiving ? () => setCountingId(holder.userId) : undefined}
        />
      ))}
      {counting && <HandoverSheet holder={counting} onClose={() => setCountingId(undefined)} />}
    </>
  );
  return hasOtherPlaces ? <Section title={place.restaurantName}>{cards}</Section> : cards;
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
