import type { Order } from '@food-delivery/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bike from 'lucide-react-native/icons/bike';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { startRinging, stopRinging } from '../../../platform/sound';
import { navigateWhenReady, useScreenName } from '../../../shell/navigation-ref';
import { useNow } from '../../../shell/use-now';
import { Banner } from '../../../ui/banner';
import { Stack } from '../../../ui/stack';
import { space } from '../../../ui/tokens';
import { useBoard } from '../../common/order-actions/use-board';
import { useBoardNews } from './use-board-news';

/** The ringing follows from the board itself, so it stops on every device when the last is answered. */
export function KitchenAlerts() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const now = useNow(5).toISOString();
  const board = useBoard().data;

  const countWaiting = (orders: Order[] = []) =>
    orders.filter(({ expiresAt }) => (expiresAt ?? '') > now).length;
  const [count, claimCount] = [countWaiting(board?.new), countWaiting(board?.payments)];
  const screen = useScreenName();
  const { cancelled, assigned, dismiss } = useBoardNews(board, screen === 'Deliveries');
  const isRinging = count + claimCount > 0;

  useEffect(() => {
    if (!isRinging) return;
    startRinging();
    return stopRinging;
  }, [isRinging]);

  const isRingShown = isRinging && screen !== 'Board' && screen !== 'OrderDetail';
  if (!isRingShown && cancelled.length + assigned.length === 0) return null;

  function openDeliveries() {
    dismiss('assigned');
    navigateWhenReady('Kitchen', { screen: 'Deliveries' });
  }

  return (
    <Stack gap="xs" padding="sm" style={{ paddingTop: top + space.sm }}>
      {isRingShown && (
        <Banner
          tone="danger"
          icon={BellRing}
          message={
            count > 0
              ? t('board.ringing', { count })
              : t('board.claimsRinging', { count: claimCount })
          }
          action={{
            label: t('board.view'),
            onPress: () => navigateWhenReady('Kitchen', { screen: 'Board' }),
          }}
        />
      )}
      {cancelled.length > 0 && (
        <Banner
          tone="danger"
          icon={CircleX}
          message={t('board.cancelledNews', {
            count: cancelled.length,
            numbers: cancelled.join(', '),
          })}
          action={{ label: t('board.gotIt'), onPress: () => dismiss('cancelled') }}
        />
      )}
      {assigned.length > 0 && (
        <Banner
          icon={Bike}
          message={t('rider.assignedNews', {
            count: assigned.length,
            numbers: assigned.join(', '),
          })}
          action={{ label: t('board.view'), onPress: openDeliveries }}
        />
      )}
    </Stack>
  );
}
