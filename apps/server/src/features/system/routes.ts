import { systemEndpoints } from '@food-delivery/contract';
import { ping } from '../../infra/db/database';
import { implement } from '../../infra/http/routes';

export const systemRoutes = implement(systemEndpoints, {
  async getHealth(_call, { db }) {
    await ping(db);
    return { status: 'ok' as const };
  },

  getServerInfo: (_call, { installation, config, notifier, isDemo }) => ({
    country: installation.country,
    currency: installation.currency,
    payments: config.PAYMENTS,
    canSendMail: notifier.sendMail !== undefined,
    isDemo,
    publicUrl: config.PUBLIC_URL,
  }),
});
