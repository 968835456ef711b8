import { newCustomer, PASSWORD } from '../../test/people';
import { openShop } from '../../test/shop';
import { setUpServer } from '../../test/test-server';
import { WALLET } from '../../test/transfer-order';

const server = setUpServer();

test('an edit is refused when what its maker saw has changed, but can be repeated', async () => {
  const [shop, customer] = await Promise.all([openShop(server), newCustomer(server)]);
  const { owner, path } = shop;
  const promotion = await shop.addPromotion();
  const edits = [
    [owner, path, 'deliveryFee', 4900, 5900, 6900],
    [owner, `${path}/items/${shop.item.id}`, 'price', 25_000, 26_000, 27_000],
    [owner, `${path}/categories/${shop.categoryId}`, 'name', 'Mains', 'Ulam', 'Meals'],
    [owner, `${path}/promotions/${promotion.id}`, 'maxUses', null, 5, 9],
    [customer, `/addresses/${customer.addressId}`, 'notes', 'Green gate', 'Red gate', ''],
    [customer, '/me', 'name', 'Sample Customer', 'Ana', 'Bea'],
  ] as const;

  for (const [person, url, field, was, newer, stale] of edits) {
    const edit = (value: unknown) => person.patch(url, { [field]: value, seen: { [field]: was } });
    await edit(newer).expect(200);
    await edit(newer).expect(200);
    const { body } = await edit(stale).expect(409);
    expect(body).toMatchObject({ code: 'changed-meanwhile', current: { [field]: newer } });
    await person.patch(url, { [field]: stale }).expect(200);
  }
});

test("a choice that sells out is no change to a dish's options", async () => {
  const { owner, path, addItem } = await openShop(server);
  const { id, optionGroups } = await addItem({
    optionGroups: [{ name: 'Size', choices: [{ name: 'Large' }] }],
  });
  const choiceId = optionGroups[0]?.choices[0]?.id;
  await owner.put(`${path}/items/${id}/availability`, { available: false, choiceId }).expect(200);

  await owner
    .patch(`${path}/items/${id}`, { optionGroups: [], seen: { optionGroups } })
    .expect(200);
});

test('a list of payment accounts does not replace one that its maker has not seen', async () => {
  const { owner, path } = await openShop(server);
  const replace = (accounts: object[]) =>
    owner.post(`${path}/payment-accounts`, {
      password: PASSWORD,
      accounts,
      seen: { accounts: [] },
    });

  await replace([WALLET]).expect(200);
  await replace([{ ...WALLET, provider: 'Maya' }]).expect(409);
});

test('a paused promotion cannot be used until it is resumed, and a pause revives no ended one', async () => {
  const [shop, customer] = await Promise.all([openShop(server), newCustomer(server)]);
  const { id, code } = await shop.addPromotion();
  const change = async (body: object) =>
    (await shop.owner.patch(`${shop.path}/promotions/${id}`, body).expect(200)).body;
  const order = () => customer.post('/orders', shop.cart(customer, { promoCode: code }));

  await change({ isPaused: true });
  expect(await change({ value: 20 })).toMatchObject({ active: false, isPaused: true });
  await order().expect(422);
  await change({ isPaused: false });
  await order().expect(201);
  await change({ active: false });
  expect(await change({ isPaused: true })).toMatchObject({ active: false, isPaused: false });
});

test("a deal's last day is the restaurant's", async () => {
  const shop = await openShop(server);
  await shop.addPromotion({ endsAt: '2098-12-31T17:00:00Z' });

  expect((await server.anonymous.get(shop.path)).body.deals[0].lastDay).toBe('2099-01-01');
});

test('a new phone number reaches an order in progress, and not one that has ended', async () => {
  const [shop, customer] = await Promise.all([openShop(server), newCustomer(server)]);
  const ended = await shop.advance(await shop.order(customer), 'reject');
  const open = await shop.advance(await shop.order(customer), 'accept');

  await customer.patch('/me', { phone: '0918 765 4321' }).expect(200);

  const read = async ({ id }: { id: string }) => (await shop.owner.get(`/orders/${id}`)).body;
  expect(await read(open)).toMatchObject({
    customerPhone: '+639187654321',
    version: open.version + 1,
  });
  expect(await read(ended)).toMatchObject({
    customerPhone: '+639171234567',
    version: ended.version,
  });
});
