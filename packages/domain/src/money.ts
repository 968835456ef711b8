/** A whole count of the currency's hundredths. Money is never a float. */
export type Centavos = number;

const BASIS_POINTS = 10_000;

const SYMBOLS: Partial<Record<string, string>> = {
  EUR: '€',
  GBP: '£',
  INR: '₹',
  PHP: '₱',
  THB: '฿',
  USD: '$',
};

/** Rounds half up, once. `percent` has at most two decimals. */
export function percentOf(amount: Centavos, percent: number): Centavos {
  const points = Math.round(percent * 100);
  // Multiplying the two parts apart keeps every product an exact integer.
  const whole = Math.floor(amount / BASIS_POINTS) * points;
  const rest = (amount % BASIS_POINTS) * points;
  return whole + Math.floor((rest + BASIS_POINTS / 2) / BASIS_POINTS);
}

export function sumOf(amounts: readonly Centavos[]): Centavos {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

export function currencySymbol(currency: string): string {
  return SYMBOLS[currency] ?? `${currency}\u00a0`;
}

/** `1274.50`: the form for an input field or a spreadsheet cell. */
export function formatAmount(amount: Centavos): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `₱1,274.50`. Written out because `Intl` gives different text on different phones. */
export function formatMoney(amount: Centavos, currency: string): string {
  const grouped = formatAmount(Math.abs(amount)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${amount < 0 ? '−' : ''}${currencySymbol(currency)}${grouped}`;
}

const POINT_DECIMAL = /^(\d{0,12}|[1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/;
const COMMA_DECIMAL = /^(\d{1,12}|[1-9]\d{0,2}(?:\.\d{3}){1,3}),(\d{1,2})$/;

/** Reads an amount as people type it. Null when it is no amount, or could mean two. */
export function parseMoney(typed: string, currency: string): Centavos | null {
  // Few keyboards have a peso sign, so people write a P.
  const names = [currency, currencySymbol(currency), ...(currency === 'PHP' ? ['P'] : [])];
  const bare = names.reduce((text, name) => text.replace(name, ''), typed.toUpperCase()).trim();
  const digits = bare.replace(/^[-−+]\s*/, '');
  const match = POINT_DECIMAL.exec(digits) ?? COMMA_DECIMAL.exec(digits);
  if (!match || !/\d/.test(digits)) return null;

  const [, units = '', hundredths = ''] = match;
  const amount = Number(units.replace(/\D/g, '') + hundredths.padEnd(2, '0'));
  return /^[-−]/.test(bare) ? 0 - amount : amount;
}
