import * as z from 'zod/mini';

import {
  DomainError,
  entitlementSchema,
  listChangedTableNames,
  ROW_SCHEMAS,
  settingsSchema,
  type TableName,
  type Tables,
} from '@/domain';
import { selectChangedItems } from '@/lib/collections';

/** The version of the table schemas, shared by the replicas, the snapshot and backup files. */
export const FORMAT_VERSION = 1;

export interface SchemaViolation {
  tableName: TableName;
  /** Absent when the table as a whole is invalid or is not an array. */
  rowIndex?: number;
  field: string;
}

const compiledSchemas: Partial<Record<TableName, z.ZodMiniType>> = {
  settings: settingsSchema,
  entitlement: entitlementSchema,
};

/** Array schemas are compiled, because uncompiled validation dominates loading without a JIT. */
export function getTableSchema(tableName: TableName): z.ZodMiniType {
  return (compiledSchemas[tableName] ??= z.compile(
    z.array(ROW_SCHEMAS[tableName as keyof typeof ROW_SCHEMAS]),
  ));
}

export function findSchemaViolation(
  tableName: TableName,
  table: unknown,
): SchemaViolation | undefined {
  const schema = getTableSchema(tableName);
  if (z.validate(schema, table)) return undefined;
  const path = schema.safeParse(table).error?.issues[0]?.path ?? [];
  const [rowIndex, ...rowPath] = path;
  return typeof rowIndex === 'number'
    ? { tableName, rowIndex, field: rowPath.join('.') }
    : { tableName, field: path.join('.') };
}

/** Guarantees that a commit contains nothing that the next load would reject. */
export function assertValidChanges(previous: Tables, next: Tables): void {
  for (const tableName of listChangedTableNames(previous, next)) {
    const [previousTable, nextTable] = [previous[tableName], next[tableName]];
    const changes =
      Array.isArray(previousTable) && Array.isArray(nextTable)
        ? selectChangedItems<unknown>(previousTable, nextTable)
        : nextTable;
    const violation = findSchemaViolation(tableName, changes);
    if (violation)
      throw new DomainError('invalid_value', 'Changed row violates its schema', {
        tableName,
        field: violation.field,
      });
  }
}
