import { codeInput, profileInput } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { reloadUser } from '../../../data/session';
import { setUser, useUser } from '../../../data/session-state';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { useRecordForm } from '../../../forms/use-record-form';
import { showToast } from '../../../platform/toast';
import { Sheet } from '../../../ui/sheet';
import { ContactFields } from '../../common/identity/auth-fields';
import { CodeField } from '../../common/identity/code-field';

const contactInput = profileInput.pick(['name', 'phone']);

export function ContactSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useRecordForm(contactInput, {
    stored: useUser(),
    update: (_id, body) => api.updateMe({ body }),
  });
  const submit = form.saveThen((user) => {
    setUser(user);
    onClose();
  });

  return (
    <Sheet title={t('profile.edit')} isOpen onClose={onClose}>
      <ShortForm form={form} label={t('common.save')} onSubmit={submit}>
        <ContactFields />
      </ShortForm>
    </Sheet>
  );
}

export function ConfirmEmailSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const form = useContractForm(codeInput, { code: '' });
  const submit = form.submitWith(async ({ code }) => {
    await api.useEmailCode({ body: { email, code } });
    await reloadUser();
    showToast({ kind: 'done', title: t('profile.emailConfirmed') });
    onClose();
  });

  return (
    <Sheet title={t('profile.confirmEmail')} isOpen onClose={onClose}>
      <ShortForm form={form} label={t('profile.confirm')} onSubmit={submit}>
        <CodeField email={email} onSubmitEditing={submit} />
      </ShortForm>
    </Sheet>
  );
}
