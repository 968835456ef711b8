import { currencySymbol, formatAmount, parseMoney } from '@food-delivery/domain';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useCurrency } from '../shell/use-money';
import { TextField } from '../ui/text-field';
import type { FormFieldProps } from './form-text-field';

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
  ...props
}: FormFieldProps<Values> & Notation) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState<string>();
  const valueOf = (text: string) => (text.trim() === '' ? null : (read(text) ?? NaN));
  const stored = typeof value === 'number' ? write(value) : '';

  return (
    <TextField
      inputMode="decimal"
      {...props}
      ref={ref}
      value={typed !== undefined && Object.is(valueOf(typed), value) ? typed : stored}
      onChangeText={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Takes an amount as people type it, and gives the form centavos. */
export function FormMoneyField<Values extends FieldValues>(props: FormFieldProps<Values>) {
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

export function FormNumberField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  return <NumericField {...props} write={String} read={readNumber} />;
}
