import type { MoneyAccount } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../forms/form-text-field';
import { CopyRow } from '../../../shell/copy-row';

export function AccountRows({
  account: { provider, accountName, accountNumber },
}: {
  account: MoneyAccount;
}) {
  const { t } = useTranslation();
  return (
    <>
      <CopyRow
        label={t('transfer.numberAt', { provider })}
        value={accountNumber}
        copied={accountNumber.replace(/[\s-]/g, '')}
      />
      <CopyRow label={t('transfer.accountName')} value={accountName} />
    </>
  );
}

/** The three fields of a `MoneyAccount`, in the surrounding form. */
export function AccountFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name="provider"
        label={t('transfer.provider')}
        hint={t('transfer.providerHint')}
      />
      <FormTextField name="accountName" label={t('transfer.accountName')} autoCapitalize="words" />
      <FormTextField name="accountNumber" label={t('transfer.accountNumber')} inputMode="tel" />
    </>
  );
}
