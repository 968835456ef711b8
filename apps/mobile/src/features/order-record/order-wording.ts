import type { Order } from '@food-delivery/contract';
import type { OrderLine } from '@food-delivery/domain';
import type { TFunction } from 'i18next';

export type Totals = Pick<Order, 'subtotal' | 'deliveryFee' | 'discount' | 'total'> & {
  promoCode?: string;
};

/** The amounts that add up to the total, on screen and on paper. */
export function totalsOf(
  { subtotal, deliveryFee, discount, promoCode: code }: Totals,
  t: TFunction,
) {
  const discountLabel = code
    ? t('orderRecord.discountWithCode', { code })
    : t('orderRecord.discount');
  return [
    { label: t('orderRecord.subtotal'), value: subtotal },
    { label: t('orderRecord.deliveryFee'), value: deliveryFee },
    ...(discount > 0 ? [{ label: discountLabel, value: -discount }] : []),
  ];
}

/** Says "each", since two meals with egg could be read as one egg. */
export function describeOptions({ options: chosen, qty }: OrderLine, t: TFunction): string {
  const options = chosen.map(({ name }) => name).join(', ');
  return options && qty > 1 ? t('board.each', { options }) : options;
}
