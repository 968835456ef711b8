import type { Order } from '../src';
import type { Town } from './town';

type Shop = Awaited<ReturnType<Town['openShop']>>;

const on = ({ id }: Order) => ({ params: { orderId: id }, idempotencyKey: '' });

/** Gives a shop a customer and a rider, and leaves its orders' money in each state that needs the owner. */
export async function moneyScenes(town: Town, shop: Shop) {
  const [customer, rider] = [await town.newCustomer(), await shop.hire({ isRider: true })];
  const { params } = shop;
  const { api: owner } = shop.owner;

  async function claimed(reference: string) {
    const unpaid = await shop.order(customer, { paymentMethod: 'online' });
    return customer.api.claimPayment({ ...on(unpaid), body: { reference } });
  }

  async function paid(reference: string) {
    const order = await claimed(reference);
    return owner.confirmClaim({ ...on(order), body: { claimId: order.claim?.id ?? '' } });
  }

  async function sendOut(order: Order) {
    await shop.advance(order, 'accept', 'ready');
    return rider.api.dispatchOrder(on(order));
  }

  /** By the rider, and for cash unless an order is given. */
  async function delivered(order?: Order) {
    const out = await sendOut(order ?? (await shop.order(customer)));
    return rider.api.deliverOrder({ ...on(out), body: {} });
  }

  async function handOver(received: number) {
    const { items } = await owner.listCashHolders({ params });
    const expected = items.find(({ userId }) => userId === rider.id)?.amount ?? 0;
    const body = { holderId: rider.id, expected, received, note: '' };
    return owner.confirmHandover({ params, body, idempotencyKey: '' });
  }

  return {
    customer,
    rider,
    claimed,
    paid,
    delivered,
    handOver,
    moneyOf: ({ id }: Order) => owner.getOrderMoney({ params: { orderId: id } }),

    claimedThenCancelled: async (reference: string) =>
      customer.api.cancelOrder({ ...on(await claimed(reference)), body: {} }),

    paidThenRejected: async (reference: string) => shop.advance(await paid(reference), 'reject'),

    paidThenFailed: async (reference: string) => {
      const out = await sendOut(await paid(reference));
      return rider.api.failDelivery({ ...on(out), body: { reason: 'Nobody home' } });
    },

    /** Its transfer turned out to be less than was confirmed. */
    leftUnpaid: async (reference: string, amount: number) => {
      const order = await delivered(await paid(reference));
      const { claims } = await owner.getOrderMoney(on(order));
      const claimId = claims[0]?.id ?? '';
      await owner.recordArrival({ params: { ...params, claimId }, body: { amount } });
      return order;
    },

    /** The rider's Delivered is refused, and their cash is put on record. */
    deliveredAfterCancel: async () => {
      const out = await sendOut(await shop.order(customer));
      await owner.failDelivery({ ...on(out), body: { reason: 'No answer from the rider' } });
      await rider.api.deliverOrder({ ...on(out), body: { cash: out.total } }).catch(() => null);
      return out;
    },

    voidAsNeverTaken: (order: Order) =>
      owner.voidOrder({ ...on(order), body: { reason: 'A mistake', money: 'never-taken' } }),

    issueReceipt: (order: Order, receiptNumber: string) =>
      owner.recordReceipt({ ...on(order), body: { receiptIssued: true, receiptNumber } }),
  };
}
