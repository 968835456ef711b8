import { useEffect } from 'react';
import { lazyPart } from '../shell/lazy-part';

const AFTER_FIRST_SCREEN_MS = 1_000;

export const kitchen = lazyPart(() => import('./kitchen-part'));
export const ordering = lazyPart(() => import('./ordering-part'));

/** Fetches checkout while the menu is being read, so that no tap has to wait for it. */
export function usePreloadedOrdering(): void {
  useEffect(() => {
    const timer = setTimeout(ordering.load, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
}
