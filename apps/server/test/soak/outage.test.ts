import { randomBytes } from 'node:crypto';
import {
  createClient,
  endpoints,
  isRefusal,
  type OrderRequest,
  send,
} from '@food-delivery/contract';
import { sql } from 'kysely';
import { createTown, PASSWORD } from '../../../../packages/contract/test/town';
import { type Cluster, type Engine, startCluster } from './cluster';
import { until } from './patience';

const LOG_FILE_BYTES = 16 * 1024 * 1024;
const LOG_PAGE_BYTES = 8 * 1024;
const ROOM_BYTES = 2 * 1024 * 1024;
const MAX_CHECKOUTS = 2_000;

let cluster: Cluster;
afterEach(() => cluster.remove());

async function setScene(engine: Engine) {
  cluster = await startCluster(engine, { MAX_WAITING_ORDERS: String(MAX_CHECKOUTS) });
  const town = createTown(cluster.first.url);
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];

  async function clientOf({ email }: { email: string }) {
    const { accessToken } = await customer.api.signIn({ body: { email, password: PASSWORD } });
    return createClient(endpoints, (endpoint, input) =>
      send(endpoint, input, { serverUrl: cluster.first.url, accessToken }),
    );
  }
  const [kitchen, phone] = [await clientOf(shop.owner), await clientOf(customer)];

  /** The note is the key too, so the same note is the same tap. */
  function checkOut(note: string) {
    const lines = [{ itemId: shop.item.id, qty: 1, choiceIds: [], note: '' }];
    const body: OrderRequest = {
      ...shop.params,
      addressId: customer.addressId,
      lines,
      note,
      promoCode: null,
      paymentMethod: 'cod',
    };
    return phone.placeOrder({ body, idempotencyKey: note });
  }
  return { kitchen, checkOut };
}

const storedNotes = async () =>
  (await cluster.inspect((db) => db.selectFrom('orders').select('note').execute()))
    .map(({ note }) => note)
    .sort();

const outcomeOf = (request: Promise<unknown>) =>
  request.then(
    () => 'acknowledged',
    (error: unknown) => (isRefusal(error) ? 'refused' : 'in doubt'),
  );

test('with PostgreSQL down nothing is acknowledged or refused, and the same requests work once it is back', async () => {
  const { kitchen, checkOut } = await setScene('postgres');
  const { id: orderId } = await checkOut('before');
  const accept = () =>
    kitchen.acceptOrder({
      params: { orderId },
      body: { prepMinutes: 20 },
      idempotencyKey: 'accept',
    });

  await cluster.postgres?.stop();
  const outcomes = await Promise.all(
    [checkOut('during'), accept(), kitchen.getHealth()].map(outcomeOf),
  );
  await cluster.postgres?.start();
  await until(
    'the server is healthy',
    async () => (await outcomeOf(kitchen.getHealth())) === 'acknowledged',
  );

  expect(outcomes).toEqual(['in doubt', 'in doubt', 'in doubt']);
  expect(await storedNotes()).toEqual(['before']);
  expect(await accept()).toMatchObject({ status: 'accepted', version: 2 });
  await checkOut('during');
  expect(await storedNotes()).toEqual(['before', 'during']);
});

/** Ends whatever writes the database's files as a crash would, and starts it with this limit. */
async function restartDatabase(maxFileBytes?: number) {
  const { postgres, first } = cluster;
  await (postgres ? postgres.stop() : first.stop('SIGKILL'));
  await (postgres ? postgres.start(maxFileBytes) : cluster.change({}, maxFileBytes));
}

/** A size that the write-ahead log will soon reach. Half a page could still hold the failed commit. */
async function nearlyFull() {
  const { rows } = await cluster.inspect((db) =>
    sql<{
      used: number;
    }>`select (pg_current_wal_lsn() - '0/0') % ${LOG_FILE_BYTES} as used`.execute(db),
  );
  return Math.ceil((rows[0]?.used ?? 0) / LOG_PAGE_BYTES) * LOG_PAGE_BYTES + ROOM_BYTES;
}

test.each(['postgres', 'embedded'] as const)(
  'when the disk of %s fills, every acknowledged order is on it',
  async (engine) => {
    const { checkOut } = await setScene(engine);
    await restartDatabase(await nearlyFull());

    const acknowledged: string[] = [];
    const failed: { note: string; outcome: string }[] = [];
    async function orderUntilFailure() {
      while (acknowledged.length < MAX_CHECKOUTS) {
        const note = randomBytes(90).toString('base64');
        const outcome = await outcomeOf(checkOut(note));
        if (outcome !== 'acknowledged') return void failed.push({ note, outcome });
        acknowledged.push(note);
      }
    }
    await Promise.all([orderUntilFailure(), orderUntilFailure(), orderUntilFailure()]);
    if (engine === 'embedded') await until('the server exits', () => !cluster.first.isRunning());
    await restartDatabase();

    expect(acknowledged.length).toBeGreaterThan(0);
    expect(failed.map(({ outcome }) => outcome)).toEqual(['in doubt', 'in doubt', 'in doubt']);
    expect(await storedNotes()).toEqual(expect.arrayContaining(acknowledged));
    for (const { note } of failed) await checkOut(note);
    expect(await storedNotes()).toEqual(
      [...acknowledged, ...failed.map(({ note }) => note)].sort(),
    );
  },
);
