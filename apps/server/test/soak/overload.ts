import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Client, createClient, endpoints, isProblem, send } from '@food-delivery/contract';
import { createTown, PASSWORD } from '../../../../packages/contract/test/town';
import { percentiles } from '../../../../scripts/lib/figures';
import { type Cluster, type Engine, startCluster } from './cluster';
import { times } from './open-town';

const CLIENTS = 16;
const STEADY_SECONDS = 5;
const FLOOD_SECONDS = 20;
const COMMANDS_A_SECOND = 5;

interface Result {
  outcome: 'served' | 'shed' | 'failed';
  ms: number;
}

async function timed(request: Promise<unknown>): Promise<Result> {
  const startedAt = performance.now();
  const outcome = await request.then(
    () => 'served' as const,
    (error: unknown) => (isProblem(error, 'overloaded') ? 'shed' : 'failed'),
  );
  return { outcome, ms: performance.now() - startedAt };
}

/** Each client waits for its reply before it asks again, so this finds the capacity and cannot pass it. */
async function steadily(request: () => Promise<unknown>) {
  const results: Result[] = [];
  const endsAt = performance.now() + STEADY_SECONDS * 1000;
  await times(CLIENTS, async () => {
    while (performance.now() < endsAt) results.push(await timed(request()));
  });
  return results;
}

/** Keeps to its rate whatever the server does, as a town would. */
async function atRate(perSecond: number, request: () => Promise<unknown>) {
  const results: Promise<Result>[] = [];
  const startedAt = performance.now();
  while (results.length < perSecond * FLOOD_SECONDS) {
    const isDue = results.length < ((performance.now() - startedAt) / 1000) * perSecond;
    if (isDue) results.push(timed(request()));
    else await sleep(2);
  }
  return Promise.all(results);
}

async function openForLoad({ first: { url: serverUrl } }: Cluster) {
  const town = createTown(serverUrl);
  async function signIn(person: { email: string; api: Client<typeof endpoints> }) {
    const { accessToken } = await person.api.signIn({
      body: { email: person.email, password: PASSWORD },
    });
    return createClient(endpoints, (endpoint, input) =>
      send(endpoint, input, { serverUrl, accessToken }),
    );
  }
  const pairs = await times(CLIENTS * 2, async () => {
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    return { shop, customer, kitchen: await signIn(shop.owner), phone: await signIn(customer) };
  });
  const accepts: (() => Promise<unknown>)[] = [];
  let turn = 0;

  async function checkOut() {
    const pair = pairs[turn++ % pairs.length];
    if (!pair) throw new Error('The town is empty.');
    const { shop, customer, kitchen, phone } = pair;
    const lines = [{ itemId: shop.item.id, qty: 1, choiceIds: [], note: '' }];
    const cart = {
      ...shop.params,
      addressId: customer.addressId,
      lines,
      promoCode: null,
      note: '',
    };
    const { id: orderId } = await phone.placeOrder({
      body: { ...cart, paymentMethod: 'cod' },
      idempotencyKey: randomUUID(),
    });
    accepts.push(() =>
      kitchen.acceptOrder({
        params: { orderId },
        body: { prepMinutes: 20 },
        idempotencyKey: randomUUID(),
      }),
    );
  }
  return {
    checkOut,
    accept: () => accepts.shift()?.() ?? Promise.reject(new Error('No order waits.')),
  };
}

const having = (outcome: Result['outcome'], results: Result[]) =>
  results.filter((result) => result.outcome === outcome);

const latency = (results: Result[]) => percentiles(results.map(({ ms }) => ms));

async function measure(cluster: Cluster) {
  const { checkOut, accept } = await openForLoad(cluster);
  const warmUp = await steadily(checkOut);
  const before = await steadily(checkOut);
  const capacity = Math.round(before.length / STEADY_SECONDS);
  const [flood, commands] = await Promise.all([
    atRate(2 * capacity, checkOut),
    atRate(COMMANDS_A_SECOND, accept),
  ]);
  const after = await steadily(checkOut);
  const orders = await cluster.inspect((db) => db.selectFrom('orders').select('id').execute());

  const steady = [...warmUp, ...before, ...after];
  const served = having('served', flood);
  const figures = {
    'capacity, checkouts a second': capacity,
    'flood: checkouts served': served.length,
    'flood: checkouts turned away': having('shed', flood).length,
    'flood: served, median ms': latency(served).p50Ms,
    'flood: served, p99 ms': latency(served).p99Ms,
    'flood: turned away, median ms': latency(having('shed', flood)).p50Ms,
    'flood: kitchen, median ms': latency(commands).p50Ms,
    'flood: kitchen, p99 ms': latency(commands).p99Ms,
    'afterwards, checkouts a second': Math.round(after.length / STEADY_SECONDS),
  };
  const faults = {
    'checkouts with no answer': having('failed', flood).length,
    'kitchen commands not served': commands.length - having('served', commands).length,
    'not served before or afterwards': steady.length - having('served', steady).length,
    'orders stored less acknowledged':
      orders.length - having('served', [...steady, ...flood]).length,
  };
  return { figures, faults };
}

/** Offers one instance twice its capacity in checkouts while kitchens work, and prints what happened. */
export async function runOverload(engine: Engine): Promise<boolean> {
  const cluster = await startCluster(engine, { MAX_WAITING_ORDERS: '1000000' });
  const { figures, faults } = await measure(cluster).finally(() => cluster.remove());
  console.log(`Overload, ${engine}:`);
  console.table({ ...figures, ...faults });
  return Object.values(faults).every((count) => count === 0);
}
