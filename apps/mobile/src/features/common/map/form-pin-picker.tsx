import type { Point } from '@food-delivery/domain';
import { useController, useFormContext } from 'react-hook-form';
import { addressLineOf } from '../place-search/place-search';
import { PinPicker } from './pin-picker';

interface FormPinPickerProps {
  /** The text field that a picked place fills in, if it is still empty. */
  lineField: string;
  radiusKm?: number;
}

/** The pin of the surrounding form, as its fields `lat` and `lng`. */
export function FormPinPicker({ lineField, radiusKm }: FormPinPickerProps) {
  const { getValues, setValue } = useFormContext<Record<string, unknown>>();
  const lat = useController<Partial<Point>, 'lat'>({ name: 'lat' });
  const lng = useController<Partial<Point>, 'lng'>({ name: 'lng' });
  const isPlaced = lat.field.value !== undefined && lng.field.value !== undefined;

  return (
    <PinPicker
      value={isPlaced ? { lat: lat.field.value ?? 0, lng: lng.field.value ?? 0 } : null}
      radiusKm={radiusKm}
      isMissing={!isPlaced && lat.fieldState.invalid}
      onChange={(point) => {
        lat.field.onChange(point.lat);
        lng.field.onChange(point.lng);
      }}
      onPlacePicked={(place) => {
        // A town's name would pass for an address, and leave the rider with no street.
        if (!getValues(lineField) && place.kind !== 'city')
          setValue(lineField, addressLineOf(place), { shouldValidate: true });
      }}
    />
  );
}
