import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { staffQuery } from '../../../data/staff';
import { useWorkplace } from '../../../data/workplace';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { type Invitation, InviteSheet } from './invite-sheet';
import { MemberCard } from './member-card';

export function StaffScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const { restaurantId, isOwner } = useWorkplace();
  const [inviting, setInviting] = useState<Invitation>();
  const invite = (
    <Button
      size="large"
      label={t('staff.invite')}
      onPress={() => setInviting({ email: '', isKitchen: true, isRider: false })}
    />
  );

  return (
    <Screen
      header={<Header title={t('staff.title')} onBack={goBack} />}
      banner={<OfflineBanner />}
      footer={isOwner && invite}
    >
      <QueryView query={useQuery(staffQuery(restaurantId))}>
        {(members) => (
          <Stack>
            {members.map((member) => (
              <MemberCard
                key={member.id}
                member={member}
                onInviteAgain={() =>
                  setInviting({
                    email: member.invitedEmail,
                    isKitchen: member.isKitchen,
                    isRider: member.isRider,
                  })
                }
              />
            ))}
          </Stack>
        )}
      </QueryView>
      {inviting && <InviteSheet defaults={inviting} onClose={() => setInviting(undefined)} />}
    </Screen>
  );
}
