import { findRow } from '../schemas/rows';
import type { RecordTables, RowTypes } from '../schemas/tables';

export type NamedTableName = 'materials' | 'recipes' | 'outlets';

/** Two names are the same when their keys are: case, outer spaces and Unicode form are ignored. */
export function getNameKey(name: string): string {
  return name.trim().normalize().toLowerCase();
}

export function findRowByName<Name extends NamedTableName>(
  tables: RecordTables,
  tableName: Name,
  name: string,
): RowTypes[Name] | undefined {
  const rows: readonly RowTypes[Name][] = tables[tableName];
  const key = getNameKey(name);
  return rows.find((row) => getNameKey(row.name) === key);
}

/** Returns the other row that has `name`. A row that keeps its stored name has no conflict. */
export function findNameConflict<Name extends NamedTableName>(
  tables: RecordTables,
  tableName: Name,
  { id, name }: { id: string; name: string },
): RowTypes[Name] | undefined {
  const stored = findRow(tables, tableName, id);
  return stored && getNameKey(stored.name) === getNameKey(name)
    ? undefined
    : findRowByName(tables, tableName, name);
}
