import type { Order } from '../../packages/contract/src';
import { PASSWORD } from '../../packages/contract/test/town';
import type { Scene } from './scene';
import type { ScreenName, Stop } from './stop';

export interface Change {
  /** Where this differs from the screen's first stop on the tour. */
  stop?: Partial<Stop>;
  /** Changes the screen's data from another device, so that it comes to show `word`. */
  make: (word: string) => Promise<unknown>;
  /** For a change that cannot carry the word. */
  shows?: string;
}

/** Why a screen has nothing to follow. */
type Reason = string;

const NO_DATA = 'It shows nothing that the server keeps';

/** How each screen's data is changed. A screen that is missing here does not compile. */
export function changesIn(scene: Scene): Record<ScreenName, Change | Reason> {
  const { town, shop, emptyShop, orders, customer, rider, addressId } = scene;
  const { params } = shop;
  const { api: owner } = shop.owner;
  const on = ({ id }: Order) => ({ params: { orderId: id }, idempotencyKey: '' });
  const asOwner = (make: Change['make']): Change => ({ stop: { who: 'owner' }, make });

  const rename = (name: string) => owner.updateRestaurant({ params, body: { name } });
  const describe = (itemId: string) => (description: string) =>
    owner.updateItem({ params: { ...params, itemId }, body: { description } });

  async function orderAs(name: string) {
    const person = await town.signUp('customer', name);
    const pin = { label: 'Home', line: '1 Market Road', notes: '', lat: 15.62, lng: 120.95 };
    const { id } = await person.api.createAddress({ body: pin });
    return shop.order({ ...person, addressId: id });
  }

  async function orderDish(name: string) {
    const { id: itemId } = await shop.addItem({ name });
    return shop.order(customer, { lines: [{ itemId, qty: 9, choiceIds: [], note: '' }] });
  }

  async function giveToRider(placed: Order) {
    await shop.advance(placed, 'accept', 'ready');
    await rider.api.dispatchOrder(on(placed));
    return placed;
  }
  const deliver = async (placed: Order) =>
    rider.api.deliverOrder({ ...on(await giveToRider(placed)), body: {} });

  async function renameWallet(accountName: string) {
    const { accounts } = await owner.getPaymentAccounts({ params });
    const renamed = accounts.map((account) => ({ ...account, accountName }));
    await owner.setPaymentAccounts({ params, body: { password: PASSWORD, accounts: renamed } });
  }

  return {
    SignIn: NO_DATA,
    SignUp: NO_DATA,
    EmailCode: NO_DATA,
    ResetPassword: NO_DATA,
    ResetLink: NO_DATA,
    Privacy: NO_DATA,
    DeleteAccount: NO_DATA,
    CompleteProfile: NO_DATA,
    Setup: NO_DATA,
    MenuImport: 'It shows a file, and the import is planned afresh when it is confirmed',
    Share: "It shows the restaurant's link, which never changes",

    Join: { make: rename },
    Link: { make: describe(shop.item.id) },
    Home: {
      stop: { who: 'customer' },
      make: (name) => town.openShop({ name, lat: 15.6212, lng: 120.9522 }),
    },
    Deals: { stop: { who: 'customer' }, make: (code) => shop.addPromotion({ code }) },
    Restaurant: { make: describe(shop.item.id) },
    Checkout: {
      make: () => owner.updateRestaurant({ params, body: { deliveryFee: 7_700 } }),
      shows: '₱77.00',
    },
    AddressEdit: {
      make: (notes) => customer.api.updateAddress({ params: { addressId }, body: { notes } }),
    },
    Profile: { make: (name) => customer.api.updateMe({ body: { name } }) },
    Orders: { stop: { who: 'customer' }, make: orderDish },
    Tracking: {
      stop: { path: `/app/orders/${orders.placed.id}` },
      make: (reason) => owner.rejectOrder({ ...on(orders.placed), body: { reason } }),
    },
    Pay: { make: renameWallet },

    Board: { make: orderAs },
    OrderDetail: {
      make: (reason) => owner.cancelOrder({ ...on(orders.preparing), body: { reason } }),
    },
    Deliveries: { make: async (name) => giveToRider(await orderAs(name)) },
    PastOrders: { make: orderAs },
    Receipts: { make: async (name) => deliver(await orderAs(name)) },
    Cash: {
      async make(note) {
        const { items } = await owner.listCashHolders({ params });
        const expected = items.find(({ userId }) => userId === rider.id)?.amount ?? 0;
        const body = { holderId: rider.id, expected, received: expected, note };
        await owner.confirmHandover({ params, body, idempotencyKey: '' });
      },
    },
    Settle: {
      make: (accountName) =>
        customer.api.setRefundAccount({
          ...on(orders.refundDue),
          body: { provider: 'GCash', accountName, accountNumber: '0917 765 4321' },
        }),
    },
    Closing: asOwner(async (receiptNumber) => {
      const body = { receiptIssued: true, receiptNumber };
      for (const name of ['Ana', 'Ben'])
        await owner.recordReceipt({ ...on(await deliver(await orderAs(name))), body });
    }),

    Menu: asOwner((name) => shop.addItem({ name })),
    ItemEdit: { make: describe(shop.platter.id) },
    Reports: asOwner(async (name) => deliver(await orderDish(name))),
    More: asOwner(rename),
    RestaurantSettings: asOwner(rename),
    Promotions: asOwner((code) => shop.addPromotion({ code })),
    PromotionEdit: {
      stop: { who: 'owner', path: `/app/kitchen/promotion/${shop.promotion.id}` },
      make: (code) =>
        owner.updatePromotion({
          params: { ...params, promotionId: shop.promotion.id },
          body: { code },
        }),
    },
    Staff: {
      make: (name) =>
        owner.inviteStaff({ params, body: { email: `${name}@example.test`, isRider: true } }),
    },
    PaymentAccounts: { make: renameWallet },
    Blocked: {
      make: async (name) =>
        owner.blockCustomer({ params, body: { orderId: (await orderAs(name)).id } }),
    },
    Ratings: {
      make: (comment) =>
        customer.api.rateOrder({ ...on(orders.delivered), body: { stars: 5, comment } }),
    },
    Checklist: {
      async make() {
        const input = { params: emptyShop.params, body: { name: 'Mains' } };
        await emptyShop.addItem({
          categoryId: (await emptyShop.owner.api.createCategory(input)).id,
        });
      },
      shows: 'add your menu\ndone',
    },
    Account: asOwner((name) => owner.updateMe({ body: { name } })),
  };
}
