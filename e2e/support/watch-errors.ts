import type { BrowserContext } from '@playwright/test';

/** An error that a test provokes on purpose. Chromium logs a failed request as a console error. */
export type ExpectedError = { status: number; path: string | RegExp } | 'offline';

interface LoggedError {
  text: string;
  url: string;
}

const NETWORK_FAILURE =
  /net::ERR_(INTERNET_DISCONNECTED|CONNECTION_(REFUSED|RESET|CLOSED)|EMPTY_RESPONSE|INCOMPLETE_CHUNKED_ENCODING|CONTENT_LENGTH_MISMATCH)|^WebSocket connection to .* failed/;

/** Collects the console errors and uncaught exceptions of every page in a context. */
export function watchErrors(context: BrowserContext) {
  const expected: ExpectedError[] = [];
  const unexpected: string[] = [];

  context.on('weberror', (event) => unexpected.push(event.error().stack ?? event.error().message));
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const logged = { text: message.text(), url: message.location().url };
    if (!expected.some((error) => matches(error, logged))) {
      unexpected.push(`${logged.text} (${logged.url})`);
    }
  });

  function expectError(error: ExpectedError) {
    expected.push(error);
  }
  return { unexpected, expectError };
}

function matches(expected: ExpectedError, { text, url }: LoggedError) {
  if (expected === 'offline') return NETWORK_FAILURE.test(text);
  if (!text.includes(`responded with a status of ${expected.status}`)) return false;

  const { pathname } = new URL(url);
  return typeof expected.path === 'string'
    ? pathname === expected.path
    : expected.path.test(pathname);
}
