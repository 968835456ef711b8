import type { Menu, MenuCategory, MenuItem } from '@food-delivery/contract';
import type { FlashListRef } from '@shopify/flash-list';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { LongList } from '../../ui/long-list';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useIsWide } from '../../ui/use-breakpoint';
import { CategoryTabs } from './category-tabs';
import { DishCard } from './dish-card';
import { Storefront } from './storefront';

const JUMP_MS = 600;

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

export function MenuList({ menu, onOpen }: { menu: Menu; onOpen: (itemId: string) => void }) {
  const { t } = useTranslation();
  const columns = useIsWide() ? 2 : 1;
  const list = useRef<FlashListRef<MenuRow>>(null);
  const jumpedAt = useRef(0);
  const categories = useMemo(() => menu.categories.filter(({ items }) => items.length > 0), [menu]);
  const rows = useMemo(() => rowsOf(categories, columns), [categories, columns]);
  const [currentId, setCurrentId] = useState<string>();

  function jumpTo(categoryId: string) {
    const index = rows.findIndex(({ category }) => category.id === categoryId);
    jumpedAt.current = Date.now();
    setCurrentId(categoryId);
    void list.current?.scrollToIndex({ index });
  }

  // A short last category cannot scroll to the top, but is still the one that was picked.
  function followScroll() {
    if (Date.now() - jumpedAt.current < JUMP_MS) return;
    setCurrentId(rows[list.current?.getFirstVisibleIndex() ?? 0]?.category.id);
  }

  return (
    <>
      {categories.length > 1 && (
        <View style={styles.tabs}>
          <CategoryTabs
            categories={categories}
            currentId={currentId ?? categories[0]?.id}
            onPick={jumpTo}
          />
        </View>
      )}
      <LongList
        ref={list}
        items={rows}
        keyOf={({ category, items }) => items[0]?.id ?? category.id}
        getItemType={({ items }) => items.length}
        onScroll={followScroll}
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
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg },
  heading: { paddingTop: space.md },
});
