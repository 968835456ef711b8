import { randomInt } from 'node:crypto';
import { newCustomer, PASSWORD } from './people';
import { openShop, type Shop } from './shop';
import type { TestServer } from './test-server';

export const WALLET = {
  kind: 'wallet',
  provider: 'GCash',
  accountName: 'Sample Owner',
  accountNumber: '0917 123 4567',
};

export const newReference = () => String(randomInt(1e12, 1e13));

export async function approve({ services: { db, clock } }: TestServer, { id }: Shop) {
  await db
    .updateTable('restaurants')
    .set({ approvedAt: clock.now() })
    .where('id', '=', id)
    .execute();
}

/** A restaurant that takes online payments, whichever provider the server has. */
export async function openPayableShop(server: TestServer, fields: object = {}) {
  const shop = await openShop(server, fields);
  await shop.owner
    .post(`${shop.path}/payment-accounts`, { accounts: [WALLET], password: PASSWORD })
    .expect(200);
  await approve(server, shop);
  return shop;
}

/** An order of 299.00 that waits for a transfer. */
export async function placeTransferOrder(server: TestServer, at?: Shop) {
  const [shop, customer] = [at ?? (await openPayableShop(server)), await newCustomer(server)];
  const order = await shop.order(customer, { paymentMethod: 'online' });
  const path = `/orders/${order.id}`;
  const current = async () => (await customer.get(path).expect(200)).body;

  return {
    shop,
    customer,
    order,
    path,
    current,
    claim: (reference = newReference()) => customer.post(`${path}/claim`, { reference }),
    answer: async (word: 'confirmClaim' | 'refuseClaim') => {
      const claimId = (await current()).claim.id;
      return (await shop.owner.post(`${path}/${word}`, { claimId }).expect(200)).body;
    },
    isFlagged: async () => (await shop.owner.get(path).expect(200)).body.claim.isRepeated,
    toSettle: async () => (await shop.owner.get(`${shop.path}/claims`).expect(200)).body.items,
  };
}
