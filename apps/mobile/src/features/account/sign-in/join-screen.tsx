import { isProblem, type Membership, membershipOf, subjects } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import Bike from 'lucide-react-native/icons/bike';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { reloadUser, signOut } from '../../../data/session';
import { useSession } from '../../../data/session-state';
import { chooseWorkplace } from '../../../data/workplace';
import { FormError } from '../../../forms/form-error';
import { useCreateOnce } from '../../../forms/use-create-once';
import { describeError } from '../../../i18n/describe-error';
import { openKitchen } from '../../../shell/navigation-ref';
import { QueryView } from '../../../shell/query-view';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { AuthLayout } from '../../common/identity/auth-layout';
import { CompleteProfileScreen } from '../../common/identity/complete-profile-screen';
import { SignInButtons } from '../../common/identity/sign-in-buttons';

const JOBS = [
  { job: 'isKitchen', icon: ChefHat },
  { job: 'isRider', icon: Bike },
] as const;

/** It follows changes from when a reply has named its restaurant until the link is spent. */
function useInvite(inviteToken: string) {
  const [restaurantId, setRestaurantId] = useState<string>();
  const query = useQuery({
    queryKey: ['invite', inviteToken],
    queryFn: () => api.getInvite({ params: { inviteToken } }),
    gcTime: 0,
    meta: { dependsOn: restaurantId ? [subjects.invites(restaurantId)] : [], isTransient: true },
  });
  const openAt = isProblem(query.error, 'invite-invalid') ? undefined : query.data?.restaurantId;
  if (openAt !== restaurantId) setRestaurantId(openAt);
  return query;
}

/** It exists signed in and signed out, so the invite is still here once the person has signed in. */
export function JoinScreen({ route: { params } }: ScreenProps<'Join'>) {
  const { t } = useTranslation();
  const user = useSession((state) => state.user);
  const query = useInvite(params.inviteToken);
  if (user && !user.name) return <CompleteProfileScreen isRoleKnown />;

  const { restaurantId } = (isProblem(query.error) ? query.error.document : query.data) ?? {};
  const membership = user && membershipOf(user, restaurantId);
  if (membership) return <AlreadyMember membership={membership} email={user.email} />;

  return (
    <AuthLayout>
      {isProblem(query.error, 'invite-invalid') ? (
        <SpentInvite />
      ) : (
        <QueryView query={query}>
          {(invite) => (
            <Section title={t('join.title', { name: invite.restaurantName })}>
              <ListCard>
                {JOBS.filter(({ job }) => invite[job]).map(({ job, icon }) => (
                  <ListRow
                    key={job}
                    icon={icon}
                    title={t(`staff.${job}`)}
                    subtitle={t(`join.${job}`)}
                  />
                ))}
              </ListCard>
              {user ? (
                <Accept inviteToken={params.inviteToken} email={user.email} />
              ) : (
                <>
                  <Text>{t('join.signedOut')}</Text>
                  <SignInButtons />
                </>
              )}
            </Section>
          )}
        </QueryView>
      )}
    </AuthLayout>
  );
}

function Accept({ inviteToken, email }: { inviteToken: string; email: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createOnce = useCreateOnce<{ inviteToken: string }>();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { restaurantId, isKitchen } = await createOnce(
        { inviteToken },
        {
          create: (body, idempotencyKey) => api.joinStaff({ body, idempotencyKey }),
        },
      );
      if (isKitchen) chooseWorkplace(restaurantId);
      await reloadUser();
      openKitchen();
    },
  });

  return (
    <>
      <Text>{t('join.signedIn', { email })}</Text>
      {error && <FormError message={describeError(error)} />}
      <Button
        size="large"
        label={t('join.accept')}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      {isProblem(error, 'invite-for-another') && (
        <Button variant="secondary" label={t('profile.signOut')} onPress={signOut} />
      )}
      <Button
        variant="quiet"
        label={t('join.notNow')}
        onPress={() => navigation.reset({ routes: [{ name: 'Ordering' }] })}
      />
    </>
  );
}

function AlreadyMember({ membership, email }: { membership: Membership; email: string }) {
  const { t } = useTranslation();
  const { restaurantId, restaurantName, isKitchen } = membership;

  function open() {
    if (isKitchen) chooseWorkplace(restaurantId);
    openKitchen();
  }

  return (
    <AuthLayout>
      <Section title={t('join.memberTitle', { name: restaurantName })}>
        <Text>{t('join.signedIn', { email })}</Text>
        <Button size="large" label={t('join.openApp')} onPress={open} />
        <Button variant="quiet" label={t('profile.signOut')} onPress={signOut} />
      </Section>
    </AuthLayout>
  );
}

/** Most who open a used link have joined with it, and need only the way in. */
function SpentInvite() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSession((state) => state.user);
  const entrance = user?.memberships.length ? 'Kitchen' : 'Ordering';

  return (
    <Section title={t('join.spentTitle')}>
      <Text>{t('join.spent')}</Text>
      <Button
        size="large"
        label={t(user ? 'join.openApp' : 'auth.signIn')}
        onPress={() => navigation.reset({ routes: [{ name: user ? entrance : 'SignIn' }] })}
      />
    </Section>
  );
}
