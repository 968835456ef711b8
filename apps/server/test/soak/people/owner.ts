import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { insist } from '../patience';
import type { Person, Scene } from './scene';
import { settleOrders } from './settling';

/** The owner's work away from the board: resuming after missed orders, and the money. */
export async function doChores(scene: Scene, owner: Person, restaurantId: string) {
  const params = { restaurantId };
  const api = () => owner.phone.app().api;
  while (!scene.isOver) {
    await sleep(300 + owner.dice.upTo(700));
    const kitchen = await insist(() => api().getKitchen({ params }));
    if (kitchen?.isPaused)
      await insist(() => api().pauseRestaurant({ params, body: { isPaused: false } }));
    await Promise.all([
      takeCash(owner, restaurantId),
      settleShortfalls(owner, restaurantId),
      settleOrders(scene, owner, restaurantId),
    ]);
  }
}

async function takeCash({ phone, dice }: Person, restaurantId: string) {
  const params = { restaurantId };
  const holders = await insist(() => phone.app().api.listCashHolders({ params }));
  for (const { userId: holderId, amount: expected } of holders?.items ?? []) {
    if (dice.chance(0.5)) continue;
    const received = expected - (expected > 0 && dice.chance(0.3) ? dice.upTo(expected) : 0);
    const note = randomUUID();
    const input = { params, idempotencyKey: note, body: { holderId, expected, received, note } };
    await insist(() => phone.app().api.confirmHandover(input));
  }
}

async function settleShortfalls({ phone, dice }: Person, restaurantId: string) {
  const api = () => phone.app().api;
  const list = await insist(() => api().listShortfalls({ params: { restaurantId }, query: {} }));
  for (const { id: handoverId, owed, received } of list?.items ?? []) {
    if (owed === 0) continue;
    const params = { restaurantId, handoverId };
    const amount = dice.pick([owed, 1 + dice.upTo(owed)]);
    const outcome = dice.pick(['repaid', 'forgiven', 'miscounted'] as const);
    const idempotencyKey = randomUUID();
    await insist(() =>
      outcome === 'miscounted'
        ? api().correctHandover({
            params,
            body: { received: received + amount, seen: { received } },
          })
        : api().settleShortfall({ params, idempotencyKey, body: { outcome, amount, owed } }),
    );
  }
}
