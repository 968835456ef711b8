import { expect, type Page, type Request } from '@playwright/test';

/** Long enough for one answer to have led to the next request. */
const QUIET_MS = 100;
/** The map drops tiles and workers that it no longer needs, and no event tells of it. */
const MAP_REQUEST = /\/map\/|maplibre-gl-worker/;

/** Returns a wait for the page to be still: nothing loading, and nothing asked of the server. */
export function watchActivity(page: Page) {
  const pending = new Set<Request>();
  let lastActive = 0;

  function note(request: Request, isPending: boolean) {
    if (isPending) pending.add(request);
    else pending.delete(request);
    lastActive = Date.now();
  }
  // The page before this one can leave requests that never end.
  page.on('domcontentloaded', () => pending.clear());
  page.on('request', (request) => note(request, !MAP_REQUEST.test(request.url())));
  page.on('requestfinished', (request) => note(request, false));
  page.on('requestfailed', (request) => note(request, false));

  const busyWith = () =>
    Date.now() - lastActive < QUIET_MS ? ['a moment'] : [...pending].map((each) => each.url());
  const shown = (selector: string) => page.locator(selector).filter({ visible: true });

  return async function settle({ isWaiting = false } = {}) {
    lastActive = Date.now();
    await shown('#root button').first().waitFor();
    await expect.poll(busyWith, { intervals: [25], timeout: 30_000 }).toEqual([]);
    await expect(shown('[role=progressbar]')).toHaveCount(isWaiting ? 1 : 0);
  };
}
