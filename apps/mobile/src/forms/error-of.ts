import { type FieldError, get } from 'react-hook-form';
import { i18n } from '../i18n';
import { CLASH } from './use-newer-values';

interface Controlled {
  field: { name: string };
  fieldState: { error?: FieldError };
  formState: { defaultValues?: unknown };
}

/** A field's error, from `useController`. If someone else has changed the field too, it gives their value. */
export function errorOf(
  { field, fieldState: { error }, formState }: Controlled,
  write: (newer: never) => string,
): string | undefined {
  if (error?.type !== CLASH) return error?.message;
  const newer: unknown = get(formState.defaultValues, field.name) ?? '';
  const value = newer === '' ? '' : write(newer as never);
  return value ? i18n.t('errors.changed.to', { value }) : i18n.t('errors.changed.toNothing');
}
