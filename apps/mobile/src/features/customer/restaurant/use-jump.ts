import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';

const JUMP_MS = 600;

/**
 * Scrolls straight to a row, where FlashList's `scrollToIndex` draws five screenfuls on the way.
 * A row's place is a guess until those above it are drawn, so call `correct` after each layout.
 */
export function useJump<Row>(list: RefObject<FlashListRef<Row> | null>) {
  const jump = useRef<{ index: number; at: number; offset?: number }>({ index: 0, at: 0 });
  const isJumping = () => Date.now() - jump.current.at < JUMP_MS;

  function correct() {
    const row = isJumping() && list.current?.getLayout(jump.current.index);
    if (!row || !list.current) return;
    const offset = list.current.getFirstItemOffset() + row.y;
    if (offset === jump.current.offset) return;
    jump.current.offset = offset;
    list.current.scrollToOffset({ offset, animated: false });
  }

  function jumpTo(index: number) {
    jump.current = { index, at: Date.now() };
    correct();
  }

  return { jumpTo, correct, isJumping };
}
