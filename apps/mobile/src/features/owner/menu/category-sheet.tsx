import { categoryInput, type MenuCategory } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { FormTextField } from '../../../forms/form-text-field';
import { ShortForm } from '../../../forms/short-form';
import { useRecordForm } from '../../../forms/use-record-form';
import { toastError } from '../../../shell/toast-error';
import { Button } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { RadioGroup } from '../../../ui/radio-group';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';

interface CategorySheetProps {
  restaurantId: string;
  /** Left out for a new one. */
  category?: MenuCategory;
  categories: MenuCategory[];
  onClose: () => void;
}

export function CategorySheet({ restaurantId, category, categories, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useRecordForm(categoryInput, {
    stored: category,
    blank: { name: '' },
    create: (body, idempotencyKey) =>
      api.createCategory({ params: { restaurantId }, body, idempotencyKey }),
    update: (categoryId, body) =>
      api.renameCategory({ params: { restaurantId, categoryId }, body }),
  });
  const save = form.saveThen(onClose);

  if (category && isDeleting) {
    return (
      <Sheet
        title={t('menu.deleteCategoryTitle', { name: category.name })}
        isOpen
        onClose={onClose}
      >
        <Deletion
          category={category}
          others={categories.filter(({ id }) => id !== category.id)}
          onDone={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={category ? t('menu.editCategory', { name: category.name }) : t('menu.addCategory')}
      isOpen
      onClose={onClose}
    >
      <ShortForm form={form} label={t('common.save')} onSubmit={save}>
        <FormTextField name="name" label={t('menu.categoryName')} onSubmitEditing={save} />
      </ShortForm>
      {category && (
        <Button
          variant="quiet"
          label={t('menu.deleteCategory')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </Sheet>
  );
}

function Deletion({
  category,
  others,
  onDone,
}: {
  category: MenuCategory;
  others: MenuCategory[];
  onDone: () => void;
}) {
  const { t } = useTranslation();
  const { restaurantId, id: categoryId, items } = category;
  const [moveTo, setMoveTo] = useState(others[0]?.id);
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      api.deleteCategory({
        params: { restaurantId, categoryId },
        query: { moveTo: items.length > 0 ? moveTo : undefined },
      }),
    onSuccess: onDone,
    onError: toastError,
  });

  if (items.length > 0 && !moveTo) return <Text>{t('menu.onlyCategory')}</Text>;
  return (
    <>
      {items.length > 0 && (
        <Field label={t('menu.moveTo')}>
          <RadioGroup
            label={t('menu.moveTo')}
            options={others.map(({ id, name }) => ({ value: id, label: name }))}
            value={moveTo}
            onChange={setMoveTo}
          />
        </Field>
      )}
      <Button
        size="large"
        variant="danger"
        label={t(items.length > 0 ? 'menu.moveAndDelete' : 'common.delete')}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
