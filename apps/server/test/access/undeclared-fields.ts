import type { SchemaFieldDescription } from 'yup';

/** The paths in a reply that its schema does not name. */
export function undeclaredFields(
  schema: SchemaFieldDescription | undefined,
  value: unknown,
  path = 'reply',
): string[] {
  if (!schema) return [path];
  if (typeof value !== 'object' || value === null) return [];
  const fieldOf = (key: string) => {
    if ('innerType' in schema) return schema.innerType as SchemaFieldDescription;
    return 'fields' in schema ? schema.fields[key] : undefined;
  };
  return Object.entries(value).flatMap(([key, part]) =>
    undeclaredFields(fieldOf(key), part, `${path}.${key}`),
  );
}
