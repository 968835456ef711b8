import type { Place } from '@food-delivery/contract';
import type { Point } from '@food-delivery/domain';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldSpot } from '../../../forms/field-spot';
import { Banner } from '../../../ui/banner';
import { FieldError } from '../../../ui/field-error';
import { Stack } from '../../../ui/stack';
import { addressLineOf } from '../place-search/place-search';
import { PinPicker } from './pin-picker';

interface FormPinPickerProps {
  /** The text field that names the place under the pin. */
  lineField: string;
  radiusKm?: number;
}

/** A town's name would pass for an address, and leave the rider with no street. */
const lineOf = (place: Place) => (place.kind === 'city' ? '' : addressLineOf(place));

/** The pin of the surrounding form, as its fields `lat` and `lng`. */
export function FormPinPicker({ lineField, radiusKm }: FormPinPickerProps) {
  const { t } = useTranslation();
  const { resetField, setValue } = useFormContext<Record<string, unknown>>();
  const lat = useController<Partial<Point>, 'lat'>({ name: 'lat' });
  const lng = useController<Partial<Point>, 'lng'>({ name: 'lng' });
  const line = useWatch<Record<string, string>>({ name: lineField });
  const isPlaced = lat.field.value !== undefined && lng.field.value !== undefined;
  const [picked, setPicked] = useState<{ place: Place; lineThen: string }>();

  const setLine = (text: string) =>
    setValue(lineField, text, { shouldDirty: true, shouldValidate: text !== '' });

  /** The words of the last pick give way to this one's. What the person typed is theirs to change. */
  function nameAfter(place: Place) {
    const earlier = picked && lineOf(picked.place);
    if (!line.trim()) setLine(lineOf(place));
    else if (earlier && line.includes(earlier)) setLine(line.replace(earlier, () => lineOf(place)));
    setPicked({ place, lineThen: line });
  }

  const offered = picked && lineOf(picked.place);
  const namesAnotherPlace =
    offered &&
    line === picked.lineThen &&
    !line.toLowerCase().includes(picked.place.name.toLowerCase());

  return (
    <FieldSpot fieldRef={lat.field.ref}>
      <Stack>
        {isPlaced && (
          <FieldError message={(lat.fieldState.error ?? lng.fieldState.error)?.message} />
        )}
        <PinPicker
          value={isPlaced ? { lat: lat.field.value ?? 0, lng: lng.field.value ?? 0 } : null}
          radiusKm={radiusKm}
          isMissing={!isPlaced && lat.fieldState.invalid}
          onChange={(point) => {
            lat.field.onChange(point.lat);
            lng.field.onChange(point.lng);
          }}
          // Nobody chose this pin, so leaving it behind needs no question.
          onStart={(point) => {
            resetField('lat', { defaultValue: point.lat });
            resetField('lng', { defaultValue: point.lng });
          }}
          onPlacePicked={nameAfter}
        />
        {namesAnotherPlace && (
          <Banner
            tone="warning"
            message={t('map.lineDiffers', { place: picked.place.name })}
            action={{ label: t('map.usePlace'), onPress: () => setLine(offered) }}
          />
        )}
      </Stack>
    </FieldSpot>
  );
}
