import { formatPhone } from './format-phone';

test.each([
  ['+639171234567', '+63 917 123 4567'],
  ['+63281234567', '+63 2 8123 4567'],
  ['+63441234567', '+63 44 123 4567'],
  ['+6581234567', '+6581234567'],
  ['', ''],
])('writes "%s" as "%s"', (stored, shown) => {
  expect(formatPhone(stored)).toBe(shown);
});
