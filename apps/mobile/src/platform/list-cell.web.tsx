import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import type { ListCellProps } from './list-cell';

const GUESSED_HEIGHT = 200;

const indexOf = (cell: Element) => Number(cell.getAttribute('data-index'));

/** An element that is moved loses the focus, so the others are arranged around the one that has it. */
function putInOrder(list: Element) {
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : cells.length >> 1;

  cells.slice(fixed).reduce((previous, cell) => {
    if (previous.nextSibling !== cell) previous.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((next, cell) => {
    if (next.previousSibling !== cell) next.before(cell);
    return cell;
  });
}

/** Under another screen nothing has a height, and FlashList would draw every item to fill itself. */
function sizeOf(cell: Element) {
  let height = GUESSED_HEIGHT;
  return {
    get clientWidth() {
      return cell.clientWidth;
    },
    get clientHeight() {
      height = cell.clientHeight || height;
      return height;
    },
  };
}

export function ListCell({ index, ref, onLayout, ...props }: ListCellProps) {
  const view = useRef<View & Element>(null);
  useImperativeHandle(ref, () => view.current && sizeOf(view.current), []);

  // FlashList reuses a cell where it stands in the page, but Tab and screen readers follow the page.
  useLayoutEffect(() => {
    if (view.current?.parentElement) putInOrder(view.current.parentElement);
  }, [index]);

  // A browser reports a size in a later task. By then the list may have shrunk and renumbered the
  // cell, and FlashList throws on an index that it no longer has.
  function reportSize(event: LayoutChangeEvent) {
    if (view.current && indexOf(view.current) === index) onLayout?.(event);
  }

  return <View {...props} {...{ dataSet: { index } }} onLayout={reportSize} ref={view} />;
}
