import { COLUMN_ROLES, type ColumnRole } from '@food-delivery/contract';
import { foldText } from '@food-delivery/domain';

/** The headings of each role, the likeliest first, as `plain` spells them. */
const HEADINGS: Record<ColumnRole, string> = {
  name: `item name, dish name, product name, menu name, food name, name, dish, item, menu item,
    product, name of dish, name of item, food item, food, title, dishes, items, products, menu,
    pangalan, pagkain, ulam, produkto, nombre, nome, nom, nama, artikel`,
  price: `price, selling price, sell price, item price, menu price, unit price, retail price,
    regular price, base price, default price, sale price, price each, prices, srp, amount, rate,
    presyo, halaga, precio, preco, prix, preis, harga, php`,
  category: `category, categories, category name, reporting category, menu category, item category,
    product category, section, menu section, group, menu group, course, type, kategorya, uri,
    categoria, categorie, kategori, kategorie`,
  description: `description, item description, menu description, product description, desc, details,
    inclusions, ingredients, notes, paglalarawan, deskripsyon, descripcion, descricao, deskripsi,
    beschreibung`,
  size: `size, sizes, variation name, variation, variant, variant name, portion, serving,
    serving size, sukat, laki, option 1 value, option 2 value, option 3 value`,
  sizePrice: '',
  sizeGroup: 'option 1 name, option 2 name, option 3 name, option name 1, option name 2',
  available: `available, available for sale, availability, is available, available status, status,
    active, enabled, sellable`,
  options: 'options, option groups',
  id: 'dish id, id, item id, menu id',
  handle: 'handle',
};

const SIZE =
  /^(xs|s|m|l|xl|xxl|small|med|medium|large|extra large|reg|regular|solo|single|double|half|whole|family|party|sharing|barkada|jumbo|slice|tall|grande|venti|hot|iced|(good for )?\d+( \d+)? ?(oz|ml|l|g|kg|pcs?|in|inch|pax))$/;

/** `*ItemName` and `ITEM_NAME` both become `item name`. */
export const plain = (text: string) =>
  foldText(text.slice(0, 200).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

const squeezed = (text: string) => text.replace(/\s/g, '');

export interface Guess {
  role: ColumnRole;
  /** Lower is likelier. */
  rank: number;
}

const GUESSES = new Map<string, Guess>(
  COLUMN_ROLES.flatMap((role) =>
    (squeezed(HEADINGS[role]).match(/[^,]+/g) ?? []).map((name, rank) => [name, { role, rank }]),
  ),
);
const LOOSE_RANK = 100;

/** The size in a heading such as `Large`, `Price (Large)` or `16 oz price`. */
export const sizeIn = (heading: string) =>
  heading
    .replace(/(?<!\p{L})(price|presyo|php)(?!\p{L})|[()[\]*:_\p{Sc}]/giu, ' ')
    .replace(/^[\s-]+|[\s-]+$/g, '');

export function guessRole(heading: string): Guess | undefined {
  const whole = plain(heading);
  const exact = GUESSES.get(squeezed(whole));
  if (exact) return exact;
  if (SIZE.test(plain(sizeIn(heading.slice(0, 200))))) return { role: 'sizePrice', rank: 0 };

  // Brackets hold a unit or a store's name, as in `Price (₱)` and `Price [Main Street]`.
  const bare = GUESSES.get(squeezed(plain(heading.replace(/[([].*/s, ''))));
  if (bare) return { ...bare, rank: bare.rank + 0.5 };
  return /^(price|presyo) (?!list)/.test(whole) ? { role: 'price', rank: LOOSE_RANK } : undefined;
}
