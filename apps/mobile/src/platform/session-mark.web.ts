import { SIGNED_IN_COOKIE } from '@food-delivery/contract';
import type * as Native from './session-mark';

export const hasSessionMark: typeof Native.hasSessionMark = () =>
  document.cookie.split('; ').some((cookie) => cookie.startsWith(`${SIGNED_IN_COOKIE}=`));

export const dropSessionMark: typeof Native.dropSessionMark = () => {
  document.cookie = `${SIGNED_IN_COOKIE}=; path=/; max-age=0`;
};
