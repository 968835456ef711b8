import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { PASSWORD, uniqueEmail } from '../people';
import { uploadPhoto } from '../photo';
import { RESTAURANT } from '../shop';
import { WALLET } from '../transfer-order';
import type { Cast } from './cast';
import { type Examples, plain } from './example';
import { DELIVERED, ONLINE } from './order-examples';

const unique = () => randomUUID().slice(0, 8);

const SIZES = [{ name: 'Size', maxPick: 1, choices: [{ name: 'Large', priceDelta: 1000 }] }];
const PROFILE = {
  ...RESTAURANT,
  specialHours: [
    { from: '2020-12-24', to: '2020-12-25', spans: [{ open: '8:00', close: '12:00' }] },
  ],
};
const promotion = () => ({
  code: unique(),
  type: 'percent',
  value: 10,
  startsAt: '2020-01-01T00:00:00Z',
  endsAt: '2099-01-01T00:00:00Z',
});

const dish = ({ shop }: Cast) => ({
  categoryId: shop.categoryId,
  name: 'Sinigang',
  price: 20_000,
  optionGroups: SIZES,
});
const newItem = async ({ shop }: Cast) => ({ itemId: (await shop.addItem()).id });

async function newCategory({ shop }: Cast) {
  const { body } = await shop.owner.post(`${shop.path}/categories`, { name: unique() }).expect(201);
  return { categoryId: body.id as string };
}

async function newInvite({ shop }: Cast) {
  const { body } = await shop.owner.post(`${shop.path}/staff`, { email: uniqueEmail() });
  return { staffId: body.id as string };
}

async function refusedClaim({ customer, order }: Cast) {
  const { orderId } = await order(['claim', 'refuseClaim'], ONLINE);
  return { claimId: (await customer.get(`/orders/${orderId}/transfer`)).body.claims[0].id };
}

async function shortHandover({ order, shop, rider }: Cast) {
  await order(DELIVERED);
  const { amount } = (await rider.get(`${shop.path}/cash`)).body.items[0];
  return { holderId: rider.id, expected: amount, received: amount - 100, note: 'Short' };
}

const onShortfall = (body: object) => async (cast: Cast) => {
  const { owner, path } = cast.shop;
  const handover = await owner.post(`${path}/handovers`, await shortHandover(cast)).expect(201);
  return { params: { handoverId: handover.body.id }, body };
};

export const restaurantExamples: Examples = {
  ...plain(`getRestaurant getMenu listBoardOrders searchOrders getKitchen listRiders listCashHolders
    sendSampleOrder exportMenu listPromotions listStaff getReport getReportCsv getIdDiscountCsv
    listHandovers listBlocks getPaymentAccounts listClaimsToSettle listShortfalls
    listOrdersToSettle getLedger getLedgerCsv getClosing`),
  getLinkedMenu: async ({ shop }) => ({
    params: { slug: (await shop.owner.get(shop.path)).body.slug },
  }),
  createRestaurant: () => ({ body: PROFILE }),
  updateRestaurant: () => ({ body: PROFILE }),
  pauseRestaurant: () => ({ body: { isPaused: false } }),
  setBusy: () => ({ body: { extraMinutes: 10 } }),
  setPaymentAccounts: () => ({ body: { accounts: [WALLET], password: PASSWORD } }),

  uploadPhoto: async () => ({
    file: await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer(),
  }),
  getPhoto: async ({ server, shop }) => ({
    params: { name: (await uploadPhoto(server, shop.owner, 'blue')).replace('/photos/', '') },
  }),

  createCategory: () => ({ body: { name: unique() } }),
  renameCategory: async (cast) => ({ params: await newCategory(cast), body: { name: unique() } }),
  async deleteCategory(cast) {
    const params = await newCategory(cast);
    await cast.shop.addItem(params);
    return { params, query: { moveTo: cast.shop.categoryId } };
  },
  sortCategories: ({ shop }) => ({ body: { ids: [shop.categoryId] } }),
  sortItems: ({ shop: { categoryId, item } }) => ({
    params: { categoryId },
    body: { ids: [item.id] },
  }),
  createItem: (cast) => ({ body: dish(cast) }),
  updateItem: async (cast) => ({ params: await newItem(cast), body: dish(cast) }),
  deleteItem: async (cast) => ({ params: await newItem(cast) }),
  setItemAvailability: async (cast) => ({
    params: await newItem(cast),
    body: { available: false },
  }),
  importMenu: () => ({ file: Buffer.from('Name,Price\nLumpia,50') }),

  createPromotion: () => ({ body: promotion() }),
  updatePromotion: async ({ shop }) => ({
    params: { promotionId: (await shop.addPromotion(promotion())).id },
    body: promotion(),
  }),

  inviteStaff: () => ({ body: { email: uniqueEmail(), isKitchen: true, isRider: true } }),
  async getInvite({ shop }) {
    const { body } = await shop.owner.post(`${shop.path}/staff`, { email: uniqueEmail() });
    return { params: { inviteToken: body.inviteToken } };
  },
  updateStaff: async (cast) => ({
    params: await newInvite(cast),
    body: { isKitchen: true, isRider: true },
  }),
  removeStaff: async (cast) => ({ params: await newInvite(cast) }),

  confirmHandover: async (cast) => ({ body: await shortHandover(cast) }),
  settleShortfall: onShortfall({ outcome: 'repaid', amount: 50 }),
  correctHandover: onShortfall({ received: 0 }),
  listReferenceUses: () => ({ query: { reference: '12345678' } }),
  blockCustomer: async ({ otherCustomer }) => ({
    body: { orderId: (await otherCustomer.get('/orders')).body.items.at(-1).id },
  }),
  'blockCustomer:unpaid': async ({ order }) => ({ body: await order([], ONLINE) }),
  unblockCustomer: ({ otherCustomer }) => ({ params: { customerId: otherCustomer.id } }),
  recordRefund: async (cast) => ({
    params: await refusedClaim(cast),
    body: { refundReference: '12345678' },
  }),
  recordArrival: async (cast) => ({ params: await refusedClaim(cast), body: { amount: 100 } }),
  recordNoMoney: async (cast) => ({ params: await refusedClaim(cast) }),
};
