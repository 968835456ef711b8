import { isProblem } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { reloadUser, signOut } from '../../../data/session';
import { useSession } from '../../../data/session-state';
import { chooseWorkplace } from '../../../data/workplace';
import { FormError } from '../../../forms/form-error';
import { describeError } from '../../../i18n/describe-error';
import { openKitchen } from '../../../shell/navigation-ref';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { AuthLayout } from '../../common/identity/auth-layout';
import { CompleteProfileScreen } from '../../common/identity/complete-profile-screen';

/** It exists signed in and signed out, so the invite is still here once the person has signed in. */
export function JoinScreen({ route, navigation }: ScreenProps<'Join'>) {
  const { t } = useTranslation();
  const user = useSession((state) => state.user);
  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn() {
      chooseWorkplace((await api.joinStaff({ body: route.params })).restaurantId);
      await reloadUser();
      openKitchen();
    },
  });
  if (user && !user.name) return <CompleteProfileScreen isRoleKnown />;

  function switchAccount() {
    reset();
    signOut();
  }

  return (
    <AuthLayout>
      <Section title={t('join.title')}>
        <Text>{user ? t('join.signedIn', { email: user.email }) : t('join.signedOut')}</Text>
        {user ? (
          <>
            {error && <FormError message={describeError(error)} />}
            <Button
              size="large"
              label={t('join.accept')}
              isLoading={isPending}
              onPress={() => mutate()}
            />
            {isProblem(error, 'invite-for-another') && (
              <Button variant="secondary" label={t('profile.signOut')} onPress={switchAccount} />
            )}
            <Button
              variant="quiet"
              label={t('join.notNow')}
              onPress={() => navigation.reset({ routes: [{ name: 'Ordering' }] })}
            />
          </>
        ) : (
          <>
            <Button
              size="large"
              label={t('auth.signUp')}
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button
              variant="secondary"
              label={t('join.haveAccount')}
              onPress={() => navigation.navigate('SignIn')}
            />
          </>
        )}
      </Section>
    </AuthLayout>
  );
}
