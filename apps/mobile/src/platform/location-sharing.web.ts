import { type Fix, type NoFix, toFix } from './fix';
import { geolocationFailure } from './geolocation-failure';
import { closeRelay, openRelay, relayFix } from './location-relay';
import type * as Native from './location-sharing';

export { setLocationHandler } from './location-relay';

interface Watch {
  outcome: Promise<'started' | NoFix>;
  end(): void;
}

// A browser reports only movement, so the newest fix is offered to the relay again and again.
const OFFER_EVERY_MS = 500;

let watch: Watch | undefined;

export const sharesInBackground: typeof Native.sharesInBackground = false;

export const startSharingLocation: typeof Native.startSharingLocation = () => {
  openRelay();
  watch ??= beginWatch();
  return watch.outcome;
};

export const stopSharingLocation: typeof Native.stopSharingLocation = () => {
  closeRelay();
  watch?.end();
  watch = undefined;
  return Promise.resolve();
};

function beginWatch(): Watch {
  let settle: (outcome: 'started' | NoFix) => void;
  const outcome = new Promise<'started' | NoFix>((resolve) => (settle = resolve));
  let hasStarted = false;
  let newest: Fix | undefined;

  function offer() {
    // A hidden page gets no new fixes, and the old one would pass for where the rider is now.
    if (newest && !document.hidden) void relayFix(newest, stopSharingLocation);
  }

  function onPosition(position: GeolocationPosition) {
    hasStarted = true;
    newest = toFix(position);
    settle('started');
    offer();
  }

  function onError(error: GeolocationPositionError) {
    const failure = geolocationFailure(error);
    newest = undefined;
    settle(failure);
    // A signal lost on the way comes back; a refusal does not.
    if (!hasStarted || failure === 'denied') void stopSharingLocation();
  }

  const id = navigator.geolocation.watchPosition(onPosition, onError, { enableHighAccuracy: true });
  const timer = setInterval(offer, OFFER_EVERY_MS);
  return {
    outcome,
    end() {
      navigator.geolocation.clearWatch(id);
      clearInterval(timer);
      settle('unavailable');
    },
  };
}
