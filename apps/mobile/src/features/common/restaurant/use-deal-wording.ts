import type { DiscountTerms } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';

/** A promotion in a customer's words. Its owner sees the same. */
export function useDealWording() {
  const { t } = useTranslation();
  const money = useMoney();

  return ({ type, value, minSpend, maxDiscount }: DiscountTerms) => {
    const headlines = {
      percent: () => t('deals.percent', { percent: value }),
      fixed: () => t('deals.fixed', { amount: money(value) }),
      freeDelivery: () => t('deals.freeDelivery'),
    };
    const spend =
      minSpend > 0 ? t('deals.minSpend', { amount: money(minSpend) }) : t('deals.anyOrder');
    const cap =
      type === 'percent' && maxDiscount !== null
        ? [t(maxDiscount > 0 ? 'deals.cap' : 'deals.zeroCap', { amount: money(maxDiscount) })]
        : [];
    return { headline: headlines[type](), terms: [spend, ...cap].join(', ') };
  };
}
