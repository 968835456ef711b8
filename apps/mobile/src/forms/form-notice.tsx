import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/banner';
import { FormError } from './form-error';
import type { ChangeNotice } from './use-newer-values';

interface FormNoticeProps {
  changeNotice: ChangeNotice | undefined;
  error: string | undefined;
}

/** Why a form was not saved. It goes just above the form's button. */
export function FormNotice({ changeNotice, error }: FormNoticeProps) {
  const { t } = useTranslation();
  if (!changeNotice) return <FormError message={error} />;
  const { takeNewer } = changeNotice;
  return (
    <Banner
      tone="danger"
      message={t(takeNewer ? 'errors.changed.clash' : 'errors.changed.merged')}
      action={takeNewer && { label: t('errors.changed.takeNewer'), onPress: takeNewer }}
    />
  );
}
