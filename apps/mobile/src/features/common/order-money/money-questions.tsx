import type { Order, OrderMoney } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { ClaimQuestion, isInDoubt } from './claim-question';
import type { Ask } from './answers';
import { OwnerDecisions } from './owner-decisions';
import { RefundQuestion } from './refund-question';

interface MoneyQuestionsProps {
  order: Order;
  /** Absent until it has loaded. */
  money: OrderMoney | undefined;
  onAsk: Ask;
}

/** All that waits for the owner about one order's money, each with only the answers that fit. */
export function MoneyQuestions({ order, money, onAsk }: MoneyQuestionsProps) {
  const { t } = useTranslation();
  const format = useMoney();
  const byProvider = money ? money.refundDue - money.refundByHand : 0;

  return (
    <>
      {money?.claims.filter(isInDoubt).map((claim) => (
        <ClaimQuestion key={claim.id} order={order} claim={claim} onAsk={onAsk} />
      ))}
      <OwnerDecisions order={order} onAsk={onAsk} />
      {money && money.refundByHand > 0 && (
        <RefundQuestion order={order} money={money} onAsk={onAsk} />
      )}
      {byProvider > 0 && (
        <Banner message={t('settle.byProvider', { amount: format(byProvider) })} />
      )}
    </>
  );
}
