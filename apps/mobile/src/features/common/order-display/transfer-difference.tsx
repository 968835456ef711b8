import type { Order } from '@food-delivery/contract';
import { cashDue } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';

/** Tells staff what follows from confirming a transfer of this amount, unless it is just right. */
export function TransferDifference({ order, amount }: { order: Order; amount: number }) {
  const { t } = useTranslation();
  const money = useMoney();
  const short = cashDue(order) - amount;
  if (short === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t(short > 0 ? 'board.claim.short' : 'board.claim.over', {
        amount: money(Math.abs(short)),
        total: money(order.total),
      })}
    />
  );
}
