import type { Order } from '@food-delivery/contract';
import { cashDue, earnsNothing, isLostSale, isTestPayment } from '@food-delivery/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Badge } from '../../../ui/badge';
import { Row } from '../../../ui/row';

const TONES = {
  cashDue: 'warning',
  collected: 'success',
  pending: 'warning',
  paid: 'success',
  nothingPaid: 'neutral',
  refundDue: 'warning',
  refunded: 'info',
  undecided: 'warning',
  declined: 'neutral',
  strayCash: 'warning',
  'never-taken': 'neutral',
  returned: 'info',
  kept: 'neutral',
} as const;

function stateOf(order: Order): keyof typeof TONES {
  const { paymentMethod, paymentStatus, refundStatus, refundDecision, moneyOutcome } = order;
  if (earnsNothing(order) && refundStatus) return refundStatus === 'due' ? 'refundDue' : 'refunded';
  if (refundDecision === 'undecided' || refundDecision === 'declined') return refundDecision;
  if (moneyOutcome) return moneyOutcome;
  if (order.hasStrayCash) return 'strayCash';
  if (isLostSale(order.status)) return 'nothingPaid';
  if (paymentStatus === 'paid' || paymentStatus === 'collected') return paymentStatus;
  return paymentMethod === 'cod' ? 'cashDue' : 'pending';
}

export function PaymentState({ order }: { order: Order }) {
  const { t } = useTranslation();

  const money = useMoney();
  const state = stateOf(order);
  const strayRefund = earnsNothing(order) ? null : order.refundStatus;

  return (
    <Row wraps>
      <Badge
        label={t(
          state === 'cashDue' && order.fulfilment === 'pickup'
            ? 'pickup.cash'
            : `orderRecord.payment.${state}`,
        )}
        tone={TONES[state]}
        icon={order.paymentMethod === 'cod' ? Banknote : CreditCard}
      />
      {order.changeFor !== null && state === 'cashDue' && (
        <Badge label={t('orderRecord.changeFor', { amount: money(order.changeFor) })} />
      )}
      {strayRefund && (
        <Badge
          tone="info"
          label={t(
            `orderRecord.payment.${strayRefund === 'due' ? 'strayRefundDue' : 'strayRefunded'}`,
          )}
        />
      )}
      {state === 'paid' && cashDue(order) > 0 && (
        <Badge
          tone="warning"
          icon={Banknote}
          label={t(order.closedAt ? 'orderRecord.restInCash' : 'orderRecord.restDue', {
            amount: money(cashDue(order)),
          })}
        />
      )}
      <TestPaymentBadge order={order} />
    </Row>
  );
}

export function TestPaymentBadge({ order }: { order: Order }) {
  const { t } = useTranslation();
  return isTestPayment(order) ? <Badge label={t('orderRecord.payment.test')} /> : null;
}
