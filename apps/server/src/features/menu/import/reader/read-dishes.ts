import { isFault, messageAbout, type RowMessage } from '@food-delivery/contract';
import type { Source } from '../reading';
import { dishLines } from './dish-lines';
import { type DishRows, groupLines } from './group-lines';
import type { Line } from './lines';
import { readDish } from './read-dish';
import { decimalMarkOf } from './read-price';
import { isAnotherSystem } from './sources';

const isSkip = (message: RowMessage) => isFault(message) || message.cause === 'repeated';

export function readDishes(all: Line[], source: Source, currency: string) {
  const { lines, skipped, notes } = dishLines(all, source);
  const prices = lines.flatMap((line) => [line, ...line.sizePrices]).map(({ price }) => price);
  const isExported = isAnotherSystem(source);
  const style = { currency, decimalMark: decimalMarkOf(prices), isZeroUnpriced: isExported };

  /** A record that another system holds is a dish even without a name, unlike a stray typed row. */
  function named(rows: DishRows): DishRows {
    const [first, ...rest] = rows;
    if (first.name || !first.id || !isExported) return rows;
    const line = { ...first, name: `Unnamed dish ${first.id}`, available: 'no' };
    notes.push(messageAbout(line, 'unnamed'));
    return [line, ...rest];
  }

  const readings = groupLines(lines).map((rows) => readDish(named(rows), style));
  const messages = readings.flatMap((reading) => reading.messages);
  return {
    dishes: readings.flatMap(({ dish }) => dish ?? []),
    skipped: [...skipped, ...messages.filter(isSkip)],
    notes: [...notes, ...messages.filter((message) => !isSkip(message))],
  };
}
