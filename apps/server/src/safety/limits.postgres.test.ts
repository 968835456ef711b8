import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type supertest from 'supertest';
import { csv, upload } from '../../test/menu-file';
import { HOME, newCustomer, PASSWORD, signUp, uniqueEmail } from '../../test/people';
import { uploadPhoto } from '../../test/photo';
import { openShop, RESTAURANT } from '../../test/shop';
import { setUpServer } from '../../test/test-server';
import { openPayableShop, WALLET } from '../../test/transfer-order';
import { sha256 } from '../infra/digest';

const server = setUpServer();
const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_unused, index) => make(index));

/** Adds copies of the rows that match, each with a new id and these changes. */
async function copyRows(table: string, where: string, copies: number, changes = '') {
  const fields = `jsonb_build_object('id', md5(source.id::text || n)::uuid ${changes})`;
  await sql
    .raw(
      `insert into ${table} select copy.* from ${table} as source, generate_series(1, ${copies}) as n,
        jsonb_populate_record(source, ${fields}) as copy where source.${where}`,
    )
    .execute(server.services.db);
}

async function expectRoomForOne(limit: number, add: () => supertest.Test) {
  await add().expect(201);
  expect((await add()).body).toMatchObject({ code: 'limit-reached', limit });
}

describe('counts', () => {
  test('50 addresses', async () => {
    const customer = await newCustomer(server);
    await copyRows('addresses', `id = '${customer.addressId}'`, 48);
    await expectRoomForOne(50, () =>
      customer.post('/addresses', { label: 'A', line: 'B', ...HOME }),
    );
  });

  test('200 categories, 5,000 dishes and 200 staff', async () => {
    const { id, owner, path, categoryId, item } = await openShop(server);
    await copyRows('menu_categories', `id = '${categoryId}'`, 198, `, 'name', n`);
    await copyRows('menu_items', `id = '${item.id}'`, 4_998);
    await copyRows(
      'staff_members',
      `restaurant_id = '${id}'`,
      198,
      `, 'user_id', null, 'invited_email', n`,
    );

    await expectRoomForOne(200, () => owner.post(`${path}/categories`, { name: randomUUID() }));
    await expectRoomForOne(5_000, () =>
      owner.post(`${path}/items`, { categoryId, name: 'A', price: 1 }),
    );
    await expectRoomForOne(200, () => owner.post(`${path}/staff`, { email: uniqueEmail() }));
  });

  test('200 restaurants', async () => {
    const { id, owner } = await openShop(server);
    await copyRows('restaurants', `id = '${id}'`, 198, `, 'slug', 'copy-' || n, 'lat', 0`);
    await sql`insert into staff_members (restaurant_id, user_id, invited_email, is_owner, is_kitchen, is_rider, created_at)
      select id, owner_id, '', true, true, false, now() from restaurants where slug like 'copy-%'`.execute(
      server.services.db,
    );
    await expectRoomForOne(200, () => owner.post('/restaurants', RESTAURANT));
  });

  test('2,000 promotions, of which customers are shown the newest 50', async () => {
    const { owner, path, addPromotion } = await openShop(server);
    const promotion = await addPromotion();
    await copyRows('promotions', `id = '${promotion.id}'`, 1_998, `, 'code', n`);

    await expectRoomForOne(2_000, () =>
      owner.post(`${path}/promotions`, { ...promotion, code: 'NEWEST' }),
    );
    const { deals } = (await server.anonymous.get(path)).body;
    expect([deals.length, deals[0].code]).toEqual([50, 'NEWEST']);
  });

  test('50,000 choices on a menu, however they come', async () => {
    const shop = await openShop(server);
    const { owner, path, categoryId } = shop;
    const choices = times(50, (index) => ({ name: `Choice ${index}` }));
    const optionGroups = times(10, (index) => ({ name: `Group ${index}`, choices }));
    await copyRows('menu_items', `id = '${(await shop.addItem({ optionGroups })).id}'`, 98);
    const cell = `"${times(10, (group) => `G${group} (pick 1): ${times(50, String).join('|')}`).join('\n')}"`;
    const file = (dishes: number) =>
      csv('Name,Price,Options', ...times(dishes, (dish) => `D${dish},5,${cell}`));

    await expectRoomForOne(50_000, () =>
      owner.post(`${path}/items`, { categoryId, name: 'A', price: 1, optionGroups }),
    );
    await owner.patch(`${path}/items/${shop.item.id}`, { optionGroups }).expect(422);
    expect((await upload(shop, file(1))).body.code).toBe('limit-reached');
    expect((await upload(shop, file(101), { dryRun: true })).body.code).toBe('file-too-complex');
  });

  test('100 errors in a refusal', async () => {
    const [shop, customer] = [await openShop(server), await newCustomer(server)];
    const lines = times(100, () => ({ choiceIds: [0, 0] }));
    expect(
      (await customer.post('/quotes', shop.cart(customer, { lines }))).body.errors,
    ).toHaveLength(100);
  });

  test('3,660 days in a report or an export', async () => {
    const { owner, path } = await openShop(server);
    for (const name of ['report', 'report.csv', 'id-discounts.csv']) {
      await owner.get(`${path}/${name}?from=2020-01-01&to=2030-01-07`).expect(200);
      await owner.get(`${path}/${name}?from=2020-01-01&to=2030-01-08`).expect(400);
    }
  });
});

