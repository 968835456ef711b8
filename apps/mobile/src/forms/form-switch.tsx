import { useController } from 'react-hook-form';
import { FieldError } from '../ui/field-error';
import { SwitchRow } from '../ui/switch';
import { FieldSpot } from './field-spot';

interface FormSwitchProps {
  name: string;
  label: string;
  hint?: string;
  onChange?: (isChecked: boolean) => void;
}

/** A yes-or-no field of the surrounding form. */
export function FormSwitch({ name, onChange, ...row }: FormSwitchProps) {
  const { field, fieldState } = useController<Record<string, boolean>>({ name });
  const { ref } = field;

  function change(isChecked: boolean) {
    field.onChange(isChecked);
    // One tap is the whole edit, so the field counts as touched.
    field.onBlur();
    onChange?.(isChecked);
  }

  return (
    <FieldSpot fieldRef={ref}>
      <SwitchRow {...row} isChecked={field.value} onChange={change} />
      <FieldError message={fieldState.error?.message} />
    </FieldSpot>
  );
}
