import { passwordInput } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { api } from '../../../data/api';
import { onAccountChange, setUser, useUser } from '../../../data/session-state';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { showToast } from '../../../platform/toast';
import { Sheet } from '../../../ui/sheet';
import { NewPasswordField, PasswordField } from '../../common/identity/auth-fields';

const useAsking = create(() => ({ isOpen: false }));
const close = () => useAsking.setState({ isOpen: false });
onAccountChange(close);

export const askForPassword = () => useAsking.setState({ isOpen: true });

/** Mounted once, because a sign-in by code asks for a password on whichever screen opens. */
export function PasswordSheetHost() {
  return useAsking((state) => state.isOpen) ? <PasswordSheet /> : null;
}

function PasswordSheet() {
  const { t } = useTranslation();
  const user = useUser();
  const form = useContractForm(passwordInput, {
    password: '',
    ...(user.hasPassword && { currentPassword: '' }),
  });
  const submit = form.submitWith(async (body) => {
    await api.setPassword({ body });
    close();
    setUser({ ...user, hasPassword: true });
    showToast({ kind: 'done', title: t('profile.passwordSaved') });
  });

  return (
    <Sheet
      title={t(user.hasPassword ? 'profile.changePassword' : 'profile.setPassword')}
      isOpen
      onClose={close}
    >
      <ShortForm form={form} label={t('common.save')} onSubmit={submit}>
        {user.hasPassword && (
          <PasswordField name="currentPassword" label={t('profile.currentPassword')} />
        )}
        <NewPasswordField label={t('auth.newPassword')} onSubmitEditing={submit} />
      </ShortForm>
    </Sheet>
  );
}
