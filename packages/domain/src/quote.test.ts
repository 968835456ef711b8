import fc from 'fast-check';
import { PROMOTION_TYPES, type PromotionOffer } from './promotion';
import { quote, type QuoteInput } from './quote';

const here = { lat: 14.65, lng: 121.1 };
const restaurant = {
  ...here,
  radiusKm: 3,
  deliveryFee: 4900,
  minOrder: 0,
  maxCashOrder: null,
  busyMinutes: 0,
  isVatRegistered: true,
  isOpen: true,
  isPaused: false,
  opensAt: null,
};
const dish = { id: 'dish', name: 'Adobo', price: 25_000, available: true, optionGroups: [] };
const line = { itemId: 'dish', qty: 1, choiceIds: [], note: '' };
const now = new Date('2027-01-08T04:00Z');
const offer: PromotionOffer = {
  ...{ type: 'percent', value: 10, minSpend: 0, maxDiscount: null, active: true },
  ...{
    startsAt: now.toISOString(),
    endsAt: now.toISOString(),
    usesLeft: null,
    customerUsesLeft: null,
  },
};

const priced = (changes: Partial<QuoteInput>) =>
  quote({
    restaurant,
    address: here,
    items: [dish],
    lines: [line],
    promotion: null,
    now,
    ...changes,
  });

test.each<[Partial<PromotionOffer>, number, string?]>([
  [{ minSpend: 25_000 }, 27_400],
  [{ maxDiscount: 1000 }, 28_900],
  [{ type: 'fixed', value: 99_900 }, 4900],
  [{ type: 'freeDelivery' }, 25_000],
  [{ minSpend: 25_001 }, 29_900, 'promo-min-spend'],
  [{ active: false }, 29_900, 'promo-ended'],
  [{ endsAt: '2027-01-08T03:59:59Z' }, 29_900, 'promo-ended'],
  [{ startsAt: '2027-01-08T04:00:01Z' }, 29_900, 'promo-not-started'],
  [{ usesLeft: 0 }, 29_900, 'promo-used-up'],
  [{ customerUsesLeft: 0 }, 29_900, 'promo-already-used'],
])('250.00 and a fee of 49.00 under %j come to %d', (terms, total, ...codes) => {
  expect(priced({ promotion: { ...offer, ...terms } })).toMatchObject({
    total,
    problems: codes.map((code) => ({ code })),
  });
});

test('every block is listed, and a line names its place in the cart', () => {
  const { problems } = priced({
    restaurant: { ...restaurant, isOpen: false, minOrder: 30_000 },
    address: { lat: 14.678, lng: 121.1 },
    lines: [line, { ...line, itemId: 'deleted' }],
  });

  expect(problems).toMatchObject([
    { code: 'restaurant-closed' },
    { code: 'out-of-range' },
    { code: 'item-unavailable', lineIndex: 1 },
    { code: 'below-minimum', minimum: 30_000 },
  ]);
});

test.each([
  ['abc', true],
  ['a', false],
  ['abcd', false],
  ['aab', false],
  ['abcx', false],
])('for "pick exactly 3", the picks %s are valid: %p', (picks, isValid) => {
  const choices = ['a', 'b', 'c', 'd'].map((id) => ({
    id,
    name: id,
    priceDelta: 0,
    available: true,
  }));
  const items = [
    { ...dish, optionGroups: [{ id: 'g', name: 'Sticks', minPick: 3, maxPick: 3, choices }] },
  ];

  const { problems } = priced({ items, lines: [{ ...line, choiceIds: picks.split('') }] });

  expect(problems.map(({ code }) => code)).toEqual(isValid ? [] : ['invalid-options']);
});

test('any cart adds up, in whole centavos, as exact arithmetic says', () => {
  const amount = fc.nat(100_000_000);
  const carts = fc.array(
    fc.record({
      price: amount,
      delta: fc.integer({ min: -5000, max: 5000 }),
      qty: fc.integer({ min: 1, max: 99 }),
    }),
    { minLength: 1 },
  );

  fc.assert(
    fc.property(
      carts,
      amount,
      fc.constantFrom(...PROMOTION_TYPES),
      fc.nat(10_000),
      (cart, deliveryFee, type, points) => {
        const result = priced({
          restaurant: { ...restaurant, deliveryFee },
          items: cart.map(({ price, delta }, at) => {
            const choices = [{ id: 'c', name: 'c', priceDelta: delta, available: true }];
            return {
              ...dish,
              id: String(at),
              price,
              optionGroups: [{ id: 'g', name: 'g', minPick: 1, maxPick: 1, choices }],
            };
          }),
          lines: cart.map(({ qty }, at) => ({
            ...line,
            itemId: String(at),
            qty,
            choiceIds: ['c'],
          })),
          promotion: { ...offer, type, value: type === 'percent' ? points / 100 : points },
        });

        const subtotal = cart.reduce(
          (sum, { price, delta, qty }) => sum + Math.max(0, price + delta) * qty,
          0,
        );
        const percent = Number((BigInt(subtotal) * BigInt(points) + 5000n) / 10_000n);
        const discount = { percent, fixed: Math.min(points, subtotal), freeDelivery: deliveryFee }[
          type
        ];
        expect(result).toMatchObject({
          subtotal,
          discount,
          total: subtotal + deliveryFee - discount,
          problems: [],
        });
        expect(result.total).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['a VAT seller, 280', true, 28_000, 1, 1, null, 24_900, [3_000, 5_000]],
  ['a VAT seller, 250', true, 25_000, 1, 1, null, 22_757, [2_679, 4_464]],
  ['a non-VAT seller, 280', false, 28_000, 1, 1, null, 27_300, [0, 5_600]],
  ['one serving of four at 280', true, 28_000, 4, 1, null, 108_900, [3_000, 5_000]],
  ['a platter of 1,120 shared by four', true, 112_000, 1, 4, null, 108_900, [3_000, 5_000]],
  ['280 with a 10% code', true, 28_000, 1, 1, 10, 24_900, [3_000, 5_000]],
  ['280 with a code that saves the same', false, 28_000, 1, 1, 20, 27_300, [0, 5_600]],
  ['280 with a 30% code', true, 28_000, 1, 1, 30, 24_500, null],
])(
  'the senior or PWD discount for %s',
  (_case, isVatRegistered, price, qty, sharedBy, percent, total, parts) => {
    const { idSaving, ...result } = priced({
      restaurant: { ...restaurant, isVatRegistered },
      items: [{ ...dish, price }],
      lines: [{ ...line, qty }],
      idPortions: [{ lineIndex: 0, qty: 1, sharedBy }],
      promotion: percent === null ? null : { ...offer, value: percent },
    });

    expect(result).toMatchObject({ total, deliveryFee: 4_900, problems: [] });
    expect(idSaving && [idSaving.vatRemoved, idSaving.amountOff]).toEqual(parts);
  },
);
