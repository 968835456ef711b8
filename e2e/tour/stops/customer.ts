import type { Page } from '@playwright/test';
import { choose, fill } from '../../support/actions';
import { pressing, starting } from '../steps';
import type { Leg } from '../stop';

export const customerStops = (({ shop, addressId }, t) => {
  const menu = `/app/restaurants/${shop.id}`;
  const search = (words: string) => (page: Page) => page.getByRole('searchbox').fill(words);

  async function fillCart(page: Page) {
    await page.goto(menu);
    await pressing(/^Crispy Pata/)(page);
    await choose(page, /^Bagoong rice/);
    await fill(page, { [t('restaurant.note')]: 'Sauce on the side' });
    const add = starting(t('restaurant.add'));
    await pressing(add, /^Adobo/, add)(page);
  }

  const cartEdit = (edit: string) =>
    `for (const key of Object.keys(localStorage).filter((key) => key.endsWith(':cart'))) {
      const cart = JSON.parse(localStorage[key]);
      ${edit}
      localStorage[key] = JSON.stringify(cart);
    }`;

  /** As if the owner had since renamed a dish and raised every price. */
  const ageCart = (page: Page) =>
    page.evaluate(
      cartEdit(`for (const line of cart.lines) line.each -= 2000; cart.lines[0].name = 'Pata';`),
    );

  /** Checkout from now on opens as if Place order had been pressed on a link that lets no order through. */
  const sendCart = (page: Page) =>
    page.addInitScript(`{
      const send = fetch;
      const isOrder = (url, init) => init?.method === 'POST' && url.endsWith('/orders');
      fetch = (url, init) => (isOrder(url, init) ? new Promise(() => {}) : send(url, init));
      ${cartEdit(`const { lines } = cart;
      const expectedTotal = lines.reduce((sum, { each, qty }) => sum + each * qty, 4900);
      const request = { restaurantId: '${shop.id}', addressId: '${addressId}', lines, expectedTotal };
      cart.inDoubt = location.pathname === '/app/checkout' ? { key: 'tour', request } : null;`)}
    }`);

  return {
    Home: [
      {
        who: 'sampleCustomer',
        path: '/app/home',
        views: {
          addresses: pressing(starting(t('addresses.deliverTo'))),
          sort: pressing(t('home.sort.distance')),
          'no-match': search('zzzz'),
          search: search('adobo'),
          restaurant: pressing(/Kusina sa Kanto.*Adobo/),
          dish: pressing(/^Chicken Adobo/),
        },
      },
      { who: 'customer', state: 'active', path: '/app/home' },
      { who: 'newCustomer', state: 'empty', path: '/app/home' },
    ],
    Deals: [{ who: 'sampleCustomer', path: '/app/deals' }],
    Restaurant: [
      {
        who: 'customer',
        path: menu,
        views: { hours: pressing(t('restaurant.hours')), dish: pressing(/^Crispy Pata/) },
      },
    ],
    Checkout: [
      {
        who: 'customer',
        before: fillCart,
        path: '/app/checkout',
        views: {
          'id-discount': pressing(t('idDiscount.title')),
          transfer: (page) => choose(page, starting(t('checkout.online'))),
        },
      },
      { who: 'customer', state: 'changed', before: ageCart, path: '/app/checkout' },
      {
        who: 'customer',
        state: 'sending',
        before: sendCart,
        isWaiting: true,
        path: '/app/checkout',
      },
      { who: 'newCustomer', state: 'empty', path: '/app/checkout' },
    ],
    AddressEdit: [
      {
        who: 'customer',
        path: `/app/address/${addressId}`,
        views: { credits: pressing(/is fictional$/), delete: pressing(t('addresses.delete')) },
      },
      { who: 'newCustomer', state: 'empty', path: '/app/address' },
    ],
    Profile: [
      {
        who: 'customer',
        path: '/app/profile',
        views: {
          contact: pressing(/^Maria Kristina/),
          'confirm-email': pressing(t('profile.confirmEmail')),
          password: pressing(t('profile.changePassword')),
          delete: pressing(t('profile.delete')),
        },
      },
    ],
    Setup: [
      {
        who: 'newCustomer',
        path: '/app/setup',
        views: { hours: pressing(starting(t('restaurant.weekday.mon'))) },
      },
    ],
  };
}) satisfies Leg;
