import type { PromotionInput } from '@food-delivery/contract';
import { PROMOTION_TYPES } from '@food-delivery/domain';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldSpot } from '../../../forms/field-spot';
import { FormMoneyField, FormNumberField } from '../../../forms/form-number-field';
import { FormSwitch } from '../../../forms/form-switch';
import { FormTextField } from '../../../forms/form-text-field';
import { DateRangeField } from '../../../ui/date-range-field';
import { Field } from '../../../ui/field';
import { RadioGroup } from '../../../ui/radio-group';
import type { DateRange } from '../../../ui/range-calendar';
import { Stack } from '../../../ui/stack';
import { daysOf, wholeDays } from '../../common/restaurant/restaurant-days';

export function PromotionFields({ timezone }: { timezone: string }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PromotionInput>();
  const type = useWatch({ control, name: 'type' });

  // A percentage must never be read as centavos, or the other way round.
  function setType(next: PromotionInput['type']) {
    if (next === type) return;
    setValue('type', next, { shouldDirty: true });
    setValue('value', 0);
    setValue('maxDiscount', null);
  }

  return (
    <Stack gap="lg">
      <FormTextField
        name="code"
        label={t('promotions.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field label={t('promotions.type')}>
        <RadioGroup
          label={t('promotions.type')}
          options={PROMOTION_TYPES.map((value) => ({
            value,
            label: t(`promotions.types.${value}`),
          }))}
          value={type}
          onChange={setType}
        />
      </Field>
      {type === 'fixed' && <FormMoneyField name="value" label={t('promotions.amount')} />}
      {type === 'percent' && (
        <>
          <FormNumberField name="value" label={t('promotions.percent')} />
          <FormMoneyField
            name="maxDiscount"
            label={t('promotions.maxDiscount')}
            hint={t('promotions.noLimit')}
          />
        </>
      )}
      <FormMoneyField name="minSpend" label={t('promotions.minSpend')} whenEmpty={0} />
      <DatesField timezone={timezone} />
      <FormNumberField
        name="maxUses"
        label={t('promotions.maxUses')}
        hint={t('promotions.noLimit')}
        inputMode="numeric"
      />
      <FormNumberField
        name="perCustomerLimit"
        label={t('promotions.perCustomerLimit')}
        hint={t('promotions.noLimit')}
        inputMode="numeric"
      />
      <FormSwitch name="listed" label={t('promotions.listed')} hint={t('promotions.listedHint')} />
    </Stack>
  );
}

function DatesField({ timezone }: { timezone: string }) {
  const { t } = useTranslation();
  const start = useController<PromotionInput, 'startsAt'>({ name: 'startsAt' });
  const end = useController<PromotionInput, 'endsAt'>({ name: 'endsAt' });

  function setDates(range: DateRange) {
    const { startsAt, endsAt } = wholeDays(range, timezone);
    start.field.onChange(startsAt);
    end.field.onChange(endsAt);
  }

  return (
    <FieldSpot fieldRef={end.field.ref}>
      <DateRangeField
        label={t('promotions.dates')}
        value={daysOf({ startsAt: start.field.value, endsAt: end.field.value }, timezone)}
        onChange={setDates}
        error={(end.fieldState.error ?? start.fieldState.error)?.message}
      />
    </FieldSpot>
  );
}
