import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { hashFiles } from '../../../scripts/lib/hash-files';
import { ROOT } from '../../../scripts/lib/root';
import { connect } from '../src/infra/db/connect';

/** Creating a database takes seconds and copying one does not, so tests copy a cached one. */
export default async function setUpEmbedded() {
  const cache = path.join(ROOT, '.cache');
  const inputs = ['package.json', 'apps/server/src/infra/db/embedded/database-folder.ts'];
  const template = path.join(cache, `empty-database-${await hashFiles(inputs)}`);
  process.env.TEST_DATA_TEMPLATE = template;
  if (existsSync(template)) return;

  await mkdir(cache, { recursive: true });
  const draft = await mkdtemp(`${template}-`);
  await (await connect({ dataDir: draft })).close();
  // The rename fails when another run got there first, and its copy is as good.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
}
