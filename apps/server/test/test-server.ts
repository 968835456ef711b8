import type { NotificationKind, OrderNotice } from '@food-delivery/contract';
import supertest from 'supertest';
import { buildApp } from '../src/app';
import { readConfig } from '../src/infra/config';
import { openServices } from '../src/open-services';
import { routines } from '../src/routines';
import { createTestDatabase } from './database';

/** Runs like a real clock, so that no two events share a time, and can be set or moved ahead. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (time: string) => void (offsetMs = Date.parse(time) - Date.now()),
    advance: (seconds: number) => void (offsetMs += seconds * 1000),
    reset: () => void (offsetMs = 0),
  };
}

type Database = Awaited<ReturnType<typeof createTestDatabase>>;

/** One instance on loopback. Its routines run only when a test calls `runRoutines`. */
export async function startTestServer(database: Database, settings: NodeJS.ProcessEnv = {}) {
  const clock = createTestClock();
  const mail: { to: string; subject: string; body: string }[] = [];
  const notices: ({ userId: string; type: NotificationKind } & OrderNotice)[] = [];
  const config = readConfig({
    DATABASE_URL: database.databaseUrl,
    DATA_DIR: database.dataDir,
    LOG_LEVEL: 'error',
    ...settings,
  });
  const { services, close } = await openServices({
    config,
    clock,
    sendMail: (to, subject, body) => Promise.resolve(void mail.push({ to, subject, body })),
  });
  const { send } = services.notifier;
  services.notifier.send = (userId, type, notice) => {
    notices.push({ userId, type, ...notice });
    return send(userId, type, notice);
  };
  const app = await buildApp(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    database,
    services,
    clock,
    mail,
    notices,
    /** Requests with no token. */
    anonymous: supertest(url),
    async runRoutines() {
      for (const routine of routines) await routine.run(services);
    },
    stop: () => app.close().then(close),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A server on an empty database for this test file. It is ready once the tests begin. */
export function setUpServer(settings?: NodeJS.ProcessEnv): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await createTestDatabase(), settings));
  });
  afterEach(() => server.clock.reset());
  afterAll(async () => {
    await server.stop();
    await server.database.remove();
  });
  return server;
}
