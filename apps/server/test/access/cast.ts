import { ACCESS_TOKEN_SECONDS } from '../../src/infra/access-tokens';
import { HOME, newCustomer, PASSWORD, type signUp } from '../people';
import type { TestServer } from '../test-server';
import { openPayableShop, newReference } from '../transfer-order';

export const CALLERS = [
  'anonymous',
  'customer',
  'otherCustomer',
  'staff',
  'rider',
  'otherRider',
  'kitchenRider',
  'removedStaff',
  'owner',
  'otherOwner',
  'deleted',
  'expired',
] as const;
export type CallerName = (typeof CALLERS)[number];

export const ADDRESS = { label: 'Work', line: '3 Ilang-Ilang Street', notes: 'Upstairs', ...HOME };

export type Cast = Awaited<ReturnType<typeof assembleCast>>;
export type Person = Awaited<ReturnType<typeof signUp>>;

/** Two restaurants, and one of each kind of caller. The names say what each is to the first. */
export async function assembleCast(server: TestServer) {
  const [shop, otherShop, customer, otherCustomer] = await Promise.all([
    openPayableShop(server),
    openPayableShop(server),
    newCustomer(server),
    newCustomer(server),
  ]);
  const [staff, rider, otherRider, kitchenRider, removedStaff, deleted] = await Promise.all([
    shop.hire(),
    shop.hire({ isRider: true }),
    shop.hire({ isRider: true }),
    shop.hire({ isRider: true, isKitchen: true }),
    shop.hire({ isRider: true, isKitchen: true }),
    shop.hire({ isRider: true, isKitchen: true }),
  ]);
  await shop.order(otherCustomer);
  await shop.owner.delete(`${shop.path}/staff/${removedStaff.staffId}`).expect(204);
  await deleted.delete('/me', { password: PASSWORD }).expect(204);

  server.clock.advance(-ACCESS_TOKEN_SECONDS);
  const expiredToken = shop.owner.token();
  server.clock.advance(ACCESS_TOKEN_SECONDS);

  const people: Record<CallerName, Person> = {
    anonymous: { ...customer, token: () => '' },
    customer,
    otherCustomer,
    staff,
    rider,
    otherRider,
    kitchenRider,
    removedStaff,
    owner: shop.owner,
    otherOwner: otherShop.owner,
    deleted,
    expired: { ...shop.owner, token: () => expiredToken },
  };

  /** A new order of the customer's, taken through these commands. `assign` gives it to the rider. */
  async function order(commands: string[] = [], changes: object = {}) {
    const { id: orderId } = await shop.order(customer, changes);
    for (const command of commands) {
      const path = `/orders/${orderId}`;
      const claimId = command.endsWith('Claim') ? (await customer.get(path)).body.claim.id : '';
      const input = { prepMinutes: 20, reason: 'No rice', riderId: rider.id, claimId };
      await (command === 'claim' ? customer : shop.owner)
        .post(`${path}/${command}`, { ...input, reference: newReference() })
        .expect(200);
    }
    return { orderId };
  }

  return { server, shop, otherShop, customer, otherCustomer, rider, staff, people, order };
}
