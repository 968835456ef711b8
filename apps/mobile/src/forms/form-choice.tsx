import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { Field } from '../ui/field';
import { RadioGroup, type RadioOption } from '../ui/radio-group';
import { FieldSpot } from './field-spot';

interface FormChoiceProps<Values extends FieldValues> {
  /** Left out inside a `FormProvider`. */
  control?: Control<Values>;
  name: Path<Values>;
  label: string;
  options: readonly RadioOption<string>[];
}

/** A question with a few answers, all in view. */
export function FormChoice<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FormChoiceProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <FieldSpot fieldRef={ref}>
      <Field label={label} error={fieldState.error?.message}>
        <RadioGroup label={label} options={options} value={value} onChange={onChange} />
      </Field>
    </FieldSpot>
  );
}
