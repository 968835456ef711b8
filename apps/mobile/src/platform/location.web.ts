import { type MeasuredFix, type NoFix, toMeasuredFix } from './fix';
import { geolocationFailure } from './geolocation-failure';
import type * as Native from './location';
import { withTimeLimit } from './time-limit';

// Geolocation's own timeout does not run while the prompt is open, and a prompt can be ignored.
const PROMPT_AND_FIX_TIME_LIMIT_MS = 20_000;

export const currentPosition: typeof Native.currentPosition = () =>
  withTimeLimit(
    PROMPT_AND_FIX_TIME_LIMIT_MS,
    new Promise<MeasuredFix | NoFix>((resolve) => {
      navigator.geolocation.getCurrentPosition(
        (position) => resolve(toMeasuredFix(position)),
        (error) => resolve(geolocationFailure(error)),
        { enableHighAccuracy: true },
      );
    }),
  );