test('the dearest cart that the limits allow is priced, delivered and reported exactly', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const choices = times(50, (index) => ({ name: `Choice ${index}`, priceDelta: 1e8 }));
  const optionGroups = times(2, (index) => ({ name: `Group ${index}`, maxPick: 50, choices }));
  const item = await shop.addItem({ price: 1e8, optionGroups });
  const choiceIds = item.optionGroups.flatMap((group) => group.choices.map(({ id }) => id));
  const lines = times(100, () => ({ itemId: item.id, qty: 99, choiceIds }));
  const total = 101e8 * 99 * 100 + 4900;

  await shop.advance(
    await shop.order(customer, { lines }),
    'accept',
    'ready',
    'dispatch',
    'deliver',
  );

  expect((await shop.owner.get(`${shop.path}/report?from=2020-01-01`)).body).toMatchObject({
    grossSales: total,
    cash: { collected: total },
    topItems: [{ qty: 9_900, sales: total - 4900 }],
  });
});

test('each rate lets its last try through, and then says how long to wait', async () => {
  const [shop, customer] = [await openPayableShop(server), await newCustomer(server)];
  const { owner, path } = shop;
  const accounts = [{ ...WALLET, qrUrl: await uploadPhoto(server, owner, 'black') }];
  const setAccounts = () =>
    owner.post(`${path}/payment-accounts`, { accounts, password: PASSWORD });
  const accountId = (await setAccounts()).body.accounts[0].id;
  const order = await shop.order(customer, { paymentMethod: 'online' });
  const { email } = await signUp(server);
  const guess = () => server.anonymous.post('/auth/code').send({ email, code: 'wrong' });
  const rates: [string, string, number, () => supertest.Test][] = [
    ['photo', owner.id, 1_000, () => owner.post('/photos')],
    ['menu-import', owner.id, 1_000, () => owner.post(`${path}/menu/import`)],
    ['invite', owner.id, 200, () => owner.post(`${path}/staff`, { email })],
    ['payment-accounts', owner.id, 200, setAccounts],
    [
      'transfer-qr',
      customer.id,
      100,
      () => customer.get(`/orders/${order.id}/transfer/${accountId}/qr`),
    ],
    ['my-data', customer.id, 10, () => customer.get('/me/data')],
    [
      'password',
      email,
      20,
      () => server.anonymous.post('/auth/signIn').send({ email, password: 'x' }),
    ],
    ['code-sent', email, 5, () => server.anonymous.post('/auth/code').send({ email })],
    ['code', email, 5, guess],
    ['code-day', email, 30, guess],
    ['ip', '127.0.0.1', 2_000, guess],
  ];

  for (const [name, subject, max, request] of rates) {
    const spent = {
      key: sha256(`${name}:${subject}`),
      tries: max - 1,
      resetsAt: new Date(Date.now() + 6e5),
    };
    await server.services.db.deleteFrom('rateLimits').execute();
    await server.services.db.insertInto('rateLimits').values(spent).execute();
    const [last, past] = [await request(), await request()];

    expect([name, last.status === 429, past.status]).toEqual([name, false, 429]);
    expect(Number(past.headers['retry-after'])).toBeGreaterThan(0);
  }
  await server.services.db.deleteFrom('rateLimits').execute();
});
