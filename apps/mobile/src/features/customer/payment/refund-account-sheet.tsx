import {
  isProblem,
  isSameValue,
  type MoneyAccount,
  moneyAccountInput,
} from '@food-delivery/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { useUser } from '../../../data/session-state';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { Banner } from '../../../ui/banner';
import { Sheet } from '../../../ui/sheet';
import { AccountFields } from '../../common/order-display/account-rows';

interface RefundAccountSheetProps {
  orderId: string;
  account: MoneyAccount | null;
  onClose: () => void;
}

export function RefundAccountSheet({ orderId, account, onClose }: RefundAccountSheetProps) {
  const { t } = useTranslation();
  const { name } = useUser();
  const [opened] = useState(account);
  const [seen, setSeen] = useState(account);
  const form = useContractForm(
    moneyAccountInput,
    opened ?? { provider: '', accountName: name, accountNumber: '' },
  );

  const submit = form.submitWith(async (typed) => {
    try {
      const body = { ...typed, seen: { refundAccount: seen } };
      await api.setRefundAccount({ params: { orderId }, body });
    } catch (error) {
      // The other device's account is shown, and saving again replaces it.
      if (isProblem(error, 'changed-meanwhile'))
        setSeen((error.document.current?.refundAccount ?? null) as MoneyAccount | null);
      throw error;
    }
    onClose();
  });

  return (
    <Sheet title={t('transfer.refundAccountTitle')} isOpen onClose={onClose}>
      <ShortForm form={form} label={t('common.save')} onSubmit={submit}>
        <AccountFields />
        {seen && !isSameValue(seen, opened) && (
          <Banner
            tone="warning"
            title={t('errors.changed.field')}
            message={t('transfer.refundGoesTo', seen)}
          />
        )}
      </ShortForm>
    </Sheet>
  );
}
