import type { Closing, Movement } from '@food-delivery/contract';
import { cashDue, isKnownToRestaurant, refundDue, sumOf } from '@food-delivery/domain';
import type { Db } from '../../infra/db/database';
import { groupBy } from '../../infra/group-by';
import { toPage } from '../../infra/http/paging';
import {
  listAllToSettle,
  listHolders,
  listShortfalls,
  listWalletMovements,
  sumFlows,
} from '../money';
import { countMissingReceipts, listOpenOrders, listRepeatedReceipts } from './closing-store';
import { paidBack, paidIn, tillOf } from './money-figures';
import type { resolvePeriod } from './period';
import { sumSales } from './report-store';

function tallyOf(amounts: number[]) {
  return { orderCount: amounts.filter((amount) => amount > 0).length, amount: sumOf(amounts) };
}

function walletsOf(movements: Movement[]): Closing['wallets'] {
  const byWallet = groupBy(movements, ({ provider, account }) => `${String(provider)} ${account}`);
  return [...byWallet.values()].map((own) => ({
    account: own[0]?.account ?? '',
    provider: own[0]?.provider ?? null,
    received: paidIn(own),
    sent: paidBack(own),
    movements: own,
  }));
}

export async function buildClosing(
  db: Db,
  { period, to: date, today }: ReturnType<typeof resolvePeriod>,
): Promise<Closing> {
  const { restaurantId } = period;
  const [
    sales,
    flows,
    transfers,
    holders,
    shortfalls,
    toSettle,
    open,
    missingReceiptCount,
    repeatedReceipts,
  ] = await Promise.all([
    sumSales(db, period),
    sumFlows(db, period, 'countsAt'),
    listWalletMovements(db, period),
    listHolders(db, restaurantId),
    listShortfalls(db, restaurantId, {}),
    listAllToSettle(db, restaurantId),
    listOpenOrders(db, restaurantId),
    countMissingReceipts(db, restaurantId),
    listRepeatedReceipts(db, period),
  ]);
  const waiting = [holders, shortfalls, toSettle, open.openOrders, repeatedReceipts];
  return {
    date,
    today,
    sales: { orderCount: sales.orderCount, amount: sales.sales },
    till: tillOf(flows),
    wallets: walletsOf(transfers),
    holders,
    shortfalls: toPage(shortfalls, {}).items,
    refundsDue: tallyOf(toSettle.map(refundDue)),
    unpaid: tallyOf(toSettle.filter(({ closedAt }) => closedAt !== null).map(cashDue)),
    toSettleCount: toSettle.filter(isKnownToRestaurant).length,
    ...open,
    missingReceiptCount,
    repeatedReceipts,
    isDone: missingReceiptCount === 0 && waiting.every(({ length }) => length === 0),
  };
}
