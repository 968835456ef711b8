import type { Order } from '@food-delivery/contract';
import { ORDER_COMMANDS } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { useOrderSearch } from '../../../data/orders';
import { FormTextField } from '../../../forms/form-text-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { useLeaveGuard } from '../../../forms/use-leave-guard';
import { formatDateTime } from '../../../i18n/format-time';
import { Banner } from '../../../ui/banner';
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
        {receiptNumber !== '' && !order.voidedAt && <RepeatNotice order={order} />}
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

/** A number that was saved offline, or on two devices at once, could not be checked at the time. */
function RepeatNotice({ order: { id, restaurantId, receiptNumber } }: { order: Order }) {
  const { t } = useTranslation();
  const found = useOrderSearch(restaurantId, { receiptNumber }).data;
  // A voided order's receipt may be written anew.
  const other = found?.find((order) => order.id !== id && !order.voidedAt);
  if (!other) return null;

  return (
    <Banner
      tone="warning"
      title={t('receipts.alsoOn', { receiptNumber })}
      message={t('receipts.repeat', { number: other.number, time: formatDateTime(other.placedAt) })}
    />
  );
}
