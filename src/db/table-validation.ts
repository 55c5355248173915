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

/** Compiled array schemas validate about four times faster without a JIT, as on Hermes. */
function getTableSchema(tableName: TableName): z.ZodMiniType {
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

/** Compares by identity at the same index, and at the index that an insertion or removal implies. */
function selectChangedRows(previous: readonly unknown[], next: readonly unknown[]): unknown[] {
  const offset = previous.length - next.length;
  return next.filter((row, index) => row !== previous[index] && row !== previous[index + offset]);
}

/** Guarantees that a commit contains nothing that the next load would reject. */
export function assertValidChanges(previous: Tables, next: Tables): void {
  for (const tableName of listChangedTableNames(previous, next)) {
    const [previousTable, nextTable] = [previous[tableName], next[tableName]];
    const changes =
      Array.isArray(previousTable) && Array.isArray(nextTable)
        ? selectChangedRows(previousTable, nextTable)
        : nextTable;
    const violation = findSchemaViolation(tableName, changes);
    if (violation)
      throw new DomainError('invalid_value', 'Changed row violates its schema', {
        tableName,
        field: violation.field,
      });
  }
}
