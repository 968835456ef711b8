import type { Menu, MenuCategory, MenuItem } from '@food-delivery/contract';
import { findByWords } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../../data/workplace';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { LongList } from '../../../ui/long-list';
import { Row } from '../../../ui/row';
import { SearchField } from '../../../ui/search-field';
import { Section } from '../../../ui/section';
import { Switch } from '../../../ui/switch';
import { moved, useMenuEdits } from '../../common/restaurant/use-menu-edits';
import { DishRow } from './dish-row';
import { MoveButtons } from './move-buttons';

/** A category's heading, or one of its dishes. `index` is its place among its own kind. */
interface MenuRow {
  category: MenuCategory;
  item?: MenuItem;
  index: number;
}

function rowsOf(categories: MenuCategory[], search: string): MenuRow[] {
  const items = categories.flatMap((category) => category.items);
  const wanted = new Set(findByWords(items, search, ({ name }) => name));
  return categories.flatMap((category, place) => {
    const dishes = category.items
      .map((item, index) => ({ category, item, index }))
      .filter(({ item }) => wanted.has(item));
    return search.trim() && dishes.length === 0 ? [] : [{ category, index: place }, ...dishes];
  });
}

interface MenuEditorProps {
  menu: Menu;
  isArranging: boolean;
  onEditCategory: (category: MenuCategory) => void;
}

export function MenuEditor({ menu: { categories }, isArranging, onEditCategory }: MenuEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restaurantId, isOwner } = useWorkplace();
  const edits = useMenuEdits(restaurantId);
  const [search, setSearch] = useState('');

  function headingControls({ category, index }: MenuRow) {
    const { id: categoryId, name } = category;
    if (isArranging) {
      return (
        <MoveButtons
          name={name}
          index={index}
          count={categories.length}
          onMove={(step) => edits.sortCategories(moved(categories, index, step))}
        />
      );
    }
    return (
      <Row gap="xs">
        <IconButton
          icon={Pencil}
          label={t('menu.editCategory', { name })}
          onPress={() => onEditCategory(category)}
        />
        <IconButton
          icon={Plus}
          variant="secondary"
          label={t('menu.addDishTo', { name })}
          onPress={() => navigation.navigate('ItemEdit', { categoryId })}
        />
      </Row>
    );
  }

  function dishControls({ category: { id, items }, index }: MenuRow, item: MenuItem) {
    const { name, available } = item;
    return isArranging ? (
      <MoveButtons
        name={name}
        index={index}
        count={items.length}
        onMove={(step) => edits.sortItems(id, moved(items, index, step))}
      />
    ) : (
      <Switch
        label={t('menu.availableNamed', { name })}
        isChecked={available}
        isDisabled={item.priceNeeded}
        onChange={(next) => edits.setAvailability(item, { available: next })}
      />
    );
  }

  if (categories.length === 0) {
    return (
      <EmptyState
        icon={UtensilsCrossed}
        title={t('menu.emptyTitle')}
        message={isOwner ? t('menu.emptyMessage') : undefined}
      />
    );
  }
  return (
    <LongList
      items={rowsOf(categories, search)}
      keyOf={({ category, item }) => (item ?? category).id}
      getItemType={({ item }) => (item ? 'dish' : 'heading')}
      header={<SearchField label={t('menu.search')} value={search} onChangeText={setSearch} />}
      empty={<EmptyState icon={UtensilsCrossed} title={t('menu.noMatch')} />}
    >
      {(row) =>
        row.item ? (
          <DishRow item={row.item} canEdit={isOwner}>
            {dishControls(row, row.item)}
          </DishRow>
        ) : (
          <Section
            title={row.category.name}
            subtitle={row.category.items.length === 0 ? t('menu.noDishes') : undefined}
            trailing={isOwner && headingControls(row)}
          />
        )
      }
    </LongList>
  );
}
