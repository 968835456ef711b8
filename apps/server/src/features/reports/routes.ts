import { Readable } from 'node:stream';
import { reportEndpoints } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { implement } from '../../infra/http/routes';
import { findRestaurant } from '../restaurants';
import { buildReport } from './build-report';
import { resolvePeriod } from './period';
import { reportCsv } from './report-csv';

export const reportRoutes = implement(reportEndpoints, {
  async getReport({ params, query }, { db, clock }) {
    const restaurant = found(await findRestaurant(db, params.restaurantId));
    return buildReport(db, resolvePeriod(restaurant, query, clock.now()));
  },

  async getReportCsv({ params, query, reply }, services) {
    const restaurant = found(await findRestaurant(services.db, params.restaurantId));
    const range = resolvePeriod(restaurant, query, services.clock.now());
    reply.header(
      'content-disposition',
      `attachment; filename="order-record-${range.from}-to-${range.to}.csv"`,
    );
    return Readable.from(reportCsv(services, restaurant.name, range), { objectMode: false });
  },
});
