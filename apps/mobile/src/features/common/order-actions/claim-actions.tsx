import type { Order } from '@food-delivery/contract';
import type { WaitingClaim } from '@food-delivery/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { EvenRow } from '../../../ui/even-row';
import { Stack } from '../../../ui/stack';
import { act, askAbout } from './order-sheet';
import { useUsualMinutes } from './use-usual-minutes';

/** The answers to a transfer. The usual one also accepts the order. */
export function ClaimActions({ order, claim }: { order: Order; claim: WaitingClaim }) {
  const { t } = useTranslation();
  const prepMinutes = useUsualMinutes(order.restaurantId);
  const claimId = claim.id;
  const button = (label: string, props: Omit<ComponentProps<typeof Button>, 'label'>) => (
    <Button
      label={label}
      aria-label={t('board.actionOn', { action: label, number: order.number })}
      {...props}
    />
  );

  return (
    <Stack gap="xs">
      {button(t('board.claim.accept', { count: prepMinutes }), {
        size: 'large',
        onPress: () => act(order, { type: 'confirmClaim', claimId, acceptAtMinutes: prepMinutes }),
      })}
      <EvenRow>
        {button(t('board.action.confirmClaim'), {
          variant: 'secondary',
          onPress: () => act(order, { type: 'confirmClaim', claimId }),
        })}
        {button(t('board.action.refuseClaim'), {
          variant: 'secondary',
          onPress: () => act(order, { type: 'refuseClaim', claimId }),
        })}
      </EvenRow>
      {button(t('board.claim.otherAmount'), {
        variant: 'quiet',
        onPress: () => askAbout(order, 'confirmClaim'),
      })}
    </Stack>
  );
}
