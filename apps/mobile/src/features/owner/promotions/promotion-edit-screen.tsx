import {
  type Promotion,
  type PromotionChanges,
  type PromotionInput,
  promotionInput,
  type Restaurant,
} from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { menuQuery } from '../../../data/menu';
import { serverNow } from '../../../data/server-time';
import { useWorkplace } from '../../../data/workplace';
import { FormFooter } from '../../../forms/form-footer';
import { useLeaveGuard } from '../../../forms/use-leave-guard';
import { useRecordForm } from '../../../forms/use-record-form';
import { OwnerScreen } from '../../../shell/owner-screen';
import { pickFrom } from '../../../shell/query-view';
import type { ScreenProps } from '../../../shell/routes';
import { toastError } from '../../../shell/toast-error';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { wholeDays } from '../../common/restaurant/restaurant-days';
import { PromotionFields } from './promotion-fields';
import { hasRunOut, stateOf } from './promotion-state';
import { usePromotions } from './use-promotions';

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
  const form = useRecordForm(promotionInput, {
    stored: promotion,
    blank: blankPromotion(timezone),
    create: (body, idempotencyKey) =>
      api.createPromotion({ params: { restaurantId }, body, idempotencyKey }),
    update: (promotionId, body) =>
      api.updatePromotion({ params: { restaurantId, promotionId }, body }),
  });
  const markSaved = useLeaveGuard(form.isDirty);

  function leave() {
    markSaved();
    goBack();
  }

  /** Starting a promotion that nobody could use would only look as if it had worked. */
  function canRun(values: PromotionInput) {
    const used = promotion?.usedCount ?? 0;
    const refuse = (name: 'endsAt' | 'maxUses', message: string) =>
      form.setError(name, { message }, { shouldFocus: true });
    if (hasRunOut(values)) refuse('endsAt', t('promotions.datesPassed'));
    else if (values.maxUses !== null && values.maxUses <= used)
      refuse('maxUses', t('promotions.usesSpent', { count: used }));
    else return true;
    return false;
  }

  const save = form.saveThen(leave);
  const saveAndPause = form.saveThen(leave, { extra: { isPaused: true } });
  const start = form.saveThen(leave, { extra: { active: true }, isReady: canRun });

  /** Without the form's checks, which terms that an earlier release stored may no longer pass. */
  async function stop({ id: promotionId }: Promotion, body: PromotionChanges) {
    await api.updatePromotion({ params: { restaurantId, promotionId }, body });
    leave();
  }

  function pause(running: Promotion) {
    if (form.isDirty) saveAndPause();
    else stop(running, { isPaused: true }).catch(toastError);
  }

  async function end(running: Promotion) {
    const isSure = await confirm({
      title: t('promotions.endTitle', { code: running.code }),
      message: t(form.isDirty ? 'promotions.endMessageUnsaved' : 'promotions.endMessage'),
      confirmLabel: t('promotions.endConfirm'),
      isDestructive: true,
    });
    if (isSure) await stop(running, { active: false });
  }

  const state = promotion && stateOf(promotion);
  return (
    <Screen
      header={<Header title={title} onBack={goBack} />}
      footer={<FormFooter form={form} label={t('common.save')} onPress={save} />}
    >
      <FormProvider {...form}>
        <PromotionFields timezone={timezone} />
      </FormProvider>
      {state === 'ended' && (
        <Button variant="secondary" label={t('promotions.restart')} onPress={start} />
      )}
      {promotion && state !== 'ended' && (
        <Stack gap="sm">
          <Button
            variant="secondary"
            label={t(state === 'paused' ? 'promotions.resume' : 'promotions.pause')}
            onPress={state === 'paused' ? start : () => pause(promotion)}
          />
          <Button
            variant="quiet"
            label={t('promotions.end')}
            onPress={() => void end(promotion).catch(toastError)}
          />
        </Stack>
      )}
    </Screen>
  );
}
