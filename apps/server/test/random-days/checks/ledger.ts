import type { Ledger } from '@food-delivery/contract';
import { amountOf, refundDueOf, sum } from '../model/ticket';
import { owedOn, type World } from '../model/world';
import { bodyOf, type Scene } from '../scene';
import { walletNamed } from './closing';
import { centavos, readCsv, type Row } from './csv';
import { outOfPocket } from './orders';

/** What each place has gained. Those that end with nothing are left out. */
function balancesOf(gains: [place: string, amount: number][]) {
  const balances = new Map<string, number>();
  for (const [place, amount] of gains) balances.set(place, (balances.get(place) ?? 0) + amount);
  return Object.fromEntries([...balances].filter(([, amount]) => amount !== 0));
}

function modelBalances({ tickets, wallets, pockets, handovers, till }: World) {
  type Gain = [string, number];
  const writtenOff = sum(tickets, (t) => t.writtenOff) + sum(handovers, (h) => h.forgiven);
  return balancesOf([
    ...tickets.map((t): Gain => [`Customer of ${t.number}`, -outOfPocket(t) - t.writtenOff]),
    ...wallets.map(({ wallet, received, sent }): Gain => [wallet, received - sent]),
    ...pockets.map(({ name, amount }): Gain => [`Held by ${name}`, amount]),
    ...handovers.map((handover): Gain => [`Owed by ${handover.holder}`, owedOn(handover)]),
    ['Till', amountOf(till)],
    ['Written off', writtenOff],
  ]);
}

function placeIn(scene: Scene, row: Row, cell = '') {
  if (cell === 'Customer') return `Customer of ${row.Order}`;
  return /^(Held by|Owed by|Till|Written off)/.test(cell) ? cell : walletNamed(scene, cell);
}

/** The file alone is enough to work out where every peso is. */
async function checkCsv(scene: Scene) {
  const rows = (await readCsv(scene, 'ledger.csv'))(/^Date$/);
  const gains = rows.flatMap((row): [string, number][] => [
    [placeIn(scene, row, row.From), -centavos(row.Amount)],
    [placeIn(scene, row, row.To), centavos(row.Amount)],
  ]);
  expect(balancesOf(gains)).toEqual(modelBalances(scene.world));
}

async function checkTotals({ shop, world }: Scene, date: string) {
  const path = `${shop.path}/ledger?from=${date}&to=${date}&limit=1`;
  const { totals }: Ledger = await bodyOf(shop.owner.get(path));
  const wallets = world.wallets.filter(({ day }) => day === date);
  const door = world.door.filter(({ day }) => day === date);
  expect(totals).toEqual({
    transferIn: sum(wallets, ({ received }) => received),
    transferOut: sum(wallets, ({ sent }) => sent),
    cashIn: sum(door, ({ taken }) => taken),
    cashOut: sum(door, ({ returned }) => returned),
    refundsDue: sum(world.tickets, refundDueOf),
  });
}

export const checkLedger = (scene: Scene, date: string) =>
  Promise.all([checkCsv(scene), checkTotals(scene, date)]);
