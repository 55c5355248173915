import * as z from 'zod/mini';

import { countCommonPrefix, upsertById } from '@/lib/collections';
import { memoizeByIdentity } from '@/lib/memoize';

import { DomainError } from './errors';
import {
  ROW_SCHEMAS,
  type RecordTableName,
  type RecordTables,
  type RowTypes,
  type Tables,
} from './tables';

export const indexById = memoizeByIdentity(<Row extends { id: string }>(rows: readonly Row[]) => {
  const index = new Map<string, Row>();
  rows.forEach((row) => index.set(row.id, row));
  return index as ReadonlyMap<string, Row>;
});

/** Scans the table once, newest first. Suits a single lookup of a row that may not exist. */
export function findRow<Name extends RecordTableName>(
  tables: RecordTables,
  tableName: Name,
  id: string | undefined,
): RowTypes[Name] | undefined {
  const rows: readonly RowTypes[Name][] = tables[tableName];
  return rows.findLast((row) => row.id === id);
}

/** Resolves a reference through a memoized index. Throws when `id` is not in the table. */
export function getRow<Name extends RecordTableName>(
  tables: RecordTables,
  tableName: Name,
  id: string,
): RowTypes[Name] {
  const rows: readonly RowTypes[Name][] = tables[tableName];
  const row = indexById(rows).get(id);
  if (!row) throw new DomainError('record_not_found', 'Row does not exist', { tableName, id });
  return row;
}

/** Validates `value` in its stored form, so that a row in memory equals the row after a reload. */
export function parseRow<Row>(schema: z.ZodMiniType<Row>, value: NoInfer<Row>): Row {
  const result = schema.safeParse(JSON.parse(JSON.stringify(value)));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new DomainError('invalid_value', 'Row violates its schema', {
    field: issue?.path.join('.') ?? '',
    issue: issue?.code ?? '',
  });
}

export function upsertRow<Name extends RecordTableName>(
  tables: Tables,
  tableName: Name,
  row: RowTypes[Name],
): Tables {
  const rows: readonly RowTypes[Name][] = (tables as RecordTables)[tableName];
  return {
    ...tables,
    [tableName]: upsertById(rows, parseRow<RowTypes[Name]>(ROW_SCHEMAS[tableName], row)),
  };
}

/** Returns `rows` itself when `update` returns every row unchanged. */
export function mapRows<Row>(rows: readonly Row[], update: (row: Row) => Row): readonly Row[] {
  const nextRows = rows.map(update);
  return countCommonPrefix(rows, nextRows) === rows.length ? rows : nextRows;
}

/** Applies `update` to each row. The table keeps its identity when every row does. */
export function updateRows<Name extends RecordTableName>(
  tables: Tables,
  tableName: Name,
  update: (row: RowTypes[Name]) => RowTypes[Name],
): Tables {
  const rows: readonly RowTypes[Name][] = (tables as RecordTables)[tableName];
  const nextRows = mapRows(rows, update);
  return nextRows === rows ? tables : { ...tables, [tableName]: nextRows };
}

/** Keeps the rows that pass `shouldKeep`. The table keeps its identity when all do. */
export function filterRows<Name extends RecordTableName>(
  tables: Tables,
  tableName: Name,
  shouldKeep: (row: RowTypes[Name]) => boolean,
): Tables {
  const rows: readonly RowTypes[Name][] = (tables as RecordTables)[tableName];
  const kept = rows.filter(shouldKeep);
  return kept.length === rows.length ? tables : { ...tables, [tableName]: kept };
}

export function removeRow(tables: Tables, tableName: RecordTableName, id: string): Tables {
  const removed = getRow(tables, tableName, id);
  return filterRows(tables, tableName, (row) => row !== removed);
}

/** Trims optional text; blank text is stored as absent. */
export function trimOptionalText(text: string | undefined): string | undefined {
  return text?.trim() || undefined;
}

/** Replaces each row whose id is a key of `replacements`, or removes it where the value is `undefined`. */
export function replaceRows<Name extends RecordTableName>(
  tables: Tables,
  tableName: Name,
  replacements: ReadonlyMap<string, RowTypes[Name] | undefined>,
): Tables {
  if (replacements.size === 0) return tables;
  const kept = filterRows(
    tables,
    tableName,
    ({ id }) => !replacements.has(id) || replacements.get(id) !== undefined,
  );
  return updateRows(kept, tableName, (row) => replacements.get(row.id) ?? row);
}

/** Validates and upserts `rows` in linear time. */
export function upsertRows<Name extends RecordTableName>(
  tables: Tables,
  tableName: Name,
  rows: readonly RowTypes[Name][],
): Tables {
  if (rows.length === 0) return tables;
  const storedRows: readonly RowTypes[Name][] = (tables as RecordTables)[tableName];
  const pending = new Map(
    rows.map((row) => [row.id, parseRow<RowTypes[Name]>(ROW_SCHEMAS[tableName], row)]),
  );
  const replaced = storedRows.map((stored) => {
    const row = pending.get(stored.id);
    if (row) pending.delete(row.id);
    return row ?? stored;
  });
  return { ...tables, [tableName]: replaced.concat([...pending.values()]) };
}
