import { newPasswordInput } from '@food-delivery/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { signInWith } from '../../../data/session';
import { useSession } from '../../../data/session-state';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { showToast } from '../../../platform/toast';
import type { ScreenProps } from '../../../shell/routes';
import { useGoBack } from '../../../shell/use-go-back';
import { NewPasswordField, signInFailures } from '../../common/identity/auth-fields';
import { AuthLayout } from '../../common/identity/auth-layout';

/** Opened by the one-time link that the server's operator gives to someone who is locked out. */
export function ResetLinkScreen({ route }: ScreenProps<'ResetLink'>) {
  const { t } = useTranslation();
  const user = useSession((state) => state.user);
  const goBack = useGoBack(user ? 'Ordering' : 'SignIn');
  const form = useContractForm(newPasswordInput, { password: '' }, signInFailures);
  const submit = form.submitWith(async ({ password }) => {
    const body = { ...route.params, password };
    const session = await signInWith(() => api.resetByLink({ body }));
    showToast({ kind: 'done', title: t('profile.passwordSaved') });
    // A change of account closes this screen by itself.
    if (session.user.id === user?.id) goBack();
  });

  return (
    <AuthLayout
      title={t('auth.resetTitle')}
      intro={{ icon: KeyRound, message: t('auth.resetLinkMessage') }}
      onBack={goBack}
    >
      <ShortForm form={form} label={t('auth.resetAction')} onSubmit={submit}>
        <NewPasswordField label={t('auth.newPassword')} onSubmitEditing={submit} />
      </ShortForm>
    </AuthLayout>
  );
}
