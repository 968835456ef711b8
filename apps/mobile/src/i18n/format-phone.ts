/** Mobiles, Metro Manila's landlines, and those of the provinces. */
const PHILIPPINE = [
  /^\+63(\d{3})(\d{3})(\d{4})$/,
  /^\+63(2)(\d{4})(\d{4})$/,
  /^\+63(\d{2})(\d{3})(\d{4})$/,
];

/** Groups a Philippine number's digits as people say them. Any other is left as it is stored. */
export function formatPhone(phone: string): string {
  const groups = PHILIPPINE.map((pattern) => pattern.exec(phone)).find(Boolean);
  return groups ? ['+63', ...groups.slice(1)].join(' ') : phone;
}
