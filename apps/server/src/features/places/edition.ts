import { sha256 } from '../../infra/digest';
import type { Services } from '../../infra/services';
import { transact } from '../../infra/transaction';
import { listSources, replaceSource } from './place-store';
import { readTowns, TOWNS_CREDIT } from './towns';

/** Many requests may find the towns missing at once, and the world's list is large. */
const loadingTowns = new WeakMap<Services, Promise<void>>();

async function loadTowns(services: Services) {
  const places = await readTowns(services.installation.country);
  await transact(services, ({ db }) =>
    replaceSource(db, { name: 'towns', credit: TOWNS_CREDIT, places, shapes: [] }),
  );
}

/** What the places and streets are now. The built-in towns are loaded when first asked for. */
export async function currentEdition(services: Services) {
  let sources = await listSources(services.db);
  if (!sources.some(({ name }) => name === 'towns')) {
    const loading =
      loadingTowns.get(services) ??
      loadTowns(services).finally(() => loadingTowns.delete(services));
    loadingTowns.set(services, loading);
    await loading;
    sources = await listSources(services.db);
  }

  const imported = sources.find(({ name }) => name !== 'towns');
  const { lat = 0, lng = 0 } = imported ?? sources[0] ?? {};
  return {
    version: sha256(sources.map(({ version }) => version).join()).slice(0, 12),
    credit: [...new Set(sources.map(({ credit }) => credit).filter(Boolean))].join(', '),
    middle: { lat, lng },
    hasStreets: imported !== undefined || services.isDemo,
  };
}
