import {
  BUSINESS_TABLE_NAMES,
  findIntegrityViolation,
  listStockChanges,
  rebuildDerivedFields,
  type BusinessTables,
  type StockChange,
} from '@/domain';

import { FormatError } from './format-error';
import { FORMAT_VERSION, MIGRATION_STEPS, type RawTables } from './migrations/steps';
import { assertValidTable, getTableSchema } from './validation';

export interface DecodedTables {
  /** A table that needed no migration or rebuild is the one that was passed in. */
  tables: BusinessTables;
  /** The amounts on hand that a migration changed. */
  stockChanges: StockChange[];
}

export function collectBusinessTables(getTable: (name: keyof BusinessTables) => unknown) {
  return Object.fromEntries(
    BUSINESS_TABLE_NAMES.map((name) => [name, getTable(name)]),
  ) as unknown as BusinessTables;
}

/** Migrates, validates and rebuilds the tables of a replica, snapshot or backup. Throws FormatError. */
export function decodeTables(formatVersion: number, raw: RawTables): DecodedTables {
  if (formatVersion > FORMAT_VERSION) throw new FormatError('newer_format');
  if (formatVersion < 1) throw new FormatError('invalid_value');
  const steps = MIGRATION_STEPS.slice(formatVersion - 1);
  const migrated = steps.reduce((current, migrateTables) => migrateTables(current), raw);
  const facts = collectBusinessTables((name) => {
    assertValidTable(name, getTableSchema(name), migrated[name]);
    return migrated[name];
  });
  const tables = rebuildDerivedFields(facts);
  const violation = findIntegrityViolation(tables);
  if (violation) throw new FormatError(violation.code, violation);

  return { tables, stockChanges: steps.length > 0 ? listStockChanges(facts, tables) : [] };
}
