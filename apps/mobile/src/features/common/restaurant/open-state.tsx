import type { Availability } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../data/server-time';
import { formatUpcoming } from '../../../i18n/format-time';
import { Badge } from '../../../ui/badge';

export function OpenState({
  restaurant: { isOpen, isPaused, opensAt },
}: {
  restaurant: Availability;
}) {
  const { t } = useTranslation();
  if (isOpen) return <Badge tone="success" label={t('home.open')} />;
  if (isPaused)
    return (
      <Badge
        tone="warning"
        label={
          opensAt
            ? t('home.pausedUntil', { time: formatUpcoming(opensAt, serverNow()) })
            : t('home.paused')
        }
      />
    );
  return (
    <Badge
      label={
        opensAt
          ? t('home.opensAt', { time: formatUpcoming(opensAt, serverNow()) })
          : t('home.closed')
      }
    />
  );
}
