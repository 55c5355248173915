import { getProducedBatch } from '../queries/batches';
import { findRowByName } from '../queries/names';
import { countBatchUnits } from '../queries/sales';
import { findRow, parseRow, removeRow, trimOptionalText, upsertRow } from '../schemas/rows';
import { saleSchema, type Sale } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';
import { assertLineCount, assertNotBeforePour, assertNotFutureDate } from './assertions';
import { assertUnitsAvailable } from './batch-assertions';
import { defineCommand } from './command';

type SaleInput = Sale & {
  /** The name of the sale's outlet, which is created when it is new. Replaces `outletId`. */
  channelLabel?: string;
};

function assertLinesAvailable(tables: RecordTables, sale: Sale, stored: Sale | undefined): void {
  for (const batchId of new Set(sale.lines.map((line) => line.batchId))) {
    const batch = getProducedBatch(tables, batchId);
    const heldCount = countBatchUnits(stored?.lines ?? [], batchId);
    assertNotBeforePour(sale.date, heldCount > 0 ? stored?.date : undefined, batch);
    assertUnitsAvailable(batch, countBatchUnits(sale.lines, batchId), heldCount);
  }
}

export const saveSale = defineCommand<SaleInput>((tables, input, context) => {
  assertLineCount(input.lines.length);
  const name = trimOptionalText(input.channelLabel);
  const outlet =
    name === undefined
      ? undefined
      : (findRowByName(tables, 'outlets', name) ?? {
          id: context.generateId(),
          name,
          channel: input.channel,
          archived: false,
        });
  const sale = parseRow(saleSchema, {
    ...input,
    outletId: outlet?.id ?? input.outletId,
    note: trimOptionalText(input.note),
  });
  const stored = findRow(tables, 'sales', sale.id);
  assertNotFutureDate(sale.date, stored?.date, context);
  assertLinesAvailable(tables, sale, stored);
  return upsertRow(outlet ? upsertRow(tables, 'outlets', outlet) : tables, 'sales', sale);
});

export const removeSale = defineCommand<{ id: string }>((tables, { id }) =>
  removeRow(tables, 'sales', id),
);
