import type { Closing } from '@food-delivery/contract';
import type { Centavos } from '@food-delivery/domain';
import { i18n } from '../../../i18n';
import { formatDateTime } from '../../../i18n/format-time';
import { describeStatus } from '../../../i18n/language';

export interface OpenItem {
  key: string;
  title: string;
  subtitle: string;
  /** Where it is dealt with. */
  leadsTo: 'Cash' | 'Settle' | 'Receipts' | 'Board' | { orderId: string };
}

type Format = (amount: Centavos) => string;

const { t } = i18n;
const orders = (count: number) => t('reports.orders', { count });

function unfinishedOrders({ openOrders, openOrderCount }: Closing, money: Format): OpenItem[] {
  const listed = openOrders.map(({ id, number, status, total, placedAt }): OpenItem => ({
    key: `open ${id}`,
    title: t('closing.open.order', { number }),
    subtitle: `${describeStatus(status)} · ${money(total)} · ${formatDateTime(placedAt)}`,
    leadsTo: { orderId: id },
  }));
  const rest = openOrderCount - openOrders.length;
  if (rest === 0) return listed;
  const title = t('closing.open.moreOrders');
  return [...listed, { key: 'board', title, subtitle: orders(rest), leadsTo: 'Board' }];
}

function cashAstray({ holders, shortfalls }: Closing, money: Format): OpenItem[] {
  return [
    ...holders.map(({ userId, name, amount, orderCount }): OpenItem => ({
      key: `holder ${userId}`,
      title: t(amount < 0 ? 'closing.open.owedTo' : 'closing.open.holder', {
        name,
        amount: money(Math.abs(amount)),
      }),
      subtitle: orders(orderCount),
      leadsTo: 'Cash',
    })),
    ...shortfalls.map(({ id, holderName, owed, at }): OpenItem => ({
      key: `shortfall ${id}`,
      title: t('closing.open.short', {
        name: holderName ?? t('cash.formerRider'),
        amount: money(owed),
      }),
      subtitle: formatDateTime(at),
      leadsTo: 'Cash',
    })),
  ];
}

function moneyToSettle({ refundsDue, unpaid, toSettleCount }: Closing, money: Format): OpenItem[] {
  const others = { orderCount: toSettleCount - refundsDue.orderCount - unpaid.orderCount };
  const tallies = [
    ['refundsDue', refundsDue],
    ['unpaid', unpaid],
    ['toSettle', { ...others, amount: 0 }],
  ] as const;
  return tallies
    .filter(([, { orderCount }]) => orderCount > 0)
    .map(([key, { orderCount, amount }]) => ({
      key,
      title: t(`closing.open.${key}`),
      subtitle: [amount > 0 && money(amount), orders(orderCount)].filter(Boolean).join(' · '),
      leadsTo: 'Settle',
    }));
}

function receipts({ missingReceiptCount, repeatedReceipts }: Closing): OpenItem[] {
  const missing: OpenItem = {
    key: 'receipts',
    title: t('receipts.title'),
    subtitle: orders(missingReceiptCount),
    leadsTo: 'Receipts',
  };
  return [
    ...(missingReceiptCount > 0 ? [missing] : []),
    ...repeatedReceipts.map(({ id, number, receiptNumber }) => ({
      key: `receipt ${id}`,
      title: t('closing.open.repeatedReceipt', { receiptNumber }),
      subtitle: t('board.order', { number }),
      leadsTo: { orderId: id },
    })),
  ];
}

/** What still waits for someone, in the order in which it is best dealt with. */
export const openItemsOf = (closing: Closing, money: Format): OpenItem[] =>
  [unfinishedOrders, cashAstray, moneyToSettle, receipts].flatMap((list) => list(closing, money));
