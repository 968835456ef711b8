import type { Order } from '@food-delivery/contract';
import { ORDER_COMMANDS } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../forms/form-text-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { useLeaveGuard } from '../../../forms/use-leave-guard';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { Section } from '../../../ui/section';
import { recordReceipt } from '../order-search/record-receipt';

/** Keyed by the saved number, so that it starts afresh when that changes. */
export function ReceiptFields({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { receiptIssued, receiptNumber } = order;
  const { control, submitWith, isDirty, reset } = useContractForm(
    ORDER_COMMANDS.recordReceipt.route.body,
    {
      receiptIssued,
      receiptNumber,
    },
  );
  useLeaveGuard(isDirty);

  const save = (isIssued: boolean) =>
    submitWith(async (typed) => {
      if (await recordReceipt(order, { ...typed, receiptIssued: isIssued })) reset(typed);
    })();

  return (
    <Section title={t('orderDetail.receipt')}>
      <Card>
        <Checkbox
          label={t('orderDetail.receiptIssued')}
          hint={t('orderDetail.receiptHint')}
          isChecked={receiptIssued}
          onChange={save}
        />
        <FormTextField
          control={control}
          name="receiptNumber"
          label={t('orderDetail.receiptNumber')}
          onSubmitEditing={() => save(true)}
        />
        {isDirty && (
          <Button
            variant="secondary"
            label={t('orderDetail.saveNumber')}
            onPress={() => save(true)}
          />
        )}
      </Card>
    </Section>
  );
}
