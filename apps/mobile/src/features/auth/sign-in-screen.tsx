import { isProblem, signInInput } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { signInWith } from '../../data/session';
import { FormError } from '../../forms/form-error';
import { FormTextField } from '../../forms/form-text-field';
import { useContractForm } from '../../forms/use-contract-form';
import { describeError } from '../../i18n/describe-error';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';

export function SignInScreen() {
  const { t } = useTranslation();
  const { control, submitWith, isSubmitting, formError } = useContractForm(
    signInInput,
    { email: '', password: '' },
    {
      describeFailure: (error) => (isProblem(error) ? describeError(error) : t('auth.unreachable')),
    },
  );
  const submit = submitWith((body) => signInWith(() => api.signIn({ body })));

  return (
    <Screen header={<Header title={t('auth.signIn')} />}>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <FormError message={formError} />
      <Button label={t('auth.signIn')} size="large" isLoading={isSubmitting} onPress={submit} />
    </Screen>
  );
}
