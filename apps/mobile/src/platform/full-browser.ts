import { isInAppBrowser } from './in-app-browser';

export class NeedsFullBrowser extends Error {}

/** For what an in-app browser would ignore, leaving the person with a button that does nothing. */
export function requireFullBrowser(): void {
  if (isInAppBrowser) throw new NeedsFullBrowser('An in-app browser cannot do this');
}
