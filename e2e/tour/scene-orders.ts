import type { Order, OrderRequest } from '../../packages/contract/src';
import type { Town } from '../../packages/contract/test/town';
import type { BusyShop } from './busy-shop';

type Customer = Awaited<ReturnType<Town['newCustomer']>>;
type Rider = Awaited<ReturnType<BusyShop['hire']>>;

const NEARLY_THERE = { lat: 15.6232, lng: 120.9545 };

const on = ({ id }: Order) => ({ params: { orderId: id }, idempotencyKey: '' });

/** One order at each stage that looks different, paid in cash and by transfer. */
export async function placeOrders(shop: BusyShop, customer: Customer, rider: Rider) {
  const { api: kitchen } = shop.owner;
  const choiceIds = shop.platter.optionGroups.flatMap(({ choices }) => choices.at(-1)?.id ?? []);
  const feast: Partial<OrderRequest> = {
    lines: [
      { itemId: shop.platter.id, qty: 2, choiceIds, note: 'Sauce on the side. Peanut allergy!' },
      { itemId: shop.item.id, qty: 1, choiceIds: [], note: '' },
    ],
    note: 'Please include spoons and forks for six',
    changeFor: 400_000,
  };
  const senior: Partial<OrderRequest> = {
    idCard: { type: 'senior', name: 'Concepcion Dimaculangan', number: '007-123', consent: true },
    idPortions: [{ lineIndex: 0, qty: 1, sharedBy: 1 }],
  };
  const order = (changes?: Partial<OrderRequest>) => shop.order(customer, changes);

  async function transfer(reference: string) {
    const unpaid = await order({ paymentMethod: 'online' });
    return customer.api.claimPayment({ ...on(unpaid), body: { reference } });
  }
  const answer = (claimed: Order, verdict: 'confirmClaim' | 'refuseClaim') =>
    kitchen[verdict]({ ...on(claimed), body: { claimId: claimed.claim?.id ?? '' } });

  async function sendOut(changes?: Partial<OrderRequest>) {
    const ready = await shop.advance(await order(changes), 'accept', 'prepare', 'ready');
    await rider.api.dispatchOrder(on(ready));
    await rider.api.shareLocation({ ...on(ready), body: NEARLY_THERE });
    return ready;
  }
  const deliver = async (changes?: Partial<OrderRequest>) =>
    rider.api.deliverOrder({ ...on(await sendOut(changes)), body: {} });

  const rated = await deliver();
  const comment = 'Still hot when it came, and the rider found our gate without calling.';
  await customer.api.rateOrder({ ...on(rated), body: { stars: 4, comment } });

  return {
    delivered: await deliver(feast),
    refundDue: await shop.advance(await answer(await transfer('1001'), 'confirmClaim'), 'reject'),
    notReceived: await answer(await transfer('1002'), 'refuseClaim'),
    unpaid: await order({ paymentMethod: 'online' }),
    claimed: await transfer('1234 567 890123'),
    out: await sendOut(feast),
    outWithId: await sendOut(senior),
    ready: await shop.advance(await order(), 'accept', 'ready'),
    pickup: await shop.advance(
      await order({ fulfilment: 'pickup', addressId: null }),
      'accept',
      'ready',
    ),
    preparing: await shop.advance(await order(feast), 'accept', 'prepare'),
    placed: await order(feast),
  };
}
