import { DomainError } from '../schemas/errors';
import type { Outlet } from '../schemas/outlet';
import { findRow, getRow, removeRow, updateRows, upsertRow } from '../schemas/rows';
import { assertUniqueName } from './assertions';
import type { Command } from './command';

/** Its sales follow a change of channel. A change of rates rewrites nothing. */
export const saveOutlet: Command<Omit<Outlet, 'archived'>> = (tables, input) => {
  const { id, channel } = input;
  assertUniqueName(tables, 'outlets', input);
  const archived = findRow(tables, 'outlets', id)?.archived ?? false;
  return updateRows(
    upsertRow(tables, 'outlets', { ...input, name: input.name.trim(), archived }),
    'sales',
    (sale) => (sale.outletId === id && sale.channel !== channel ? { ...sale, channel } : sale),
  );
};

export const setOutletArchived: Command<{ id: string; archived: boolean }> = (
  tables,
  { id, archived },
) => upsertRow(tables, 'outlets', { ...getRow(tables, 'outlets', id), archived });

export const removeOutlet: Command<{ id: string }> = (tables, { id }) => {
  if (
    [tables.sales, tables.expenses, tables.expenseSeries].some((rows) =>
      rows.some(({ outletId }) => outletId === id),
    )
  )
    throw new DomainError('outlet_in_use', 'Outlet is referenced by a sale or expense', { id });
  return removeRow(tables, 'outlets', id);
};
