import { problem, systemEndpoints } from '@food-delivery/contract';
import { ping } from '../../infra/db/database';
import { implement } from '../../infra/http/routes';
import { withinSeconds } from '../../infra/time-limit';
import { describeServer } from './describe-server';

const READY_WITHIN_SECONDS = 3;

export const systemRoutes = implement(systemEndpoints, {
  async getHealth(_call, { db }) {
    await ping(db);
    return { status: 'ok' as const };
  },

  async getReadiness(_call, { db, instance }) {
    if (instance.isDraining || !instance.isListening()) throw problem('not-ready');
    await withinSeconds(READY_WITHIN_SECONDS, ping(db)).catch(() => {
      throw problem('not-ready');
    });
    return { status: 'ok' as const };
  },

  getServerInfo: (_call, services) => describeServer(services),
});
