import { Readable } from 'node:stream';
import {
  closingEndpoints,
  ledgerEndpoints,
  reportEndpoints,
  type ReportQuery,
} from '@food-delivery/contract';
import { refundDue, sumOf } from '@food-delivery/domain';
import { found } from '../../infra/http/found';
import { rowsToRead, toPage } from '../../infra/http/paging';
import { type Call, implement } from '../../infra/http/routes';
import type { Services } from '../../infra/services';
import { listAllToSettle, listMovements, sumFlows } from '../money';
import { findRestaurant } from '../restaurants';
import { buildClosing } from './build-closing';
import { buildReport } from './build-report';
import { idDiscountCsv } from './id-discount-csv';
import { ledgerCsv } from './ledger-csv';
import { totalsOf } from './money-figures';
import { resolvePeriod } from './period';
import { reportCsv } from './report-csv';

async function rangeOf({ db, clock }: Services, restaurantId: string, dates: ReportQuery) {
  const restaurant = found(await findRestaurant(db, restaurantId));
  return { name: restaurant.name, range: resolvePeriod(restaurant, dates, clock.now()) };
}

async function download(
  { params, query, reply }: Call<typeof reportEndpoints.getReportCsv>,
  services: Services,
  subject: string,
  write: typeof reportCsv,
) {
  const { name, range } = await rangeOf(services, params.restaurantId, query);
  reply.header(
    'content-disposition',
    `attachment; filename="${subject}-${range.from}-to-${range.to}.csv"`,
  );
  return Readable.from(write(services, name, range), { objectMode: false });
}

export const reportRoutes = implement(reportEndpoints, {
  getReport: async ({ params, query }, services) =>
    buildReport(services.db, (await rangeOf(services, params.restaurantId, query)).range),

  getReportCsv: (call, services) => download(call, services, 'order-record', reportCsv),
  getIdDiscountCsv: (call, services) =>
    download(call, services, 'senior-pwd-discounts', idDiscountCsv),
});

export const ledgerRoutes = implement(ledgerEndpoints, {
  async getLedger({ params: { restaurantId }, query: { cursor, limit, ...dates } }, services) {
    const { db } = services;
    const { period } = (await rangeOf(services, restaurantId, dates)).range;
    const [rows, flows, toSettle] = await Promise.all([
      listMovements(db, period, { after: cursor, limit: rowsToRead({ limit }) }),
      sumFlows(db, period, 'countsAt'),
      listAllToSettle(db, restaurantId),
    ]);
    const totals = { ...totalsOf(flows), refundsDue: sumOf(toSettle.map(refundDue)) };
    return { ...toPage(rows, { limit }), totals };
  },

  getLedgerCsv: (call, services) => download(call, services, 'ledger', ledgerCsv),
});

export const closingRoutes = implement(closingEndpoints, {
  getClosing: async ({ params, query }, services) =>
    buildClosing(
      services.db,
      (await rangeOf(services, params.restaurantId, { to: query.date })).range,
    ),
});
