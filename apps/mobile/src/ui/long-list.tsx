import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCell } from '../platform/list-cell';
import { Stack } from './stack';
import { space } from './tokens';

interface LongListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'onEndReached' | 'onScroll' | 'onCommitLayoutEffect' | 'extraData'
> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
  columns?: number;
  /** For a list that already stands between gutters. */
  isFlush?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList's distance on phones. In a browser it draws twice as far, which a slow one feels. */
const DRAW_AHEAD = 250;
const NEVER = { disabled: true };

/** A list of cards that draws only what is in view. It fills a fixed `Screen`. */
export function LongList<Item>({
  items,
  keyOf,
  children,
  header,
  empty,
  columns = 1,
  isFlush = false,
  ...props
}: LongListProps<Item>) {
  if (items.length === 0 && !header) return empty;
  const cell = [styles.cell, columns > 1 && styles.inRow];
  return (
    <FlashList
      {...props}
      key={columns}
      data={items}
      numColumns={columns}
      keyExtractor={keyOf}
      drawDistance={DRAW_AHEAD}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <View style={cell}>{children(item)}</View>}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      // A new first item must come into view, and not be added above it.
      maintainVisibleContentPosition={NEVER}
      contentContainerStyle={isFlush ? undefined : styles.content}
    />
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - HALF_GAP, paddingBottom: space.lg },
  header: { paddingHorizontal: HALF_GAP, paddingVertical: space.sm },
  cell: { padding: HALF_GAP },
  // Lets a card grow as tall as its neighbours.
  inRow: { flexGrow: 1 },
});
