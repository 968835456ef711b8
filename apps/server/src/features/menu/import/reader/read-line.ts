import {
  check,
  itemChanges,
  messageAbout,
  type RowCause,
  type RowMessage,
} from '@food-delivery/contract';
import { parseGroup } from '../options-text';
import type { FileDish, FileGroup, Size } from '../reading';
import { plain } from './headings';
import type { Line } from './lines';
import { type PriceStyle, readPrice } from './read-price';

const MAX_NAME = 100;
const MAX_LABEL = 60;
const MAX_DESCRIPTION = 500;
const YES =
  /^(y|yes|true|t|1( 0+)?|on|oo|meron|si|available|active|enabled|in stock|visible|[✓✔✅☑])$/u;
const NO =
  /^(n|no|false|f|0( 0+)?|off|hindi|wala|ubos|unavailable.*|not available|inactive|disabled|sold out|out of stock|hide|hidden|[✗✘❌])$/u;

export interface LineStyle extends PriceStyle {
  /** Other systems write a zero for a price that is typed at the till. */
  isZeroUnpriced: boolean;
}

/** One row by itself, with all that there is to say about it. */
export function readLine(line: Line, style: LineStyle): { dish: FileDish; messages: RowMessage[] } {
  const messages: RowMessage[] = [];
  const say = (cause: RowCause, value?: string) => {
    messages.push(messageAbout(line, cause, value));
  };

  function priceIn(cell: string) {
    const price = readPrice(cell, style);
    if ('fault' in price) say(price.fault, cell);
    else if (price.isRounded) say('price-rounded', cell);
    const amount = 'amount' in price ? price.amount : undefined;
    return amount === 0 && style.isZeroUnpriced ? undefined : amount;
  }

  function availability() {
    const word = plain(line.available.toLowerCase()) || line.available.replace(/-|\ufe0f/g, '');
    if (YES.test(word) || NO.test(word)) return YES.test(word);
    if (word) say('bad-availability', line.available);
    return undefined;
  }

  function groupIn(text: string): FileGroup[] {
    const group = parseGroup(text, style.currency);
    if (group && !check(itemChanges, { optionGroups: [group] }).errors) return [group];
    say('bad-options', text);
    return [];
  }

  const price = priceIn(line.price);
  const sizes = sizesOf(line, price, priceIn);
  const labels = [line.category, line.sizeGroup, ...sizes.map(({ name }) => name)];
  for (const label of labels) if (label.length > MAX_LABEL) say('label-too-long', label);
  if (line.name.length > MAX_NAME) say('name-too-long');
  if (line.description.length > MAX_DESCRIPTION) say('description-cut');

  const { row, id, name, category, sizeGroup } = line;
  const dish = {
    ...{ row, id, name, category, price, sizeGroup, sizes },
    description: shortened(line.description),
    available: availability(),
    options: (line.options.match(/^.*\S.*$/gm) ?? []).flatMap(groupIn),
  };
  // The cells of a damaged row are not where they belong, so nothing else about it is true.
  return { dish, messages: line.damage ? [messageAbout(line, line.damage)] : messages };
}

function sizesOf(line: Line, price: Size['price'], priceIn: (cell: string) => Size['price']) {
  const inColumns = line.sizePrices
    .map(({ size, price: cell }) => ({
      name: line.size ? `${line.size} / ${size}` : size,
      price: priceIn(cell),
    }))
    .filter((size) => size.price !== undefined);
  if (inColumns.length === 0) return line.size ? [{ name: line.size, price }] : [];
  return price === undefined ? inColumns : [{ name: line.size || 'Regular', price }, ...inColumns];
}

function shortened(description: string) {
  if (description.length <= MAX_DESCRIPTION) return description;
  return `${description.slice(0, MAX_DESCRIPTION - 1).replace(/\p{Cs}$/u, '')}…`;
}
