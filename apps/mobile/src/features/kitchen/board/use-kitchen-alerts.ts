import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { startRinging, stopRinging } from '../../../platform/sound';
import { navigateWhenReady, useOpenOrderId, useScreenName } from '../../../shell/navigation-ref';
import { useNow } from '../../../shell/use-now';
import type { Alert } from '../../common/notifications/alert-bar';
import { useBoard } from '../../common/order-actions/use-board';
import { chooseSection } from './chosen-section';
import { useCancellations } from './use-cancellations';
import { useReportAlert } from './use-report-alert';

/** The ringing follows from the board itself, so it stops on every device when the last is answered. */
export function useKitchenAlerts(): Alert[] {
  const { t } = useTranslation();
  const now = useNow(5).toISOString();
  const board = useBoard().data;

  const waiting = [...(board?.new ?? []), ...(board?.payments ?? [])].filter(
    ({ expiresAt }) => (expiresAt ?? '') > now,
  );
  const openOrderId = useOpenOrderId();
  const unseen = waiting.filter(({ id }) => id !== openOrderId);
  const count = unseen.filter(({ claim }) => !claim).length;
  const screen = useScreenName();
  const { numbers, dismiss } = useCancellations(board, screen === 'Deliveries');
  const reports = useReportAlert(board);
  const isRinging = waiting.length > 0;

  useEffect(() => {
    if (!isRinging) return;
    startRinging();
    return stopRinging;
  }, [isRinging]);

  const alerts: Alert[] = [];
  if (unseen.length > 0 && screen !== 'Board') {
    alerts.push({
      kind: 'ringing',
      tone: 'danger',
      icon: BellRing,
      message:
        count > 0
          ? t('board.ringing', { count })
          : t('board.claimsRinging', { count: unseen.length }),
      action: {
        label: t('board.view'),
        onPress() {
          chooseSection('new');
          navigateWhenReady('Kitchen', { screen: 'Board' });
        },
      },
    });
  }
  if (numbers.length > 0) {
    alerts.push({
      kind: 'cancelled-in-kitchen',
      tone: 'danger',
      icon: CircleX,
      message: t('board.cancelledNews', { count: numbers.length, numbers: numbers.join(', ') }),
      action: { label: t('board.gotIt'), onPress: dismiss },
    });
  }
  return [...alerts, ...reports];
}
