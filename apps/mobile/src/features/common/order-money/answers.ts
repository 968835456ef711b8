import type { Order, OrderMoney } from '@food-delivery/contract';
import { refetchAfresh } from '../../../data/query-client';
import { i18n } from '../../../i18n';
import { confirm } from '../../../ui/confirm';

/** What the owner can be asked in a sheet about an order's money. */
export type MoneyQuestion =
  { kind: 'refund' | 'withhold' | 'returnCash' | 'collect' } | { kind: 'arrival'; claimId: string };

export interface OrderWithMoney {
  order: Order;
  money: OrderMoney;
}

export type Ask = (question: MoneyQuestion) => void;

export type RefundSheetProps = OrderWithMoney & { onClose: () => void };

/** For an answer that one tap gives. */
export function confirmAnswer({ number }: Order, answer: string, message?: string) {
  const { t } = i18n;
  return confirm({
    title: t('settle.confirmTitle', { number, answer }),
    message: message ?? t('settle.final'),
    confirmLabel: t('profile.confirm'),
  });
}

/** Also after a refusal, which means that what is on screen is out of date. */
export const reloadOrders = () =>
  Promise.all([refetchAfresh(['orders']), refetchAfresh(['order-money'])]);
