import { type Endpoint, endpoints } from '@food-delivery/contract';
import { assembleCast, type Cast } from '../../test/access/cast';
import { admittedTo, EXPECTED } from '../../test/access/expected-answers';
import { DELIVERED, ONLINE } from '../../test/access/order-examples';
import { endpointOf, exampleOf, setUpStage } from '../../test/access/stage';
import { placesIn, withValueAt } from '../../test/access/wrong-values';

const { server, call, takeWrites } = setUpStage();
let cast: Cast;
/** A real id of each kind, all of a restaurant and of people that the cast has nothing to do with. */
let foreign: Record<string, string>;

beforeAll(async () => {
  cast = await assembleCast(server);
  const { shop, customer, rider, order } = await assembleCast(server);
  const optionGroups = [{ name: 'Size', choices: [{ name: 'Large' }] }];
  const item = await shop.addItem({ optionGroups });
  await order(DELIVERED);
  const short = { holderId: rider.id, expected: 29_900, received: 0 };
  const handover = await shop.owner.post(`${shop.path}/handovers`, short).expect(201);
  const { orderId } = await order(['claim', 'refuseClaim'], ONLINE);
  const { claims, accounts } = (await customer.get(`/orders/${orderId}/transfer`)).body;
  foreign = {
    orderId,
    restaurantId: shop.id,
    categoryId: shop.categoryId,
    itemId: item.id,
    choiceId: item.optionGroups[0]?.choices[0]?.id ?? '',
    groupId: item.optionGroups[0]?.id ?? '',
    promotionId: (await shop.addPromotion()).id,
    staffId: rider.staffId,
    riderId: rider.id,
    customerId: customer.id,
    addressId: customer.addressId,
    claimId: claims[0].id,
    handoverId: handover.body.id,
    accountId: accounts[0].id,
  };
});

// `refused`: a 4xx, and nothing is written. `unused`: the reply holds nothing of the other side.
// prettier-ignore
const IDS: [endpoints: string, field: string, kind: string, outcome: 'refused' | 'unused'][] = [
  ['updateAddress deleteAddress', 'params.addressId', 'addressId', 'refused'],
  ['quoteCart placeOrder', 'body.addressId', 'addressId', 'refused'],
  ['placeOrder', 'body.restaurantId', 'restaurantId', 'refused'],
  ['placeOrder', 'body.lines.0.itemId', 'itemId', 'refused'],
  ['placeOrder', 'body.lines.0.choiceIds.0', 'choiceId', 'refused'],
  ['renameCategory deleteCategory sortItems', 'params.categoryId', 'categoryId', 'refused'],
  ['deleteCategory', 'query.moveTo', 'categoryId', 'refused'],
  ['sortCategories', 'body.ids.0', 'categoryId', 'refused'],
  ['sortItems', 'body.ids.0', 'itemId', 'refused'],
  ['createItem updateItem', 'body.categoryId', 'categoryId', 'refused'],
  ['createItem updateItem', 'body.optionGroups.0.id', 'groupId', 'unused'],
  ['createItem updateItem', 'body.optionGroups.0.choices.0.id', 'choiceId', 'unused'],
  ['updateItem deleteItem setItemAvailability', 'params.itemId', 'itemId', 'refused'],
  ['setItemAvailability', 'body.choiceId', 'choiceId', 'refused'],
  ['updatePromotion', 'params.promotionId', 'promotionId', 'refused'],
  ['updateStaff removeStaff', 'params.staffId', 'staffId', 'refused'],
  ['assignOrder', 'body.riderId', 'riderId', 'refused'],
  ['assignOrder deliverOrder', 'body.seen.riderId', 'riderId', 'refused'],
  ['acceptOrder delayOrder cancelOrder confirmClaim refuseClaim answerRoadReport collectBalance writeOffBalance', 'body.seen.riderId', 'riderId', 'unused'],
  ['updateItem', 'body.seen.categoryId', 'categoryId', 'unused'],
  ['updateItem', 'body.seen.optionGroups.0.id', 'groupId', 'refused'],
  ['updateItem', 'body.seen.optionGroups.0.choices.0.id', 'choiceId', 'refused'],
  ['confirmHandover', 'body.holderId', 'riderId', 'refused'],
  ['blockCustomer', 'body.orderId', 'orderId', 'refused'],
  ['unblockCustomer', 'params.customerId', 'customerId', 'unused'],
  ['listBlocks', 'query.customerId', 'customerId', 'unused'],
  ['confirmClaim refuseClaim', 'body.claimId', 'claimId', 'refused'],
  ['recordRefund recordNoMoney recordArrival', 'params.claimId', 'claimId', 'refused'],
  ['claimPayment', 'body.corrects', 'claimId', 'refused'],
  ['settleShortfall correctHandover', 'params.handoverId', 'handoverId', 'refused'],
  ['refundOrder', 'body.holderId', 'riderId', 'refused'],
  ['getTransferQr', 'params.accountId', 'accountId', 'refused'],
  ['claimPayment refundOrder', 'body.accountId', 'accountId', 'unused'],
  ['listMyOrders listMyDeliveries listBoardOrders searchOrders listOrdersToSettle', 'query.cursor', 'orderId', 'unused'],
  ['listShortfalls', 'query.cursor', 'handoverId', 'unused'],
  ['listPromotions', 'query.cursor', 'promotionId', 'unused'],
  ['listClaimsToSettle listBlocks listHandovers listRestaurants', 'query.cursor', 'claimId', 'unused'],
];
/** Tried below: a quote lists what is wrong with a cart, and refuses nothing. */
const QUOTED = ['restaurantId', 'lines.0.itemId', 'lines.0.choiceIds.0'];

