import { setTimeout as sleep } from 'node:timers/promises';
import { PASSWORD } from '../../../../packages/contract/test/town';
import type { Db } from '../../src/infra/db/database';
import { auditPhones } from './audits/phones';
import { auditReports } from './audits/reports';
import type { Cluster } from './cluster';
import { type Dice, diceFor } from '../dice';
import { type OpenTown, openTown, type TownSize } from './open-town';
import { insist, until } from './patience';
import { beCustomer } from './people/customer';
import { workBoard } from './people/kitchen';
import { doChores } from './people/owner';
import { ride } from './people/rider';
import type { Person, Scene } from './people/scene';
import type { Launch } from './phone/bundle-app';
import { createPhone, type Phone } from './phone/phone';
import { type StormSize, strikeServers, troublePhones } from './storm';

interface Evening extends Pick<Scene, 'witness' | 'network' | 'payments'> {
  cluster: Cluster;
  launch: Launch;
  dice: Dice;
}

/** A new town works through its orders in a storm, and finishes them once it has passed. */
export async function runEvening(evening: Evening, size: TownSize & StormSize) {
  const { cluster, network, witness, dice } = evening;
  const scene: Scene = {
    ...evening,
    orders: { begun: 0, placed: 0, allowed: 0 },
    doorCount: 0,
    isOver: false,
  };
  const town = await openTown(cluster, size);
  const { phones, work } = await startWork(evening, scene, town);
  const arePhonesDone = () => phones.every((phone) => !phone.app().isWaiting());

  async function weatherStorm() {
    network.weather.isStormy = true;
    const troubles = troublePhones(scene, phones, diceFor(dice, 'troubles'));
    await strikeServers(scene, cluster, diceFor(dice, 'blows'), size);
    network.weather.isStormy = false;
    await troubles;
    await orderUntilTested(scene);
    await cluster.inspect((db) =>
      until(
        'every order has ended and is settled',
        async () => (await hasRunEveryJob(db)) && (await isAllSettled(db, town)),
      ),
    );
    scene.isOver = true;
  }
  await Promise.all([weatherStorm(), ...work]);
  await until('every queue is empty', () =>
    sleep(100).then(() => arePhonesDone() && network.isQuiet()),
  );
  await cluster.inspect((db) => until('every refund is made', () => hasRunEveryJob(db)));

  for (const fault of await auditPhones(town, phones)) witness.faults.add(fault);
  for (const phone of phones) phone.switchOff();
  for (const fault of await auditReports(cluster, town.shops)) witness.faults.add(fault);
  witness.count('phones compared with the server', phones.length);
}

async function startWork(evening: Evening, scene: Scene, { shops, customers }: OpenTown) {
  const phones: Phone[] = [];
  const work: Promise<void>[] = [];

  async function signIn({ id, email }: { id: string; email: string }): Promise<Person> {
    const dice = diceFor(evening.dice, `person ${phones.length}`);
    const phone = createPhone(id, { ...evening, dice: diceFor(dice, 'network') });
    phones.push(phone);
    await insist(() => phone.app().signIn(email, PASSWORD));
    return { phone, dice };
  }

  for (const { id, owner, riders } of shops) {
    const cook = await signIn(owner);
    const riderIds = riders.map((rider) => rider.id);
    work.push(workBoard(scene, cook, riderIds));
    work.push(doChores(scene, { ...cook, dice: diceFor(cook.dice, 'chores') }, id));
    for (const { staffId, ...rider } of riders) {
      const others = riderIds.filter((other) => other !== rider.id);
      work.push(ride(scene, await signIn(rider), { cook, restaurantId: id, staffId, others }));
    }
  }
  for (const customer of customers)
    work.push(beCustomer(scene, await signIn(customer), customer.addressId, shops));
  return { phones, work };
}

/** On a busy machine most orders can time out, before anything has gone wrong with one on the road. */
function orderUntilTested({ orders, witness: { answers, stale } }: Scene) {
  return until('a Delivered has come too late, and a decision is refused as out of date', () => {
    const isTested =
      [...answers.values()].some(({ refusal }) => refusal === 'reported') &&
      [...stale].some((key) => answers.get(key)?.refusal === 'order-changed');
    if (!isTested) orders.allowed = orders.placed + 1;
    return isTested;
  });
}

async function isAllSettled(db: Db, { shops }: OpenTown) {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('closedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (order) return false;
  const lists = await Promise.all(
    shops.map(({ owner, params }) => owner.api.listOrdersToSettle({ params, query: { limit: 1 } })),
  );
  return lists.every(({ items }) => items.length === 0);
}

/** A killed server's jobs stay leased for a minute. This lets that minute pass. */
async function hasRunEveryJob(db: Db) {
  const { numUpdatedRows } = await db
    .updateTable('outbox')
    .set({ dueAt: new Date() })
    .where('kind', '=', 'refund')
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 0n;
}
