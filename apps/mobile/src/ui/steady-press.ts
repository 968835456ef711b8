import { useLayoutEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, View } from 'react-native';
import { type Box, type Placed, watchPlace } from './watch-place';

/** Longer than the gap in a double tap, and shorter than it takes to read a button and reach it. */
export const SETTLE_MS = 400;

const mounted = new Set<() => void>();

/** For when controls are uncovered without having moved, as when a sheet or a screen closes. */
export const unsettleControls = () => mounted.forEach((unsettle) => unsettle());

const isIn = ({ x, y, width, height }: Box, { pageX, pageY }: NativeTouchEvent) =>
  pageX >= x && pageX <= x + width && pageY >= y && pageY <= y + height;

function guardControl(view: Placed, showSettling: (isSettling: boolean) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Whether a key's press is ignored too. The focus follows a control that only moves. */
  let stopsKeys = false;
  let finger: 'none' | 'aimed' | 'misled' = 'none';

  /** Where it last stood still, while a move is all that has happened to it. */
  let stoodAt: Box | undefined;

  function unsettle(movedFrom?: Box) {
    stoodAt = movedFrom && (timer ? stoodAt : movedFrom);
    clearTimeout(timer);
    // A browser would lose the click of a finger that is down.
    if (finger !== 'aimed') showSettling(true);
    timer = setTimeout(() => {
      [timer, stopsKeys] = [undefined, false];
      showSettling(false);
    }, SETTLE_MS);
  }

  function changeMeaning() {
    stopsKeys = true;
    // A finger that is down stays with a control that moves, but was not meant for one that changes.
    if (finger === 'aimed') finger = 'misled';
    unsettle();
  }

  const place = watchPlace(view, unsettle);
  mounted.add(unsettle);
  unsettle();

  return {
    changeMeaning,
    touch(at: NativeTouchEvent) {
      place.look();
      // A spot that was on the control before it moved, and still is, was aimed at rightly.
      finger = !timer || (stoodAt && isIn(stoodAt, at)) ? 'aimed' : 'misled';
      if (finger === 'aimed') showSettling(false);
    },
    /** Whether this press was meant. The one after it is not, if it comes at once. */
    admit(): boolean {
      const isMeant = finger === 'none' ? !stopsKeys : finger === 'aimed';
      finger = 'none';
      if (isMeant) changeMeaning();
      return isMeant;
    },
    stop() {
      clearTimeout(timer);
      mounted.delete(unsettle);
      place.stop();
    },
  };
}

/**
 * Props for a control that commits something. A press is ignored if the control has just appeared,
 * moved, been pressed or changed its `meaning`, since the finger was then aimed at something else.
 * With no meaning, every press counts.
 */
export function useSteadyPress(meaning: string | undefined, onPress: () => void) {
  const ref = useRef<View & Placed>(null);
  const guard = useRef<ReturnType<typeof guardControl>>(undefined);
  const isGuarded = meaning !== undefined;
  const [isSettling, setIsSettling] = useState(isGuarded);

  // Before the next effect, so that a control's first meaning is not taken for a change.
  useLayoutEffect(() => guard.current?.changeMeaning(), [meaning]);
  useLayoutEffect(() => {
    if (!isGuarded || !ref.current) return;
    guard.current = guardControl(ref.current, setIsSettling);
    return () => {
      guard.current?.stop();
      guard.current = undefined;
    };
  }, [isGuarded]);

  return {
    ref,
    /** It then lets touches pass, so that it never looks pressed by one that it ignores. */
    isSettling: isGuarded && isSettling,
    // Unlike `onPressIn`, this comes the moment that a finger lands, and never for a key.
    onStartShouldSetResponderCapture: ({ nativeEvent }: GestureResponderEvent) => {
      guard.current?.touch(nativeEvent);
      return false;
    },
    /** A press that is ignored is cancelled, which tells whatever drives the page to press again. */
    onPress: (event?: Pick<GestureResponderEvent, 'preventDefault'>) => {
      if (guard.current?.admit() ?? true) onPress();
      else event?.preventDefault();
    },
  };
}
