import { MAX_RADIUS_KM } from '@food-delivery/contract';
import { hasIdDiscount } from '@food-delivery/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../data/server-info';
import { FormMoneyField, FormNumberField } from '../../forms/form-number-field';
import { FormSwitch } from '../../forms/form-switch';
import { FormTextField } from '../../forms/form-text-field';
import { Columns } from '../../ui/columns';
import { Section } from '../../ui/section';
import { FormPinPicker } from '../map/form-pin-picker';
import { PhotoField } from '../photos/photo-field';
import { HoursField } from './hours-field';

/** What Setup and the settings share. `children` come last. */
export function RestaurantFields({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const country = useServerInfo()?.country;
  const radiusKm = useWatch<{ radiusKm: number | null }>({ name: 'radiusKm' }) ?? 0;

  return (
    <Columns
      main={
        <>
          <Section title={t('setup.about')}>
            <FormTextField name="name" label={t('setup.name')} autoCapitalize="words" />
            <FormTextField
              name="cuisine"
              label={t('setup.cuisine')}
              hint={t('setup.cuisineHint')}
            />
            <FormTextField
              name="phone"
              label={t('setup.phone')}
              inputMode="tel"
              autoComplete="tel"
            />
            <PhotoField name="logoUrl" label={t('setup.logo')} />
            <PhotoField name="coverUrl" label={t('setup.cover')} shape="wide" />
          </Section>
          <Section title={t('setup.where')}>
            <FormPinPicker
              lineField="addressLine"
              radiusKm={radiusKm > 0 ? Math.min(radiusKm, MAX_RADIUS_KM) : 0}
            />
            <FormTextField
              name="addressLine"
              label={t('setup.addressLine')}
              autoComplete="street-address"
            />
          </Section>
        </>
      }
      side={
        <>
          <Section title={t('setup.delivery')}>
            <FormNumberField
              name="radiusKm"
              label={t('setup.radius')}
              hint={t('setup.radiusHint')}
            />
            <FormMoneyField name="deliveryFee" label={t('setup.fee')} />
            <FormMoneyField name="minOrder" label={t('setup.minOrder')} />
            <FormNumberField
              name="prepMinutes"
              label={t('setup.prepMinutes')}
              inputMode="numeric"
            />
          </Section>
          {hasIdDiscount(country) && (
            <FormSwitch name="isVatRegistered" label={t('setup.vat')} hint={t('setup.vatHint')} />
          )}
          <HoursField />
          {children}
        </>
      }
    />
  );
}
