import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { FormError } from './form-error';

interface FormFooterProps {
  form: { formError: string | undefined; hasFieldErrors: boolean; isSubmitting: boolean };
  label: string;
  onPress: () => void;
}

/** A long form's button. It also says that something is wrong, as the field may be out of view. */
export function FormFooter({
  form: { formError, hasFieldErrors, isSubmitting },
  label,
  onPress,
}: FormFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormError message={hasFieldErrors ? t('errors.problem.invalid-input') : formError} />
      <Button label={label} size="large" isLoading={isSubmitting} onPress={onPress} />
    </>
  );
}
