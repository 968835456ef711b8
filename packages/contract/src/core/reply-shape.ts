import { ArraySchema, ObjectSchema, type Schema } from 'yup';
import type { Endpoint } from './endpoint';

/** FNV-1a. It only has to tell one text from the next, and must run where there is no `crypto`. */
function digest(value: unknown): number {
  const text = JSON.stringify(value);
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  }
  return hash >>> 0;
}

// This runs as the app starts, and most schemas are part of many replies.
const digests = new WeakMap<Schema, number>();

function partsOf(schema: Schema): unknown {
  if (schema instanceof ArraySchema) return digestOf(schema.innerType as Schema | undefined);
  if (!(schema instanceof ObjectSchema)) return schema.describe().oneOf;
  const fields = Object.entries(schema.fields as Record<string, Schema>);
  return fields.map(([name, field]) => [name, digestOf(field)]);
}

function digestOf(schema: Schema | undefined): number {
  if (!schema) return 0;
  const { nullable, optional, meta } = schema.spec;
  const known =
    digests.get(schema) ?? digest([schema.type, nullable, optional, meta, partsOf(schema)]);
  digests.set(schema, known);
  return known;
}

/** A short name for the shape of these endpoints' replies. It changes when any field of them does. */
export function replyShapeOf(endpoints: Endpoint[]): string {
  return digest(endpoints.map(({ path, output }) => [path, digestOf(output)])).toString(36);
}
