import { useEffect } from 'react';
import { create } from 'zustand';
import { useUser } from '../../../data/session-state';
import { i18n } from '../../../i18n';
import { onForegroundChange } from '../../../platform/foreground';
import { startSharingLocation, stopSharingLocation } from '../../../platform/location-sharing';
import { useBoard } from '../../common/order-actions/use-board';
import { ordersOut } from './report-position';

export const useSharing = create<{ state?: 'started' | 'denied' | 'unavailable' }>(() => ({}));

export async function beginSharing(): Promise<void> {
  const notice = {
    notificationTitle: i18n.t('rider.noticeTitle'),
    notificationBody: i18n.t('rider.sharing'),
  };
  useSharing.setState({ state: await startSharingLocation(notice) });
}

/** Shares the rider's position while one of their orders is out, and at no other time. */
export function LocationSharer() {
  const { id: userId } = useUser();
  const idsOut = useBoard()
    .data?.out.filter(({ riderId }) => riderId === userId)
    .map(({ id }) => id)
    .join();
  const isRiding = ordersOut.use(({ orderIds }) => orderIds.length > 0);

  useEffect(() => {
    if (idsOut !== undefined)
      ordersOut.update(() => ({ orderIds: idsOut.split(',').filter(Boolean) }));
  }, [idsOut]);

  useEffect(() => {
    if (!isRiding) return;
    void beginSharing();
    // The rider may have been to the system's settings, and Android starts sharing only in front.
    const stopWatching = onForegroundChange((isInFront) => {
      if (isInFront && useSharing.getState().state === 'unavailable') void beginSharing();
    });
    return () => {
      stopWatching();
      void stopSharingLocation();
    };
  }, [isRiding]);

  return null;
}
