import type { ArrivalInput, FlaggedClaim, Order } from '@food-delivery/contract';
import { cashDue, type Centavos, isClaimUnconfirmed, stillPayable } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { AmountSheet } from '../../../forms/amount-sheet';
import { useMoney } from '../../../shell/use-money';
import { Text } from '../../../ui/text';
import { reloadOrders } from './answers';
import { RepeatWarnings } from './repeat-warnings';

export const recordArrival = ({ restaurantId }: Order, claimId: string, body: ArrivalInput) =>
  api.recordArrival({ params: { restaurantId, claimId }, body }).finally(reloadOrders);

/** Says what it will do to record that this much of a transfer arrived. */
export function useArrivalOutcome(order: Order, claim: FlaggedClaim) {
  const { t } = useTranslation();
  const money = useMoney();

  return (arrived: Centavos): string => {
    if (arrived === 0) return t('settle.arrival.none');
    if (!isClaimUnconfirmed(claim.status)) return t('settle.arrival.corrected');
    const extra = arrived - stillPayable(order);
    const unpaid = cashDue(order) - arrived;
    if (extra > 0) return t('settle.willBeDue', { amount: money(extra) });
    if (unpaid > 0) return t('settle.willBeOwed', { amount: money(unpaid) });
    return t('settle.arrival.pays');
  };
}

interface ArrivalSheetProps {
  order: Order;
  claim: FlaggedClaim;
  onClose: () => void;
}

/** How much of a transfer really came, whether or not it has been confirmed before. */
export function ArrivalSheet({ order, claim, onClose }: ArrivalSheetProps) {
  const { t } = useTranslation();
  const isNew = isClaimUnconfirmed(claim.status);

  return (
    <AmountSheet
      title={t('settle.arrival.title', { number: order.number })}
      basis={{
        label: t(isNew ? 'settle.arrival.asked' : 'settle.onRecord'),
        amount: claim.amount,
      }}
      label={t('settle.arrival.amount')}
      initial={null}
      describe={useArrivalOutcome(order, claim)}
      buttonLabel={t('common.save')}
      onSave={(amount, seen) => recordArrival(order, claim.id, { amount, seen: { amount: seen } })}
      onClose={onClose}
    >
      <Text tone="muted">{t('settle.arrival.steps', { reference: claim.reference })}</Text>
      <RepeatWarnings claim={claim} />
    </AmountSheet>
  );
}
