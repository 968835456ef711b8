import type { Order, RiderLocation } from '@food-delivery/contract';
import { estimatedArrivalAt } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../../i18n/format-time';
import { useNow } from '../../../shell/use-now';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useIsMapDown } from '../../common/map/use-map-status';

/** Past this, "any moment now" would be a promise that nobody has made. */
const GRACE_MINUTES = 5;

export function ArrivalTime({ order, rider }: { order: Order; rider: RiderLocation | null }) {
  const { t } = useTranslation();
  const now = useNow(10);
  const isMapDown = useIsMapDown();
  const arrival = estimatedArrivalAt(order, rider);
  const isPickup = order.fulfilment === 'pickup';
  if (!arrival || (isPickup ? order.status === 'ready' : isMapDown)) return null;

  const minutes = Math.round((arrival.getTime() - now.getTime()) / 60_000);
  if (minutes < -GRACE_MINUTES || (minutes <= 0 && order.status !== 'out')) {
    return (
      <Text variant="strong" tone="warning">
        {t('tracking.arrivalUnknown')}
      </Text>
    );
  }
  return (
    <Stack accessible gap="none">
      <Text variant="label" tone="muted">
        {t(isPickup ? 'pickup.readyAt' : 'tracking.arrival')}
      </Text>
      <Row wraps align="baseline">
        <Text variant="display" tone="accent" isTabular>
          {formatTime(arrival)}
        </Text>
        <Text tone="muted">
          {minutes > 0 ? t('tracking.arrivalIn', { count: minutes }) : t('tracking.arrivalLate')}
        </Text>
      </Row>
    </Stack>
  );
}
