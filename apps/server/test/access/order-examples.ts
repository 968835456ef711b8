import { PASSWORD } from '../people';
import { uploadPhoto } from '../photo';
import { newReference, WALLET } from '../transfer-order';
import { ADDRESS, type Cast, type Person } from './cast';
import type { Examples } from './example';

export const ONLINE = { paymentMethod: 'online' };
const READY = ['accept', 'assign', 'ready'];
const OUT = [...READY, 'dispatch'];
export const DELIVERED = [...OUT, 'deliver'];
const SENIOR = {
  idPortions: [{ lineIndex: 0, qty: 1, sharedBy: 1 }],
  idCard: { type: 'senior', name: 'Sample Senior', number: '12-345', consent: true },
};
const REASON = { reason: 'Out of rice' };

const on =
  (commands: string[], body?: object, changes?: object) =>
  async ({ order }: Cast) => ({ params: await order(commands, changes), body });

/** At the other restaurant, so that whoever the first one has blocked can still order. */
async function cart({ otherShop, customer }: Cast, caller: Person) {
  const saved = (await caller.get('/addresses')).body.items?.at(-1);
  const addressId = (saved ?? (await caller.post('/addresses', ADDRESS)).body).id;
  return { body: otherShop.cart({ ...customer, addressId }, SENIOR) };
}

async function answerToClaim({ order, customer }: Cast) {
  const params = await order(['claim'], ONLINE);
  const { claim } = (await customer.get(`/orders/${params.orderId}`)).body;
  return { params, body: { claimId: claim.id } };
}

const leftUnpaid =
  (body: object) =>
  async ({ order, rider }: Cast) => {
    const params = await order(OUT);
    await rider.post(`/orders/${params.orderId}/deliver`, { cash: 10_000 }).expect(200);
    return { params, body };
  };

export const orderExamples: Examples = {
  quoteCart: cart,
  placeOrder: cart,
  getOrder: on(OUT),
  'getOrder:new': on([]),
  'getOrder:offered': on(['accept', 'ready']),
  'getOrder:unpaid': on([], undefined, ONLINE),
  listOrderEvents: on(OUT),
  acceptOrder: on([], { prepMinutes: 20 }),
  rejectOrder: on([], REASON),
  cancelOrder: on([], {}),
  'cancelOrder:accepted': on(['accept'], REASON),
  delayOrder: on(['accept'], { minutes: 5 }),
  prepareOrder: on(['accept']),
  readyOrder: on(['accept']),
  assignOrder: (cast) => on(['accept'], { riderId: cast.rider.id })(cast),
  dispatchOrder: on(READY),
  deliverOrder: on(OUT),
  checkId: on(OUT, { isShown: true }, SENIOR),
  failDelivery: on(OUT, REASON),
  shareLocation: on(OUT, { lat: 14.65, lng: 121.1 }),
  getRiderLocation: on(OUT),
  recordReceipt: on(['accept'], { receiptIssued: true, receiptNumber: '000123' }),
  rateOrder: on(DELIVERED, { stars: 5, comment: 'Good' }),
  voidOrder: on(DELIVERED, { ...REASON, money: 'returned' }),
  decideRefund: on(['claim', 'confirmClaim', ...OUT, 'fail'], { isRefunded: true }, ONLINE),
  async settleStrayCash({ order, rider }) {
    const params = await order([...OUT, 'cancel']);
    await rider.post(`/orders/${params.orderId}/deliver`).expect(409);
    return { params, body: { money: 'returned' } };
  },
  async answerRoadReport({ order, rider, shop }) {
    const params = await order([...OUT, 'cancel']);
    await rider.post(`/orders/${params.orderId}/deliver`).expect(409);
    const [{ at }] = (await shop.owner.get(`/orders/${params.orderId}`)).body.roadReports;
    return { params, body: { reportedAt: at, answer: 'delivered' } };
  },
  collectBalance: leftUnpaid({ amount: 100 }),
  writeOffBalance: leftUnpaid({}),
  getOrderMoney: on(DELIVERED),
  refundOrder: (cast) =>
    on(
      ['claim', 'confirmClaim', 'reject'],
      { amount: 100, paidFrom: 'pocket', holderId: cast.rider.id },
      ONLINE,
    )(cast),

  payOrder: on([], undefined, ONLINE),
  switchToCash: on([], undefined, ONLINE),
  getTransfer: on([], undefined, ONLINE),
  'getTransfer:claimed': on(['claim'], undefined, ONLINE),
  claimPayment: (cast) => on([], { reference: newReference() }, ONLINE)(cast),
  'claimPayment:late': (cast) =>
    on(['claim', 'confirmClaim'], { reference: newReference() }, ONLINE)(cast),
  confirmClaim: answerToClaim,
  refuseClaim: answerToClaim,
  setRefundAccount: on(['claim'], WALLET, ONLINE),
  async getTransferQr({ server, shop, order }) {
    const accounts = [{ ...WALLET, qrUrl: await uploadPhoto(server, shop.owner, 'black') }];
    const { body } = await shop.owner
      .post(`${shop.path}/payment-accounts`, { accounts, password: PASSWORD })
      .expect(200);
    return { params: { ...(await order([], ONLINE)), accountId: body.accounts[0].id } };
  },
  reportPayment: () => ({ body: { external_id: 'any', status: 'PAID' } }),
};
