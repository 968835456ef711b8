import { setTimeout as sleep } from 'node:timers/promises';
import type { Order } from '@food-delivery/contract';
import { awaitsIdCheck, cashDue } from '@food-delivery/domain';
import { finishOffline, type Post } from './mishaps';
import { type Person, queue, type Scene } from './scene';

/** At one door in this many, the rider has no signal and the kitchen loses patience. */
const DOORS_PER_MISHAP = 7;

/** Works from Deliveries, and goes to each door once. Now and then a customer cannot pay it all. */
export async function ride(scene: Scene, rider: Person, post: Post) {
  const { phone, dice } = rider;
  const { userId } = phone;
  const visited = new Set<string>();

  function deliver(order: Order) {
    const cash = dice.chance(0.05) ? dice.upTo(cashDue(order)) : cashDue(order);
    scene.witness.doors.push({ orderId: order.id, userId, cash });
    return queue(rider, order, { type: 'deliver', cash });
  }

  async function atDoor(order: Order) {
    // An order comes back to a rider whom the kitchen did not believe, and who has no food for it.
    const hasNothing = visited.has(order.id) || dice.chance(0.03);
    visited.add(order.id);
    if (hasNothing) return void queue(rider, order, { type: 'failDelivery', reason: 'No answer' });
    const turn = scene.doorCount++ / DOORS_PER_MISHAP;
    if (Number.isInteger(turn))
      await finishOffline(scene, rider, post, { turn, order, deliver: () => deliver(order) });
    else deliver(order);
  }

  while (!scene.isOver) {
    await sleep(80 + dice.upTo(120));
    for (const order of phone.app().orders('deliveries')) {
      const isMine = order.riderId === userId;
      if (order.status === 'ready') {
        if (isMine || (order.riderId === null && dice.chance(0.4)))
          queue(rider, order, { type: 'dispatch' });
      } else if (order.status === 'out' && isMine) {
        if (awaitsIdCheck(order))
          queue(rider, order, { type: 'checkId', isShown: dice.chance(0.7) });
        else await atDoor(order);
      }
    }
  }
}
