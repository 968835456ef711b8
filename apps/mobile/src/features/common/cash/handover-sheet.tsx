import { type CashHolder, handoverInput, type HandoverInput } from '@food-delivery/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { reloadCash } from '../../../data/cash';
import { useWorkplace } from '../../../data/workplace';
import { FormMoneyField } from '../../../forms/form-number-field';
import { FormTextField } from '../../../forms/form-text-field';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { useCreateOnce } from '../../../forms/use-create-once';
import { showToast } from '../../../platform/toast';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Banner } from '../../../ui/banner';
import { Sheet } from '../../../ui/sheet';

const countInput = handoverInput.pick(['received', 'note']);

export function HandoverSheet({ holder, onClose }: { holder: CashHolder; onClose: () => void }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { restaurantId } = useWorkplace();
  // A delivery can arrive during the count, and must not turn into a shortfall unseen.
  const [expected, setExpected] = useState(holder.amount);
  const form = useContractForm(countInput, { received: expected, note: '' });
  const createOnce = useCreateOnce<HandoverInput>();
  const received = useWatch({ control: form.control, name: 'received' });
  const shortfall = expected - received;
  const isPayingBack = expected < 0;

  function countAgain() {
    setExpected(holder.amount);
    form.reset({ received: holder.amount, note: form.getValues('note') });
  }

  const submit = form.submitWith(async (count) => {
    const body = { ...count, holderId: holder.userId, expected };
    await createOnce(body, {
      create: (sent, idempotencyKey) =>
        api.confirmHandover({ params: { restaurantId }, body: sent, idempotencyKey }),
    }).finally(() => void reloadCash());
    showToast({ kind: 'done', title: t('cash.recorded') });
    onClose();
  });

  return (
    <Sheet
      title={t(isPayingBack ? 'cash.payBackTo' : 'cash.receiveFrom', { name: holder.name })}
      isOpen
      onClose={onClose}
    >
      <ShortForm
        form={form}
        label={t(isPayingBack ? 'cash.confirmPaid' : 'cash.confirm')}
        onSubmit={submit}
      >
        <AmountRow
          variant="total"
          label={t(isPayingBack ? 'cash.fromTill' : 'cash.expected')}
          amount={money(Math.abs(expected))}
        />
        {holder.amount !== expected && (
          <Banner
            tone="warning"
            message={t('cash.holdsOther', { name: holder.name, amount: money(holder.amount) })}
            action={{ label: t('cash.countAgain'), onPress: countAgain }}
          />
        )}
        {!isPayingBack && (
          <FormMoneyField name="received" label={t('cash.received')} selectTextOnFocus />
        )}
        {shortfall > 0 && (
          <>
            <Banner tone="warning" message={t('cash.willBeShort', { amount: money(shortfall) })} />
            <FormTextField name="note" label={t('cash.note')} />
          </>
        )}
      </ShortForm>
    </Sheet>
  );
}
