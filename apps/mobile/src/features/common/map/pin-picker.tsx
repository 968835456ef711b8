import type { Place } from '@food-delivery/contract';
import type { Point } from '@food-delivery/domain';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeasuredFix, NoFix } from '../../../platform/fix';
import { currentPosition } from '../../../platform/location';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Fact } from '../../../ui/fact';
import { FieldError } from '../../../ui/field-error';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { PlaceSearch } from '../place-search/place-search';
import { formatMetres, hasNoStreets } from './distance-grid';
import { MapFrame } from './map-frame';
import { PinMap } from './pin-map';
import { useMapStyle } from './use-map-status';

const PIN_ACCURACY_METRES = 100;

interface PinPickerProps {
  value: Point | null;
  onChange: (point: Point) => void;
  /** The device's position, found unasked when there was no pin. */
  onStart: (point: Point) => void;
  onPlacePicked: (place: Place) => void;
  /** Draws a restaurant's delivery area around the pin. */
  radiusKm?: number;
  isMissing: boolean;
}

/** A place in the search or the device's position only starts the pin; the pin decides. */
export function PinPicker({
  value,
  onChange,
  onStart,
  onPlacePicked,
  radiusKm,
  isMissing,
}: PinPickerProps) {
  const { t } = useTranslation();
  const { mapStyle, isUnavailable } = useMapStyle();
  const [lng = 0, lat = 0] = mapStyle?.center ?? [];

  const [roughly, setRoughly] = useState<MeasuredFix>();

  /** A rough fix, from a mast or an IP address, shows the neighbourhood but can be streets away. */
  function goTo(position: MeasuredFix | NoFix, setPin: (point: Point) => void) {
    if (typeof position === 'string') return;
    const isRough = position.accuracy > PIN_ACCURACY_METRES;
    setRoughly(isRough ? position : undefined);
    if (!isRough) setPin({ lat: position.lat, lng: position.lng });
  }

  function place(point: Point) {
    setRoughly(undefined);
    onChange(point);
  }

  const locating = useMutation({
    mutationFn: currentPosition,
    onSuccess: (position) => goTo(position, onChange),
  });
  // The device can be slow to answer, and must not move a pin that was placed meanwhile.
  const startAt = useEffectEvent(
    (position: MeasuredFix | NoFix) => value ?? goTo(position, onStart),
  );
  const isPlaced = useEffectEvent(() => value !== null);
  useEffect(() => {
    if (!isPlaced()) void currentPosition().then((position) => startAt(position));
  }, []);

  return (
    <Stack>
      {isMissing && (
        <FieldError message={t(isUnavailable ? 'map.pinMissingWithoutMap' : 'map.pinMissing')} />
      )}
      <PlaceSearch
        near={value ?? roughly ?? { lat, lng }}
        onPick={(picked) => {
          place({ lat: picked.lat, lng: picked.lng });
          onPlacePicked(picked);
        }}
      />
      {isUnavailable ? (
        <Banner tone="neutral" icon={MapPinOff} message={t('map.withoutMap')} />
      ) : (
        <Stack gap="xs">
          <MapFrame mapStyle={mapStyle}>
            {mapStyle && (
              <PinMap
                mapStyle={mapStyle}
                value={value}
                around={roughly}
                onChange={place}
                radiusKm={radiusKm}
              />
            )}
          </MapFrame>
          <Text variant="small" tone="muted">
            {t(mapStyle && hasNoStreets(mapStyle) ? 'map.pinHintWithoutStreets' : 'map.pinHint')}
          </Text>
        </Stack>
      )}
      {isUnavailable && value && <Fact icon={CircleCheck} tone="success" label={t('map.pinSet')} />}
      {roughly && (
        <Banner
          tone="warning"
          message={t(value ? 'map.tooRoughToMove' : 'map.tooRough', {
            distance: formatMetres(roughly.accuracy),
          })}
        />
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
