import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import supertest, { type Response } from 'supertest';
import { expiryRoutine } from '../src/features/orders';
import { createTestDatabase } from './database';
import { startTestServer, type TestServer } from './test-server';

const GATE = 4_242;
const TABLES = ['orders', 'payments', 'handovers', 'menu_items', 'sessions', 'users'];

/** A deferred trigger runs at commit, so a transaction stops there with its work done and unseen. */
const INSTALL_GATE = `
  create function wait_at_gate() returns trigger language plpgsql as
    'begin perform pg_advisory_xact_lock_shared(${GATE}); return null; end';
  ${TABLES.map(
    (table) => `create constraint trigger gate after insert or update or delete on ${table}
      initially deferred for each row execute function wait_at_gate();`,
  ).join('')}`;

const COUNT_BLOCKED = `select count(*)::int as blocked from pg_stat_activity
  where datname = current_database() and cardinality(pg_blocking_pids(pid)) > 0`;

/** Fewer than the two instances have connections, so a crowd always gets this far. */
const CROWD_AT_GATE = 12;

export type Move = () => PromiseLike<Partial<Response>>;

export const outcomeOf = ({ status, body }: Partial<Response>) => body?.code ?? status;

/** Two instances on one PostgreSQL, and ways to make their transactions overlap every time. */
export function setUpRace(settings?: NodeJS.ProcessEnv) {
  const [first, second] = [{}, {}] as [TestServer, TestServer];
  let keeper: pg.Client;

  beforeAll(async () => {
    const database = await createTestDatabase();
    for (const server of [first, second])
      Object.assign(server, await startTestServer(database, settings));
    keeper = new pg.Client(database.databaseUrl);
    await keeper.connect();
    await keeper.query(INSTALL_GATE);
  });
  afterEach(async () => {
    second.clock.reset();
    // Or a later test's sweep would stop at this test's orders.
    await keeper.query('update orders set expires_at = null');
  });
  afterAll(async () => {
    await Promise.all([keeper.end(), first.stop(), second.stop()]);
    await first.database.remove();
  });

  async function race(waves: Move[][]) {
    const started: Promise<Partial<Response>>[] = [];
    let finished = 0;
    const countStopped = async () =>
      finished + Number((await keeper.query(COUNT_BLOCKED)).rows[0].blocked);

    await keeper.query(`select pg_advisory_lock(${GATE})`);
    for (const wave of waves) {
      started.push(...wave.map((move) => Promise.resolve(move()).finally(() => (finished += 1))));
      while ((await countStopped()) < Math.min(started.length, CROWD_AT_GATE)) await sleep(5);
    }
    await keeper.query(`select pg_advisory_unlock(${GATE})`);
    return Promise.all(started);
  }

  /** A person's request to one instance. It has a key of its own unless it is given one. */
  const at =
    (server: TestServer) =>
    (person: { token: () => string }, path: string, body?: object, key = randomUUID()): Move =>
    () =>
      supertest(server.url)
        .post(path)
        .auth(person.token(), { type: 'bearer' })
        .set('idempotency-key', key)
        .send(body);

  return {
    first,
    second,
    atFirst: at(first),
    atSecond: at(second),
    /** Each move starts once those before it are about to commit, or are waiting for a lock. */
    overlap: (...moves: Move[]) => race(moves.map((move) => [move])),
    /** All start at once, and none commits until a crowd of them is in the database. */
    stampede: (moves: Move[]) => race([moves]),
    /** The sweep of an instance whose clock has reached this deadline, while the first's has not. */
    timeOut:
      (deadline: string | null): Move =>
      async () => {
        const now = () => new Date(deadline ?? 0);
        await expiryRoutine.run({ ...second.services, clock: { now } });
        return {};
      },
    stepsOf: async ({ id }: { id: string }) => {
      const { rows } = await keeper.query(
        'select type from order_events where order_id = $1 order by version',
        [id],
      );
      return rows.map(({ type }) => type);
    },
  };
}
