import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { insist } from '../patience';
import type { Person, Scene } from './scene';

/** The owner's work away from the board: resuming after missed orders, and cash and transfers. */
export async function doChores(scene: Scene, owner: Person, restaurantId: string) {
  const params = { restaurantId };
  const api = () => owner.phone.app().api;
  while (!scene.isOver) {
    await sleep(500 + owner.dice.upTo(1_000));
    const kitchen = await insist(() => api().getKitchen({ params }));
    if (kitchen?.isPaused)
      await insist(() => api().pauseRestaurant({ params, body: { isPaused: false } }));
    await takeCash(owner, restaurantId);
    if (scene.payments === 'transfer') await settleClaims(scene, owner, restaurantId);
  }
}

async function takeCash({ phone, dice }: Person, restaurantId: string) {
  const params = { restaurantId };
  const holders = await insist(() => phone.app().api.listCashHolders({ params }));
  for (const { userId: holderId, amount: expected } of holders?.items ?? []) {
    if (dice.chance(0.5)) continue;
    const received = expected - (dice.chance(0.2) ? dice.upTo(expected) : 0);
    const note = randomUUID();
    const input = { params, idempotencyKey: note, body: { holderId, expected, received, note } };
    await insist(() => phone.app().api.confirmHandover(input));
  }
}

async function settleClaims({ ledger }: Scene, { phone, dice }: Person, restaurantId: string) {
  const claims = await insist(() =>
    phone.app().api.listClaimsToSettle({ params: { restaurantId }, query: {} }),
  );
  for (const { id: claimId, order } of claims?.items ?? []) {
    // Until then the customer may still send the same reference again.
    if (order.status === 'placed') continue;
    const params = { restaurantId, claimId };
    const isRefunded = dice.chance(0.8);
    const settled = await insist(() =>
      isRefunded
        ? phone.app().api.recordRefund({ params, body: { refundReference: '12345678' } })
        : phone.app().api.recordNoMoney({ params }),
    );
    if (settled) ledger.settled.set(claimId, settled.status);
  }
}
