import {
  ACCOUNT_KINDS,
  asInput,
  isSameValue,
  type PaymentAccount,
  paymentAccountInput,
  type PaymentAccountsInput,
  proofInput,
} from '@food-delivery/contract';
import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { paymentAccountsQuery } from '../../../data/payment-accounts';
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
  onClose,
}: AccountEdit & { onClose: () => void }) {
  const { t } = useTranslation();
  const { restaurantId } = useWorkplace();
  const form = useContractForm(provenAccount, { ...(account ?? BLANK), ...blankProof(useUser()) });

  const query = paymentAccountsQuery(restaurantId);
  // This account as it was opened and as each try has sent it, since a try may have arrived unanswered.
  const [versions, setVersions] = useState<object[]>(account ? [account] : []);
  const [mustStillBeThere, setMustStillBeThere] = useState(account !== undefined);
  const isThisOne = (other: PaymentAccount) =>
    versions.some((version) =>
      isSameValue(asInput(paymentAccountInput, version), asInput(paymentAccountInput, other)),
    );

  const submit = form.submitWith(async ({ password, code, ...edited }) => {
    const { accounts } = await api.getPaymentAccounts({ params: { restaurantId } });
    const place = accounts.findIndex(isThisOne);
    if (place === -1 && mustStillBeThere) {
      setMustStillBeThere(false);
      void queryClient.invalidateQueries(query);
      form.setError('root', {
        message: t(isRemoval ? 'paymentAccounts.alreadyGone' : 'paymentAccounts.changed'),
      });
      return;
    }
    const next: PaymentAccountsInput['accounts'] = accounts.filter((_, at) => at !== place);
    if (!isRemoval) next.splice(place === -1 ? next.length : place, 0, edited);
    setVersions([...versions, edited]);
    const saved = await api.setPaymentAccounts({
      params: { restaurantId },
      body: { password, code, accounts: next, seen: { accounts } },
    });
    queryClient.setQueryData(query.queryKey, saved);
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
