import { signUpInput } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import type { ScreenProps } from '../../../shell/routes';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import {
  ContactFields,
  EmailField,
  NewPasswordField,
  RoleField,
  signInFailures,
} from '../../common/identity/auth-fields';
import { AuthLayout } from '../../common/identity/auth-layout';
import { useSignUp } from './use-sign-up';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const goBack = useGoBack('SignIn');
  const isRoleKnown = navigation
    .getState()
    .routes.some(({ name }) => name === 'Join' || name === 'Checkout');
  const form = useContractForm(
    signUpInput,
    { role: 'customer', name: '', phone: '', email: '', password: '' },
    signInFailures,
  );
  const submit = form.submitWith(useSignUp());

  return (
    <AuthLayout title={t('auth.signUp')} onBack={goBack}>
      <ShortForm form={form} label={t('auth.signUp')} onSubmit={submit}>
        {!isRoleKnown && <RoleField />}
        <ContactFields />
        <EmailField />
        <NewPasswordField label={t('auth.password')} onSubmitEditing={submit} />
      </ShortForm>
      <Button
        variant="quiet"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </AuthLayout>
  );
}
