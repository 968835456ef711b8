import type { Order } from '@food-delivery/contract';
import {
  awaitsPayment,
  cashDue,
  hasRoadReports,
  isAtHandover,
  isAutomatic,
  isLostSale,
  isPretend,
  refundDue,
} from '@food-delivery/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';

function dueNewsOf(order: Order) {
  if (cashDue(order) === 0 || awaitsPayment(order)) return null;
  if (order.closedAt) return 'leftUnpaid';
  if (isAtHandover(order)) return 'cashReady';
  return order.paidOnline > 0 ? 'restInCash' : null;
}

/** What the customer is still to pay, and what is coming or has come back. */
export function MoneyNews({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { paymentProvider, refunded, hasLooseClaim, refundDecision } = order;
  const isReported = hasRoadReports(order) && order.closedAt === null;
  const dueNews = isReported ? null : dueNewsOf(order);
  const refund = refundDue(order);
  const isRefundAutomatic = isAutomatic(paymentProvider) && order.paidCash === 0;
  const isTest = isPretend(paymentProvider) && isRefundAutomatic;

  return (
    <>
      {isReported && <Banner message={t('tracking.money.reported')} />}
      {dueNews && (
        <Banner
          tone="warning"
          icon={Banknote}
          message={t(`tracking.money.${dueNews}`, { amount: money(cashDue(order)) })}
        />
      )}
      {refundDecision === 'undecided' && <Banner message={t('tracking.money.undecided')} />}
      {hasLooseClaim && (
        <Banner
          message={t(`tracking.money.${isLostSale(order.status) ? 'looseRefund' : 'loose'}`)}
        />
      )}
      {refund > 0 && (
        <Banner
          icon={Banknote}
          message={t(`tracking.money.${isRefundAutomatic ? 'refunding' : 'refundDue'}`, {
            amount: money(refund),
          })}
        />
      )}
      {refunded > 0 && (
        <Banner
          tone="success"
          message={t(`tracking.money.${isTest ? 'testRefunded' : 'refunded'}`, {
            amount: money(refunded),
          })}
        />
      )}
    </>
  );
}
