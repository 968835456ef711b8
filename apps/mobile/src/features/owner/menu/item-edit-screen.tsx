import { itemInput, type Menu, type MenuItem } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { dishesOf, menuQuery } from '../../../data/menu';
import { useWorkplace } from '../../../data/workplace';
import { FieldSpot } from '../../../forms/field-spot';
import { FormFooter } from '../../../forms/form-footer';
import { FormMoneyField } from '../../../forms/form-number-field';
import { FormSwitch } from '../../../forms/form-switch';
import { FormTextField } from '../../../forms/form-text-field';
import { PhotoField } from '../../../forms/photo-field';
import { useLeaveGuard } from '../../../forms/use-leave-guard';
import { useRecordForm } from '../../../forms/use-record-form';
import { showToast } from '../../../platform/toast';
import { OwnerScreen } from '../../../shell/owner-screen';
import { pickFrom } from '../../../shell/query-view';
import type { ScreenProps } from '../../../shell/routes';
import { toastError } from '../../../shell/toast-error';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import { confirm } from '../../../ui/confirm';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Select } from '../../../ui/select';
import { Stack } from '../../../ui/stack';
import { OptionGroupsField } from './option-groups-field';

const BLANK = { name: '', description: '', photoUrl: null, available: true, optionGroups: [] };

export function ItemEditScreen({ route }: ScreenProps<'ItemEdit'>) {
  const { t } = useTranslation();
  const { itemId, categoryId } = route.params ?? {};
  const title = t(itemId ? 'menu.editDish' : 'menu.newDish');
  const query = pickFrom(useQuery(menuQuery(useWorkplace().restaurantId)), (menu) => {
    const item = dishesOf(menu).find(({ id }) => id === itemId);
    return itemId && !item ? undefined : { menu, item };
  });

  return (
    <OwnerScreen title={title} query={query}>
      {(loaded) => <ItemForm {...loaded} title={title} categoryId={categoryId} />}
    </OwnerScreen>
  );
}

interface ItemFormProps {
  title: string;
  menu: Menu;
  item: MenuItem | undefined;
  categoryId: string | undefined;
}

function ItemForm({
  title,
  menu: { restaurant, categories },
  item,
  categoryId = categories[0]?.id,
}: ItemFormProps) {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const restaurantId = restaurant.id;
  const form = useRecordForm(itemInput, {
    stored: item?.priceNeeded ? { ...item, price: undefined } : item,
    blank: { ...BLANK, categoryId },
    create: (body, idempotencyKey) =>
      api.createItem({ params: { restaurantId }, body, idempotencyKey }),
    update: (itemId, body) => api.updateItem({ params: { restaurantId, itemId }, body }),
  });
  const markSaved = useLeaveGuard(form.isDirty);

  function leave() {
    markSaved();
    goBack();
  }

  const save = form.saveThen(({ name }) => {
    // The dish may be far down the menu that comes next.
    showToast({ kind: 'done', title: t('menu.dishSaved', { name }) });
    leave();
  });

  async function remove({ id: itemId, name }: MenuItem) {
    const question = {
      title: t('menu.deleteDishTitle', { name }),
      message: t('menu.deleteDishMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), isDestructive: true })))
      return;
    await api.deleteItem({ params: { restaurantId, itemId } });
    leave();
  }

  const details = (
    <Stack gap="lg">
      <FormTextField name="name" label={t('menu.name')} autoCapitalize="words" />
      <FormMoneyField
        name="price"
        label={t('menu.price')}
        hint={item?.priceNeeded ? t('menuImport.priceNeededHint') : undefined}
      />
      <FormTextField name="description" label={t('menu.description')} multiline />
      <Controller
        control={form.control}
        name="categoryId"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <FieldSpot fieldRef={ref}>
            <Select
              label={t('menu.category')}
              options={categories.map(({ id, name }) => ({ value: id, label: name }))}
              value={value}
              onChange={onChange}
              error={error?.message}
            />
          </FieldSpot>
        )}
      />
      <PhotoField name="photoUrl" label={t('menu.photo')} />
      <FormSwitch name="available" label={t('menu.available')} />
    </Stack>
  );

  return (
    <Screen
      width="wide"
      header={<Header title={title} onBack={goBack} />}
      footer={<FormFooter form={form} label={t('common.save')} onPress={save} />}
    >
      <FormProvider {...form}>
        <Columns main={details} side={<OptionGroupsField />} />
      </FormProvider>
      {item && (
        <Button
          variant="quiet"
          label={t('menu.deleteDish')}
          onPress={() => void remove(item).catch(toastError)}
        />
      )}
    </Screen>
  );
}
