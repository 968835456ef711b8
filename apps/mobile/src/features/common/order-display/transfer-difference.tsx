import type { Order } from '@food-delivery/contract';
import { cashDue } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Text } from '../../../ui/text';

/** Tells staff what follows from confirming a transfer of this amount, unless it is just right. */
export function TransferDifference({ order, amount }: { order: Order; amount: number }) {
  const { t } = useTranslation();
  const money = useMoney();
  const short = cashDue(order) - amount;
  if (short === 0) return null;
  return (
    <Text variant="label" tone="warning">
      {t(short > 0 ? 'board.claim.short' : 'board.claim.over', {
        amount: money(Math.abs(short)),
        total: money(order.total),
      })}
    </Text>
  );
}
