import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Stack } from '../../../ui/stack';
import { type Totals, totalsOf } from './order-wording';

/** The same amounts for a cart and for an order, whoever is looking. */
export function OrderTotals({ order }: { order: Totals }) {
  const { t } = useTranslation();
  const money = useMoney();

  return (
    <Stack gap="sm">
      {totalsOf(order, t).map(({ label, value }) => (
        <AmountRow
          key={label}
          variant={value < 0 ? 'saving' : 'line'}
          label={label}
          amount={money(value)}
        />
      ))}
      <AmountRow variant="total" label={t('orderRecord.total')} amount={money(order.total)} />
    </Stack>
  );
}
