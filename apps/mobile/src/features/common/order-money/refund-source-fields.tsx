import type { OrderMoney, OrderRefundInput } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { paymentAccountsQuery } from '../../../data/payment-accounts';
import { ridersQuery } from '../../../data/staff';
import { FormChoice } from '../../../forms/form-choice';
import { FormTextField } from '../../../forms/form-text-field';

interface RefundSourceProps {
  restaurantId: string;
  collectors: OrderMoney['collectors'];
  onSubmit: () => void;
}

/** Asks, in the surrounding form, who paid a refund. */
export function RefundSourceFields({ restaurantId, collectors, onSubmit }: RefundSourceProps) {
  const { t } = useTranslation();
  const paidFrom = useWatch<OrderRefundInput, 'paidFrom'>({ name: 'paidFrom' });
  const accounts = useQuery(paymentAccountsQuery(restaurantId)).data?.accounts ?? [];
  const riders = useQuery(ridersQuery(restaurantId)).data?.filter(({ isOwner }) => !isOwner) ?? [];
  const holders = new Map([...collectors, ...riders].map(({ userId, name }) => [userId, name]));
  const sources = (['account', 'till', 'pocket'] as const)
    .filter((source) => source !== 'pocket' || holders.size > 0)
    .map((value) => ({ value, label: t(`settle.payer.${value}`) }));

  return (
    <>
      <FormChoice name="paidFrom" label={t('settle.whoPaid')} options={sources} />
      {paidFrom === 'pocket' && (
        <FormChoice
          name="holderId"
          label={t('settle.whichRider')}
          options={[...holders].map(([value, label]) => ({ value, label }))}
        />
      )}
      {paidFrom === 'account' && accounts.length > 1 && (
        <FormChoice
          name="accountId"
          label={t('settle.whichAccount')}
          options={accounts.map(({ id, provider, accountNumber }) => ({
            value: id,
            label: `${provider} ${accountNumber}`,
          }))}
        />
      )}
      {paidFrom === 'account' && (
        <FormTextField
          name="reference"
          label={t('settle.refundReference')}
          hint={t('settle.refundSteps')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
