import { onPossibleMove } from '../platform/layout-changes';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What a browser's elements and React Native's views have in common. */
export interface Placed {
  getBoundingClientRect: () => Box;
  offsetTop: number;
  offsetLeft: number;
  offsetHeight: number;
  offsetParent: Placed | null;
}

/** Less than this leaves a control under the finger that aimed at it. */
const NOTICEABLE_MOVE = 12;

/** Scrolling changes none of these, so they tell a move from the person's own scrolling. */
function layoutOf(view: Placed): string {
  const boxes = [];
  for (let box: Placed | null = view; box; box = box.offsetParent)
    boxes.push(box.offsetLeft, box.offsetTop, box.offsetHeight);
  return boxes.join();
}

const looks = new Set<() => void>();
let stopLooking: (() => void) | undefined;

/** Tells when a view is moved on the screen by anything but scrolling. `look` checks at once. */
export function watchPlace(view: Placed, onMove: (from: Box) => void) {
  let seen: (Box & { layout: string }) | undefined;

  function look() {
    const { x, y, width, height } = view.getBoundingClientRect();
    if (seen && Math.hypot(x - seen.x, y - seen.y) < NOTICEABLE_MOVE) return;
    const layout = layoutOf(view);
    if (seen && layout !== seen.layout) onMove(seen);
    seen = { x, y, width, height, layout };
  }

  looks.add(look);
  stopLooking ??= onPossibleMove(() => looks.forEach((each) => each()));

  function stop() {
    looks.delete(look);
    if (looks.size > 0) return;
    stopLooking?.();
    stopLooking = undefined;
  }
  return { look, stop };
}
