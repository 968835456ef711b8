import type { FlaggedClaim, Order } from '@food-delivery/contract';
import { canMoveClaim, type ClaimStatus, type UNSETTLED_CLAIMS } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { toastError } from '../../../shell/toast-error';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { EvenRow } from '../../../ui/even-row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { recordArrival, useArrivalOutcome } from './arrival-sheet';
import { type Ask, confirmAnswer, reloadOrders } from './answers';
import { RepeatWarnings } from './repeat-warnings';

type Doubt = Exclude<(typeof UNSETTLED_CLAIMS)[number], 'refund-due'>;

export const isInDoubt = <Claim extends { status: ClaimStatus }>(
  claim: Claim,
): claim is Claim & { status: Doubt } => canMoveClaim(claim.status, 'recordNoMoney');

export function TransferFacts({ claim: { reference, account } }: { claim: FlaggedClaim }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Text selectable>{t('transfer.referenceIs', { reference })}</Text>
      {account ? <Text tone="muted">{t('settle.sentTo', { account })}</Text> : null}
    </Stack>
  );
}

interface ClaimQuestionProps {
  order: Order;
  claim: FlaggedClaim & { status: Doubt };
  onAsk: Ask;
}

/** A transfer that only the customer's word stands behind. It cannot be refunded until it is found. */
export function ClaimQuestion({ order, claim, onAsk }: ClaimQuestionProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const describeOutcome = useArrivalOutcome(order, claim);
  const { id: claimId, amount, reference } = claim;

  async function sayArrived() {
    const check = t('settle.findFirst', { reference, amount: money(amount) });
    if (await confirmAnswer(order, t('settle.arrived'), `${check} ${describeOutcome(amount)}`))
      await recordArrival(order, claimId, { amount, seen: { amount } });
  }

  async function sayNoMoney() {
    if (!(await confirmAnswer(order, t('settle.noMoney'), t('settle.noMoneyMessage')))) return;
    const params = { restaurantId: order.restaurantId, claimId };
    await api.recordNoMoney({ params }).finally(reloadOrders);
  }

  return (
    <Stack gap="sm">
      <Text variant="strong">{t(`settle.why.${claim.status}`, { amount: money(amount) })}</Text>
      <TransferFacts claim={claim} />
      <RepeatWarnings claim={claim} canOpen />
      {order.paidOnline > 0 && <Banner message={t('settle.paidSince')} />}
      <EvenRow>
        <Button
          variant="secondary"
          label={t('settle.arrived')}
          onPress={() => void sayArrived().catch(toastError)}
        />
        <Button
          variant="secondary"
          label={t('settle.noMoney')}
          onPress={() => void sayNoMoney().catch(toastError)}
        />
      </EvenRow>
      <Button
        variant="quiet"
        label={t('settle.otherAmount')}
        onPress={() => onAsk({ kind: 'arrival', claimId })}
      />
    </Stack>
  );
}
