import { check, type FieldError, isProblem } from '@food-delivery/contract';
import {
  type DefaultValues,
  type FieldErrors,
  type Path,
  type Resolver,
  get,
  set,
  useForm,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { describeError, describeFieldError } from '../i18n/describe-error';
import { useUnfinishedWork } from '../ui/unfinished-work';

function toFormErrors(errors: FieldError[]) {
  const formErrors = {};
  for (const error of errors) {
    set(formErrors, error.field, { type: error.code, message: describeFieldError(error) });
  }
  return formErrors;
}

/**
 * A form that checks itself with the schema that the server will use. An error from either side
 * shows beside its field, any other failure in `formError`, and what was typed stays.
 */
export function useContractForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<InferType<Schema>>,
  { describeFailure = describeError } = {},
) {
  type Values = InferType<Schema>;
  const resolver: Resolver<Values> = (values) => {
    const checked = check(schema, values);
    if (checked.errors)
      return { values: {}, errors: toFormErrors(checked.errors) as FieldErrors<Values> };
    return { values: checked.value, errors: {} };
  };
  const form = useForm<Values>({ resolver, defaultValues });

  function showFailure(error: unknown) {
    const fieldErrors = isProblem(error) ? (error.document.errors ?? []) : [];
    const shown = fieldErrors.filter(({ field }) => get(form.getValues(), field) !== undefined);
    shown.forEach((fieldError, index) => {
      const message = describeFieldError(fieldError);
      form.setError(fieldError.field as Path<Values>, { message }, { shouldFocus: index === 0 });
    });
    if (shown.length > 0) return;
    const [unplaced] = fieldErrors;
    form.setError('root', {
      message: unplaced ? describeFieldError(unplaced) : describeFailure(error),
    });
  }

  /** Makes the handler for the form's button and its last field. */
  const submitWith = (save: (values: Values) => unknown) => () => {
    if (form.formState.isSubmitting) return;
    void form.handleSubmit((values) => Promise.resolve(save(values)).catch(showFailure))();
  };

  const { errors, isSubmitting, isDirty } = form.formState;
  useUnfinishedWork(isDirty || isSubmitting);
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  return {
    ...form,
    submitWith,
    isSubmitting,
    isDirty,
    hasFieldErrors,
    formError: errors.root?.message,
  };
}
