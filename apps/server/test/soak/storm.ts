import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from './cluster';
import type { Dice } from '../dice';
import { until } from './patience';
import type { Scene } from './people/scene';
import type { Phone } from './phone/phone';

export interface StormSize {
  orders: number;
  kills: number;
  databaseRestarts: number;
}

/** Spreads the blows over the orders, and holds customers back so that each lands on a busy server. */
export async function strikeServers(scene: Scene, cluster: Cluster, dice: Dice, size: StormSize) {
  const { orders, witness } = scene;
  const blows = Array.from({ length: size.kills }, () => async () => {
    await cluster.kill(dice.pick(cluster.servers));
    witness.count('servers killed');
  });
  for (let restarts = 0; restarts < size.databaseRestarts; restarts += 1) {
    blows.splice(dice.upTo(blows.length + 1), 0, async () => {
      await cluster.postgres?.stop();
      await sleep(dice.upTo(1_000));
      await cluster.postgres?.start();
      witness.count('PostgreSQL restarts');
    });
  }

  const share = (parts: number) =>
    Math.min(size.orders, (size.orders * parts) / (blows.length + 1));
  for (const [index, strike] of blows.entries()) {
    orders.allowed = share(index + 1.5);
    await until('more orders are placed', () => orders.begun >= share(index + 1));
    await strike();
  }
  orders.allowed = size.orders;
  await until('every order is placed', () => orders.placed >= size.orders);
}

export async function troublePhones({ network, witness }: Scene, phones: Phone[], dice: Dice) {
  for (let turn = 0; network.weather.isStormy; turn += 1) {
    const phone = dice.pick(phones);
    if (turn % 3 === 0) {
      phone.silenceSockets();
      witness.count('sockets silenced');
    } else if (turn % 3 === 1) {
      phone.loseSignal(dice.upTo(3_000));
      witness.count('signals lost');
    } else {
      phone.relaunch();
      witness.count('apps killed');
    }
    await sleep(dice.upTo(1_000));
  }
}
