import { useEffect } from 'react';
import { create } from 'zustand';
import { i18n } from '../../../i18n';
import { onForegroundChange } from '../../../platform/foreground';
import {
  type SharingOutcome,
  startSharingLocation,
  stopSharingLocation,
} from '../../../platform/location-sharing';
import { ordersOut } from './report-position';
import { useDeliveries } from './use-deliveries';

export const useSharing = create<{ state?: SharingOutcome }>(() => ({}));

export async function beginSharing(): Promise<void> {
  const notice = {
    notificationTitle: i18n.t('rider.noticeTitle'),
    notificationBody: i18n.t('rider.sharing'),
  };
  const show = (state: SharingOutcome) => useSharing.setState({ state });
  show(await startSharingLocation(notice, show));
}

/** Shares the rider's position while one of their orders is out, and at no other time. */
export function LocationSharer() {
  const idsOut = useDeliveries()
    .own?.filter(({ status }) => status === 'out')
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
      const { state } = useSharing.getState();
      if (isInFront && (state === 'unavailable' || state === 'coarse')) void beginSharing();
    });
    return () => {
      stopWatching();
      // Android's Back can unmount the whole app while the delivery goes on.
      if (ordersOut.read().orderIds.length === 0) void stopSharingLocation();
    };
  }, [isRiding]);

  return null;
}
