import type { StaffMember } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { serverNow } from '../../../data/server-time';
import { toastError } from '../../../shell/toast-error';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { confirm } from '../../../ui/confirm';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { Subtitled } from '../../../ui/subtitled';
import { SwitchRow } from '../../../ui/switch';
import { Text } from '../../../ui/text';
import { useMemberSwitches } from './use-member-switches';

export function MemberCard({
  member,
  onInviteAgain,
}: {
  member: StaffMember;
  onInviteAgain: () => void;
}) {
  const { t } = useTranslation();
  const { restaurantId, id: staffId, invitedEmail, isOwner, inviteExpiresAt } = member;
  const name = member.name || invitedEmail;
  const removal = useMutation({
    mutationFn: () => api.removeStaff({ params: { restaurantId, staffId } }),
    onError: toastError,
  });

  async function remove() {
    const question = { title: t('staff.removeTitle', { name }), message: t('staff.removeMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.remove'), isDestructive: true }))
      removal.mutate();
  }

  return (
    <Card gap="xs" aria-label={name}>
      <Row>
        <Subtitled subtitle={member.name && invitedEmail}>
          <Text variant="large">{name}</Text>
        </Subtitled>
        {isOwner ? (
          <Badge tone="accent" label={t('staff.owner')} />
        ) : (
          <IconButton
            icon={Trash}
            label={t('common.removeNamed', { label: name })}
            onPress={() => void remove()}
          />
        )}
      </Row>
      {!isOwner && <MemberSwitch member={member} name="isKitchen" />}
      <MemberSwitch member={member} name="isRider" />
      {!member.isKitchen && !member.isRider && (
        <Text variant="small" tone="warning">
          {t('staff.noJob')}
        </Text>
      )}
      {inviteExpiresAt && (
        <Row justify="space-between" wraps>
          <Badge
            tone="warning"
            label={t(new Date(inviteExpiresAt) > serverNow() ? 'staff.invited' : 'staff.expired')}
          />
          <Button variant="quiet" label={t('staff.inviteAgain')} onPress={onInviteAgain} />
        </Row>
      )}
    </Card>
  );
}

function MemberSwitch({ member, name }: { member: StaffMember; name: 'isKitchen' | 'isRider' }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMemberSwitches(member);
  return (
    <SwitchRow
      label={t(`staff.${name}`)}
      hint={t(member.isOwner ? 'staff.ownerRidesHint' : `staff.${name}Hint`)}
      isChecked={isPending ? variables[name] === true : member[name]}
      onChange={(isOn) => mutate({ [name]: isOn })}
    />
  );
}
