import type { MinorUnits } from '@/lib/decimal';

import { countSoldChanges } from '../ledger/batch-units';
import { findSaleError } from '../ledger/sale-consistency';
import { sortInLedgerOrder } from '../ledger/stock-history';
import { createBatchCounter, getProducedBatch } from '../queries/batches';
import type { SaleLineInput } from '../queries/sales';
import type { ProducedBatch } from '../schemas/batch';
import {
  getRow,
  indexById,
  parseRow,
  replaceRows,
  trimOptionalText,
  updateRows,
} from '../schemas/rows';
import { saleSchema, type Sale } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';
import {
  assertInRange,
  assertLineCount,
  assertNotBeforePour,
  assertNotFutureDate,
} from './assertions';
import { assertUnitsAvailable } from './batch-assertions';
import { defineCommand } from './command';
import { createPlaceholderFactory, resizePlaceholder } from './placeholders';

export type SaleDraft = Omit<Sale, 'lines'> & { lines: readonly SaleLineInput[] };

function normalizeSale(tables: RecordTables, sale: Sale): Sale {
  assertLineCount(sale.lines.length);
  assertInRange('lines.length', sale.lines.length, {
    min: 0,
    max: new Set(sale.lines.map(({ id }) => id)).size,
  });
  const omitZero = (amount: MinorUnits | undefined) => (amount === 0 ? undefined : amount);
  const normalized = parseRow(saleSchema, {
    ...sale,
    channel: sale.outletId ? getRow(tables, 'outlets', sale.outletId).channel : sale.channel,
    note: trimOptionalText(sale.note),
    discount: omitZero(sale.discount),
    shippingCharged: omitZero(sale.shippingCharged),
    otherAmount: omitZero(sale.otherAmount),
    postage: omitZero(sale.postage),
    tax: omitZero(sale.tax),
    isTaxIncluded: sale.tax && sale.isTaxIncluded ? true : undefined,
    refunds: sale.refunds?.length ? sortInLedgerOrder(sale.refunds) : undefined,
  });
  const error = findSaleError(normalized);
  if (error) throw error;
  return normalized;
}

/** The one write path for sales: upserts `drafts` and removes `removedIds`, in linear time. */
export const applySaleChanges = defineCommand<{
  drafts?: readonly SaleDraft[];
  removedIds?: readonly string[];
}>((tables, { drafts = [], removedIds = [] }, context) => {
  const changedIds = new Set([...removedIds, ...drafts.map(({ id }) => id)]);
  const storedSales = tables.sales.filter(({ id }) => changedIds.has(id));
  const storedById = indexById(storedSales);
  const { created, resolveLines } = createPlaceholderFactory(tables, context);
  const sales = drafts.map((draft) =>
    normalizeSale(tables, {
      ...draft,
      lines: resolveLines(draft, draft.lines, storedById.get(draft.id)),
    }),
  );
  const salesById = indexById(sales);

  const withPlaceholders =
    created.length === 0 ? tables : { ...tables, batches: tables.batches.concat(created) };
  const takeBatchNumber = createBatchCounter(tables);
  const heldCounts = countSoldChanges([], storedSales);
  const resized = new Map<string, ProducedBatch | undefined>();
  for (const [batchId, change] of countSoldChanges(storedSales, sales)) {
    const batch = getProducedBatch(withPlaceholders, batchId);
    const saleId = batch.placeholder?.saleId ?? '';
    const heldCount = heldCounts.get(batchId) ?? 0;
    if (changedIds.has(saleId))
      resized.set(
        batchId,
        resizePlaceholder(batch, storedById.get(saleId), salesById.get(saleId), takeBatchNumber),
      );
    else assertUnitsAvailable(batch, heldCount + change, heldCount);
  }
  for (const { id, date, lines } of sales) {
    const stored = storedById.get(id);
    assertNotFutureDate(date, stored?.date, context);
    for (const { batchId } of lines) {
      const storedDate = stored?.lines.some((line) => line.batchId === batchId)
        ? stored.date
        : undefined;
      assertNotBeforePour(
        date,
        storedDate,
        resized.get(batchId) ?? getProducedBatch(tables, batchId),
      );
    }
  }

  const next = replaceRows(withPlaceholders, 'batches', resized);
  const edited = replaceRows(
    next,
    'sales',
    new Map(storedSales.map(({ id }) => [id, salesById.get(id)])),
  );
  const added = sales.filter(({ id }) => !storedById.has(id));
  return updateRows(
    added.length === 0 ? edited : { ...edited, sales: edited.sales.concat(added) },
    'reminders',
    (reminder) => {
      const { batchId = '', ...unlinked } = reminder;
      return resized.has(batchId) && !resized.get(batchId) ? unlinked : reminder;
    },
  );
});
