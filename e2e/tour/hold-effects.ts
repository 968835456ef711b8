import type { Page } from '@playwright/test';

/** POSTs that the app sends by itself. */
const UNASKED = /\/(auth\/refresh|quotes|location)$/;

/**
 * Counts what the page sets off, and keeps it from the server and from other apps until it is released
 * or the page has gone. A route would let through what a closing page sends, and turn the cache off.
 */
export async function holdEffects(page: Page) {
  const hold = await page.evaluateHandle((unasked) => {
    const free = { fetch: window.fetch.bind(window), open: window.open.bind(window) };
    const holding = new AbortController();
    const countQueued = () => Object.values(localStorage).join().split('"queuedAt"').length - 1;
    const queued = countQueued();
    let [writes, exits] = [0, 0];

    window.fetch = (url, options) => {
      if ((options?.method ?? 'GET') === 'GET' || unasked.test(url as string))
        return free.fetch(url, options);
      writes += 1;
      return new Promise(() => undefined);
    };
    window.open = () => {
      exits += 1;
      return null;
    };
    // The browser's question about opening the phone app would swallow every later click.
    function stayHere(event: NavigateEvent) {
      if (event.destination.url.startsWith(location.origin)) return;
      exits += 1;
      event.preventDefault();
    }
    navigation.addEventListener('navigate', stayHere, { signal: holding.signal });

    return {
      // The first command in the queue is a write too.
      count: () => ({ writes: Math.max(writes, countQueued() - queued), exits }),
      release: () => {
        Object.assign(window, free);
        holding.abort();
      },
    };
  }, UNASKED);

  return {
    count: () => hold.evaluate(({ count }) => count()),
    release: () => hold.evaluate(({ release }) => release()),
  };
}
