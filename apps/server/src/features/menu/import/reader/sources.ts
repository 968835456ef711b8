import type { ColumnRole } from '@food-delivery/contract';
import type { Source } from '../reading';
import { plain } from './headings';

/** Headings that, together, only one system writes. */
const SIGNS: [Source, string[]][] = [
  ['export', ['dish id']],
  ['square', ['token', 'item name']],
  ['square', ['item name', 'variation name', 'sku']],
  ['loyverse', ['handle', 'sku']],
  ['tastyigniter', ['minimum quantity', 'status']],
  ['tastyigniter', ['menu name', 'menu price']],
  ['grab', ['item id', 'available status']],
];

const OF_A_STORE = /\[.+\]\s*$/;

const headingsWith = (headings: string[], digit: number) =>
  headings.flatMap((heading, index) =>
    heading.includes(String(digit)) && !OF_A_STORE.test(heading) ? index : [],
  );

/** Loyverse's headings follow the account's language, but their order and brackets do not. */
const hasLoyverseShape = (headings: string[]) =>
  headings.filter((heading) => OF_A_STORE.test(heading)).length >= 2 &&
  [1, 2, 3].every((digit) => headingsWith(headings, digit).length >= 2);

export function sourceOf(headings: string[]): Source {
  const names = new Set(headings.map((heading) => plain(heading.toLowerCase()).replace(/ /g, '')));
  const sign = SIGNS.find(([, needed]) =>
    needed.every((name) => names.has(name.replace(/ /g, ''))),
  );
  return sign?.[0] ?? (hasLoyverseShape(headings) ? 'loyverse' : 'sheet');
}

export const isAnotherSystem = (source: Source) => source !== 'sheet' && source !== 'export';

/** For a Loyverse export that is not in English. */
export function loyverseRolesByPlace(headings: string[]): (ColumnRole | undefined)[] | undefined {
  const isEnglish = headings.some((heading) => plain(heading) === 'option 1 value');
  if (isEnglish || !hasLoyverseShape(headings)) return undefined;

  const roles: (ColumnRole | undefined)[] = ['handle', undefined, 'name', 'category'];
  // Older exports have no description, and their options start a column sooner.
  if (headingsWith(headings, 1)[0] === 6) roles[4] = 'description';
  for (const digit of [1, 2, 3]) {
    const [name = 0, value = 0] = headingsWith(headings, digit);
    roles[name] = 'sizeGroup';
    roles[value] = 'size';
  }
  const store = headings.findIndex((heading) => OF_A_STORE.test(heading));
  roles[store] = 'available';
  roles[store + 1] = 'price';
  return roles;
}