const rows = IDS.flatMap(([names, field, kind, outcome]) =>
  names.split(' ').map((name) => ({ name, field, kind, outcome })),
);

test('every id that a request can carry has a row', () => {
  const carried = Object.entries<Endpoint>(endpoints).flatMap(([name, endpoint]) => {
    // The access table has the restaurant and the order in the path.
    const inPath = endpoint.path.match(/(?<=:)(?!restaurantId|orderId)\w+Id/g) ?? [];
    const inInput = placesIn(endpoint).filter(({ isId }) => isId);
    const fields = [...inPath.map((id) => `params.${id}`), ...inInput.map(({ path }) => path)];
    return fields.map((field) => `${name} ${field}`);
  });
  const tried = [
    ...rows.map(({ name, field }) => `${name} ${field}`),
    ...QUOTED.map((field) => `quoteCart body.${field}`),
  ];

  expect(carried.sort()).toEqual(tried.sort());
});

test.each(rows)("$name: another's $kind in $field is $outcome", async (row) => {
  const { name, field, kind, outcome } = row;
  const [admitted = 'owner'] = EXPECTED.flatMap(({ row, answers }) =>
    row === name ? admittedTo(answers) : [],
  );
  const caller = cast.people[admitted];
  const request = withValueAt(await exampleOf(name, cast, caller), field, foreign[kind]);
  await takeWrites();

  const { status, text } = await call(endpointOf(name), request, cast, caller);

  if (outcome === 'refused') {
    expect([400, 404, 409, 422]).toContain(status);
    expect(await takeWrites()).toEqual([]);
  } else {
    // That list is public, and shows every restaurant with its dishes and deals.
    const hidden = name === 'listRestaurants' ? [foreign[kind] ?? ''] : Object.values(foreign);
    expect(status).toBeLessThan(300);
    expect(hidden.filter((id) => text.includes(id))).toEqual([]);
  }
});

test("a quote prices nothing of another restaurant's, and honours none of its codes", async () => {
  const { shop, customer } = cast;
  const problemsOf = async (changes: object) =>
    (await customer.post('/quotes', shop.cart(customer, changes)).expect(200)).body.problems;
  const lines = [{ itemId: shop.item.id, qty: 1, choiceIds: [foreign.choiceId] }];

  expect([
    ...(await problemsOf({ restaurantId: foreign.restaurantId })),
    ...(await problemsOf({ lines: [{ itemId: foreign.itemId, qty: 1 }] })),
    ...(await problemsOf({ lines })),
    ...(await problemsOf({ promoCode: 'SAVE10' })),
  ]).toMatchObject([
    { code: 'item-unavailable' },
    { code: 'item-unavailable' },
    { code: 'invalid-options' },
    { code: 'promo-not-found' },
  ]);
});

test("no list holds another restaurant's rows, and a rider sees only their own cash", async () => {
  const { people, order, shop, rider } = cast;
  await order(DELIVERED);
  const lists = EXPECTED.filter(({ row }) =>
    /^(list(?!Restaurants)|search|download|export)/.test(row),
  );

  for (const { row, answers } of lists) {
    for (const caller of admittedTo(answers).map((name) => people[name])) {
      const { text } = await call(
        endpointOf(row),
        await exampleOf(row, cast, caller),
        cast,
        caller,
      );
      expect([row, Object.values(foreign).filter((id) => text.includes(id))]).toEqual([row, []]);
    }
  }
  expect((await people.otherRider.get(`${shop.path}/cash`)).body.items).toEqual([]);
  expect((await rider.get(`${shop.path}/cash`)).body.items).toMatchObject([{ userId: rider.id }]);
  expect((await people.otherCustomer.get('/orders')).text).not.toContain(cast.customer.id);
  expect((await people.otherCustomer.get('/me/data')).text).not.toContain(cast.customer.id);
});
