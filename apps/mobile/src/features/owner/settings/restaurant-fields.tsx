import { MAX_RADIUS_KM } from '@food-delivery/contract';
import { hasIdDiscount } from '@food-delivery/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../../data/server-info';
import { FormMoneyField, FormNumberField } from '../../../forms/form-number-field';
import { FormSwitch } from '../../../forms/form-switch';
import { FormTextField } from '../../../forms/form-text-field';
import { PhotoField } from '../../../forms/photo-field';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { Divider } from '../../../ui/divider';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { FormPinPicker } from '../../common/map/form-pin-picker';
import { HoursField } from './hours-field';

interface RestaurantFieldsProps {
  /** Further rules for an order. */
  limits?: ReactNode;
  /** What follows the opening hours. */
  children: ReactNode;
}

/** What Setup and the settings share. */
export function RestaurantFields({ limits, children }: RestaurantFieldsProps) {
  return (
    <Columns
      main={
        <>
          <About />
          <DeliveryArea />
        </>
      }
      side={
        <>
          <OrderRules>{limits}</OrderRules>
          <HoursField />
          {children}
        </>
      }
    />
  );
}

function About() {
  const { t } = useTranslation();
  return (
    <Section title={t('setup.about')}>
      <Card>
        <FormTextField name="name" label={t('setup.name')} autoCapitalize="words" />
        <FormTextField name="cuisine" label={t('setup.cuisine')} hint={t('setup.cuisineHint')} />
        <FormTextField name="phone" label={t('setup.phone')} inputMode="tel" autoComplete="tel" />
        <PhotoField name="logoUrl" label={t('setup.logo')} />
        <PhotoField name="coverUrl" label={t('setup.cover')} shape="wide" />
      </Card>
    </Section>
  );
}

/** The radius is typed beside the map that draws it. */
function DeliveryArea() {
  const { t } = useTranslation();
  const radiusKm = useWatch<{ radiusKm: number | null }>({ name: 'radiusKm' }) ?? 0;
  return (
    <Section title={t('setup.where')}>
      <Card>
        <FormPinPicker
          lineField="addressLine"
          radiusKm={radiusKm > 0 ? Math.min(radiusKm, MAX_RADIUS_KM) : 0}
        />
        <FormTextField
          name="addressLine"
          label={t('setup.addressLine')}
          autoComplete="street-address"
        />
        <FormNumberField name="radiusKm" label={t('setup.radius')} hint={t('setup.radiusHint')} />
      </Card>
    </Section>
  );
}

function OrderRules({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const country = useServerInfo()?.country;
  return (
    <Section title={t('setup.orders')}>
      <Card>
        <Row gap="md" align="flex-start">
          <Stack fills>
            <FormMoneyField name="deliveryFee" label={t('setup.fee')} />
          </Stack>
          <Stack fills>
            <FormMoneyField name="minOrder" label={t('setup.minOrder')} whenEmpty={0} />
          </Stack>
        </Row>
        <FormNumberField name="prepMinutes" label={t('setup.prepMinutes')} inputMode="numeric" />
        {children}
        <Divider />
        <FormSwitch name="offersPickup" label={t('pickup.offer')} hint={t('pickup.offerHint')} />
        {hasIdDiscount(country) && (
          <FormSwitch name="isVatRegistered" label={t('setup.vat')} hint={t('setup.vatHint')} />
        )}
      </Card>
    </Section>
  );
}
