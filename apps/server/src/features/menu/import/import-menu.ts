import {
  isFault,
  type MenuImport,
  type MenuImportQuery,
  Problem,
  problem,
  type RowMessage,
} from '@food-delivery/contract';
import { found } from '../../../infra/http/found';
import type { Services } from '../../../infra/services';
import { transact } from '../../../infra/transaction';
import { lockMenu } from '../../restaurants';
import { loadWholeMenu, saveToMenu } from '../whole-menu-store';
import { planImport } from './plan/plan-import';
import { readApart } from './read-apart';

const FAULTS_IN_DETAIL = 20;

export async function importMenu(
  services: Services,
  restaurantId: string,
  bytes: Buffer,
  { dryRun, skipWrongRows, columns, sheet }: MenuImportQuery,
): Promise<MenuImport> {
  const { currency } = services.installation;
  const reading = await readApart({ bytes, currency, columns, sheet });
  if (dryRun) {
    const { outcome } = await planImport(reading, await loadWholeMenu(services.db, restaurantId));
    return { ...reading.layout, ...outcome, isApplied: false };
  }

  if (reading.layout.missingColumns.length > 0) throw problem('columns-missing');
  return transact(services, async ({ db }) => {
    found(await lockMenu(db, restaurantId));
    const menu = await loadWholeMenu(db, restaurantId, { isLocked: true });
    const { outcome, writes } = await planImport(reading, menu);
    if (!skipWrongRows) assertNoFaults(outcome.skipped);
    await saveToMenu(db, restaurantId, writes);
    return { ...reading.layout, ...outcome, isApplied: true };
  });
}

function assertNoFaults(skipped: RowMessage[]) {
  const faults = skipped.filter(isFault).slice(0, FAULTS_IN_DETAIL);
  if (faults.length === 0) return;
  const detail = faults.map(({ message }) => message).join('. ');
  throw new Problem({ ...problem('wrong-rows').document, detail });
}
