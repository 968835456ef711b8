import { cartChanges, type SeenCart } from './cart-changes';
import { quote } from './quote';

const here = { lat: 14.65, lng: 121.1 };
const home = { ...here, line: '12 Sampaguita Street' };
const egg = { id: 'egg', name: 'Egg', priceDelta: 2000, available: true };
const extras = (choice) => [{ id: 'g', name: 'Extras', minPick: 0, maxPick: 1, choices: [choice] }];
const tenPercent = { type: 'percent', value: 10, minSpend: 20_000, maxDiscount: null } as const;
const promo = { code: 'SAVE10', terms: tenPercent };
const senior = [{ lineIndex: 0, qty: 1, sharedBy: 1 }];

const SEEN: SeenCart = {
  lines: [{ name: 'Adobo', each: 27_000, options: ['Egg'] }],
  fulfilment: 'delivery',
  paymentMethod: 'cod',
  address: home,
  deliveryFee: 4900,
  isVatRegistered: false,
};

/** One Adobo with egg, priced by the real quote after these changes to the world. */
function quoted({ dish = {}, shop = {}, qty = 1, ...rest }) {
  const choices = { fulfilment: 'delivery', paymentMethod: 'cod', idPortions: [], ...rest };
  const restaurant = {
    ...{ ...here, radiusKm: 5, deliveryFee: 4900, minOrder: 0, maxCashOrder: null },
    ...{ isOpen: true, isVatRegistered: false, offersPickup: true, ...shop },
  };
  const running = { startsAt: '2020-01-01', endsAt: '2099-01-01', active: true };
  const uses = { usesLeft: null, customerUsesLeft: null };
  const promotion = rest.offer ? { ...tenPercent, ...running, ...uses, ...rest.offer } : null;
  const adobo = { id: 'a', name: 'Adobo', price: 25_000, available: true };
  const now = { address: home, promotion, ...choices };
  return {
    ...now,
    isVatRegistered: restaurant.isVatRegistered,
    quote: quote({
      ...now,
      restaurant,
      items: [{ ...adobo, optionGroups: extras(egg), ...dish }],
      lines: [{ itemId: 'a', qty, choiceIds: ['egg'], note: '' }],
      now: new Date('2027-01-08'),
    }),
  };
}

const price = (to: number) => ({ kind: 'price', name: 'Adobo', from: 27_000, to });
const lost = (reason: string) => ({ kind: 'code-lost', code: 'SAVE10', reason });
const discount = (from: number, to: number) => ({ kind: 'discount', from, to });

// prettier-ignore
test.each([
  ['a dearer dish', {}, { dish: { price: 30_000 } }, [price(32_000)]],
  ['a cheaper dish', {}, { dish: { price: 20_000 }, qty: 3 }, [price(22_000)]],
  ['a dearer option', {}, { dish: { optionGroups: extras({ ...egg, priceDelta: 2500 }) } }, [price(27_500)]],
  ['a renamed dish', {}, { dish: { name: 'Dinuguan' } }, [{ kind: 'renamed', from: 'Adobo', to: 'Dinuguan' }]],
  ['a renamed option', {}, { dish: { optionGroups: extras({ ...egg, name: 'Balut' }) } }, [{ kind: 'options', name: 'Adobo', from: ['Egg'], to: ['Balut'] }]],
  ['a higher fee', {}, { shop: { deliveryFee: 5900 } }, [{ kind: 'fee', from: 4900, to: 5900 }]],
  ['two changes that leave the total alone', {}, { dish: { price: 26_000 }, shop: { deliveryFee: 3900 } }, [price(28_000), { kind: 'fee', from: 4900, to: 3900 }]],
  ['pickup switched off', { fulfilment: 'pickup' }, { shop: { deliveryFee: 5900 } }, [{ kind: 'no-pickup', fee: 5900 }]],
  ['online payment switched off', { paymentMethod: 'online' }, {}, [{ kind: 'cash-only' }]],
  ['another address', {}, { address: { ...here, line: 'Town hall' } }, [{ kind: 'address', from: home.line, to: 'Town hall' }]],
  ['the last address deleted', {}, { address: null }, [{ kind: 'address-gone', line: home.line }]],
  ['a moved pin', {}, { address: { ...home, lat: 14.66 } }, [{ kind: 'pin-moved', line: home.line }]],
  ['a code that others used up', { promo }, { offer: { usesLeft: 0 } }, [lost('promo-used-up')]],
  ['a code used on another device', { promo }, { offer: { customerUsesLeft: 0 } }, [lost('promo-already-used')]],
  ['an ended code', { promo: { code: 'SAVE10' } }, { offer: { active: false } }, [lost('promo-ended')]],
  ['a code that now gives less', { promo }, { offer: { value: 5 } }, [discount(2700, 1350)]],
  ['a code that now needs more food', { promo }, { offer: { minSpend: 50_000 } }, [discount(2700, 0)]],
  ['a dearer dish under a code, once', { promo }, { offer: {}, dish: { price: 30_000 } }, [price(32_000)]],
  ['VAT no longer taken off for a senior', { isVatRegistered: true }, { idPortions: senior }, [discount(7714, 5400)]],
])('names %s', (_what, seen, world, changes) => {
  expect(cartChanges({ ...SEEN, ...seen }, quoted(world))).toEqual(changes);
});

// prettier-ignore
test.each([
  ['nothing has changed', {}, {}],
  ['the customer orders more under a code', { promo }, { offer: {}, qty: 4 }],
  ['the cart is under the minimum spend that was shown', { promo: { ...promo, terms: { ...tenPercent, minSpend: 50_000 } } }, { offer: { minSpend: 50_000 } }],
  ['the customer picks up, whatever the fee and the address', { fulfilment: 'pickup' }, { fulfilment: 'pickup', shop: { deliveryFee: 9900 }, address: null }],
  ['the customer picks up with a code for free delivery', { fulfilment: 'pickup', promo: { code: 'FREE' } }, { fulfilment: 'pickup', offer: { type: 'freeDelivery' } }],
  ['the senior discount beats a code that gives less', { promo }, { offer: { value: 5 }, idPortions: senior }],
  ['a sold-out dish, which blocks the order instead', {}, { dish: { available: false, price: 1 } }],
  ['the code and the addresses are still loading', { promo }, { address: undefined }],
  ['only a name and a price were ever seen', { lines: [{ name: 'Adobo', each: 27_000 }], address: undefined, deliveryFee: undefined }, { shop: { deliveryFee: 5900 } }],
])('names nothing when %s', (_what, seen, world) => {
  expect(cartChanges({ ...SEEN, ...seen }, quoted(world))).toEqual([]);
});
