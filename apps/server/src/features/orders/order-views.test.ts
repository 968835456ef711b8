import { topics } from '@food-delivery/contract';
import { HOME, newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { listen } from '../../../test/socket';
import { setUpServer } from '../../../test/test-server';
import { transact } from '../../infra/transaction';
import { replaceSource } from '../places';

const server = setUpServer();

const DETAILS = {
  name: 'Sample Customer',
  phone: '9171234567',
  address: 'Sampaguita',
  landmark: 'Green gate',
  pin: String(HOME.lng),
  note: 'Ring twice',
  dish: 'Adobo',
  idName: 'Sample Senior',
  idNumber: '12-34567',
};

/** Which of the customer's details are anywhere in a reply. */
const detailsIn = (reply: unknown) =>
  Object.entries(DETAILS).flatMap(([name, text]) =>
    JSON.stringify(reply).includes(text) ? name : [],
  );

async function readyOrder() {
  const [shop, customer] = await Promise.all([openShop(server), newCustomer(server)]);
  const [rider, other] = [await shop.hire({ isRider: true }), await shop.hire({ isRider: true })];
  const placed = await shop.order(customer, {
    note: DETAILS.note,
    idPortions: [{ lineIndex: 0, qty: 1 }],
    idCard: { type: 'senior', name: DETAILS.idName, number: DETAILS.idNumber, consent: true },
  });
  const order = await shop.advance(placed, 'accept', 'ready');
  return { shop, customer, rider, other, order, path: `/orders/${order.id}` };
}

test('a rider sees the cash before taking an order, its customer while carrying it, and the cash afterwards', async () => {
  const { rider, order, path } = await readyOrder();
  const listed = async () => (await rider.get('/me/deliveries').expect(200)).body.items;

  const offer = (await rider.get(path).expect(200)).body;
  expect(await listed()).toEqual([offer]);
  expect(offer).toMatchObject({ view: 'offered', total: 24_900, distanceKm: order.distanceKm });
  expect(offer.restaurantSnapshot.addressLine).toBe('1 Market Road');
  expect(detailsIn(offer)).toEqual([]);

  const taken = (await rider.post(`${path}/assign`, { riderId: rider.id }).expect(200)).body;
  expect(await listed()).toEqual([taken]);
  expect(taken.view).toBe('carrying');
  expect(detailsIn(taken)).toEqual(Object.keys(DETAILS).filter((name) => name !== 'idNumber'));

  await rider.post(`${path}/dispatch`).expect(200);
  await rider.post(`${path}/checkId`, { isShown: true }).expect(200);
  const delivered = (await rider.post(`${path}/deliver`).expect(200)).body;
  expect(delivered).toMatchObject({ view: 'carried', number: order.number, total: 24_900 });
  expect(detailsIn([delivered, (await rider.get(path).expect(200)).body])).toEqual([]);
  expect(await listed()).toEqual([]);

  const { deliveries, orders } = (await rider.get('/me/data').expect(200)).body;
  expect(deliveries).toMatchObject([{ number: order.number, total: 24_900 }]);
  expect(detailsIn([deliveries, orders])).toEqual([]);
});

test('an offer names the barangay, or the town where none is known, and never a street', async () => {
  const { rider, path } = await readyOrder();
  const near = { lat: HOME.lat + 0.001, lng: HOME.lng, city: 'Bayan' };
  const town = { ...near, name: 'Bayan', kind: 'city', area: 'Rizal' } as const;
  const street = { ...near, name: 'Sampaguita', kind: 'street', area: 'Malanday' } as const;
  async function areaWith(...places: (typeof town | typeof street)[]) {
    const source = { name: 'list', credit: '', places } as const;
    await transact(server.services, ({ db }) => replaceSource(db, { ...source, shapes: [] }));
    return (await rider.get(path)).body.area;
  }

  expect(await areaWith()).toBe('');
  expect(await areaWith(town)).toBe('Bayan');
  expect(await areaWith(town, street)).toBe('Malanday');
});

test("an order that goes to another rider leaves the first one's sight, and they hear of it", async () => {
  const { shop, rider, other, order, path } = await readyOrder();
  const take = () =>
    rider.post(`${path}/assign`, { riderId: rider.id }).set('Idempotency-Key', 'take');
  await take().expect(200);
  const line = await listen(server, rider.token(), topics.user(rider.id));

  await shop.owner.post(`${path}/assign`, { riderId: other.id }).expect(200);
  await line.settle();

  expect(line.heard).toContainEqual(expect.objectContaining({ type: 'order', orderId: order.id }));
  await rider.get(path).expect(404);
  await take().expect(404);
  expect((await rider.get('/me/deliveries')).body.items).toEqual([]);
});

test('deliveries come from every restaurant where the person rides, and from no other', async () => {
  const { rider, customer, order } = await readyOrder();
  const offers = [order];
  for (const isRider of [true, false]) {
    const shop = await openShop(server, { offersPickup: true });
    const invite = await shop.owner.post(`${shop.path}/staff`, { email: rider.email, isRider });
    await rider.post('/staff/join', invite.body).expect(200);
    await shop.advance(await shop.order(customer), 'accept');
    await shop.advance(await shop.order(customer, { fulfilment: 'pickup' }), 'accept', 'ready');
    const ready = await shop.advance(await shop.order(customer), 'accept', 'ready');
    if (isRider) offers.unshift(ready);
  }

  expect((await rider.get('/me/deliveries')).body.items).toMatchObject(
    offers.map(({ id, restaurantId }) => ({ id, restaurantId })),
  );
});

test("a rider is not told of the kitchen's new orders, and of a cancellation only if it is theirs", async () => {
  const { shop, rider, other, path } = await readyOrder();
  await rider.post(`${path}/dispatch`).expect(200);
  await shop.owner.post(`${path}/cancel`, { reason: 'No gas' }).expect(200);
  await server.runRoutines();
  const toldTo = (id: string) =>
    server.notices.filter(({ userId }) => userId === id).map(({ type }) => type);

  expect(toldTo(shop.owner.id)).toEqual(['order-new']);
  expect(toldTo(rider.id)).toEqual(['order-cancelled']);
  expect(toldTo(other.id)).toEqual([]);
});

test('the reason for a void reaches the kitchen, and the customer by no route', async () => {
  const [shop, customer] = await Promise.all([openShop(server), newCustomer(server)]);
  const cook = await shop.hire();
  const checkOut = () => customer.post('/orders', shop.cart(customer)).set('Idempotency-Key', 'k');
  const { body: placed } = await checkOut().expect(201);
  const path = `/orders/${placed.id}`;
  await shop.advance(placed, 'accept', 'ready', 'dispatch', 'deliver');
  const rate = () => customer.post(`${path}/rate`, { stars: 1 }).set('Idempotency-Key', 'rate');
  await rate().expect(200);
  await shop.owner.post(`${path}/void`, { reason: 'A known cheat', money: 'kept' }).expect(200);

  expect((await cook.get(path)).body).toMatchObject({
    view: 'kitchen',
    voidReason: 'A known cheat',
  });
  for (const request of [
    customer.get(path),
    customer.get('/orders'),
    customer.get('/me/data'),
    checkOut(),
    rate(),
  ]) {
    const { text } = await request;
    expect(text).toContain('"voidedAt":"');
    expect(text).not.toContain('cheat');
  }
});
