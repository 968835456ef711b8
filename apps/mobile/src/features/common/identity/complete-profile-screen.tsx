import { profileInput } from '@food-delivery/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { signOut } from '../../../data/session';
import { setUser } from '../../../data/session-state';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { ContactFields, RoleField } from './auth-fields';
import { AuthLayout } from './auth-layout';

/** Someone who came in by email code has given nothing but their address so far. */
export function CompleteProfileScreen({ isRoleKnown = false }: { isRoleKnown?: boolean }) {
  const { t } = useTranslation();
  const form = useContractForm(profileInput, { role: 'customer', name: '', phone: '' });
  const submit = form.submitWith(async (body) => setUser(await api.updateMe({ body })));

  return (
    <AuthLayout
      title={t('auth.completeTitle')}
      intro={{ icon: UserRound, message: t('auth.completeIntro') }}
      onBack={signOut}
    >
      <ShortForm form={form} label={t('common.continue')} onSubmit={submit}>
        {!isRoleKnown && <RoleField />}
        <ContactFields />
      </ShortForm>
    </AuthLayout>
  );
}
