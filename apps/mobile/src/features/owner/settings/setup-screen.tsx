import { restaurantInput, type RestaurantInput } from '@food-delivery/contract';
import { everyDay } from '@food-delivery/domain';
import { useEffect, useEffectEvent } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { reloadUser } from '../../../data/session';
import { useUser } from '../../../data/session-state';
import { createUserStore } from '../../../data/user-store';
import { chooseWorkplace } from '../../../data/workplace';
import { FieldSpot } from '../../../forms/field-spot';
import { FormFooter } from '../../../forms/form-footer';
import type { Tries, TryKeeper } from '../../../forms/use-create-once';
import { useRecordForm } from '../../../forms/use-record-form';
import { showToast } from '../../../platform/toast';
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
const draft = createUserStore<{ typed?: Partial<RestaurantInput>; tries?: Tries<RestaurantInput> }>(
  'setup-draft',
  {},
);

/** So does a Finish that got no answer. */
const draftTries: TryKeeper<RestaurantInput> = {
  read: () => draft.read().tries,
  write: (tries) => draft.update((kept) => ({ ...kept, tries })),
};

function openNew(restaurantId: string) {
  chooseWorkplace(restaurantId);
  draft.update(() => ({ typed: undefined, tries: undefined }));
  openKitchen();
}

export function SetupScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Ordering');
  const { role, phone, memberships } = useUser();

  // Left as it is, such a draft would turn the owner's next restaurant into a correction of this one.
  const finishIfMade = useEffectEvent(() => {
    const names = draft.read().tries?.sent.map(({ name }) => name) ?? [];
    const made = memberships.find((one) => one.isOwner && names.includes(one.restaurantName));
    if (!made) return;
    showToast({ kind: 'done', title: t('setup.alreadyMade', { name: made.restaurantName }) });
    openNew(made.restaurantId);
  });
  useEffect(() => finishIfMade(), []);

  const form = useRecordForm(restaurantInput, {
    blank: { ...BLANK, phone, ...draft.read().typed },
    async create(body, idempotencyKey) {
      if (role !== 'owner') await api.updateMe({ body: { role: 'owner' } });
      return api.createRestaurant({ body, idempotencyKey });
    },
    update: (restaurantId, body) => api.updateRestaurant({ params: { restaurantId }, body }),
    tries: draftTries,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.update((kept) => ({ ...kept, typed: values })),
      }),
    [subscribe],
  );

  const isOnlyUnticked = Object.keys(form.formState.errors).join() === 'posNoticeAccepted';

  const finish = form.saveThen(async ({ id }) => {
    await reloadUser();
    openNew(id);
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
    field: { ref, value, onChange },
    fieldState,
  } = useController<RestaurantInput, 'posNoticeAccepted'>({ name: 'posNoticeAccepted' });
  return (
    <Section title={t('setup.notice')}>
      <Card padding="md">
        <FieldSpot fieldRef={ref}>
          <Checkbox
            label={t('setup.acknowledgment')}
            isChecked={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        </FieldSpot>
      </Card>
    </Section>
  );
}
