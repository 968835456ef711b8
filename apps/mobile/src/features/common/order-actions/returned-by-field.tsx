import type { Order } from '@food-delivery/contract';
import { REFUND_PAYERS } from '@food-delivery/domain';
import { oneOf } from '@food-delivery/domain/fields';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session-state';
import { FormChoice } from '../../../forms/form-choice';
import { useOrderMoney } from '../order-display/use-order-money';

/** Programs may leave this out, but a person is always asked. */
export const returnedBy = oneOf(REFUND_PAYERS);

/** Without a connection the ledger cannot say, and the order's own riders stand in. */
function useCollectorNames(order: Order): string[] {
  const { id: ownerId } = useUser();
  const collectors = useOrderMoney(order).data?.collectors;
  if (collectors) return collectors.map(({ name }) => name);
  const riders = order.roadReports.length > 0 ? order.roadReports : [order];
  return riders
    .filter(({ riderId }) => riderId && riderId !== ownerId)
    .map(({ riderName }) => riderName);
}

/** Asks, in the surrounding form, who gave a customer's cash back. */
export function ReturnedByField({ order }: { order: Order }) {
  const { t } = useTranslation();
  const names = useCollectorNames(order);
  const options = REFUND_PAYERS.filter((payer) => payer !== 'collector' || names.length > 0).map(
    (value) => ({
      value,
      label: value === 'collector' ? names.join(', ') : t(`settle.payer.${value}`),
      hint: t(`settle.payerHint.${value}`),
    }),
  );
  return <FormChoice name="returnedBy" label={t('settle.whoReturned')} options={options} />;
}
