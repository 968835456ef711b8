import type { Order, RiderLocation } from '@food-delivery/contract';
import type { Point } from '@food-delivery/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../shell/use-now';
import { Fact } from '../../../ui/fact';
import { Stack } from '../../../ui/stack';
import { MapView } from '../../common/map/map-view';

export function DeliveryMap({
  order,
  rider,
  destination,
}: {
  order: Order;
  rider: RiderLocation | null;
  destination: Point & { line: string };
}) {
  const { t } = useTranslation();

  const now = useNow(10);
  const silentMinutes = rider ? Math.floor((now.getTime() - Date.parse(rider.at)) / 60_000) : 0;
  const { name, lat, lng } = order.restaurantSnapshot;

  const markers = [
    { kind: 'restaurant', label: name, lat, lng } as const,
    { ...destination, kind: 'home', label: t('tracking.homeMarker') } as const,
    ...(rider
      ? [
          {
            ...rider,
            kind: 'rider',
            label: t('tracking.riderMarker'),
            isDimmed: silentMinutes > 0,
          } as const,
        ]
      : []),
  ];

  return (
    <Stack gap="sm">
      <MapView
        label={t('tracking.map')}
        markers={markers}
        fallback={t('tracking.deliveringTo', { address: destination.line })}
      />
      {order.status === 'out' && !rider && (
        <Fact icon={MapPinOff} label={t('tracking.noRiderPosition')} />
      )}
      {silentMinutes > 0 && (
        <Fact icon={MapPinOff} label={t('tracking.riderSeen', { count: silentMinutes })} />
      )}
    </Stack>
  );
}
