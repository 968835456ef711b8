import { EventEmitter } from 'node:events';
import { createTestProvider, createTransferProvider } from './features/money';
import { createLocalNotifier, withExpoPush } from './features/notifications';
import { followers } from './followers';
import { createAccessTokens } from './infra/access-tokens';
import { type Clock, systemClock } from './infra/clock';
import type { Config } from './infra/config';
import { connect } from './infra/db/connect';
import { createDb } from './infra/db/database';
import { migrate } from './infra/db/migrate';
import { loadInstallation } from './infra/installation';
import { openLive } from './infra/live/open-live';
import { createLog } from './infra/log';
import type { Notifier } from './infra/notifier';
import type { Services } from './infra/services';

export interface ServiceOptions {
  config: Config;
  isDemo?: boolean;
  clock?: Clock;
  sendMail?: Notifier['sendMail'];
}

/** Connects to the database, brings its schema up to date, and puts the services together. */
export async function openServices({
  config,
  isDemo = false,
  clock = systemClock,
  sendMail,
}: ServiceOptions) {
  const log = createLog(config);
  const connection = await connect({ databaseUrl: config.DATABASE_URL, dataDir: config.DATA_DIR });
  try {
    const db = createDb(connection.pool);
    await migrate(db);
    const installation = await loadInstallation(db, config);
    const live = await openLive(connection, log);
    const services: Services = {
      config,
      installation,
      instance: {
        isDraining: false,
        isListening: live.isListening,
        waitingQueries: () => connection.pool.waitingCount,
      },
      isDemo,
      db,
      clock,
      log,
      live: live.hub,
      notifier: createLocalNotifier(live.hub, sendMail),
      payments:
        config.PAYMENTS === 'test'
          ? createTestProvider(config.PUBLIC_URL)
          : createTransferProvider(config.PUBLIC_URL),
      accessTokens: createAccessTokens(installation.tokenSecret, clock),
      followers,
      newJobs: new EventEmitter(),
    };
    if (config.PUSH === 'expo') services.notifier = withExpoPush(services, services.notifier);
    return { services, close: () => live.close().then(connection.close) };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
