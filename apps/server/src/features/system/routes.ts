import { systemEndpoints } from '@food-delivery/contract';
import { ping } from '../../infra/db/database';
import { implement } from '../../infra/http/routes';
import { describeServer } from './describe-server';

export const systemRoutes = implement(systemEndpoints, {
  async getHealth(_call, { db }) {
    await ping(db);
    return { status: 'ok' as const };
  },

  getServerInfo: (_call, services) => describeServer(services),
});
