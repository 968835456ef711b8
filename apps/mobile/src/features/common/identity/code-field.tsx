import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { useServerInfo } from '../../../data/server-info';
import { FormTextField } from '../../../forms/form-text-field';
import { showToast } from '../../../platform/toast';
import { toastError } from '../../../shell/toast-error';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';

export const mailCode = (email: string) => api.useEmailCode({ body: { email } });

/** The box for a code that has just been mailed, and the way to get another. */
export function CodeField({
  email,
  onSubmitEditing,
}: {
  email: string;
  onSubmitEditing?: () => void;
}) {
  const { t } = useTranslation();
  const isDemo = useServerInfo()?.isDemo;
  const resend = useMutation({
    mutationFn: () => mailCode(email),
    onSuccess: () => showToast({ kind: 'done', title: t('auth.codeSent', { email }) }),
    onError: toastError,
  });

  return (
    <>
      <Text>{t('auth.codeSent', { email })}</Text>
      <FormTextField
        name="code"
        label={t('auth.code')}
        hint={isDemo ? t('auth.codeInTerminal') : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={onSubmitEditing}
      />
      <Button
        variant="quiet"
        label={t('auth.resendCode')}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
