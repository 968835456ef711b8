import type { ClaimToSettle, Order } from '@food-delivery/contract';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadMore } from '../../../data/orders';
import { OwnerScreen } from '../../../shell/owner-screen';
import { useGoBack } from '../../../shell/use-go-back';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { LongList } from '../../../ui/long-list';
import { Screen } from '../../../ui/screen';
import { OwnerDecisions } from '../../common/order-actions/owner-decisions';
import { QueueNotices } from '../../common/order-actions/queue-notices';
import { useUnsettled } from '../../common/order-actions/use-unsettled';
import { OrderSummary } from '../../common/order-display/order-summary';
import { ClaimQuestion, RefundSheet } from './claim-question';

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
          {refunding && (
            <RefundSheet
              claim={loaded.find(({ id }) => id === refunding.id) ?? refunding}
              onClose={() => setRefunding(undefined)}
            />
          )}
        </Screen>
      )}
    </OwnerScreen>
  );
}
