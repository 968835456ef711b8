import type { MenuCategory } from '@food-delivery/contract';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { space } from '../../ui/tokens';

interface CategoryTabsProps {
  categories: MenuCategory[];
  currentId: string | undefined;
  onPick: (categoryId: string) => void;
}

export function CategoryTabs({ categories, currentId = '', onPick }: CategoryTabsProps) {
  const { t } = useTranslation();
  const row = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());

  useEffect(() => {
    row.current?.scrollTo({ x: (offsets.current.get(currentId) ?? 0) - space.xxxl });
  }, [currentId]);

  return (
    <ChipRow ref={row} label={t('restaurant.categories')}>
      {categories.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === currentId}
          onPress={() => onPick(id)}
          onLayout={({ nativeEvent }) => offsets.current.set(id, nativeEvent.layout.x)}
        />
      ))}
    </ChipRow>
  );
}
