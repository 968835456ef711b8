import type { ClaimToSettle, Order } from '@food-delivery/contract';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadMore } from '../../data/orders';
import { useGoBack } from '../../navigation/use-go-back';
import { OwnerScreen } from '../../shell/owner-screen';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { LongList } from '../../ui/long-list';
import { Screen } from '../../ui/screen';
import { QueueNotices } from '../board/public/queue-notices';
import { OrderSummary } from '../past-orders/public/order-summary';
import { ClaimQuestion, RefundSheet } from './claim-question';
import { OwnerDecisions } from './public/owner-decisions';
import { useUnsettled } from './public/use-unsettled';

export function SettleScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const { orders, claims, undecided } = useUnsettled();
  const [refunding, setRefunding] = useState<ClaimToSettle>();

  return (
    <OwnerScreen title={t('settle.title')} query={claims}>
      {(loaded) => (
        <Screen
          isFixed
          header={<Header title={t('settle.title')} onBack={goBack} />}
          banner={<QueueNotices />}
        >
          <LongList<{ order: Order; claim?: ClaimToSettle }>
            items={[
              ...undecided.map((order) => ({ order })),
              ...loaded.map((claim) => ({ order: claim.order, claim })),
            ]}
            keyOf={({ order, claim }) => (claim ?? order).id}
            onEndReached={() => loadMore(orders)}
            empty={
              <EmptyState
                icon={Scale}
                tone="success"
                title={t('settle.emptyTitle')}
                message={t('settle.emptyMessage')}
              />
            }
          >
            {({ order, claim }) => (
              <Card padding="md" aria-label={t('board.order', { number: order.number })}>
                <OrderSummary order={order} />
                {claim ? (
                  <ClaimQuestion claim={claim} onRefund={() => setRefunding(claim)} />
                ) : (
                  <OwnerDecisions order={order} />
                )}
              </Card>
            )}
          </LongList>
          {refunding && <RefundSheet claim={refunding} onClose={() => setRefunding(undefined)} />}
        </Screen>
      )}
    </OwnerScreen>
  );
}
