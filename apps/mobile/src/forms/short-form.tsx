import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { Button } from '../ui/button';
import { Stack } from '../ui/stack';
import { FormNotice } from './form-notice';
import type { ChangeNotice } from './use-newer-values';

interface ShortFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values> & {
    formError: string | undefined;
    isSubmitting: boolean;
    changeNotice?: ChangeNotice;
  };
  label: string;
  onSubmit: () => void;
  isDestructive?: boolean;
  children: ReactNode;
}

/** A few fields with their button right under them. */
export function ShortForm<Values extends FieldValues>({
  form,
  label,
  onSubmit,
  isDestructive,
  children,
}: ShortFormProps<Values>) {
  return (
    <FormProvider {...form}>
      <Stack gap="lg">
        {children}
        <FormNotice changeNotice={form.changeNotice} error={form.formError} />
        <Button
          size="large"
          variant={isDestructive ? 'danger' : 'primary'}
          label={label}
          isLoading={form.isSubmitting}
          onPress={onSubmit}
        />
      </Stack>
    </FormProvider>
  );
}
