import { findByWords } from '@food-delivery/domain';
import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer();

const NAMES = ['José Peña', 'Mary-Ann O’Hara', "D'Angelo Cruz", 'Ma. Teresa dela Cruz'];

test("a name spelt rightly is found in SQL as the domain's word matcher finds it", async () => {
  const shop = await openShop(server);
  for (const name of NAMES) {
    const customer = await newCustomer(server);
    await customer.patch('/me', { name }).expect(200);
    await shop.order(customer);
  }

  for (const q of [
    'PENA jose',
    'mary ann',
    "o'hara",
    'dangelo',
    'cruz',
    'ma. teresa',
    'res',
    '%',
  ]) {
    const { body } = await shop.owner.get(`${shop.path}/order-search`).query({ q }).expect(200);
    const found = body.items.map(({ customerName }: { customerName: string }) => customerName);
    expect([q, found.reverse()]).toEqual([q, findByWords(NAMES, q, (name) => name)]);
  }
});
