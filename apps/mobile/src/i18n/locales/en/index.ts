import { common } from './common';

/** Each feature's file ends in `as const`, which lets the compiler see its placeholders. */
export const en = {
  common,
};
