import { restaurantInput, type RestaurantInput } from '@food-delivery/contract';
import { everyDay } from '@food-delivery/domain';
import { useEffect, useState } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { reloadUser } from '../../../data/session';
import { useUser } from '../../../data/session-state';
import { createUserStore } from '../../../data/user-store';
import { chooseWorkplace } from '../../../data/workplace';
import { FormFooter } from '../../../forms/form-footer';
import { useContractForm } from '../../../forms/use-contract-form';
import { openKitchen } from '../../../shell/navigation-ref';
import { useGoBack } from '../../../shell/use-go-back';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { USUAL_SPAN } from './day-hours-sheet';
import { RestaurantFields } from './restaurant-fields';

const BLANK = {
  name: '',
  cuisine: '',
  addressLine: '',
  logoUrl: null,
  coverUrl: null,
  radiusKm: 3,
  deliveryFee: 4900,
  minOrder: 0,
  prepMinutes: 20,
  isVatRegistered: false,
  offersPickup: false,
  hours: everyDay([USUAL_SPAN]),
  posNoticeAccepted: false,
};

/** The form is long, so it outlives a reload or a phone call. */
const draft = createUserStore<{ typed?: Partial<RestaurantInput> }>('setup-draft', {});

export function SetupScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Ordering');
  const { role, phone } = useUser();
  const [defaults] = useState(() => ({ ...BLANK, phone, ...draft.read().typed }));
  const form = useContractForm(restaurantInput, defaults);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.update(() => ({ typed: values })),
      }),
    [subscribe],
  );

  const isOnlyUnticked = Object.keys(form.formState.errors).join() === 'posNoticeAccepted';

  const finish = form.submitWith(async (body) => {
    if (role !== 'owner') await api.updateMe({ body: { role: 'owner' } });
    // An earlier try may have worked although its reply was lost.
    const made = (await api.getMe()).memberships.find(
      ({ isOwner, restaurantName }) => isOwner && restaurantName === body.name,
    );
    chooseWorkplace(made?.restaurantId ?? (await api.createRestaurant({ body })).id);
    await reloadUser();
    draft.update(() => ({ typed: undefined }));
    openKitchen();
  });

  return (
    <Screen
      width="wide"
      header={<Header title={t('setup.title')} onBack={goBack} />}
      footer={
        <FormFooter
          form={form}
          fieldNotice={isOnlyUnticked ? t('setup.acknowledgmentNeeded') : undefined}
          label={t('setup.finish')}
          onPress={finish}
        />
      }
    >
      <FormProvider {...form}>
        <RestaurantFields>
          <Acknowledgment />
        </RestaurantFields>
      </FormProvider>
    </Screen>
  );
}

function Acknowledgment() {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController<RestaurantInput, 'posNoticeAccepted'>({ name: 'posNoticeAccepted' });
  return (
    <Section title={t('setup.notice')}>
      <Card padding="md">
        <Checkbox
          label={t('setup.acknowledgment')}
          isChecked={value}
          onChange={onChange}
          error={fieldState.error?.message}
        />
      </Card>
    </Section>
  );
}
