import { type CashHolder, handoverInput, type HandoverInput } from '@food-delivery/contract';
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
  const form = useContractForm(countInput, { received: holder.amount, note: '' });
  const createOnce = useCreateOnce<HandoverInput>();
  const received = useWatch({ control: form.control, name: 'received' });
  const shortfall = holder.amount - received;

  const submit = form.submitWith(async (count) => {
    const body = { ...count, holderId: holder.userId, expected: holder.amount };
    await createOnce(body, {
      create: (sent, idempotencyKey) =>
        api.confirmHandover({ params: { restaurantId }, body: sent, idempotencyKey }),
    }).finally(() => void reloadCash());
    showToast({ kind: 'done', title: t('cash.recorded') });
    onClose();
  });

  return (
    <Sheet title={t('cash.receiveFrom', { name: holder.name })} isOpen onClose={onClose}>
      <ShortForm form={form} label={t('cash.confirm')} onSubmit={submit}>
        <AmountRow variant="total" label={t('cash.expected')} amount={money(holder.amount)} />
        <FormMoneyField name="received" label={t('cash.received')} selectTextOnFocus />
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
