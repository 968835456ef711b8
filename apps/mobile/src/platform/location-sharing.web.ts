import { type Fix, toFix } from './fix';
import { geolocationFailure } from './geolocation-failure';
import { closeRelay, openRelay, relayFix } from './location-relay';
import type * as Native from './location-sharing';

export { setLocationHandler } from './location-relay';

interface Watch {
  /** The newest, or the first that is still to come. */
  outcome(): Promise<Native.SharingOutcome>;
  end(): void;
}

// A browser reports only movement, so the newest fix is offered to the relay again and again.
const OFFER_EVERY_MS = 500;

/** What an approximate permission gives at best. A mast or a weak GPS signal does better. */
const COARSE_METRES = 1000;

let watch: Watch | undefined;

export const sharesInBackground: typeof Native.sharesInBackground = false;

export const startSharingLocation: typeof Native.startSharingLocation = (_notice, onChange) => {
  openRelay();
  watch ??= beginWatch(onChange);
  return watch.outcome();
};

export const stopSharingLocation: typeof Native.stopSharingLocation = () => {
  closeRelay();
  watch?.end();
  watch = undefined;
  return Promise.resolve();
};

function beginWatch(onChange?: (outcome: Native.SharingOutcome) => void): Watch {
  let settle: (outcome: Native.SharingOutcome) => void;
  let outcome = new Promise<Native.SharingOutcome>((resolve) => (settle = resolve));
  let hasStarted = false;
  let newest: Fix | undefined;

  function report(next: Native.SharingOutcome) {
    settle(next);
    outcome = Promise.resolve(next);
    onChange?.(next);
  }

  function offer() {
    // A hidden page gets no new fixes, and the old one would pass for where the rider is now.
    if (newest && !document.hidden) void relayFix(newest, stopSharingLocation);
  }

  function onPosition(position: GeolocationPosition) {
    hasStarted = true;
    newest = toFix(position);
    report(position.coords.accuracy >= COARSE_METRES ? 'coarse' : 'started');
    offer();
  }

  function onError(error: GeolocationPositionError) {
    const failure = geolocationFailure(error);
    newest = undefined;
    report(failure);
    // A signal lost on the way comes back; a refusal does not.
    if (!hasStarted || failure === 'denied') void stopSharingLocation();
  }

  const id = navigator.geolocation.watchPosition(onPosition, onError, { enableHighAccuracy: true });
  const timer = setInterval(offer, OFFER_EVERY_MS);
  return {
    outcome: () => outcome,
    end() {
      navigator.geolocation.clearWatch(id);
      clearInterval(timer);
      settle('unavailable');
    },
  };
}
