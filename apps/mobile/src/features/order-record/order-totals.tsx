import type { Order } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../shell/use-money';
import { AmountRow } from '../../ui/amount-row';
import { Stack } from '../../ui/stack';

type Totals = Pick<Order, 'subtotal' | 'deliveryFee' | 'discount' | 'total'> & {
  promoCode?: string;
};

/** The same four amounts for a cart and for an order, whoever is looking. */
export function OrderTotals({ order }: { order: Totals }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { subtotal, deliveryFee, discount, total, promoCode: code } = order;

  return (
    <Stack gap="sm">
      <AmountRow label={t('orderRecord.subtotal')} amount={money(subtotal)} />
      <AmountRow label={t('orderRecord.deliveryFee')} amount={money(deliveryFee)} />
      {discount > 0 && (
        <AmountRow
          variant="saving"
          label={code ? t('orderRecord.discountWithCode', { code }) : t('orderRecord.discount')}
          amount={money(-discount)}
        />
      )}
      <AmountRow variant="total" label={t('orderRecord.total')} amount={money(total)} />
    </Stack>
  );
}
