import type { Ticket } from '../model/ticket';
import type { Scene } from '../scene';
import { checkClosing, checkHandovers } from './closing';
import { checkLedger } from './ledger';
import { checkOrder, checkSettleList } from './orders';
import { checkReport, checkReportCsv } from './report';

/** The list to settle and the files cover every order, so only the one that changed is opened. */
export async function checkAll(scene: Scene, changed?: Ticket) {
  const { world, checkDice: dice } = scene;
  // A past day's figures must stay true as well.
  const day = dice.chance(0.7) ? world.today : dice.pick(world.days);
  const results = await Promise.allSettled([
    changed && checkOrder(scene, changed),
    checkSettleList(scene),
    checkHandovers(scene),
    checkLedger(scene, day),
    checkClosing(scene, day),
    checkReport(scene),
    checkReportCsv(scene),
  ]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}
