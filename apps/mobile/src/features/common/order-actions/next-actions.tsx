import type { Order } from '@food-delivery/contract';
import { canCommand, hasRoadReports } from '@food-delivery/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { actorOf } from '../../../data/sight';
import { useUser } from '../../../data/session-state';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { describeAction } from '../order-display/describe-action';
import { ClaimActions } from './claim-actions';
import { act, askAbout } from './order-sheet';

/** Of those that the state table allows, the first is the large button and the second the small. */
const PREFERENCE = [
  'confirmClaim',
  'accept',
  'reject',
  'prepare',
  'ready',
  'deliver',
  'checkId',
  'assign',
  'dispatch',
] as const;
type Action = (typeof PREFERENCE)[number];

export function useNextActions(order: Order): Action[] {
  const actor = actorOf(order, useUser());
  // Going on before a rider's report is answered would send the food, or count its cash, twice.
  if (hasRoadReports(order)) return [];
  const isWanted = (type: Action) => type !== 'assign' || order.riderId === null;
  return PREFERENCE.filter((type) => isWanted(type) && canCommand(order, type, actor)).slice(0, 2);
}

interface NextActionsProps {
  order: Order;
  actions: Action[];
  /** Adds a way to the order's other actions. */
  hasMore?: boolean;
}

export function NextActions({ order, actions, hasMore = false }: NextActionsProps) {
  const { t } = useTranslation();

  function press(type: Action) {
    if (type === 'accept' || type === 'reject' || type === 'assign' || type === 'checkId')
      askAbout(order, type);
    else if (type === 'dispatch' && order.riderId === null) askAbout(order, type);
    else if (type !== 'confirmClaim') act(order, { type });
  }

  if (order.claim) return <ClaimActions order={order} claim={order.claim} />;

  const [large, small] = actions.map((type, rank) => (
    <Button
      key={rank}
      size={rank === 0 ? 'large' : 'normal'}
      variant={rank === 0 ? 'primary' : 'quiet'}
      label={describeAction(type, order, t)}
      aria-label={t('board.actionOn', {
        action: describeAction(type, order, t),
        number: order.number,
      })}
      onPress={() => press(type)}
    />
  ));

  const moreLabel = t('board.moreFor', { number: order.number });
  const showMore = () => askAbout(order, 'more');

  return (
    <Stack gap="xs">
      {large}
      {small && (
        <Row gap="none">
          <Stack fills>{small}</Stack>
          {hasMore && <IconButton icon={Ellipsis} label={moreLabel} onPress={showMore} />}
        </Row>
      )}
      {!small && hasMore && (
        <Button
          variant="quiet"
          label={t('orderDetail.actions')}
          aria-label={moreLabel}
          onPress={showMore}
        />
      )}
    </Stack>
  );
}
