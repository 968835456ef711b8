import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { errorOf } from './error-of';
import { useFieldSpot } from './field-spot';

export interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  /** Left out inside a `FormProvider`. */
  control?: Control<Values>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>) {
  const controller = useController({ control, name });
  const { ref, value, onChange, onBlur } = controller.field;
  return (
    <TextField
      {...props}
      ref={useFieldSpot(ref)}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorOf(controller, String)}
    />
  );
}
