import type { PromotionInput } from '@food-delivery/contract';
import { plainDate, PROMOTION_TYPES } from '@food-delivery/domain';
import { DateTime } from 'luxon';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMoneyField, FormNumberField } from '../../../forms/form-number-field';
import { FormSwitch } from '../../../forms/form-switch';
import { FormTextField } from '../../../forms/form-text-field';
import { DateRangeField } from '../../../ui/date-range-field';
import { Field } from '../../../ui/field';
import { RadioGroup } from '../../../ui/radio-group';
import type { DateRange } from '../../../ui/range-calendar';
import { Stack } from '../../../ui/stack';

/** A phone that does not know the restaurant's zone is most likely in it. */
function inZone(time: string, zone: string): DateTime {
  const there = DateTime.fromISO(time, { zone });
  return there.isValid ? there : DateTime.fromISO(time);
}

/** From the first moment of one day to the last of another, on the restaurant's clock. */
export function wholeDays({ from, to }: DateRange, zone: string) {
  return {
    startsAt: inZone(from, zone).startOf('day').toJSDate().toISOString(),
    endsAt: inZone(to, zone).endOf('day').toJSDate().toISOString(),
  };
}

export function PromotionFields({ timezone }: { timezone: string }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PromotionInput>();
  const [type, startsAt, endsAt] = useWatch({ control, name: ['type', 'startsAt', 'endsAt'] });
  const dayOf = (time: string) => plainDate(inZone(time, timezone));

  // A percentage must never be read as centavos, or the other way round.
  function setType(next: PromotionInput['type']) {
    if (next === type) return;
    setValue('type', next, { shouldDirty: true });
    setValue('value', 0);
    setValue('maxDiscount', null);
  }

  function setDates(range: DateRange) {
    const times = wholeDays(range, timezone);
    setValue('startsAt', times.startsAt, { shouldDirty: true });
    setValue('endsAt', times.endsAt, { shouldDirty: true });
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
      <FormMoneyField name="minSpend" label={t('promotions.minSpend')} />
      <DateRangeField
        label={t('promotions.dates')}
        value={{ from: dayOf(startsAt), to: dayOf(endsAt) }}
        onChange={setDates}
      />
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
