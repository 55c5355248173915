import { DomainError } from './errors';
import { listChangedTableNames, type Command, type Tables } from './tables';

/** The tables before and after one command. */
export interface TableChange {
  previous: Tables;
  next: Tables;
}

/**
 * Restores the state before a change, including entry order. Refused after any later change to the
 * records, which could depend on it.
 */
export const revertChange: Command<TableChange> = (tables, { previous, next }) => {
  const tableName = listChangedTableNames(next, tables).find((name) => name !== 'entitlement');
  if (tableName)
    throw new DomainError('undo_conflict', 'Table changed after the command', { tableName });
  return { ...previous, entitlement: tables.entitlement };
};
