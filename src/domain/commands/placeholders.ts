import { RANGES } from '@/constants/limits';

import { countSoldChanges } from '../ledger/batch-units';
import { createBatchCounter, getProducedBatch } from '../queries/batches';
import { calculateRecipeCosting } from '../queries/costing';
import { countBatchUnits, type SaleLineInput } from '../queries/sales';
import type { ProducedBatch } from '../schemas/batch';
import { getRow, upsertRow } from '../schemas/rows';
import type { Sale, SaleLine } from '../schemas/sale';
import type { RecordTables, Tables } from '../schemas/tables';
import { assertIntegerInRange } from './assertions';
import type { Command, CommandContext } from './command';

/** Returns a function that gives each line beyond the stock a placeholder batch, and the new batches. */
export function createPlaceholderFactory(tables: Tables, { generateId }: CommandContext) {
  const created: ProducedBatch[] = [];

  const takeBatchNumber = createBatchCounter(tables, true);

  function createPlaceholder(sale: Pick<Sale, 'id' | 'date'>, recipeId: string): ProducedBatch {
    const { unitCost, omissions } = calculateRecipeCosting(
      tables,
      getRow(tables, 'recipes', recipeId),
    );

    const batch: ProducedBatch = {
      id: generateId(),
      batchNumber: takeBatchNumber(),
      recipeId,
      status: 'sold_out',
      placeholder: { saleId: sale.id, isCostIncomplete: omissions !== undefined },
      pourDate: sale.date,
      cureDays: 0,
      plannedCount: 0,
      actualCount: 0,
      wasteG: 0,
      unitCost,
      totalCost: 0,
      unitsRemaining: 0,
      writeOffs: [],
    };
    created.push(batch);
    return batch;
  }

  function resolveLines(
    sale: Pick<Sale, 'id' | 'date'>,
    lines: readonly SaleLineInput[],
    stored: Sale | undefined,
  ): SaleLine[] {
    const placeholders = stored ? listSalePlaceholders(tables, stored) : [];
    return lines.map((line) => {
      if ('batchId' in line) return line;
      const { recipeId, ...fields } = line;
      const batch =
        placeholders.find((other) => other.recipeId === recipeId) ??
        createPlaceholder(sale, recipeId);
      placeholders.push(batch);
      return { ...fields, batchId: batch.id };
    });
  }

  return { created, resolveLines };
}

function listSalePlaceholders(tables: RecordTables, sale: Sale): ProducedBatch[] {
  return sale.lines
    .map(({ batchId }) => getProducedBatch(tables, batchId))
    .filter((batch) => batch.placeholder?.saleId === sale.id);
}

/**
 * Returns the placeholder at the count and date of `sale`, or `undefined` once nothing uses it. Returned
 * candles that other records have taken since keep it in place, as existing candles if the sale is gone.
 */
export function resizePlaceholder(
  batch: ProducedBatch,
  stored: Sale | undefined,
  sale: Sale | undefined,
  takeBatchNumber: () => number,
): ProducedBatch | undefined {
  const countNetUnits = (source: Sale | undefined) =>
    (source && countSoldChanges([], [source]).get(batch.id)) ?? 0;
  const otherCount = batch.actualCount - batch.unitsRemaining - countNetUnits(stored);
  const ownCount = countBatchUnits(sale?.lines ?? [], batch.id);
  const count = Math.max(ownCount, countNetUnits(sale) + otherCount);
  if (count === 0) return undefined;
  assertIntegerInRange('count', count, RANGES.candleCount);
  const date =
    sale && (otherCount === 0 || sale.date < batch.pourDate) ? sale.date : batch.pourDate;
  const { placeholder, ...fields } = batch;
  return {
    ...fields,
    ...(ownCount > 0 ? { placeholder } : { isOpeningStock: true, batchNumber: takeBatchNumber() }),
    plannedCount: count,
    actualCount: count,
    totalCost: count * batch.unitCost,
    pourDate: date,
    curedDate: date,
  };
}

export const repricePlaceholder: Command<{ id: string }> = (tables, { id }) => {
  const batch = getProducedBatch(tables, id);
  if (!batch.placeholder) return tables;
  const { unitCost, omissions } = calculateRecipeCosting(
    tables,
    getRow(tables, 'recipes', batch.recipeId),
  );
  const placeholder = { ...batch.placeholder, isCostIncomplete: omissions !== undefined };
  return upsertRow(tables, 'batches', {
    ...batch,
    placeholder,
    unitCost,
    totalCost: unitCost * batch.actualCount,
  });
};
