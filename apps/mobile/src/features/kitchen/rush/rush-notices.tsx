import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../data/server-time';
import { formatDateTime, formatUpcoming } from '../../../i18n/format-time';
import { Banner } from '../../../ui/banner';
import { useKitchen } from './use-kitchen';

export function RushNotices() {
  const { t } = useTranslation();
  const { kitchen, pause, setBusy } = useKitchen();
  if (!kitchen) return null;

  const { isPaused, pausedUntil, autoPausedAt, busyMinutes, busyUntil } = kitchen;
  const upcoming = (time: string) => formatUpcoming(time, serverNow());
  const pauseState = pausedUntil
    ? t('rush.pausedUntil', { time: upcoming(pausedUntil) })
    : t('rush.paused');
  const resume = (label: string) => ({ label, onPress: () => pause({ isPaused: false }) });

  return (
    <>
      {kitchen.isSuspended && <Banner tone="danger" message={t('rush.suspended')} />}
      {isPaused && (
        <Banner
          tone={autoPausedAt ? 'danger' : 'warning'}
          icon={Pause}
          title={autoPausedAt ? t('rush.autoPaused') : undefined}
          message={pauseState}
          action={resume(t('rush.resume'))}
        />
      )}
      {!isPaused && autoPausedAt && (
        <Banner
          tone="warning"
          title={t('rush.autoPaused')}
          message={t('rush.wasAutoPaused', { time: formatDateTime(autoPausedAt) })}
          action={resume(t('board.gotIt'))}
        />
      )}
      {busyUntil && (
        <Banner
          tone="warning"
          icon={Flame}
          message={t('rush.busyUntil', { count: busyMinutes, time: upcoming(busyUntil) })}
          action={{
            label: t('rush.endBusy'),
            onPress: () => setBusy({ extraMinutes: 0, forMinutes: 1 }),
          }}
        />
      )}
    </>
  );
}
