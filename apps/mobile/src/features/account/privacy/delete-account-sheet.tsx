import { deletionInput, isProblem } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { signOut } from '../../../data/session';
import { useUser } from '../../../data/session-state';
import { eraseUserStores } from '../../../data/user-store';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { describeError } from '../../../i18n/describe-error';
import { showToast } from '../../../platform/toast';
import { Banner } from '../../../ui/banner';
import { confirm } from '../../../ui/confirm';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { blankProof, ProofField } from '../../common/identity/proof-field';

/** Someone with no password has been mailed a code before this opens. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const { id, memberships } = user;
  const form = useContractForm(deletionInput, blankProof(user));

  const submit = form.submitWith(async (proof) => {
    try {
      await api.deleteMe({ body: proof });
    } catch (error) {
      if (!isProblem(error, 'refund-on-its-way')) throw error;
      const question = {
        title: t('profile.delete'),
        message: describeError(error),
        confirmLabel: t('common.delete'),
      };
      if (!(await confirm({ ...question, isDestructive: true }))) return;
      await api.deleteMe({ body: { ...proof, despiteRefund: true } });
    }
    // The socket may have heard of it first and ended the session, which keeps the device's data.
    eraseUserStores(id);
    signOut();
    showToast({ kind: 'done', title: t('profile.deleted') });
  });

  return (
    <Sheet title={t('profile.delete')} isOpen onClose={onClose}>
      <ShortForm form={form} label={t('profile.deleteConfirm')} isDestructive onSubmit={submit}>
        <Text>{t('profile.deleteMessage')}</Text>
        {memberships.some(({ isOwner }) => isOwner) && (
          <Banner tone="warning" message={t('profile.deleteOwner')} />
        )}
        <ProofField />
      </ShortForm>
    </Sheet>
  );
}
