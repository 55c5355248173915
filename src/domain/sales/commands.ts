import { assertLineCount } from '../assertions';
import { takeUnits } from '../batches/status';
import { findRow, getRow, removeRow, trimOptionalText, updateRows, upsertRow } from '../rows';
import type { Command, Tables } from '../tables';
import { countBatchUnits } from './queries';
import type { Sale, SaleLine } from './schema';

/** Lines that name the same batch are summed before they are checked against it. */
function exchangeUnits(
  tables: Tables,
  requested: readonly SaleLine[],
  released: readonly SaleLine[],
): Tables {
  const batches = new Map(
    [...requested, ...released]
      .filter(
        ({ batchId }) => countBatchUnits(requested, batchId) !== countBatchUnits(released, batchId),
      )
      .map(({ batchId }) => [
        batchId,
        takeUnits(
          getRow(tables, 'batches', batchId),
          countBatchUnits(requested, batchId),
          countBatchUnits(released, batchId),
        ),
      ]),
  );
  return updateRows(tables, 'batches', (batch) => batches.get(batch.id) ?? batch);
}

export const saveSale: Command<Sale> = (tables, input) => {
  assertLineCount(input.lines.length);
  const next = upsertRow(tables, 'sales', {
    ...input,
    channelLabel: trimOptionalText(input.channelLabel),
    note: trimOptionalText(input.note),
  });
  const isInsert = next.sales.length > tables.sales.length;
  const existing = isInsert ? undefined : findRow(tables, 'sales', input.id);
  return exchangeUnits(next, input.lines, existing?.lines ?? []);
};

export const removeSale: Command<{ id: string }> = (tables, { id }) =>
  exchangeUnits(removeRow(tables, 'sales', id), [], getRow(tables, 'sales', id).lines);
