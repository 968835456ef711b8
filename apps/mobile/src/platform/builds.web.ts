import { siteStorage, tabStorage } from './browser-storage';
import type * as Native from './builds';

const TRIED = 'builds-tried';

/** The first of these is named for the content of the whole build, and so serves as its id. */
function scriptsOf(page: Document) {
  const tags = page.querySelectorAll(
    'script[src^="/app/"], link[rel=modulepreload][href^="/app/"]',
  );
  return Array.from(tags, (tag) => tag.getAttribute('src') ?? tag.getAttribute('href') ?? '');
}

const [thisBuild = ''] = scriptsOf(document);

async function download(url: string) {
  const reply = await fetch(url);
  if (!reply.ok) throw new Error(`${url} was answered with ${reply.status}`);
  return reply.text();
}

// The service worker keeps the page under another address, so this one always asks the server.
export const findOtherBuild: typeof Native.findOtherBuild = async () => {
  const scripts = scriptsOf(new DOMParser().parseFromString(await download('/app/'), 'text/html'));
  const [build] = scripts;
  if (!build) throw new Error('The page that came is not the app');
  if (build === thisBuild) return undefined;
  await Promise.all(scripts.map(download));
  return build;
};

const triedBuilds = () => tabStorage.getItem(TRIED)?.split(' ') ?? [];

export const moveToBuild: typeof Native.moveToBuild = (build) => {
  tabStorage.setItem(TRIED, [...new Set([...triedBuilds(), thisBuild, build])].join(' '));
  location.reload();
};

export const survivesReload: typeof Native.survivesReload =
  siteStorage.outlivesPage && tabStorage.outlivesPage;

export const hasTriedBuild: typeof Native.hasTriedBuild = (build) => triedBuilds().includes(build);

export const hasMovedHere: typeof Native.hasMovedHere = () => hasTriedBuild(thisBuild);

let touchedAt = performance.now();
for (const type of ['pointerdown', 'pointermove', 'keydown', 'wheel', 'focusin']) {
  window.addEventListener(type, () => (touchedAt = performance.now()), {
    capture: true,
    passive: true,
  });
}

export const untouchedMs: typeof Native.untouchedMs = () =>
  document.hidden ? Infinity : performance.now() - touchedAt;
