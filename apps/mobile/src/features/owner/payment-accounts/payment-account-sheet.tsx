import {
  ACCOUNT_KINDS,
  type PaymentAccount,
  paymentAccountInput,
  proofInput,
} from '@food-delivery/contract';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';
import { useUser } from '../../../data/session-state';
import { useWorkplace } from '../../../data/workplace';
import { FormFooter } from '../../../forms/form-footer';
import { PhotoField } from '../../../forms/photo-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { Divider } from '../../../ui/divider';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { blankProof, ProofField } from '../../common/identity/proof-field';
import { AccountFields } from '../../common/order-display/account-rows';
import { paymentAccountsQuery } from './use-payment-accounts';

export interface AccountEdit {
  /** Left out for a new one. */
  account?: PaymentAccount;
  isRemoval?: boolean;
}

const BLANK = {
  kind: 'wallet',
  provider: '',
  accountName: '',
  accountNumber: '',
  qrUrl: null,
} as const;
const provenAccount = paymentAccountInput.concat(proofInput);

export function PaymentAccountSheet({
  account,
  isRemoval = false,
  accounts,
  onClose,
}: AccountEdit & { accounts: PaymentAccount[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { restaurantId } = useWorkplace();
  const form = useContractForm(provenAccount, { ...(account ?? BLANK), ...blankProof(useUser()) });

  const submit = form.submitWith(async ({ password, code, ...edited }) => {
    const replacement = isRemoval ? [] : [edited];
    const next = account
      ? accounts.flatMap((other) => (other.id === account.id ? replacement : other))
      : [...accounts, edited];
    const saved = await api.setPaymentAccounts({
      params: { restaurantId },
      body: { password, code, accounts: next },
    });
    queryClient.setQueryData(paymentAccountsQuery(restaurantId).queryKey, saved);
    onClose();
  });

  const title = isRemoval
    ? t('staff.removeTitle', { name: account?.provider ?? '' })
    : t(account ? 'paymentAccounts.edit' : 'paymentAccounts.add');
  return (
    <Sheet
      title={title}
      isOpen
      onClose={onClose}
      footer={
        <FormFooter
          form={form}
          fieldNotice={form.formState.errors.password && t('paymentAccounts.passwordNeeded')}
          label={t(isRemoval ? 'common.remove' : 'common.save')}
          onPress={submit}
        />
      }
    >
      <FormProvider {...form}>
        {!isRemoval && (
          <>
            <Controller
              control={form.control}
              name="kind"
              render={({ field: { value, onChange } }) => (
                <SegmentedControl
                  label={t('transfer.provider')}
                  options={ACCOUNT_KINDS.map((kind) => ({
                    value: kind,
                    label: t(`paymentAccounts.kind.${kind}`),
                  }))}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
            <AccountFields />
            <PhotoField name="qrUrl" label={t('transfer.qr')} shape="whole" />
            <Divider />
          </>
        )}
        <Text variant="small" tone="muted">
          {t('paymentAccounts.proof')}
        </Text>
        <ProofField />
      </FormProvider>
    </Sheet>
  );
}
