import { normaliseReference } from './claims';

test.each([
  ['Ref. No. 1234 567 890123', '1234567890123'],
  ['ref: 1234-567', '1234567'],
  ['Reference ID 9f3a b21c', '9F3AB21C'],
  ['REF77120A', 'REF77120A'],
])('the reference typed as %p is %p', (typed, reference) => {
  expect(normaliseReference(typed)).toBe(reference);
});
