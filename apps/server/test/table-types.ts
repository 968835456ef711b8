import ts from 'typescript';
import type { Insertable, Selectable } from 'kysely';
import type { Tables } from '../src/infra/db/database';

/** @public Read by the compiler below, which finds it by this name. */
export type TableTypes = {
  [Name in keyof Tables]: { read: Selectable<Tables[Name]>; written: Insertable<Tables[Name]> };
};

export interface ColumnFacts {
  kind: string;
  isNullable: boolean;
  /** An insert may leave it out. */
  isOptional: boolean;
  /** Every value that it can hold, where those are few. */
  values?: string[];
}

/** What the query builder's types say of each column, by `table.column`. */
export function readTableTypes(): Record<string, ColumnFacts> {
  const program = ts.createProgram([__filename], {
    strict: true,
    target: ts.ScriptTarget.ES2023,
    module: ts.ModuleKind.Preserve,
    types: ['node'],
  });
  const checker = program.getTypeChecker();
  const declaration = program.getSourceFile(__filename)?.statements.find(ts.isTypeAliasDeclaration);
  if (!declaration) throw new Error('TableTypes was not found.');

  const fieldsOf = (type: ts.Type | undefined) =>
    new Map(type?.getProperties().map((field) => [field.name, checker.getTypeOfSymbol(field)]));
  const partsOf = (type: ts.Type) => (type.isUnion() ? type.types : [type]);
  const allows = (type: ts.Type, flag: ts.TypeFlags) =>
    partsOf(type).some(({ flags }) => flags & flag);

  function kindOf(type: ts.Type) {
    if (type.flags & ts.TypeFlags.StringLike) return 'string';
    if (type.flags & ts.TypeFlags.NumberLike) return 'number';
    if (type.flags & ts.TypeFlags.BooleanLike) return 'boolean';
    if (type.flags & (ts.TypeFlags.Any | ts.TypeFlags.Unknown)) return 'anything';
    return type.getSymbol()?.name === 'Buffer' ? 'bytes' : 'json';
  }

  function factsOf(read: ts.Type, written: ts.Type | undefined): ColumnFacts {
    const parts = partsOf(checker.getNonNullableType(read));
    const kinds = new Set<string>(parts.map(kindOf));
    if (allows(read, ts.TypeFlags.Undefined)) kinds.add('undefined');
    if (written && partsOf(written).some((part) => checker.isArrayType(part)))
      kinds.add('a list that pg would not send as JSON');
    const literals = parts.filter((part) => part.isStringLiteral()).map(({ value }) => value);
    return {
      kind: [...kinds].join(' or '),
      isNullable: allows(read, ts.TypeFlags.Null),
      isOptional: !written || allows(written, ts.TypeFlags.Undefined),
      ...(literals.length > 0 && { values: literals.sort() }),
    };
  }

  const columns: Record<string, ColumnFacts> = {};
  for (const [table, shapes] of fieldsOf(checker.getTypeAtLocation(declaration))) {
    const written = fieldsOf(fieldsOf(shapes).get('written'));
    for (const [column, read] of fieldsOf(fieldsOf(shapes).get('read')))
      columns[`${table}.${column}`] = factsOf(read, written.get(column));
  }
  return columns;
}
