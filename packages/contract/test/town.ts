import { ALL_DAY, everyDay } from '@food-delivery/domain';
import {
  createClient,
  endpoints,
  type ItemInput,
  type Order,
  type OrderRequest,
  pathOf,
  type PromotionInput,
  type RestaurantInput,
} from '../src';

export const PASSWORD = 'sinigang-na-baboy';

const unique = () => Math.random().toString(36).slice(2);

const spot = { north: Math.random(), east: Math.random() };

/** Steps of these sizes spread places evenly, where two that are drawn at random can be neighbours. */
function nextCentre() {
  spot.north = (spot.north + 0.7548777) % 1;
  spot.east = (spot.east + 0.5698403) % 1;
  return { lat: 15.2 + spot.north * 3, lng: 120.7 + spot.east };
}

export type Town = ReturnType<typeof createTown>;

/**
 * Sets a test's scene through the API of a running server, for the screen and browser tests.
 * Each town lies somewhere of its own on Luzon, so tests on one server do not see each other.
 */
export function createTown(serverUrl: string, send: typeof fetch = fetch) {
  const centre = nextCentre();
  const home = { lat: centre.lat + 0.001, lng: centre.lng + 0.001 };

  const clientFor = (token?: string) =>
    createClient<typeof endpoints, { idempotencyKey?: string }>(
      endpoints,
      async (endpoint, input) => {
        const response = await send(serverUrl + pathOf(endpoint, input), {
          method: endpoint.method,
          headers: {
            ...(!endpoint.upload && { 'content-type': 'application/json' }),
            ...(input.idempotencyKey && { 'idempotency-key': input.idempotencyKey }),
            authorization: `Bearer ${token ?? ''}`,
          },
          body: endpoint.upload ? (input.body as FormData) : JSON.stringify(input.body),
        });
        const text = await response.text();
        if (!response.ok) throw new Error(`${endpoint.method} ${endpoint.path}: ${text}`);
        return endpoint.output ? JSON.parse(text) : text;
      },
    );

  async function signUp(role: 'customer' | 'owner' = 'customer', name = 'Sample Customer') {
    const email = `${unique()}@example.test`;
    const body = { email, password: PASSWORD, name, phone: '0917 123 4567', role };
    const { user, accessToken } = await clientFor().signUp({ body });
    return { id: user.id, email, name, api: clientFor(accessToken) };
  }

  async function newCustomer() {
    const person = await signUp();
    const body = { label: 'Home', line: '12 Sampaguita Street', notes: 'Green gate', ...home };
    return { ...person, addressId: (await person.api.createAddress({ body })).id };
  }

  /** Always open, with a fee of 49.00 and one dish, Adobo, at 250.00. */
  async function openShop(fields: Partial<RestaurantInput> = {}) {
    const owner = await signUp('owner', 'Sample Owner');
    const { id, name, slug } = await owner.api.createRestaurant({
      body: {
        name: 'Sample Kitchen',
        cuisine: 'Filipino',
        phone: '(02) 8123 4567',
        addressLine: '1 Market Road',
        logoUrl: null,
        coverUrl: null,
        ...centre,
        radiusKm: 0.3,
        deliveryFee: 4900,
        minOrder: 0,
        maxCashOrder: null,
        prepMinutes: 20,
        hours: everyDay([ALL_DAY]),
        specialHours: [],
        isVatRegistered: false,
        offersPickup: false,
        posNoticeAccepted: true,
        ...fields,
      },
    });
    const params = { restaurantId: id };
    const category = await owner.api.createCategory({ params, body: { name: 'Mains' } });

    function addItem(item: Partial<ItemInput> = {}) {
      const plain = { description: '', photoUrl: null, available: true, optionGroups: [] };
      const body = { categoryId: category.id, name: 'Adobo', price: 25_000, ...plain, ...item };
      return owner.api.createItem({ params, body });
    }

    function addPromotion(promotion: Partial<PromotionInput> = {}) {
      const dates = { startsAt: '2020-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z' };
      const limits = { minSpend: 0, maxDiscount: null, maxUses: null, perCustomerLimit: null };
      const terms = {
        code: 'SAVE10',
        type: 'percent',
        value: 10,
        listed: true,
        active: true,
      } as const;
      return owner.api.createPromotion({
        params,
        body: { ...terms, ...dates, ...limits, ...promotion },
      });
    }

    async function hire({
      isRider = false,
      isKitchen = !isRider,
    }: { isRider?: boolean; isKitchen?: boolean } = {}) {
      const person = await signUp('customer', isRider ? 'Sample Rider' : 'Sample Cook');
      const invite = await owner.api.inviteStaff({
        params,
        body: { email: person.email, isKitchen, isRider },
      });
      await person.api.joinStaff({ body: invite });
      return { ...person, staffId: invite.id };
    }

    /** Customers see it once the operator has approved the restaurant. */
    function addWallet(qrUrl: string | null = null) {
      const wallet = {
        kind: 'wallet',
        provider: 'GCash',
        accountName: 'Sample Owner',
        accountNumber: '0917 123 4567',
        qrUrl,
      } as const;
      return owner.api.setPaymentAccounts({
        params,
        body: { password: PASSWORD, accounts: [wallet] },
      });
    }

    const item = await addItem();

    function order(
      customer: { api: typeof owner.api; addressId: string },
      changes: Partial<OrderRequest> = {},
    ) {
      const lines = [{ itemId: item.id, qty: 1, choiceIds: [], note: '' }];
      const body = { ...params, addressId: customer.addressId, lines, promoCode: null, note: '' };
      return customer.api.placeOrder({
        idempotencyKey: '',
        body: { ...body, paymentMethod: 'cod', ...changes },
      });
    }

    /** Has the owner give each command in turn, and returns the order after the last. */
    async function advance(
      placed: Order,
      ...commands: ('accept' | 'reject' | 'cancel' | 'prepare' | 'ready' | 'dispatch' | 'deliver')[]
    ) {
      const body = { prepMinutes: 20, reason: 'Out of rice' };
      const input = { params: { orderId: placed.id }, idempotencyKey: '', body };
      let latest = placed;
      for (const command of commands) latest = await owner.api[`${command}Order`](input);
      return latest;
    }

    return {
      id,
      name,
      slug,
      params,
      owner,
      category,
      item,
      addItem,
      addPromotion,
      addWallet,
      hire,
      order,
      advance,
    };
  }

  return { centre, home, anonymous: clientFor(), signUp, newCustomer, openShop };
}
