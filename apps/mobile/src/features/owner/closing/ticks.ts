import type { Closing } from '@food-delivery/contract';
import { createUserStore } from '../../../data/user-store';
import { useWorkplace } from '../../../data/workplace';
import { walletsToCheck } from './wallet-lines';

const DAYS_KEPT = 62;

/** What was ticked, by restaurant and date, with the day that was last worked on at the end. */
const store = createUserStore<{ days: Record<string, string[]> }>('closing-ticks', { days: {} });

/** It names the amount, so it lapses if more cash moves after the till was counted. */
export const tillTickOf = ({ till }: Closing) => `till ${till.expected}`;

export interface Ticks {
  has: (tick: string) => boolean;
  set: (tick: string, isTicked: boolean) => void;
  /** How many the day still needs. */
  left: number;
}

/** The owner's own checks of a day, which only this device keeps. */
export function useTicks(closing: Closing | undefined): Ticks {
  const day = `${useWorkplace().restaurantId} ${closing?.date}`;
  const ticked = store.use(({ days }) => days[day]) ?? [];
  const has = (tick: string) => ticked.includes(tick);
  const needed = closing && [
    tillTickOf(closing),
    ...walletsToCheck(closing).flatMap(({ lines }) => lines.map(({ tick }) => tick)),
  ];

  function set(tick: string, isTicked: boolean) {
    store.update(({ days: { [day]: before = [], ...others } }) => {
      const after = [...before.filter((other) => other !== tick), ...(isTicked ? [tick] : [])];
      const kept = Object.entries(others).slice(1 - DAYS_KEPT);
      return { days: { ...Object.fromEntries(kept), [day]: after } };
    });
  }

  return { has, set, left: needed?.filter((tick) => !has(tick)).length ?? 0 };
}
