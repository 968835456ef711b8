import type { Order } from '@food-delivery/contract';
import { moneyOutcomesOf, ORDER_COMMANDS } from '@food-delivery/domain';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../forms/form-text-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { RadioGroup } from '../../../ui/radio-group';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { act, closeOrderSheet } from './order-sheet';

export function VoidSheet({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { control, submitWith } = useContractForm(ORDER_COMMANDS.void.route.body, { reason: '' });
  const submit = submitWith((input) => act(order, { type: 'void', ...input }));
  const question = t('settle.moneyQuestion', { amount: money(order.total) });
  const outcomes = moneyOutcomesOf(order).map((value) => ({
    value,
    label: t(`settle.outcome.${value}`),
    hint: value === 'returned' && order.paidOnline > 0 ? t('board.willBeRefunded') : undefined,
  }));

  return (
    <Sheet
      title={t('settle.voidTitle', { number: order.number })}
      isOpen
      onClose={closeOrderSheet}
      footer={<Button size="large" variant="danger" label={t('settle.void')} onPress={submit} />}
    >
      <Text tone="muted">{t('settle.voidMessage')}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('board.reason')}
        hint={t('settle.voidReasonHint')}
      />
      <Controller
        control={control}
        name="money"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <Field label={question} error={error?.message}>
            <RadioGroup label={question} options={outcomes} value={value} onChange={onChange} />
          </Field>
        )}
      />
    </Sheet>
  );
}
