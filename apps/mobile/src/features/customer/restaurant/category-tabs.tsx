import type { MenuCategory } from '@food-delivery/contract';
import { type ComponentProps, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { Chip } from '../../../ui/chip';
import { ChipRow } from '../../../ui/chip-row';
import { space } from '../../../ui/tokens';

interface CategoryTabsProps {
  categories: MenuCategory[];
  /** The category in view, or nothing before the list has moved. */
  current: StoreApi<string | undefined>;
  onPick: (categoryId: string) => void;
}

export function CategoryTabs({ categories, current, onPick }: CategoryTabsProps) {
  const { t } = useTranslation();
  const row = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());

  useEffect(
    () =>
      current.subscribe((id = '') => {
        row.current?.scrollTo({ x: (offsets.current.get(id) ?? 0) - space.xxxl });
      }),
    [current],
  );

  return (
    <ChipRow ref={row} label={t('restaurant.categories')}>
      {categories.map(({ id, name }, at) => (
        <CategoryTab
          key={id}
          label={name}
          current={current}
          isCurrent={(currentId) => (currentId ? currentId === id : at === 0)}
          onPress={() => onPick(id)}
          onLayout={({ nativeEvent }) => offsets.current.set(id, nativeEvent.layout.x)}
        />
      ))}
    </ChipRow>
  );
}

interface CategoryTabProps extends ComponentProps<typeof Chip>, Pick<CategoryTabsProps, 'current'> {
  isCurrent: (currentId: string | undefined) => boolean;
}

/** Each watches for itself, so a change of category redraws two tabs and not all of them. */
function CategoryTab({ current, isCurrent, ...chip }: CategoryTabProps) {
  return <Chip {...chip} isSelected={useStore(current, isCurrent)} />;
}
