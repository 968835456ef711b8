import { newCustomer } from './people';
import type { TestServer } from './test-server';
import { openPayableShop } from './transfer-order';

const ALL_DATES = 'from=2020-01-01&to=2029-12-31';

/** A restaurant with two riders and a customer, whose orders are 299.00 for one dish and 549.00 for two. */
export async function openWithRiders(server: TestServer) {
  const [shop, customer] = [await openPayableShop(server), await newCustomer(server)];
  const riders = [await shop.hire({ isRider: true }), await shop.hire({ isRider: true })] as const;
  type Rider = (typeof riders)[number];

  async function cook(qty = 1, changes: object = {}) {
    const placed = await shop.order(customer, {
      lines: [{ itemId: shop.item.id, qty }],
      ...changes,
    });
    const path = `/orders/${placed.id}`;
    if (placed.paymentMethod === 'online') {
      const reference = `9000${placed.number}`;
      const { claim } = (await customer.post(`${path}/claim`, { reference }).expect(200)).body;
      await shop.owner.post(`${path}/confirmClaim`, { claimId: claim.id }).expect(200);
    }
    return { ...(await shop.advance(placed, 'accept', 'ready')), path };
  }
  async function sendOut(rider: Rider, ...what: Parameters<typeof cook>) {
    const order = await cook(...what);
    await rider.post(`${order.path}/dispatch`).expect(200);
    return order;
  }
  async function deliver(rider: Rider, ...what: Parameters<typeof cook>) {
    const order = await sendOut(rider, ...what);
    await rider.post(`${order.path}/deliver`).expect(200);
    return order;
  }
  const handOver = ({ id: holderId }: Rider, expected: number, received: number) =>
    shop.owner.post(`${shop.path}/handovers`, { holderId, expected, received });

  const read = async (page: string, as = shop.owner) =>
    (await as.get(`${shop.path}/${page}`).expect(200)).body;
  const holders = async (as = shop.owner) => (await read('cash', as)).items;
  const report = () => read(`report?${ALL_DATES}`);
  const cash = async () => (await report()).cash;
  const current = async ({ path }: { path: string }) => (await shop.owner.get(path)).body;

  return {
    shop,
    customer,
    riders,
    cook,
    sendOut,
    deliver,
    handOver,
    read,
    holders,
    report,
    cash,
    current,
  };
}
