import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../data/api';
import { pictureUri } from '../data/connection';
import { describeError } from '../i18n/describe-error';
import { pickPhoto } from '../platform/photos';
import { type ComingPhoto, photoForm } from '../platform/picked-photo';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { IconButton } from '../ui/icon-button';
import { Picture } from '../ui/picture';
import { Row } from '../ui/row';
import { FieldSpot } from './field-spot';
import { FILLING_FORM } from './form-footer';

const SIZES = {
  square: { width: 480, height: 480 },
  wide: { width: 1200, height: 600 },
  whole: { width: 1200, height: 1200, isWhole: true },
};

interface PhotoFieldProps {
  name: string;
  label: string;
  shape?: keyof typeof SIZES;
}

/** A photo field of the surrounding form. It is cropped and shrunk on the device, and then uploaded. */
export function PhotoField({ name, label, shape = 'square' }: PhotoFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string | null>>({ name });

  const {
    mutate,
    isPending,
    data: refusal,
    error,
  } = useMutation({
    mutationKey: FILLING_FORM,
    async mutationFn(coming: ComingPhoto) {
      const photo = await coming;
      if (typeof photo === 'string') return photo === 'cancelled' ? null : t(`photos.${photo}`);
      onChange((await api.uploadPhoto({ body: photoForm(photo) })).url);
      return null;
    },
  });
  const action = t(value ? 'photos.replace' : 'photos.add');

  return (
    <FieldSpot fieldRef={ref}>
      <Field
        label={label}
        error={error ? describeError(error) : (refusal ?? fieldState.error?.message)}
      >
        <Row wraps>
          {value ? (
            <Picture uri={pictureUri(value)} name={label} size="md" isWhole={shape === 'whole'} />
          ) : null}
          <Button
            variant="secondary"
            icon={ImagePlus}
            label={action}
            aria-label={t('photos.named', { action, label })}
            isLoading={isPending}
            onPress={() => pickPhoto(SIZES[shape], mutate)}
          />
          {value && (
            <IconButton
              icon={Trash}
              label={t('common.removeNamed', { label })}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </Field>
    </FieldSpot>
  );
}
