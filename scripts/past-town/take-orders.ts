import { setTimeout as sleep } from 'node:timers/promises';
import type { Caller } from './callers';
import type { Shop } from './open-shop';

export type Step = (orderPath: string) => Promise<unknown>;
export type Orders = ReturnType<typeof takeOrders>;

export const ONLINE = { paymentMethod: 'online' };

/** Gives a command with a key of its own, as the app does. */
export const by =
  (person: Caller, command: string, body?: object, refusal?: string): Step =>
  (path) =>
    person.sendOnce(`${path}/${command}`, body, refusal);

/** The parts that each order's story is told in. `ids` has every order by the name of its story. */
export function takeOrders({ id, itemId, people: { cook, rider, customer } }: Shop) {
  const ids: Record<string, string> = {};
  let references = 1000;

  /** It leaves out every field that has a default. */
  const cart = (changes: object, { addressId } = customer) => ({
    restaurantId: id,
    addressId,
    lines: [{ itemId, qty: 1 }],
    paymentMethod: 'cod',
    ...changes,
  });

  async function tell(name: string, changes: object, steps: Step[] = [], buyer = customer) {
    const order = await buyer.sendOnce('/orders', cart(changes, buyer));
    ids[name] = order.id;
    for (const step of steps) await step(`/orders/${order.id}`);
  }

  const claim: Step = (path) => by(customer, 'claim', { reference: `REF${++references}` })(path);

  const answer =
    (command: 'confirmClaim' | 'refuseClaim'): Step =>
    async (path) => {
      const order = await cook.call<{ claim: { id: string } }>('GET', path);
      await by(cook, command, { claimId: order.claim.id })(path);
    };

  const timeOut: Step = async (path) => {
    while ((await customer.call<{ status: string }>('GET', path)).status === 'placed')
      await sleep(200);
  };

  const accept = by(cook, 'accept', { prepMinutes: 20 });
  const cooked = [accept, by(cook, 'ready')];
  const sentOut = [...cooked, by(rider, 'dispatch')];
  const steps = {
    claim,
    answer,
    timeOut,
    accept,
    paid: [claim, answer('confirmClaim')],
    cooked,
    sentOut,
    delivered: [...sentOut, by(rider, 'deliver')],
  };
  return { ids, cart, tell, steps };
}
