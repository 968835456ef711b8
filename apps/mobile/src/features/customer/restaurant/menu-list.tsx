import type { Menu, MenuCategory, MenuItem } from '@food-delivery/contract';
import type { FlashListRef } from '@shopify/flash-list';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';
import { EmptyState } from '../../../ui/empty-state';
import { LongList } from '../../../ui/long-list';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { useIsWide } from '../../../ui/use-breakpoint';
import { CategoryTabs } from './category-tabs';
import { DishCard } from './dish-card';
import { Storefront } from './storefront';
import { useJump } from './use-jump';

/** A category's heading when it has no items, and otherwise one line of its dishes. */
interface MenuRow {
  category: MenuCategory;
  items: MenuItem[];
}

const rowsOf = (categories: MenuCategory[], columns: number): MenuRow[] =>
  categories.flatMap((category) => [
    { category, items: [] },
    ...category.items.flatMap((_, at) =>
      at % columns === 0 ? { category, items: category.items.slice(at, at + columns) } : [],
    ),
  ]);

interface MenuListProps {
  menu: Menu;
  onOpen: (itemId: string) => void;
}

/** Memoised, so that opening a dish does not redraw the menu behind. */
export const MenuList = memo(function MenuList({ menu, onOpen }: MenuListProps) {
  const { t } = useTranslation();
  const columns = useIsWide() ? 2 : 1;
  const list = useRef<FlashListRef<MenuRow>>(null);
  const jump = useJump(list);
  const categories = useMemo(() => menu.categories.filter(({ items }) => items.length > 0), [menu]);
  const rows = useMemo(() => rowsOf(categories, columns), [categories, columns]);
  // Only the tabs read it, so passing into another category does not redraw the list.
  const [current] = useState(() => createStore<string | undefined>(() => undefined));

  function jumpTo(categoryId: string) {
    current.setState(categoryId);
    jump.jumpTo(rows.findIndex(({ category }) => category.id === categoryId));
  }

  // A short last category cannot scroll to the top, but is still the one that was picked.
  function followScroll() {
    if (jump.isJumping()) return;
    current.setState(rows[list.current?.getFirstVisibleIndex() ?? 0]?.category.id);
  }

  return (
    <>
      {categories.length > 1 && (
        <View style={styles.tabs}>
          <CategoryTabs categories={categories} current={current} onPick={jumpTo} />
        </View>
      )}
      <LongList
        ref={list}
        items={rows}
        keyOf={({ category, items }) => items[0]?.id ?? category.id}
        getItemType={({ items }) => items.length}
        onScroll={followScroll}
        onCommitLayoutEffect={jump.correct}
        header={<Storefront restaurant={menu.restaurant} />}
        empty={
          <EmptyState
            icon={UtensilsCrossed}
            title={t('restaurant.emptyTitle')}
            message={t('restaurant.emptyMessage')}
          />
        }
      >
        {({ category, items }) =>
          items.length === 0 ? (
            <Text variant="title" headingLevel={2} style={styles.heading}>
              {category.name}
            </Text>
          ) : (
            <Row gap="md" align="stretch">
              {items.map((item, column) => (
                <DishCard key={column} item={item} onOpen={onOpen} />
              ))}
              {items.length < columns && <Stack fills padding="md" />}
            </Row>
          )
        }
      </LongList>
    </>
  );
});

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg },
  heading: { paddingTop: space.md },
});
