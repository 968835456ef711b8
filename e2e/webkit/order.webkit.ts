import { PASSWORD } from '../../packages/contract/test/town';
import { expect } from '../support/test';
import { test } from './test';

test.use({ serverOptions: { command: 'serve' } });

test('an order is placed and accepted in WebKit', async ({ town, openWebKit }) => {
  const [shop, { email, api }] = [await town.openShop(), await town.newCustomer()];
  const kitchen = await openWebKit('tablet', '/app/');
  await kitchen.fill({ Email: shop.owner.email, Password: PASSWORD });
  await kitchen.press('Sign in', { toSee: 'New orders ring here' });

  const customer = await openWebKit('phone', `/r/${shop.slug}`);
  await customer.sees('Open');
  await customer.look('menu');
  await customer.press('Adobo', { toSee: 'Add to cart' });
  await customer.press('Add to cart', { toSee: 'View cart' });
  await customer.press('View cart', { toSee: 'I already have an account' });
  await customer.press('I already have an account', { toSee: 'New here?' });
  await customer.fill({ Email: email, Password: PASSWORD });
  await customer.press('Sign in', { toSee: '12 Sampaguita Street' });
  await customer.look('checkout');
  await customer.press('Place order', { toSee: 'Waiting for the restaurant' });

  await kitchen.sees('1× Adobo');
  await kitchen.look('board');
  await kitchen.press('Accept', { toSee: '20 min' });
  await kitchen.press('20 min', { toSee: 'Start preparing' });

  await customer.seesHeading('Accepted');
  await customer.look('tracking');
  await kitchen.look('board-accepted');
  const { items } = await api.listMyOrders({ query: {} });
  expect(items).toMatchObject([{ status: 'accepted', total: 29_900 }]);
});
