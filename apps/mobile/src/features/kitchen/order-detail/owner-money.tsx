import type { Order } from '@food-delivery/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../shell/query-view';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { MoneyHistory } from '../../common/order-display/money-history';
import { useOrderMoney } from '../../common/order-display/use-order-money';
import type { MoneyQuestion } from '../../common/order-money/answers';
import { MoneyQuestions } from '../../common/order-money/money-questions';
import { MoneySheet } from '../../common/order-money/money-sheet';
import { isHeld } from '../../common/order-money/refund-question';

/** What waits for the owner's word, at the top of the order's record. */
export function OwnerQuestions({ order }: { order: Order }) {
  const { data: money } = useOrderMoney(order);
  const [question, setQuestion] = useState<MoneyQuestion>();
  const close = () => setQuestion(undefined);

  return (
    <>
      <MoneyQuestions order={order} money={money} onAsk={setQuestion} />
      {question && <MoneySheet question={question} order={order} money={money} onClose={close} />}
    </>
  );
}

/** The order's money so far. An order with none, such as a cash order on its way, shows nothing. */
export function OwnerMoney({ order }: { order: Order }) {
  const { t } = useTranslation();
  const query = useOrderMoney(order);
  const [question, setQuestion] = useState<MoneyQuestion>();
  const close = () => setQuestion(undefined);
  const hasMoney = query.data
    ? query.data.movements.length + query.data.claims.length > 0
    : order.paidOnline + order.paidCash > 0 || order.claimedAt !== null;
  if (!hasMoney) return null;

  return (
    <Section title={t('money.title')}>
      <QueryView query={query}>
        {(money) => (
          <Card aria-label={t('money.title')}>
            <MoneyHistory order={order} money={money} audience="owner" />
            {money.claims.filter(isHeld).map(({ id: claimId, reference }, _, transfers) => (
              <Button
                key={claimId}
                variant="secondary"
                label={
                  transfers.length > 1
                    ? t('settle.correctTransfer', { reference })
                    : t('settle.correctAmount')
                }
                onPress={() => setQuestion({ kind: 'arrival', claimId })}
              />
            ))}
          </Card>
        )}
      </QueryView>
      {question && (
        <MoneySheet question={question} order={order} money={query.data} onClose={close} />
      )}
    </Section>
  );
}
