import { type Promotion, promotionInput, type Restaurant } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { menuQuery } from '../../../data/menu';
import { serverNow } from '../../../data/server-time';
import { useWorkplace } from '../../../data/workplace';
import { FormFooter } from '../../../forms/form-footer';
import { changedFields, useContractForm } from '../../../forms/use-contract-form';
import { useLeaveGuard } from '../../../forms/use-leave-guard';
import { OwnerScreen } from '../../../shell/owner-screen';
import { pickFrom } from '../../../shell/query-view';
import type { ScreenProps } from '../../../shell/routes';
import { toastError } from '../../../shell/toast-error';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { PromotionFields, wholeDays } from './promotion-fields';
import { reloadPromotions, usePromotions } from './use-promotions';

const TWO_WEEKS_MS = 13 * 24 * 60 * 60 * 1000;

function blankPromotion(timezone: string) {
  const now = serverNow();
  const dates = wholeDays(
    { from: now.toISOString(), to: new Date(+now + TWO_WEEKS_MS).toISOString() },
    timezone,
  );
  const limits = { minSpend: 0, maxDiscount: null, maxUses: null, perCustomerLimit: null };
  return {
    code: '',
    type: 'percent',
    value: 10,
    listed: true,
    active: true,
    ...limits,
    ...dates,
  } as const;
}

export function PromotionEditScreen({ route }: ScreenProps<'PromotionEdit'>) {
  const { t } = useTranslation();
  const { restaurantId } = useWorkplace();
  const promotionId = route.params?.promotionId;
  const title = t(promotionId ? 'promotions.edit' : 'promotions.add');
  const menu = useQuery(menuQuery(restaurantId));
  const chosen = pickFrom(usePromotions(restaurantId), (all) =>
    promotionId ? all.find(({ id }) => id === promotionId) : null,
  );

  return (
    <OwnerScreen title={title} query={menu}>
      {({ restaurant }) => (
        <OwnerScreen title={title} query={chosen}>
          {(promotion) => (
            <PromotionForm title={title} restaurant={restaurant} promotion={promotion} />
          )}
        </OwnerScreen>
      )}
    </OwnerScreen>
  );
}

function PromotionForm({
  title,
  restaurant,
  promotion,
}: {
  title: string;
  restaurant: Restaurant;
  promotion: Promotion | null;
}) {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const { id: restaurantId, timezone } = restaurant;
  const form = useContractForm(promotionInput, promotion ?? blankPromotion(timezone));
  const markSaved = useLeaveGuard(form.isDirty);

  function leave() {
    markSaved();
    goBack();
    void reloadPromotions();
  }

  const save = form.submitWith(async (body) => {
    if (promotion)
      await api.updatePromotion({
        params: { restaurantId, promotionId: promotion.id },
        body: changedFields(body, form.formState.defaultValues),
      });
    else await api.createPromotion({ params: { restaurantId }, body });
    leave();
  });

  async function toggle({ id: promotionId, code, active }: Promotion) {
    const question = {
      title: t('promotions.endTitle', { code }),
      message: t('promotions.endMessage'),
    };
    if (
      active &&
      !(await confirm({
        ...question,
        confirmLabel: t('promotions.endConfirm'),
        isDestructive: true,
      }))
    )
      return;
    await api.updatePromotion({ params: { restaurantId, promotionId }, body: { active: !active } });
    leave();
  }

  return (
    <Screen
      header={<Header title={title} onBack={goBack} />}
      footer={<FormFooter form={form} label={t('common.save')} onPress={save} />}
    >
      <FormProvider {...form}>
        <PromotionFields timezone={timezone} />
      </FormProvider>
      {promotion && (
        <Button
          variant="secondary"
          label={t(promotion.active ? 'promotions.end' : 'promotions.restart')}
          onPress={() => void toggle(promotion).catch(toastError)}
        />
      )}
    </Screen>
  );
}
