import { signInInput } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { useServerInfo } from '../../../data/server-info';
import { signInWith } from '../../../data/session';
import { useSession } from '../../../data/session-state';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import type { ScreenProps } from '../../../shell/routes';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { useCartBar } from '../../common/cart/use-cart-bar';
import { EmailField, PasswordField, signInFailures } from '../../common/identity/auth-fields';
import { AuthLayout } from '../../common/identity/auth-layout';
import { LanguageSelect } from '../profile/language-select';
import { SampleRoles } from './sample-roles';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const info = useServerInfo();
  const wasForcedOut = useSession((state) => state.wasForcedOut);
  const form = useContractForm(signInInput, { email: '', password: '' }, signInFailures);
  const submit = form.submitWith((body) => signInWith(() => api.signIn({ body })));
  const cartBar = useCartBar();

  return (
    <AuthLayout
      {...(navigation.canGoBack()
        ? { title: t('auth.signIn'), onBack: () => navigation.goBack() }
        : { footer: cartBar })}
    >
      {wasForcedOut && <Banner tone="warning" message={t('auth.forcedOut')} />}
      {info?.isDemo && <SampleRoles />}
      <ShortForm form={form} label={t('auth.signIn')} onSubmit={submit}>
        <EmailField />
        <PasswordField label={t('auth.password')} onSubmitEditing={submit} />
      </ShortForm>
      <Stack gap="sm">
        <Button
          variant="secondary"
          label={t('auth.toSignUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
        {info?.canSendMail && (
          <Row gap="none" justify="center" wraps>
            <Button
              variant="quiet"
              label={t('auth.useCode')}
              onPress={() => navigation.navigate('EmailCode')}
            />
            <Button
              variant="quiet"
              label={t('auth.forgot')}
              onPress={() => navigation.navigate('ResetPassword')}
            />
          </Row>
        )}
      </Stack>
      <LanguageSelect />
    </AuthLayout>
  );
}
