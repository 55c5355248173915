import { DomainError } from '../schemas/errors';
import { findChangedBusinessTable, type TableChange } from '../schemas/tables';
import type { Command } from './command';

/** Commits a change that was computed earlier. Refused when the records have changed since. */
export const applyChange: Command<TableChange> = (tables, { previous, next }) => {
  const tableName = findChangedBusinessTable(previous, tables);
  if (tableName)
    throw new DomainError('undo_conflict', 'Table changed after the command', { tableName });
  return { ...next, entitlement: tables.entitlement, installation: tables.installation };
};

/** Restores the records from before a change, including entry order. */
export const revertChange: Command<TableChange> = (tables, { previous, next }, context) =>
  applyChange(tables, { previous: next, next: previous }, context);
