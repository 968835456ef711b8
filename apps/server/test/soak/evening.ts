import { setTimeout as sleep } from 'node:timers/promises';
import { UNSETTLED_CLAIMS } from '@food-delivery/domain';
import { PASSWORD } from '../../../../packages/contract/test/town';
import type { Db } from '../../src/infra/db/database';
import { auditPhones } from './audits/phones';
import { auditReports } from './audits/reports';
import type { Cluster } from './cluster';
import { type Dice, diceFor } from './dice';
import { type OpenTown, openTown, type TownSize } from './open-town';
import { until } from './patience';
import { asKitchen, asRider, workList } from './people/crew';
import { beCustomer } from './people/customer';
import { doChores } from './people/owner';
import type { Person, Scene } from './people/scene';
import type { Launch } from './phone/bundle-app';
import { createPhone, type Phone } from './phone/phone';
import { type StormSize, strikeServers, troublePhones } from './storm';

interface Evening extends Pick<Scene, 'ledger' | 'network' | 'payments'> {
  cluster: Cluster;
  launch: Launch;
  dice: Dice;
}

/** A new town works through its orders in a storm, and finishes them once it has passed. */
export async function runEvening(evening: Evening, size: TownSize & StormSize) {
  const { cluster, network, ledger, dice } = evening;
  const scene: Scene = { ...evening, orders: { begun: 0, placed: 0, allowed: 0 }, isOver: false };
  const town = await openTown(cluster, size);
  const { phones, work } = await startWork(evening, scene, town);
  const arePhonesDone = () => phones.every((phone) => !phone.app().isWaiting());

  async function weatherStorm() {
    network.weather.isStormy = true;
    const troubles = troublePhones(scene, phones, diceFor(dice, 'troubles'));
    await strikeServers(scene, cluster, diceFor(dice, 'blows'), size);
    network.weather.isStormy = false;
    await troubles;
    await cluster.inspect((db) => until('every order has ended', () => isAllSettled(db)));
    scene.isOver = true;
  }
  await Promise.all([weatherStorm(), ...work]);
  await until('every queue is empty', () =>
    sleep(100).then(() => arePhonesDone() && network.isQuiet()),
  );
  await cluster.inspect((db) => until('every refund is made', () => hasRunEveryJob(db)));

  for (const fault of await auditPhones(town, phones)) ledger.faults.add(fault);
  for (const phone of phones) phone.switchOff();
  for (const fault of await auditReports(cluster, town.shops)) ledger.faults.add(fault);
  ledger.count('phones compared with the server', phones.length);
}

async function startWork(evening: Evening, scene: Scene, { shops, customers }: OpenTown) {
  const phones: Phone[] = [];
  const work: Promise<void>[] = [];

  async function signIn({ id, email }: { id: string; email: string }): Promise<Person> {
    const dice = diceFor(evening.dice, `person ${phones.length}`);
    const phone = createPhone(id, { ...evening, dice: diceFor(dice, 'network') });
    phones.push(phone);
    await phone.app().signIn(email, PASSWORD);
    return { phone, dice };
  }

  for (const { id, owner, riders } of shops) {
    const cook = await signIn(owner);
    work.push(workList(scene, cook, 'board', asKitchen(riders.map((rider) => rider.id))));
    work.push(doChores(scene, { ...cook, dice: diceFor(cook.dice, 'chores') }, id));
    for (const rider of riders)
      work.push(workList(scene, await signIn(rider), 'deliveries', asRider(rider.id)));
  }
  for (const customer of customers)
    work.push(beCustomer(scene, await signIn(customer), customer.addressId, shops));
  return { phones, work };
}

async function isAllSettled(db: Db) {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('closedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  const claim = await db
    .selectFrom('claims')
    .select('id')
    .where('status', 'in', UNSETTLED_CLAIMS)
    .limit(1)
    .executeTakeFirst();
  return !order && !claim;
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
