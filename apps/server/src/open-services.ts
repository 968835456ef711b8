import { EventEmitter } from 'node:events';
import { pino } from 'pino';
import { createLocalNotifier } from './features/notifications';
import { createTestProvider, createTransferProvider } from './features/payments';
import { createAccessTokens } from './infra/access-tokens';
import { type Clock, systemClock } from './infra/clock';
import type { Config } from './infra/config';
import { connect } from './infra/db/connect';
import { createDb } from './infra/db/database';
import { migrate } from './infra/db/migrate';
import { loadInstallation } from './infra/installation';
import { openLive } from './infra/live/open-live';
import type { Notifier } from './infra/notifier';
import type { Services } from './infra/services';

export interface ServiceOptions {
  config: Config;
  isDemo?: boolean;
  clock?: Clock;
  sendMail?: Notifier['sendMail'];
}

/** A database error's other fields can quote the row that caused it, with someone's details. */
const withoutData = ({ name, message, stack }: Error) => ({ name, message, stack });

/** Connects to the database, brings its schema up to date, and puts the services together. */
export async function openServices({
  config,
  isDemo = false,
  clock = systemClock,
  sendMail,
}: ServiceOptions) {
  const log = pino({ level: config.LOG_LEVEL, serializers: { err: withoutData } });
  const connection = await connect({ databaseUrl: config.DATABASE_URL, dataDir: config.DATA_DIR });
  try {
    const db = createDb(connection.pool);
    await migrate(db);
    const installation = await loadInstallation(db, config);
    const live = await openLive(connection, log);
    const services: Services = {
      config,
      installation,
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
      newJobs: new EventEmitter(),
    };
    return { services, close: () => live.close().then(connection.close) };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
