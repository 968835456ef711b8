import { sql } from 'kysely';
import { layCable } from '../../../test/cable';
import { newCustomer } from '../../../test/people';
import { listen } from '../../../test/socket';
import { setUpServer, startTestServer } from '../../../test/test-server';
import { until } from '../../../test/until';
import { keepListening } from '../../infra/live/postgres-listener';

const server = setUpServer();

let cable: Awaited<ReturnType<typeof layCable>>;
beforeEach(async () => {
  cable = await layCable(server.database.databaseUrl ?? '');
});
afterEach(() => cable.remove());

test('an instance that is cut off is not ready; once it is back, clients of both instances refetch', async () => {
  const settings = { LOG_LEVEL: 'silent' };
  const cutOff = await startTestServer({ ...server.database, databaseUrl: cable.url }, settings);
  try {
    const customer = await newCustomer(server);
    const topic = `user:${customer.id}`;
    const near = await listen(cutOff, customer.token(), topic);
    const far = await listen(server, customer.token(), topic);
    await cutOff.anonymous.get('/readyz').expect(200);
    const warnings = jest.spyOn(cutOff.services.log, 'warn');

    cable.unplug();
    cutOff.services.live.announceRightsChange('someone-else');
    await until(() =>
      warnings.mock.calls.some((call) => String(call[1]).includes('did not reach')),
    );
    expect((await cutOff.anonymous.get('/readyz').expect(503)).body.code).toBe('not-ready');
    cable.plugIn();

    for (const client of [near, far]) {
      expect(await client.next('resync')).toBeDefined();
      expect(await client.next('subscribed', 2)).toMatchObject({ topic });
    }
    await cutOff.anonymous.get('/readyz').expect(200);
  } finally {
    await cutOff.stop();
  }
});

test('a listener whose connection goes silent replaces it', async () => {
  const [onPayload, onRecovered] = [jest.fn(), jest.fn()];
  const listener = await keepListening({
    connection: { connectionString: cable.url },
    log: server.services.log,
    onPayload,
    onRecovered,
    heartbeatMs: 500,
  });
  try {
    cable.silence();
    await until(() => onRecovered.mock.calls.length > 0);

    await until(async () => {
      await sql`select pg_notify('live', '["another"]')`.execute(server.services.db);
      return onPayload.mock.calls.length > 0;
    });
    expect(onPayload).toHaveBeenCalledWith('["another"]');
  } finally {
    listener.close();
  }
});
