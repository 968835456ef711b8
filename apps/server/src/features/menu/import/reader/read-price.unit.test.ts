import { readPrice } from './read-price';

const read = (cell: string, decimalMark?: '.' | ',') =>
  readPrice(cell, { currency: 'PHP', decimalMark });

test.each([
  ...['₱1,250.00', 'Php 1,250', 'P1250', '1.250,00', '1 250,00', '1 250', '1250 pesos'],
  ...['1250.0000', '1250.-', '?1,250.00', '１２５０'],
])('%s is 1,250 pesos', (cell) => {
  expect(read(cell)).toEqual({ amount: 125_000, isRounded: false });
});

test.each(['', 'Variable', 'market price', 'N/A', '-'])('"%s" is no price', (cell) => {
  expect(read(cell)).toEqual({ amount: undefined });
});

test.each(['cheap', '120/150', '95 120', '100-120', '-5', '$5', '1000000.01', '1.25E+03', '####'])(
  '%s is refused',
  (cell) => expect(read(cell)).toEqual({ fault: 'bad-price' }),
);

test('further decimals are rounded half up', () => {
  expect(read('12.3450')).toEqual({ amount: 1235, isRounded: true });
  expect(read('12,3449')).toEqual({ amount: 1234, isRounded: true });
});

test('three digits after a mark go by the other prices, and are never guessed', () => {
  expect(read('1.250', ',')).toMatchObject({ amount: 125_000 });
  expect(read('1.250')).toEqual({ fault: 'ambiguous-price' });
  expect(read('1,250', ',')).toEqual({ fault: 'ambiguous-price' });
});
