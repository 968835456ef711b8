import type { FieldErrorCode } from '@food-delivery/contract';
import type { Centavos } from '@food-delivery/domain';
import { money as moneyField, shape } from '@food-delivery/domain/fields';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../shell/use-money';
import { AmountRow } from '../ui/amount-row';
import { Banner } from '../ui/banner';
import { Sheet } from '../ui/sheet';
import { FormMoneyField } from './form-number-field';
import { ShortForm } from './short-form';
import { useContractForm } from './use-contract-form';

/** An amount that is above zero, and no more than `most`. */
export const partOf = (most: Centavos, excess: FieldErrorCode = 'more-than-due') =>
  moneyField().min(1, 'amount-zero').max(most, excess);

interface AmountSheetProps {
  title: string;
  /** The figure on record that the answer rests on, as it is now. */
  basis: { label: string; amount: Centavos };
  label: string;
  /** What the field starts as, where that is not the basis. Null leaves it empty. */
  initial?: Centavos | null;
  rule?: ReturnType<typeof moneyField>;
  /** What saving this amount will do. */
  describe?: (amount: Centavos) => string | undefined;
  buttonLabel: string;
  /** `seen` is the basis as the person last accepted it. */
  onSave: (amount: Centavos, seen: Centavos) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for one amount of money. */
export function AmountSheet({
  title,
  basis,
  label,
  initial = basis.amount,
  rule = moneyField(),
  describe,
  buttonLabel,
  onSave,
  onClose,
  children,
}: AmountSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const [seen, setSeen] = useState(basis.amount);
  const form = useContractForm(shape({ amount: rule }), { amount: initial ?? undefined });
  const typed = useWatch({ control: form.control, name: 'amount' });
  const outcome = rule.isValidSync(typed) ? describe?.(typed) : undefined;
  const submit = form.submitWith(async ({ amount }) => {
    await onSave(amount, seen);
    onClose();
  });

  return (
    <Sheet title={title} isOpen onClose={onClose}>
      <ShortForm form={form} label={buttonLabel} onSubmit={submit}>
        {children}
        <AmountRow variant="total" label={basis.label} amount={money(seen)} />
        {basis.amount !== seen && (
          <Banner
            tone="warning"
            message={t('errors.changed.to', { value: money(basis.amount) })}
            action={{ label: t('errors.changed.takeNewer'), onPress: () => setSeen(basis.amount) }}
          />
        )}
        <FormMoneyField name="amount" label={label} selectTextOnFocus onSubmitEditing={submit} />
        {outcome ? <Banner message={outcome} /> : null}
      </ShortForm>
    </Sheet>
  );
}
