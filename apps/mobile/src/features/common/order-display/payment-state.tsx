import type { Order } from '@food-delivery/contract';
import {
  awaitsPayment,
  cashDue,
  confirmedCash,
  earnsNothing,
  isLostSale,
  isSale,
  isTestPayment,
  refundDue,
} from '@food-delivery/domain';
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
  partPaid: 'info',
  nothingPaid: 'neutral',
  undecided: 'warning',
  declined: 'neutral',
  strayCash: 'warning',
  'never-taken': 'neutral',
  kept: 'neutral',
} as const;
type State = keyof typeof TONES;

/** Null where what matters is the refund, which has badges of its own. */
function stateOfNoSale(order: Order): State | null {
  const { refundDecision, moneyOutcome, hasStrayCash } = order;
  if (refundDecision === 'undecided' || refundDecision === 'declined') return refundDecision;
  if (hasStrayCash && moneyOutcome === null) return 'strayCash';
  if (moneyOutcome === 'kept') return moneyOutcome;
  if (order.refundStatus || moneyOutcome === 'returned') return null;
  return moneyOutcome ?? 'nothingPaid';
}

function stateOf(order: Order): State | null {
  if (isLostSale(order.status) || order.voidedAt) return stateOfNoSale(order);
  if (awaitsPayment(order)) return 'pending';
  const unpaid = cashDue(order) + order.writtenOff;
  if (order.paidOnline > 0) return unpaid > 0 ? 'partPaid' : 'paid';
  if (unpaid > 0 && !order.closedAt) return 'cashDue';
  if (unpaid > 0) return confirmedCash(order) > 0 ? 'partPaid' : null;
  if (order.paymentMethod === 'online' && confirmedCash(order) === 0) return 'paid';
  return order.closedAt ? 'collected' : 'cashDue';
}

export function PaymentState({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const state = stateOf(order);
  const { paidOnline, writtenOff, closedAt, changeFor } = order;
  const restInCash = closedAt ? confirmedCash(order) : cashDue(order);

  return (
    <Row wraps>
      {state && (
        <Badge
          label={t(
            state === 'cashDue' && order.fulfilment === 'pickup'
              ? 'pickup.cash'
              : `orderRecord.payment.${state}`,
          )}
          tone={TONES[state]}
          icon={paidOnline > 0 || state === 'pending' ? CreditCard : Banknote}
        />
      )}
      {changeFor !== null && state === 'cashDue' && (
        <Badge label={t('orderRecord.changeFor', { amount: money(changeFor) })} />
      )}
      {paidOnline > 0 && restInCash > 0 && (!closedAt || isSale(order)) && (
        <Badge
          tone={closedAt ? 'success' : 'warning'}
          icon={Banknote}
          label={t(closedAt ? 'orderRecord.restInCash' : 'orderRecord.restDue', {
            amount: money(restInCash),
          })}
        />
      )}
      {writtenOff > 0 && (
        <Badge label={t('orderRecord.writtenOff', { amount: money(writtenOff) })} />
      )}
      <BalanceBadges order={order} />
      <TestPaymentBadge order={order} />
    </Row>
  );
}

/** What is left unpaid, to be refunded or refunded. An amount is named where it is not the whole. */
export function BalanceBadges({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const unpaid = order.closedAt ? cashDue(order) : 0;
  const describe = (news: 'refundDue' | 'refunded', amount: number) =>
    earnsNothing(order) && amount === order.total
      ? t(`orderRecord.payment.${news}`)
      : t(`orderRecord.${news}`, { amount: money(amount) });

  return (
    <>
      {unpaid > 0 && (
        <Badge tone="danger" label={t('orderRecord.unpaid', { amount: money(unpaid) })} />
      )}
      {order.hasLooseClaim && <Badge tone="warning" label={t('orderRecord.payment.looseClaim')} />}
      {refundDue(order) > 0 && (
        <Badge tone="warning" label={describe('refundDue', refundDue(order))} />
      )}
      {order.refunded > 0 && <Badge tone="info" label={describe('refunded', order.refunded)} />}
    </>
  );
}

export function TestPaymentBadge({ order }: { order: Order }) {
  const { t } = useTranslation();
  return isTestPayment(order) ? <Badge label={t('orderRecord.payment.test')} /> : null;
}
