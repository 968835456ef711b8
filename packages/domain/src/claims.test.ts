import { normaliseReference, referenceKey } from './claims';

test.each([
  ['Ref. No. 1234 567 890123', '1234567890123'],
  ['ref: 1234-567', '1234567'],
  ['Reference ID 9f3a b21c', '9F3AB21C'],
  ['REF77120A', 'REF77120A'],
])('the reference typed as %p is %p', (typed, reference) => {
  expect(normaliseReference(typed)).toBe(reference);
});

test.each([
  ['REF3000000003', '3000000003', true],
  ['0012345', '12345', false],
  ['ABCD1', 'WXYZ1', false],
])('%p and %p are one reference: %p', (one, other, isSame) => {
  expect(referenceKey(one) === referenceKey(other)).toBe(isSame);
});
