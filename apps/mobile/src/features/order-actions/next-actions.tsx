import type { Order } from '@food-delivery/contract';
import { canCommand } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { actorOf } from '../../data/pending-orders';
import { useUser } from '../../data/session-state';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { act, askAbout } from './order-sheet';

/** Of those that the state table allows, the first is the large button and the second the small. */
const PREFERENCE = [
  'accept',
  'reject',
  'prepare',
  'ready',
  'deliver',
  'assign',
  'dispatch',
] as const;
type Action = (typeof PREFERENCE)[number];

export function useNextActions(order: Order): Action[] {
  const actor = actorOf(order, useUser());
  const isWanted = (type: Action) => type !== 'assign' || order.riderId === null;
  return PREFERENCE.filter((type) => isWanted(type) && canCommand(order, type, actor)).slice(0, 2);
}

export function NextActions({ order, actions }: { order: Order; actions: Action[] }) {
  const { t } = useTranslation();

  function press(type: Action) {
    if (type === 'accept' || type === 'reject' || type === 'assign') askAbout(order, type);
    else act(order, { type });
  }

  return (
    <Stack gap="xs">
      {actions.map((type, rank) => (
        <Button
          key={rank}
          size={rank === 0 ? 'large' : 'normal'}
          variant={rank === 0 ? 'primary' : 'quiet'}
          label={t(`board.action.${type}`)}
          aria-label={t('board.actionOn', {
            action: t(`board.action.${type}`),
            number: order.number,
          })}
          onPress={() => press(type)}
        />
      ))}
    </Stack>
  );
}
