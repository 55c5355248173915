import * as z from 'zod/mini';

import {
  DomainError,
  entitlementSchema,
  installationSchema,
  listChangedTableNames,
  ROW_SCHEMAS,
  settingsSchema,
  type TableName,
  type Tables,
} from '@/domain';
import { selectChangedItems } from '@/lib/collections';

import { FormatError } from './format-error';

const compiledSchemas: Partial<Record<TableName, z.ZodMiniType>> = {
  settings: settingsSchema,
  entitlement: entitlementSchema,
  installation: installationSchema,
};

/** Array schemas are compiled, because uncompiled validation dominates loading without a JIT. */
export function getTableSchema(tableName: TableName): z.ZodMiniType {
  return (compiledSchemas[tableName] ??= z.compile(
    z.array(ROW_SCHEMAS[tableName as keyof typeof ROW_SCHEMAS]),
  ));
}

/** Stops at the first invalid row. Collecting every issue of a large table exhausts memory. */
export function assertValidTable(
  tableName: TableName,
  schema: z.ZodMiniType,
  table: unknown,
): void {
  const rows: unknown[] = Array.isArray(table) ? table : [];
  if (z.validate(schema, table)) return;
  const rowIndex = rows.findIndex((row) => !z.validate(schema, [row]));
  throw new FormatError('invalid_value', {
    tableName,
    rowIndex: rowIndex < 0 ? undefined : rowIndex,
  });
}

/** Guarantees that a commit contains no value that the next load would reject. */
export function assertValidChanges(previous: Tables, next: Tables): void {
  for (const tableName of listChangedTableNames(previous, next)) {
    const [previousTable, nextTable] = [previous[tableName], next[tableName]];
    const changes =
      Array.isArray(previousTable) && Array.isArray(nextTable)
        ? selectChangedItems<unknown>(previousTable, nextTable)
        : nextTable;
    if (!z.validate(getTableSchema(tableName), changes))
      throw new DomainError('invalid_value', 'Changed row violates its schema', { tableName });
  }
}
