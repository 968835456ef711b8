import { awaitsIdCheck } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import type { ShownOrder } from '../../../data/pending-orders';
import { useUser } from '../../../data/session-state';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { act, askAbout } from '../../common/order-actions/order-sheet';

/** A delivery's next step. Pinned apart from its card, it says which order it is for. */
export function RiderAction({ order, isPinned }: { order: ShownOrder; isPinned?: boolean }) {
  const { t } = useTranslation();
  const { id: riderId, name: riderName } = useUser();
  const button = (label: string, onPress: () => void) => (
    <Button
      size="large"
      label={isPinned ? `${label} ${t('board.number', { number: order.number })}` : label}
      aria-label={
        isPinned ? undefined : t('board.actionOn', { action: label, number: order.number })
      }
      onPress={onPress}
    />
  );

  if (order.riderId === null)
    return button(t('rider.take'), () => act(order, { type: 'assign', riderId, riderName }));
  if (order.status === 'ready')
    return button(t('rider.start'), () => act(order, { type: 'dispatch' }));
  if (order.status === 'out' && awaitsIdCheck(order))
    return button(t('board.action.checkId'), () => askAbout(order, 'checkId'));
  if (order.status === 'out')
    return button(t('rider.delivered'), () => act(order, { type: 'deliver' }));
  return <Banner tone="neutral" message={t('rider.inKitchen')} />;
}
