import { isSameValue } from '@food-delivery/contract';
import { formatAmount } from '@food-delivery/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMoneyField } from '../../../forms/form-number-field';
import { ShortForm } from '../../../forms/short-form';
import { CopyRow } from '../../../shell/copy-row';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Sheet } from '../../../ui/sheet';
import { AccountRows } from '../order-display/account-rows';
import type { RefundSheetProps } from './answers';
import { isHeld } from './refund-question';
import { RefundSourceFields } from './refund-source-fields';
import { RepeatWarnings } from './repeat-warnings';
import { useRefundForm } from './use-refund-form';

export function RefundSheet(props: RefundSheetProps) {
  const { t } = useTranslation();
  const format = useMoney();
  const { order, money, onClose } = props;
  const { refundByHand, refundAccount, claims, collectors } = money;
  const [opened] = useState(refundAccount);
  const { form, submit } = useRefundForm(props);
  const amount = useWatch({ control: form.control, name: 'amount' });
  const isPart = amount > 0 && amount < refundByHand;

  return (
    <Sheet title={t('settle.refundTitle', { number: order.number })} isOpen onClose={onClose}>
      {claims.filter(isHeld).map((claim) => (
        <RepeatWarnings key={claim.id} claim={claim} />
      ))}
      <CopyRow
        isLarge
        label={t('settle.refundDue')}
        value={format(refundByHand)}
        copied={formatAmount(refundByHand)}
      />
      {!isSameValue(opened, refundAccount) && (
        <Banner
          tone="warning"
          title={t('settle.accountCorrected')}
          message={opened ? t('settle.accountWas', opened) : t('settle.accountGiven')}
        />
      )}
      {refundAccount && <AccountRows account={refundAccount} />}
      <ShortForm form={form} label={t('settle.markRefunded')} onSubmit={submit}>
        <RefundSourceFields
          restaurantId={order.restaurantId}
          collectors={collectors}
          onSubmit={submit}
        />
        <FormMoneyField
          name="amount"
          label={t('settle.amountRefunded')}
          hint={
            isPart
              ? t('settle.restStaysDue', { amount: format(refundByHand - amount) })
              : t('settle.partHint')
          }
          selectTextOnFocus
        />
      </ShortForm>
    </Sheet>
  );
}
