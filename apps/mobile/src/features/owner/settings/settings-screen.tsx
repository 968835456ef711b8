import { type Restaurant, restaurantInput } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { menuQuery, storeRestaurant } from '../../../data/menu';
import { reloadUser } from '../../../data/session';
import { useWorkplace } from '../../../data/workplace';
import { FormFooter } from '../../../forms/form-footer';
import { FormMoneyField } from '../../../forms/form-number-field';
import { FormTextField } from '../../../forms/form-text-field';
import { useLeaveGuard } from '../../../forms/use-leave-guard';
import { useRecordForm } from '../../../forms/use-record-form';
import { formatDate } from '../../../i18n/format-time';
import { showToast } from '../../../platform/toast';
import { OwnerScreen } from '../../../shell/owner-screen';
import { useGoBack } from '../../../shell/use-go-back';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { RestaurantFields } from './restaurant-fields';
import { SpecialHoursField } from './special-hours-field';

export function SettingsScreen() {
  const { t } = useTranslation();
  const query = useQuery(menuQuery(useWorkplace().restaurantId));
  return (
    <OwnerScreen title={t('setup.settingsTitle')} query={query}>
      {({ restaurant }) => <SettingsForm restaurant={restaurant} />}
    </OwnerScreen>
  );
}

function SettingsForm({ restaurant }: { restaurant: Restaurant }) {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const form = useRecordForm(restaurantInput, {
    stored: { ...restaurant, posNoticeAccepted: true },
    update: (restaurantId, body) => api.updateRestaurant({ params: { restaurantId }, body }),
  });
  const markSaved = useLeaveGuard(form.isDirty);

  const save = form.saveThen(async (saved) => {
    storeRestaurant(saved);
    if (saved.name !== restaurant.name) await reloadUser();
    showToast({ kind: 'done', title: t('setup.saved') });
    markSaved();
    goBack();
  });

  return (
    <Screen
      width="wide"
      header={<Header title={t('setup.settingsTitle')} onBack={goBack} />}
      footer={<FormFooter form={form} label={t('common.save')} onPress={save} />}
    >
      <FormProvider {...form}>
        <RestaurantFields
          limits={
            <FormMoneyField
              name="maxCashOrder"
              label={t('setup.maxCashOrder')}
              hint={t('promotions.noLimit')}
            />
          }
        >
          <SpecialHoursField />
          <FormTextField
            name="timezone"
            label={t('setup.timezone')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Text variant="small" tone="muted">
            {t('setup.acknowledged', { date: formatDate(restaurant.posNoticeAcceptedAt) })}
          </Text>
        </RestaurantFields>
      </FormProvider>
    </Screen>
  );
}
