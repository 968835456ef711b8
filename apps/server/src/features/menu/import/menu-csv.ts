import { formatAmount } from '@food-delivery/domain';
import { stringify } from 'csv-stringify/sync';
import { guardFormulas } from '../../../infra/formula-guard';
import type { StoredDish, WholeMenu } from '../whole-menu-store';
import { formatOptions } from './options-text';

const COLUMNS: Record<string, (dish: StoredDish, category: string) => string> = {
  Category: (_dish, category) => category,
  Name: ({ name }) => name,
  Description: ({ description }) => description,
  // For the owner to fill. Sizes that are on the menu already are among the options.
  Size: () => '',
  Price: ({ price, priceNeeded }) => (priceNeeded ? '' : formatAmount(price)),
  // Left empty while the price is, so that typing a price is enough to put the dish on sale.
  Available: ({ available, priceNeeded }) => (priceNeeded ? '' : available ? 'Yes' : 'No'),
  Options: ({ optionGroups }) => formatOptions(optionGroups),
  'Dish ID': ({ id }) => id,
};

export function menuCsv({ categories, dishes }: WholeMenu): string {
  const rows = categories.flatMap(({ id, name }) =>
    dishes
      .filter(({ categoryId }) => categoryId === id)
      .map((dish) => Object.values(COLUMNS).map((cell) => guardFormulas(cell(dish, name)))),
  );
  // Excel reads the file as UTF-8 only if it starts with a byte order mark.
  return stringify([Object.keys(COLUMNS), ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  });
}
