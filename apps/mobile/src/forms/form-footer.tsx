import { useIsMutating } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../data/connection';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { FormNotice } from './form-notice';
import type { ChangeNotice } from './use-newer-values';

/** The key of a mutation, such as a photo's upload, that a form must wait for before it is saved. */
export const FILLING_FORM = ['filling-form'];

interface FormFooterProps {
  form: {
    formError: string | undefined;
    hasFieldErrors: boolean;
    isSubmitting: boolean;
    changeNotice?: ChangeNotice;
  };
  /** Said in place of the general notice that a field is wrong. */
  fieldNotice?: string;
  label: string;
  onPress: () => void;
}

/** A long form's button. It also says that something is wrong, as the field may be out of view. */
export function FormFooter({
  form: { formError, hasFieldErrors, isSubmitting, changeNotice },
  fieldNotice,
  label,
  onPress,
}: FormFooterProps) {
  const { t } = useTranslation();
  const isFilling = useIsMutating({ mutationKey: FILLING_FORM }) > 0;
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && !formError && (
        <Banner tone="warning" icon={WifiOff} message={t('errors.offlineForm')} />
      )}
      <FormNotice
        changeNotice={changeNotice}
        error={hasFieldErrors ? (fieldNotice ?? t('errors.problem.invalid-input')) : formError}
      />
      <Button
        label={label}
        size="large"
        isLoading={isSubmitting}
        isDisabled={isFilling}
        onPress={onPress}
      />
    </>
  );
}
