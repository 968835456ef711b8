import { readFileSync } from 'node:fs';
import { releaseFile, type TownName } from '.';
import type { TownRecord } from '../../../../scripts/past-town/record';
import { restore } from '../../src/infra/backup/restore';
import { connect } from '../../src/infra/db/connect';
import { createTestDatabase } from '../database';
import { startTestServer } from '../test-server';

export type PastTown = Awaited<ReturnType<typeof openPastTown>>;

/** A release's town on today's server, at the time of its backup. Nobody enters a password. */
export async function openPastTown(
  release: string,
  settings?: NodeJS.ProcessEnv,
  name: TownName = 'town',
) {
  const record: TownRecord = JSON.parse(readFileSync(releaseFile(release, `${name}.json`), 'utf8'));
  const database = await createTestDatabase();
  await restore(releaseFile(release, `${name}-backup`), () => connect(database));
  const server = await startTestServer(database, settings);
  server.clock.set(record.recordedAt);

  const sessions = new Map();
  for (const [name, refreshToken] of Object.entries(record.refreshTokens)) {
    const { body } = await server.anonymous
      .post('/auth/refresh')
      .send({ refreshToken })
      .expect(200);
    sessions.set(name, body);
  }

  function as(name: string) {
    const { user, accessToken } = sessions.get(name);
    const request = (method: 'get' | 'post' | 'put') => (path: string, body?: object) =>
      server.anonymous[method](path).auth(accessToken, { type: 'bearer' }).send(body);
    return { user, get: request('get'), post: request('post'), put: request('put') };
  }

  return {
    record,
    server,
    as,
    shop: `/restaurants/${record.restaurantId}`,
    /** An order's path, by the name of its story in `scripts/past-town`. */
    order: (name: string) => `/orders/${String(record.orders[name]?.id)}`,
    close: () => server.stop().then(database.remove),
  };
}
