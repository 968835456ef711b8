import { type ReactElement, type ReactNode, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';
import { LongList } from './long-list';
import { makeStyles } from './theme';
import { space, stroke } from './tokens';

interface PinnedListProps<Item> {
  items: readonly Item[];
  columns: number;
  isFlush?: boolean;
  /** The first card's main button, once more. */
  pinned: ReactNode;
  /** How far down the list that button ends in its card, given the ruler's height. */
  footOf: (rulerHeight: number) => number;
  /** The first card is given a ruler, which measures the view that it is put in. */
  children: (item: Item, ruler?: ReactNode) => ReactElement;
}

/** A list of cards. While the first is too long to show its main button, that is pinned below. */
export function PinnedList<Item extends { id: string }>({
  pinned,
  footOf,
  children,
  ...list
}: PinnedListProps<Item>) {
  const styles = useStyles();
  const firstId = list.items[0]?.id;
  const [room, setRoom] = useState(Infinity);
  const [measured, setMeasured] = useState({ id: firstId, height: 0 });
  const [isScrolledTo, setIsScrolledTo] = useState(false);
  const overflow = footOf(measured.id === firstId ? measured.height : 0) - room;
  const followScroll = ({ contentOffset }: NativeScrollEvent) =>
    setIsScrolledTo(contentOffset.y > 0 && contentOffset.y >= overflow);
  // Without the key, a recycled card of the same height would report none for its new item.
  const ruler = (
    <View
      key={firstId}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) =>
        setMeasured({ id: firstId, height: nativeEvent.layout.height })
      }
    />
  );

  return (
    <View style={styles.fills} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <LongList
        {...list}
        keyOf={({ id }) => id}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
      >
        {(item) => children(item, item.id === firstId ? ruler : undefined)}
      </LongList>
      {pinned && overflow > 0 && !isScrolledTo ? (
        <View key={firstId} style={styles.pinned}>
          {pinned}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fills: { flex: 1 },
  pinned: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: stroke.thin,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
