import { oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { out } from '../core/outputs';

// The wording is for API callers; the app words each cause itself.

/** The owner must correct these rows, or agree to leave their dishes out. */
const FAULTS = {
  'no-name': 'it has no dish name',
  'name-too-long': 'the name has more than 100 characters',
  'label-too-long': '"{value}" has more than 60 characters',
  'bad-price': '"{value}" is not one price, from 0 to 1,000,000 in this currency',
  'ambiguous-price': 'the price "{value}" could mean two amounts; write it as 1250 or 1.25',
  'bad-availability': '"{value}" is neither yes nor no',
  'bad-options': '"{value}" is not written like "Size (pick 1): Small | Large +20"',
  'impossible-options': 'its options ask for too many picks, are too many, or cost less than zero',
  'extra-cells': 'it has more cells than the header; put quotes around a cell that holds a comma',
  'broken-quotes': 'a quotation mark is not closed, so the rows from here on may be misread',
  conflict: 'row {value} has the same dish with other details',
  'size-missing': 'it has no size, though other rows of this dish have one',
  'several-matches': 'the menu has several dishes with this name; give its category',
  'menu-full': 'a menu holds at most 200 categories and 5,000 dishes',
} as const;

const REMARKS = {
  repeated: 'it repeats row {value}',
  archived: 'it is archived',
  'not-a-dish': 'it is not a dish',
  'price-needed': 'it has no price, and stays unavailable until it has one',
  'price-kept': 'it has no price, so the one on the menu stays',
  'price-rounded': 'the price {value} was rounded to two decimals',
  'size-unpriced': 'the size "{value}" has no price, so it was not read',
  'size-off': 'the size "{value}" is not available, so it was not read',
  'description-cut': 'the description was cut to 500 characters',
  unnamed: 'it has no name, so it is named after its ID and comes in unavailable',
  heading: 'it was read as a category for the rows under it',
  'categories-filled': 'an empty category was read as the one above it',
  'column-unused': 'the column "{value}" was not read',
  'modifiers-unread': 'the file names modifiers but not their choices, so they were not read',
  'sheet-unread': 'the sheet "{value}" was not read',
  'encoding-assumed': 'the file is not Unicode and was read as Windows-1252; check its accents',
} as const;

const CAUSES = { ...FAULTS, ...REMARKS };
export type RowCause = keyof typeof CAUSES;

export const rowMessage = shape({
  /** As a spreadsheet numbers it. Null for a message about the whole file. */
  row: out.integer.nullable(),
  name: out.text,
  cause: oneOf(Object.keys(CAUSES) as RowCause[]),
  /** The cell, heading or other row that the cause is about. */
  value: out.text,
  message: out.text,
});
export type RowMessage = InferType<typeof rowMessage>;

const SHOWN_LENGTH = 100;

export function messageAbout(
  { row, name }: { row: number | null; name: string },
  cause: RowCause,
  about: string | number = '',
): RowMessage {
  const value = String(about).slice(0, SHOWN_LENGTH);
  const words = CAUSES[cause].replace('{value}', () => value);
  const message = `${row === null ? 'File' : `Row ${row}`}: ${words}`;
  return { row, name: name.slice(0, SHOWN_LENGTH), cause, value, message };
}

export const isFault = ({ cause }: RowMessage) => cause in FAULTS;
