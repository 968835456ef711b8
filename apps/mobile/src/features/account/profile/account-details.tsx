import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { usePendingCommands } from '../../../data/command-queue';
import { useServerInfo } from '../../../data/server-info';
import { signOut } from '../../../data/session';
import { useUser } from '../../../data/session-state';
import { formatPhone } from '../../../i18n/format-phone';
import { shareTextFile } from '../../../platform/share';
import { toastError } from '../../../shell/toast-error';
import { confirm } from '../../../ui/confirm';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { cart } from '../../common/cart/cart';
import { mailCode } from '../../common/identity/code-field';
import { DeleteAccountSheet } from '../privacy/delete-account-sheet';
import { ConfirmEmailSheet, ContactSheet } from './detail-sheets';
import { LanguageSelect } from './language-select';
import { askForPassword } from './password-sheet';

type OpenSheet = 'contact' | 'email' | 'delete';

async function downloadMyData() {
  await shareTextFile({
    name: 'my-data.json',
    mimeType: 'application/json',
    text: await api.downloadMyData(),
  });
}

/** The person's own details and the ways out. `children` go between the two. */
export function AccountDetails({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { name, phone, email, hasPassword, isEmailVerified } = useUser();
  const canSendMail = useServerInfo()?.canSendMail;
  const unsent = usePendingCommands().length + cart.use(({ inDoubt }) => (inDoubt ? 1 : 0));
  const [sheet, setSheet] = useState<OpenSheet>();
  const navigation = useNavigation();
  const close = () => setSheet(undefined);
  const openWithCode = (next: OpenSheet) =>
    void mailCode(email).then(() => setSheet(next), toastError);

  async function leave() {
    const warning = {
      title: t('profile.unsentTitle'),
      message: t('profile.unsent', { count: unsent }),
    };
    if (
      unsent === 0 ||
      (await confirm({ ...warning, confirmLabel: t('profile.signOutAnyway'), isDestructive: true }))
    )
      signOut();
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={UserRound}
          tone="accent"
          title={name}
          subtitle={`${formatPhone(phone)}\n${email}`}
          onPress={() => setSheet('contact')}
        />
      </ListCard>
      {children}
      <LanguageSelect />
      <Section title={t('profile.account')}>
        <ListCard>
          {canSendMail && !isEmailVerified && (
            <ListRow
              icon={MailCheck}
              title={t('profile.confirmEmail')}
              isCommitting
              onPress={() => openWithCode('email')}
            />
          )}
          <ListRow
            icon={KeyRound}
            title={t(hasPassword ? 'profile.changePassword' : 'profile.setPassword')}
            onPress={askForPassword}
          />
          <ListRow
            icon={Shield}
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={Download}
            title={t('privacy.download')}
            isCommitting
            onPress={() => void downloadMyData().catch(toastError)}
          />
          <ListRow icon={LogOut} title={t('profile.signOut')} onPress={() => void leave()} />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('profile.delete')}
            isCommitting
            onPress={() => (hasPassword ? setSheet('delete') : openWithCode('delete'))}
          />
        </ListCard>
        <Text variant="small" tone="muted">
          {t('profile.notice')}
        </Text>
      </Section>
      {sheet === 'contact' && <ContactSheet onClose={close} />}
      {sheet === 'email' && <ConfirmEmailSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </>
  );
}
