import { DomainError } from '../schemas/errors';
import { findChangedBusinessTable, type TableChange } from '../schemas/tables';
import type { Command } from './command';

/**
 * Restores the records from before a change, including entry order. Refused after any later change
 * to them, which could depend on it.
 */
export const revertChange: Command<TableChange> = (tables, { previous, next }) => {
  const tableName = findChangedBusinessTable(next, tables);
  if (tableName)
    throw new DomainError('undo_conflict', 'Table changed after the command', { tableName });
  return { ...previous, entitlement: tables.entitlement, installation: tables.installation };
};
