import Bike from 'lucide-react-native/icons/bike';
import { hasRoadReports } from '@food-delivery/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { playOnce } from '../../../platform/sound';
import { navigateWhenReady, useOpenOrderId } from '../../../shell/navigation-ref';
import type { Alert } from '../../common/notifications/alert-bar';
import type { Board } from '../../common/order-actions/use-board';

const reportedOn = (board: Board | undefined) =>
  Object.values(board ?? {})
    .flat()
    .filter(hasRoadReports);

/** A report from the road sounds once, and is on every screen until the kitchen answers it. */
export function useReportAlert(board: Board | undefined): Alert[] {
  const { t } = useTranslation();
  const heard = useRef(new Set<string>());
  const openOrderId = useOpenOrderId();

  useEffect(() => {
    const fresh = reportedOn(board)
      .flatMap(({ id, roadReports }) => roadReports.map(({ at }) => `${id} ${at}`))
      .filter((key) => !heard.current.has(key));
    for (const key of fresh) heard.current.add(key);
    if (fresh.length > 0) playOnce('cancelled');
  }, [board]);

  const unseen = reportedOn(board).filter(({ id }) => id !== openOrderId);
  const [first] = unseen;
  if (!first) return [];
  const numbers = unseen.map(({ number }) => number).join(', ');
  return [
    {
      kind: 'reported-in-kitchen',
      tone: 'warning',
      icon: Bike,
      message: t('board.report.news', { count: unseen.length, numbers }),
      action: {
        label: t('board.report.check'),
        onPress: () => navigateWhenReady('OrderDetail', { orderId: first.id }),
      },
    },
  ];
}
