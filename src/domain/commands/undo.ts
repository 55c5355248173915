import { DomainError } from '../schemas/errors';
import { BUSINESS_TABLE_NAMES, type TableChange } from '../schemas/tables';
import type { Command } from './command';

/**
 * Restores the records from before a change, including entry order. Refused after any later change
 * to them, which could depend on it.
 */
export const revertChange: Command<TableChange> = (tables, { previous, next }) => {
  const tableName = BUSINESS_TABLE_NAMES.find((name) => tables[name] !== next[name]);
  if (tableName)
    throw new DomainError('undo_conflict', 'Table changed after the command', { tableName });
  return { ...previous, entitlement: tables.entitlement, installation: tables.installation };
};
