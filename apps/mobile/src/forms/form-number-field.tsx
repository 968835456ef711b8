import { currencySymbol, formatAmount, parseMoney } from '@food-delivery/domain';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useCurrency } from '../shell/use-money';
import { TextField } from '../ui/text-field';
import { errorOf } from './error-of';
import { useFieldSpot } from './field-spot';
import type { FormFieldProps } from './form-text-field';

type NumberFieldProps<Values extends FieldValues> = FormFieldProps<Values> & {
  /** What an empty box means, where that is not null. */
  whenEmpty?: number;
};

interface Notation {
  write: (value: number) => string;
  read: (text: string) => number | null;
}

/** The form holds a number, null for an empty box or NaN for nonsense; the box keeps what was typed. */
function NumericField<Values extends FieldValues>({
  control,
  name,
  write,
  read,
  whenEmpty,
  ...props
}: NumberFieldProps<Values> & Notation) {
  const controller = useController({ control, name });
  const { ref, value, onChange, onBlur } = controller.field;
  const [typed, setTyped] = useState<string>();
  const valueOf = (text: string) =>
    text.trim() === '' ? (whenEmpty ?? null) : (read(text) ?? NaN);
  const stored = typeof value === 'number' ? write(value) : '';

  return (
    <TextField
      inputMode="decimal"
      {...props}
      ref={useFieldSpot(ref)}
      value={typed !== undefined && Object.is(valueOf(typed), value) ? typed : stored}
      onChangeText={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
      onBlur={onBlur}
      error={errorOf(controller, (newer: number) => `${props.prefix ?? ''}${write(newer)}`)}
    />
  );
}

/** Takes an amount as people type it, and gives the form centavos. */
export function FormMoneyField<Values extends FieldValues>(props: NumberFieldProps<Values>) {
  const currency = useCurrency();
  return (
    <NumericField
      {...props}
      prefix={currencySymbol(currency)}
      write={formatAmount}
      read={(text) => parseMoney(text, currency)}
    />
  );
}

/** A quantity is typed like an amount: `1,000`, `2.5` or `2,5`. */
function readNumber(text: string): number | null {
  const hundredths = parseMoney(text.replace(/%\s*$/, ''), '');
  return hundredths === null ? null : hundredths / 100;
}

export function FormNumberField<Values extends FieldValues>(props: NumberFieldProps<Values>) {
  return <NumericField {...props} write={String} read={readNumber} />;
}
