import { oneOf, shape } from '@food-delivery/domain/fields';
import { array, boolean, type ISchema, number, string } from 'yup';

/** The parts of a reply. They declare and document it; the server sends no other field. */
export const out = {
  text: string().defined(),
  /** ISO 8601. */
  time: string()
    .defined()
    .meta({ jsonSchema: { description: 'ISO 8601' } }),
  number: number().defined(),
  integer: number().integer().defined(),
  money: number()
    .integer()
    .defined()
    .meta({ jsonSchema: { description: 'Centavos' } }),
  /** The library that writes JSON Schema would leave null out of the list. */
  oneOfOrNull: <const Value extends string>(values: readonly Value[]) =>
    oneOf(values)
      .nullable()
      .meta({ jsonSchema: { enum: [...values, null] } }),
  flag: boolean().defined(),
  list: <Item>(item: ISchema<Item>) => array(item).defined(),
};

export const page = <Item>(item: ISchema<Item>) =>
  shape({ items: out.list(item), nextCursor: out.text.nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
