import type * as Native from './system-toast';

/** A browser has no toast of its own, and one drawn in the page would lie behind an open sheet. */
export const showSystemToast: typeof Native.showSystemToast = () => false;
