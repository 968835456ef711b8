import type { Order } from '@food-delivery/contract';
import {
  confirmedCash,
  type MoneyOutcome,
  moneyOutcomesOf,
  ORDER_COMMANDS,
} from '@food-delivery/domain';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice } from '../../../forms/form-choice';
import { FormTextField } from '../../../forms/form-text-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { act, closeOrderSheet } from './order-sheet';
import { returnedBy, ReturnedByField } from './returned-by-field';

export function VoidSheet({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const cash = confirmedCash(order);
  const returnsCash = (outcome: unknown) => outcome === 'returned' && cash > 0;
  const input = ORDER_COMMANDS.void.route.body.shape({
    returnedBy: returnedBy.optional().when('money', {
      is: returnsCash,
      then: () => returnedBy,
      otherwise: (schema) => schema.strip(),
    }),
  });
  const form = useContractForm(input, { reason: '' });
  const chosen = useWatch({ control: form.control, name: 'money' });
  const submit = form.submitWith((typed) => act(order, { type: 'void', ...typed }));

  const hintOf = (outcome: MoneyOutcome) =>
    outcome !== 'kept' && order.paidOnline > 0
      ? t('settle.onlineWillBeDue', { amount: money(order.paidOnline) })
      : undefined;

  return (
    <Sheet
      title={t('settle.voidTitle', { number: order.number })}
      isOpen
      onClose={closeOrderSheet}
      footer={<Button size="large" variant="danger" label={t('settle.void')} onPress={submit} />}
    >
      <FormProvider {...form}>
        <Text tone="muted">{t('settle.voidMessage')}</Text>
        <FormTextField name="reason" label={t('board.reason')} hint={t('settle.voidReasonHint')} />
        <FormChoice
          name="money"
          label={t('settle.moneyQuestion', { amount: money(order.paidOnline + cash) })}
          options={moneyOutcomesOf(order).map((value) => ({
            value,
            label: t(`settle.outcome.${value}`),
            hint: hintOf(value),
          }))}
        />
        {returnsCash(chosen) && <ReturnedByField order={order} />}
      </FormProvider>
    </Sheet>
  );
}
