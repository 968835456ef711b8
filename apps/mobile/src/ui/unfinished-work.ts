import { useEffect } from 'react';

let count = 0;

/** Marks what is only on the screen, such as typed text, so that the app does not reload under it. */
export function useUnfinishedWork(isUnfinished: boolean): void {
  useEffect(() => {
    if (!isUnfinished) return;
    count += 1;
    return () => {
      count -= 1;
    };
  }, [isUnfinished]);
}

export const hasUnfinishedWork = () => count > 0;
