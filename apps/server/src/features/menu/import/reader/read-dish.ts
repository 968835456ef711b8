import { isDeepStrictEqual } from 'node:util';
import { isFault, messageAbout, type RowMessage } from '@food-delivery/contract';
import type { FileDish, Size } from '../reading';
import type { DishRows } from './group-lines';
import { type LineStyle, readLine } from './read-line';

interface DishReading {
  /** Absent if any of its rows is wrong: without that row, its cheapest size is not known. */
  dish?: FileDish;
  messages: RowMessage[];
}

/** Makes one dish of its rows. */
export function readDish([first, ...others]: DishRows, style: LineStyle): DishReading {
  const head = readLine(first, style);
  const rest = others.map((line) => readLine({ ...line, name: line.name || first.name }, style));
  const messages = [head, ...rest].flatMap((line) => line.messages);
  if (messages.some(isFault)) return { messages: messages.filter(isFault) };

  const rows = withoutRepeats([head.dish, ...rest.map(({ dish }) => dish)], messages);
  const sizes = rows.flatMap((row) => row.sizes);
  const isAnySizePriced = sizes.some(isPriced);
  for (const row of sizes.length > 0 ? rows : []) {
    const [size] = row.sizes;
    if (!size) messages.push(messageAbout(row, 'size-missing'));
    else if (isAnySizePriced && !isPriced(size)) {
      messages.push(messageAbout(row, 'size-unpriced', size.name));
    }
  }

  const stated = rows.flatMap(({ available }) => available ?? []);
  const dish = {
    ...head.dish,
    description: rows.find(({ description }) => description)?.description ?? '',
    available: stated.length > 0 ? stated.includes(true) : undefined,
    sizes: sizesOnSale(rows, isAnySizePriced, messages),
    options: rows.find(({ options }) => options.length > 0)?.options ?? [],
  };
  if (!dish.name) messages.push(messageAbout(dish, 'no-name'));
  return messages.some(isFault) ? { messages: messages.filter(isFault) } : { dish, messages };
}

const isPriced = ({ price }: Size) => price !== undefined;

/** A choice has no switch of its own in a file, so a size that is off beside others is left out. */
function sizesOnSale(rows: FileDish[], isAnySizePriced: boolean, messages: RowMessage[]) {
  const isAnyOn = rows.some(({ available }) => available !== false);
  return rows.flatMap((row) => {
    if (!isAnyOn || row.available !== false) {
      return isAnySizePriced ? row.sizes.filter(isPriced) : row.sizes;
    }
    messages.push(messageAbout(row, 'size-off', row.sizes[0]?.name));
    return [];
  });
}

function withoutRepeats(rows: FileDish[], messages: RowMessage[]): FileDish[] {
  const bySize = new Map<string, FileDish>();
  const details = ({ price, sizes, available, description, options }: FileDish) => [
    ...[price, available, description, options],
    sizes.map((size) => size.price),
  ];
  for (const row of rows) {
    const size = row.sizes[0]?.name.toLowerCase() ?? '';
    const earlier = bySize.get(size);
    if (earlier) {
      const isSame = isDeepStrictEqual(details(row), details(earlier));
      messages.push(messageAbout(row, isSame ? 'repeated' : 'conflict', earlier.row));
    } else {
      bySize.set(size, row);
    }
  }
  return [...bySize.values()];
}
