import type { User } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../data/session-state';
import { toastError } from '../../../shell/toast-error';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { AuthLayout } from '../../common/identity/auth-layout';
import { mailCode } from '../../common/identity/code-field';
import { DeleteAccountSheet } from './delete-account-sheet';

/** An address to give an app store: it works in any browser, and outlasts the sign-in that it needs. */
export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSession((state) => state.user);
  const [isOpen, setIsOpen] = useState(false);

  function begin({ email, hasPassword }: User) {
    if (hasPassword) setIsOpen(true);
    else mailCode(email).then(() => setIsOpen(true), toastError);
  }

  return (
    <AuthLayout>
      <Section title={t('profile.delete')}>
        <Text>{t('profile.deleteMessage')}</Text>
        {user ? (
          <>
            <Text tone="muted">{t('privacy.signedInAs', { email: user.email })}</Text>
            <Button
              size="large"
              variant="danger"
              label={t('profile.delete')}
              onPress={() => begin(user)}
            />
            <Button
              variant="quiet"
              label={t('join.notNow')}
              onPress={() =>
                navigation.reset({ routes: [{ name: user.name ? 'Ordering' : 'CompleteProfile' }] })
              }
            />
          </>
        ) : (
          <Button
            size="large"
            label={t('privacy.signInToDelete')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <Button
          variant="quiet"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>
      {user && isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </AuthLayout>
  );
}
