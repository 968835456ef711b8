import { Readable } from 'node:stream';
import { reportEndpoints } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { type Call, implement } from '../../infra/http/routes';
import type { Services } from '../../infra/services';
import { findRestaurant } from '../restaurants';
import { buildReport } from './build-report';
import { idDiscountCsv } from './id-discount-csv';
import { resolvePeriod } from './period';
import { reportCsv } from './report-csv';

async function download(
  { params, query, reply }: Call<typeof reportEndpoints.getReportCsv>,
  services: Services,
  name: string,
  write: typeof reportCsv,
) {
  const restaurant = found(await findRestaurant(services.db, params.restaurantId));
  const range = resolvePeriod(restaurant, query, services.clock.now());
  reply.header(
    'content-disposition',
    `attachment; filename="${name}-${range.from}-to-${range.to}.csv"`,
  );
  return Readable.from(write(services, restaurant.name, range), { objectMode: false });
}

export const reportRoutes = implement(reportEndpoints, {
  async getReport({ params, query }, { db, clock }) {
    const restaurant = found(await findRestaurant(db, params.restaurantId));
    return buildReport(db, resolvePeriod(restaurant, query, clock.now()));
  },

  getReportCsv: (call, services) => download(call, services, 'order-record', reportCsv),
  getIdDiscountCsv: (call, services) =>
    download(call, services, 'senior-pwd-discounts', idDiscountCsv),
});
