import type { StaffMember } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../data/connection';
import { staffQuery } from '../../../data/staff';
import { useWorkplace } from '../../../data/workplace';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EvenRow } from '../../../ui/even-row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useMemberSwitches } from './use-member-switches';

const FRESH_MS = 60_000;

/** Asks, one rider at a time, about those who have the kitchen only because every rider once did. */
export function KitchenQuestion() {
  const isOnline = useIsOnline();
  // It is drawn anew after every order that rings, and live news keeps the list current.
  const { data } = useQuery({ ...staffQuery(useWorkplace().restaurantId), staleTime: FRESH_MS });
  const member = data?.find(({ isKitchenUnconfirmed }) => isKitchenUnconfirmed);
  return member && isOnline ? <Question key={member.id} member={member} /> : null;
}

function Question({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMemberSwitches(member);
  const title = t('staff.question.title', { name: member.name || member.invitedEmail });

  const answer = (isKitchen: boolean) => (
    <Button
      variant="secondary"
      label={t(isKitchen ? 'staff.question.keep' : 'staff.question.deliveriesOnly')}
      isLoading={isPending && variables.isKitchen === isKitchen}
      isDisabled={isPending}
      onPress={() => mutate({ isKitchen })}
    />
  );

  return (
    <Card padding="md" gap="sm" aria-label={title}>
      <Stack gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {t('staff.question.message')}
        </Text>
      </Stack>
      <EvenRow>
        {answer(false)}
        {answer(true)}
      </EvenRow>
    </Card>
  );
}
