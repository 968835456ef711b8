import type { ClaimInput } from '@food-delivery/contract';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../forms/form-text-field';

interface ReferenceFieldProps {
  control: Control<ClaimInput>;
  onSubmit: () => void;
}

export function ReferenceField({ control, onSubmit }: ReferenceFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="reference"
      label={t('transfer.reference')}
      hint={t('transfer.referenceHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}
