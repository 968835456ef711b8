import { randomUUID } from 'node:crypto';
import type { Order } from '@food-delivery/contract';
import { insist, until } from '../patience';
import { type Person, type Scene, sendOnce } from './scene';

/** Where a rider works, and with whom. */
export interface Post {
  cook: Person;
  restaurantId: string;
  staffId: string;
  others: string[];
}

interface Door {
  /** Counts the mishaps, so that even a short run has each kind. */
  turn: number;
  order: Order;
  /** Takes the cash and taps Delivered. Returns the command's key. */
  deliver: () => string;
}

const reason = 'No word from the rider';

/** A rider delivers with no signal, while the kitchen moves the order on without them. */
export async function finishOffline(scene: Scene, rider: Person, post: Post, door: Door) {
  const { cook, restaurantId, staffId, others } = post;
  const { id } = door.order;
  const setRider = (isRider: boolean) =>
    insist(() =>
      cook.phone.app().api.updateStaff({ params: { restaurantId, staffId }, body: { isRider } }),
    );
  const mishaps = {
    'orders taken from an offline rider': () => {
      const body = { riderId: rider.dice.pick(others) };
      return sendOnce(cook, id, (api, input) => api.assignOrder({ ...input, body }));
    },
    'orders cancelled under an offline rider': () =>
      sendOnce(cook, id, (api, input) => api.cancelOrder({ ...input, body: { reason } })),
    'offline riders switched off': () => setRider(false),
  };
  const kinds = Object.keys(mishaps) as (keyof typeof mishaps)[];
  const kind = kinds[door.turn % kinds.length] ?? rider.dice.pick(kinds);

  let key = '';
  await rider.phone.offlineDuring(async () => {
    key = door.deliver();
    await cancelOnOldSight(scene, cook, id);
    await mishaps[kind]();
  });
  scene.witness.count(kind);
  if (kind !== 'offline riders switched off') return;
  await until('a Delivered is answered', () => scene.witness.answers.has(key));
  await setRider(true);
}

/** Food that has left never comes back, so a cancellation for want of a rider is out of date. */
async function cancelOnOldSight({ witness }: Scene, cook: Person, orderId: string) {
  const order = await insist(() => cook.phone.app().api.getOrder({ params: { orderId } }));
  if (order?.status !== 'out') return;
  const [key, body] = [randomUUID(), { reason, seen: { riderId: null, hasLeft: false } }];
  witness.stale.add(key);
  await sendOnce(cook, orderId, (api, input) => api.cancelOrder({ ...input, body }), key);
}
