import { type Centavos, parseMoney } from '@food-delivery/domain';
import { plain } from './headings';

const MAX_PRICE = 100_000_000;
const NO_PRICE =
  /^(|variable|varies|variavel|variabel|market( price)?|mp|seasonal|ask|tba|tbd|n ?a|none|null)$/;
const FREE = /^(free|libre)$/;
const DECIMAL_COMMA = /\d,\d{1,2}\D*$/;
const DECIMAL_POINT = /\d\.\d{1,2}\D*$/;
const THOUSANDS_OR_DECIMALS = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;
/** Only where it cannot be two prices side by side, as `95 120` is. */
const SPACED_THOUSANDS = /(?<=^\D*\d)[ '’](?=\d{3}\b)|(?<=^\D*\d{2,3})[ '’](?=\d{3},\d)/;
const LONG_DECIMALS = /^(\D*(?:[\d,]+\.|[\d.]+,)\d\d)(\d+)(\D*)$/;

export interface PriceStyle {
  currency: string;
  /** Undefined when the file's prices show neither mark, or both. */
  decimalMark: '.' | ',' | undefined;
}

export function decimalMarkOf(cells: string[]): PriceStyle['decimalMark'] {
  const hasComma = cells.some((cell) => DECIMAL_COMMA.test(cell));
  const hasPoint = cells.some((cell) => DECIMAL_POINT.test(cell));
  if (hasComma === hasPoint) return undefined;
  return hasComma ? ',' : '.';
}

type Price =
  | { amount: Centavos | undefined; isRounded?: boolean }
  | { fault: 'bad-price' | 'ambiguous-price' };

export function readPrice(cell: string, { currency, decimalMark }: PriceStyle): Price {
  const words = plain(cell.toLowerCase());
  if (NO_PRICE.test(words) && !cell.startsWith('##')) return { amount: undefined };
  if (FREE.test(words)) return { amount: 0 };

  const typed = cell
    .normalize('NFKC')
    // Excel writes a question mark for a sign that its encoding lacks, as Windows-1252 does ₱.
    .replace(/^\?\s?(?=\d)|^php\.|\s*(pesos?|[.,]-)$/gi, '')
    .replace(SPACED_THOUSANDS, '');

  const mark = THOUSANDS_OR_DECIMALS.exec(typed)?.[1];
  const thousandsMark = decimalMark === ',' ? '.' : ',';
  if (mark && mark !== thousandsMark) return { fault: 'ambiguous-price' };

  const whole = mark ? typed.replace(mark, '') : typed;
  const [, start = whole, rest = '', end = ''] = mark ? [] : (LONG_DECIMALS.exec(whole) ?? []);
  const cut = parseMoney(start + end, currency);
  if (cut === null || cut < 0) return { fault: 'bad-price' };
  const amount = cut + Number(rest >= '5');
  return amount > MAX_PRICE ? { fault: 'bad-price' } : { amount, isRounded: Number(rest) > 0 };
}
