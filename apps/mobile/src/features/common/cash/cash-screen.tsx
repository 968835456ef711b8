import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session-state';
import { useWorkplaceIfAny } from '../../../data/workplace';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView, together } from '../../../shell/query-view';
import { useGoBack } from '../../../shell/use-go-back';
import { Columns } from '../../../ui/columns';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { HandoverSheet } from './handover-sheet';
import { HolderCard } from './holder-card';
import { PastHandovers } from './past-handovers';
import { type HandoverQuestion, PastHandoverSheet } from './shortfall-sheets';
import { Shortfalls } from './shortfalls';
import { type RestaurantCash, useCash, useHandovers, useShortfalls } from './use-cash';

export function CashScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const isOwner = useWorkplaceIfAny()?.isOwner;
  const [cash, shortfalls, past] = [useCash(), useShortfalls(), useHandovers()];
  const [asked, setAsked] = useState<HandoverQuestion>();
  const { data: held = [] } = cash;
  const { data: short = [] } = shortfalls;
  const known = [...short.flatMap(({ handovers }) => handovers), ...(past.data ?? [])];

  const open = (
    <QueryView query={together([cash, shortfalls], held.length + short.length)}>
      {(count) =>
        count === 0 ? (
          <EmptyState
            icon={Banknote}
            tone="success"
            title={t('cash.emptyTitle')}
            message={t('cash.emptyMessage')}
          />
        ) : (
          <>
            {held.map((each) => (
              <Holders key={each.place.restaurantId} cash={each} />
            ))}
            <Shortfalls places={short} onAsk={setAsked} />
          </>
        )
      }
    </QueryView>
  );
  const history = (
    <PastHandovers query={past} onCorrect={(handover) => setAsked({ kind: 'recount', handover })} />
  );

  return (
    <Screen
      width={isOwner ? 'wide' : 'narrow'}
      header={<Header title={t('cash.title')} onBack={goBack} />}
      banner={<OfflineBanner />}
    >
      {isOwner ? <Columns main={open} side={history} /> : open}
      {isOwner && asked && (
        <PastHandoverSheet
          kind={asked.kind}
          handover={known.find(({ id }) => id === asked.handover.id) ?? asked.handover}
          onClose={() => setAsked(undefined)}
        />
      )}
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
