import type { Order, OrderToSettle } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadMore } from '../../../data/orders';
import { OwnerScreen } from '../../../shell/owner-screen';
import { useGoBack } from '../../../shell/use-go-back';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { LongList } from '../../../ui/long-list';
import { Screen } from '../../../ui/screen';
import { QueueNotices } from '../../common/order-actions/queue-notices';
import { useUnsettled } from '../../common/order-actions/use-unsettled';
import { OrderSummary } from '../../common/order-display/order-summary';
import type { MoneyQuestion } from '../../common/order-money/answers';
import { MoneyQuestions } from '../../common/order-money/money-questions';
import { MoneySheet } from '../../common/order-money/money-sheet';

export function SettleScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const { query, items } = useUnsettled();
  const [asked, setAsked] = useState<{ question: MoneyQuestion; item: OrderToSettle }>();
  const askedAbout = items.find(({ id }) => id === asked?.item.id) ?? asked?.item;

  return (
    <OwnerScreen title={t('settle.title')} query={query}>
      {() => (
        <Screen
          isFixed
          header={<Header title={t('settle.title')} onBack={goBack} />}
          banner={<QueueNotices />}
        >
          <LongList
            items={items}
            keyOf={({ id }) => id}
            onEndReached={() => loadMore(query)}
            empty={
              <EmptyState
                icon={Scale}
                tone="success"
                title={t('settle.emptyTitle')}
                message={t('settle.emptyMessage')}
              />
            }
          >
            {(item) => (
              <Card padding="md" aria-label={t('board.order', { number: item.order.number })}>
                <OrderSummary order={item.order} />
                <UnansweredReports order={item.order} />
                <MoneyQuestions
                  order={item.order}
                  money={item}
                  onAsk={(question) => setAsked({ question, item })}
                />
              </Card>
            )}
          </LongList>
          {asked && askedAbout && (
            <MoneySheet
              question={asked.question}
              order={askedAbout.order}
              money={askedAbout}
              onClose={() => setAsked(undefined)}
            />
          )}
        </Screen>
      )}
    </OwnerScreen>
  );
}

/** These are the kitchen's to answer, on the order itself. */
function UnansweredReports({ order: { id: orderId, roadReports } }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();

  return roadReports.map(({ at, riderName, cash }) => (
    <Banner
      key={at}
      tone="warning"
      message={t(cash > 0 ? 'settle.reportWithCash' : 'settle.report', {
        name: riderName || t('cash.formerRider'),
        amount: money(cash),
      })}
      action={{
        label: t('settle.answer'),
        onPress: () => navigation.navigate('OrderDetail', { orderId }),
      }}
    />
  ));
}
