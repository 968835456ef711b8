import type { Page } from '@playwright/test';

/** The oldest browsers that the docs promise. */
export const OLDEST_BROWSERS = ['chrome87', 'firefox90', 'safari15'];

const TYPED_ARRAY = 'Object.getPrototypeOf(Int8Array.prototype)';
const COPYING = 'toSorted toReversed toSpliced';

/** What at least one of them lacks, by the object that has it in a newer one. */
const NEWER_APIS = {
  'Array.prototype': `at findLast findLastIndex ${COPYING}`,
  [TYPED_ARRAY]: `at findLast findLastIndex ${COPYING}`,
  'String.prototype': 'at isWellFormed toWellFormed',
  'Set.prototype': 'symmetricDifference isSubsetOf isSupersetOf isDisjointFrom',
  'AbortSignal.prototype': 'throwIfAborted',
  'Element.prototype': 'checkVisibility',
  'HTMLInputElement.prototype': 'showPicker',
  'HTMLDialogElement.prototype': 'showModal',
  'CanvasRenderingContext2D.prototype': 'roundRect',
  'Navigator.prototype': 'userActivation locks wakeLock permissions share',
  'Crypto.prototype': 'randomUUID',
  Object: 'hasOwn groupBy',
  Map: 'groupBy',
  Array: 'fromAsync',
  Promise: 'withResolvers try',
  AbortSignal: 'timeout any abort',
  URL: 'canParse parse',
  Response: 'json',
  Intl: 'supportedValuesOf DurationFormat',
  window:
    'structuredClone BroadcastChannel OffscreenCanvas CompressionStream DecompressionStream requestIdleCallback reportError Notification',
};

const apis = Object.entries(NEWER_APIS).flatMap(([owner, names]) =>
  names.split(' ').map((name) => ({ owner, name })),
);

/** Run before the app starts, this imitates an older browser. It does not prove one. */
export const REMOVE_NEWER_APIS = apis
  .map(({ owner, name }) => `delete ${owner}.${name};`)
  .join('\n');

/** As Chrome does when a site may keep no data. */
export const BLOCK_STORAGE = `
  const refusal = () => new DOMException('Access is denied', 'SecurityError');
  const refuse = () => { throw refusal(); };
  for (const name of ['localStorage', 'sessionStorage']) Object.defineProperty(window, name, { get: refuse });
  IDBFactory.prototype.open = refuse;
  LockManager.prototype.request = LockManager.prototype.query = () => Promise.reject(refusal());`;

/** Messenger's browser on Android. */
export async function imitateMessenger(page: Page) {
  await page.addInitScript(`
    delete window.Notification;
    Object.defineProperty(navigator, 'userAgent', {
      value: 'Mozilla/5.0 (Linux; Android 10; wv) Chrome/87.0 [FB_IAB/Orca-Android;]',
    });`);
}

/** Serves restaurants' links with a condition in their style sheet that this browser fails. */
export async function imitateTooOld(page: Page) {
  await page.route('**/r/*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/@supports [^{]+/, '@supports (unknown: 1)');
    await route.fulfill({ response, body });
  });
}

function spellingOf({ owner, name }: (typeof apis)[number]) {
  if (owner === 'window') return name;
  if (owner === 'Navigator.prototype') return `navigator.${name}`;
  return owner.includes('prototype') ? `.${name}(` : `${owner}.${name}`;
}

/** The newer APIs that a script names, as it spells them. */
export function newerApisIn(script: string): string[] {
  const isNamed = (spelling: string) =>
    new RegExp(spelling.replace(/[.(]/g, '\\$&').replace(/^\w.*/, '\\b$&\\b')).test(script);
  // Safari before 16.4 cannot look behind in a regular expression.
  const lookbehinds = script.match(/\(\?<[=!]/g) ?? [];
  return [...new Set([...apis.map(spellingOf).filter(isNamed), ...lookbehinds])];
}
