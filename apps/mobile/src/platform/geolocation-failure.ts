import type { NoFix } from './fix';

/** A plain-http origin is refused with the same code as a person's "no", though nobody was asked. */
export function geolocationFailure(error: GeolocationPositionError): NoFix {
  return error.code === error.PERMISSION_DENIED && window.isSecureContext
    ? 'denied'
    : 'unavailable';
}
