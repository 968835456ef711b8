import type { Order } from '@food-delivery/contract';
import type { Fulfilment, IdSaving, OrderLine } from '@food-delivery/domain';
import type { TFunction } from 'i18next';

export type Totals = Pick<Order, 'subtotal' | 'deliveryFee' | 'discount' | 'total'> & {
  promoCode?: string;
  fulfilment?: Fulfilment;
  idDiscount?: IdSaving | null;
};

/** The amounts that add up to the total, on screen and on paper. */
export function totalsOf(
  { subtotal, deliveryFee, discount, promoCode: code, idDiscount, fulfilment }: Totals,
  t: TFunction,
) {
  const discountLabel = code
    ? t('orderRecord.discountWithCode', { code })
    : t('orderRecord.discount');
  const savings = idDiscount
    ? [
        { label: t('idDiscount.vatRemoved'), value: idDiscount.vatRemoved },
        { label: t('idDiscount.amountOff'), value: idDiscount.amountOff },
      ]
    : [{ label: discountLabel, value: discount }];
  return [
    { label: t('orderRecord.subtotal'), value: subtotal },
    ...(fulfilment === 'pickup'
      ? []
      : [{ label: t('orderRecord.deliveryFee'), value: deliveryFee }]),
    ...savings
      .filter(({ value }) => discount > 0 && value > 0)
      .map(({ label, value }) => ({ label, value: -value })),
  ];
}

/** Says "each", since two meals with egg could be read as one egg. */
export function describeOptions({ options: chosen, qty }: OrderLine, t: TFunction): string {
  const options = chosen.map(({ name }) => name).join(', ');
  return options && qty > 1 ? t('board.each', { options }) : options;
}

export function summariseLines({ lines }: Order, t: TFunction): string {
  return lines.map(({ qty, name }) => t('history.line', { count: qty, name })).join(', ');
}
