import type { Order, RiderLocation } from '@food-delivery/contract';
import { estimatedArrivalAt } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../../i18n/format-time';
import { useNow } from '../../../shell/use-now';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useIsMapDown } from '../../common/map/use-map-status';

export function ArrivalTime({ order, rider }: { order: Order; rider: RiderLocation | null }) {
  const { t } = useTranslation();
  const now = useNow(10);
  const isMapDown = useIsMapDown();
  const arrival = estimatedArrivalAt(order, rider, now);
  const isPickup = order.fulfilment === 'pickup';
  if (!arrival || (isPickup ? order.status === 'ready' : isMapDown)) return null;

  if (arrival === 'overdue') {
    return (
      <Text variant="strong" tone="warning">
        {t('tracking.arrivalUnknown')}
      </Text>
    );
  }
  const minutes = Math.round((arrival.getTime() - now.getTime()) / 60_000);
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
