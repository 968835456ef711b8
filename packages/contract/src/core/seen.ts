import { shape } from '@food-delivery/domain/fields';
import type { AnyObjectSchema, ObjectShape } from 'yup';
import { problem } from './problems';

/** Earlier values of these fields, as whoever sends a change saw them. */
export const seenOf = <Fields extends ObjectShape>(fields: Fields) =>
  shape(fields)
    .partial()
    .optional()
    .meta({
      jsonSchema: {
        description: 'What you last read. If one of these has changed since, nothing is saved',
      },
    });

/** The body of an edit: any of the fields, and in `seen` what they were. */
export const changesTo = <Fields extends ObjectShape>(fields: Fields) =>
  shape({ ...fields, seen: seenOf(fields) }).partial();

export const hasParts = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Compares JSON values. The order of an object's fields does not count. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (!hasParts(a) || !hasParts(b)) return Object.is(a, b);
  const names = new Set([...Object.keys(a), ...Object.keys(b)]);
  return [...names].every((name) => isSameValue(a[name], b[name]));
}

/** A stored thing as its input would be: tidied, and without what cannot be typed. */
export const asInput = (schema: AnyObjectSchema, stored: object) =>
  schema.cast(stored, { stripUnknown: true, assert: false }) as Record<string, unknown>;

/**
 * Refuses an edit whose maker saw something other than what is stored. A field that already holds
 * the wanted value is no obstacle, so an edit can be repeated after a lost reply.
 */
export function assertAsSeen(
  schema: AnyObjectSchema,
  stored: object,
  { seen, ...wanted }: { seen?: object } & Record<string, unknown>,
): void {
  if (!seen) return;
  const now = asInput(schema, stored);
  const changed = Object.entries(seen).flatMap(([name, value]) =>
    isSameValue(now[name], value) || isSameValue(now[name], wanted[name])
      ? []
      : [[name, now[name]] as const],
  );
  if (changed.length > 0)
    throw problem('changed-meanwhile', { current: Object.fromEntries(changed) });
}
