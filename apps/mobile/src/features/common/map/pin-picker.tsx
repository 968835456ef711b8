import type { Place } from '@food-delivery/contract';
import type { Point } from '@food-delivery/domain';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { currentPosition } from '../../../platform/location';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Fact } from '../../../ui/fact';
import { FieldError } from '../../../ui/field-error';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { PlaceSearch } from '../place-search/place-search';
import { hasNoStreets } from './distance-grid';
import { MapFrame } from './map-frame';
import { PinMap } from './pin-map';
import { useMapStyle } from './use-map-status';

interface PinPickerProps {
  value: Point | null;
  onChange: (point: Point) => void;
  onPlacePicked: (place: Place) => void;
  /** Draws a restaurant's delivery area around the pin. */
  radiusKm?: number;
  isMissing: boolean;
}

/** A place in the search or the device's position only starts the pin; the pin decides. */
export function PinPicker({ value, onChange, onPlacePicked, radiusKm, isMissing }: PinPickerProps) {
  const { t } = useTranslation();
  const { mapStyle, isUnavailable } = useMapStyle();
  const [lng = 0, lat = 0] = mapStyle?.center ?? [];

  const locating = useMutation({
    mutationFn: currentPosition,
    onSuccess: (position) => typeof position === 'object' && onChange(position),
  });
  // The device can be slow to answer, and must not move a pin that was placed meanwhile.
  const startAt = useEffectEvent((position: Point) => value ?? onChange(position));
  const isPlaced = useEffectEvent(() => value !== null);
  useEffect(() => {
    if (isPlaced()) return;
    void currentPosition().then((position) => typeof position === 'object' && startAt(position));
  }, []);

  return (
    <Stack>
      <PlaceSearch
        near={value ?? { lat, lng }}
        onPick={(place) => {
          onChange({ lat: place.lat, lng: place.lng });
          onPlacePicked(place);
        }}
      />
      {isUnavailable ? (
        <Banner tone="neutral" icon={MapPinOff} message={t('map.withoutMap')} />
      ) : (
        <Stack gap="xs">
          <MapFrame mapStyle={mapStyle}>
            {mapStyle && (
              <PinMap mapStyle={mapStyle} value={value} onChange={onChange} radiusKm={radiusKm} />
            )}
          </MapFrame>
          <Text variant="small" tone="muted">
            {t(mapStyle && hasNoStreets(mapStyle) ? 'map.pinHintWithoutStreets' : 'map.pinHint')}
          </Text>
        </Stack>
      )}
      {isUnavailable && value && <Fact icon={CircleCheck} tone="success" label={t('map.pinSet')} />}
      {isMissing && (
        <FieldError message={t(isUnavailable ? 'map.pinMissingWithoutMap' : 'map.pinMissing')} />
      )}
      <Button
        label={t('map.useLocation')}
        icon={LocateFixed}
        variant="secondary"
        isLoading={locating.isPending}
        onPress={() => locating.mutate()}
      />
      {typeof locating.data === 'string' && (
        <FieldError message={t(locating.data === 'denied' ? 'map.denied' : 'map.noPosition')} />
      )}
    </Stack>
  );
}
