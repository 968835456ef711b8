import { flag, integer, oneOf, shape, text } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';
import { rowMessage } from './menu-import-causes';

export const MAX_MENU_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_MENU_FILE_ROWS = 5_000;

/** What a column can hold. With `sizePrice`, the heading is a size and the cells are its prices. */
export const COLUMN_ROLES = [
  'name',
  'price',
  'category',
  'description',
  'size',
  'sizePrice',
  'sizeGroup',
  'available',
  'options',
  'id',
  'handle',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Several columns may have one of these roles. Any other role belongs to one column. */
export const SHARED_ROLES: ColumnRole[] = ['category', 'size', 'sizePrice', 'sizeGroup'];

const column = shape({
  /** From 0. */
  index: out.integer,
  heading: out.text,
  /** Its first filled cell. */
  sample: out.text,
  role: out.oneOfOrNull(COLUMN_ROLES),
});
export type FileColumn = InferType<typeof column>;

export function missingColumns(columns: FileColumn[]) {
  const has = (wanted: ColumnRole) => columns.some(({ role }) => role === wanted);
  return [
    ...(has('name') ? [] : (['name'] as const)),
    ...(has('price') || has('sizePrice') ? [] : (['price'] as const)),
  ];
}

const PAIR = `\\d{1,3}:(${COLUMN_ROLES.join('|')})`;

/** The `columns` of an import's query, such as `0:name,3:price`. */
export const formatColumnRoles = (columns: FileColumn[]) =>
  columns.flatMap(({ index, role }) => (role ? `${index}:${role}` : [])).join(',');

export function parseColumnRoles(pairs: string): (ColumnRole | undefined)[] {
  const roles: (ColumnRole | undefined)[] = [];
  for (const [index, name] of pairs.split(',').map((pair) => pair.split(':'))) {
    if (index) roles[Number(index)] = COLUMN_ROLES.find((role) => role === name);
  }
  return roles;
}

function hasNoRoleTwice(pairs = '') {
  const single = parseColumnRoles(pairs).filter((role) => role && !SHARED_ROLES.includes(role));
  return new Set(single).size === single.length;
}

const importQuery = shape({
  dryRun: flag().optional(),
  /** Without this, one wrong row stops the whole import. */
  skipWrongRows: flag().optional(),
  /** Replaces the roles that the headings suggest. */
  columns: text(2_000)
    .matches(new RegExp(`^(${PAIR}(,${PAIR})*)?$`), 'invalid')
    .test({ message: 'invalid', test: hasNoRoleTwice })
    .optional(),
  /** A workbook's sheet, from 0. */
  sheet: integer(0, 999).optional(),
});
export type MenuImportQuery = InferType<typeof importQuery>;

const dishState = shape({
  name: out.text,
  category: out.text,
  description: out.text,
  /** Null for a dish whose price is needed. */
  price: out.money.nullable(),
  available: out.flag,
  options: out.list(
    shape({
      name: out.text,
      minPick: out.integer,
      maxPick: out.integer,
      choices: out.list(shape({ name: out.text, priceDelta: out.money })),
    }),
  ),
});
export type DishState = InferType<typeof dishState>;

const menuImport = shape({
  isApplied: out.flag,
  source: oneOf(['sheet', 'export', 'loyverse', 'square', 'tastyigniter', 'grab']),
  /** Empty for a CSV file. */
  sheets: out.list(out.text),
  sheet: out.integer,
  columns: out.list(column),
  /** No row is read until these have a column. */
  missingColumns: out.list(oneOf(['name', 'price'])),
  added: out.list(shape({ row: out.integer, dish: dishState })),
  changed: out.list(shape({ row: out.integer, dish: dishState, before: dishState })),
  unchangedCount: out.integer,
  skipped: out.list(rowMessage),
  /** What was read in a way that the owner should check. */
  notes: out.list(rowMessage),
});
export type MenuImport = InferType<typeof menuImport>;

export const menuImportEndpoints = defineEndpoints({
  importMenu: {
    summary: 'Add and update dishes from a CSV or XLSX file, all or none; `dryRun` only previews',
    method: 'POST',
    path: '/restaurants/:restaurantId/menu/import',
    touches: ['menu'],
    access: 'owner',
    query: importQuery,
    upload: true,
    output: menuImport,
  },
  exportMenu: {
    summary: 'The menu as a spreadsheet that imports back unchanged',
    method: 'GET',
    path: '/restaurants/:restaurantId/menu/export',
    access: 'owner',
    isLarge: true,
    mediaType: 'text/csv; charset=utf-8',
  },
});
