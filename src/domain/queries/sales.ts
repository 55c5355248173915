import type { IsoDate } from '@/lib/calendar';
import { groupByKey, sortByKey, sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import { memoizeByIdentity } from '@/lib/memoize';

import { isPlaceholder, type Batch } from '../schemas/batch';
import { getRow } from '../schemas/rows';
import type { Sale, SaleLine } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';
import { getProducedBatch } from './batches';
import { listOpenBatches } from './candle-stock';

export interface SellableBatch {
  batch: Batch;
  availableCount: number;
}

/** A line with `recipeId` instead of `batchId` holds candles beyond the stock. */
export type SaleLineInput = SaleLine | (Omit<SaleLine, 'batchId'> & { recipeId: string });

/** A quantity of one product at one price, from `batchId` when that was chosen by hand. */
export interface ProductQuantity {
  recipeId: string;
  qty: number;
  unitPrice: MinorUnits;
  batchId?: string;
}

interface AllocationRequest {
  recipeId: string;
  qty: number;
  date: IsoDate;
}

export function countBatchUnits(
  lines: readonly Pick<SaleLine, 'batchId' | 'qty'>[],
  batchId: string,
): number {
  return sumBy(lines, (line) => (line.batchId === batchId ? line.qty : 0));
}

/** Lists batches with units to sell, oldest first. The units of `editedSale` count as available. */
export function listSellableBatches(tables: RecordTables, editedSale?: Sale): SellableBatch[] {
  const sellable = tables.batches
    .map((batch) => ({
      batch,
      availableCount: batch.unitsRemaining + countBatchUnits(editedSale?.lines ?? [], batch.id),
    }))
    .filter(({ availableCount }) => availableCount > 0);
  return sortByKey(sellable, ({ batch }) => batch.pourDate);
}

/** Returns an allocator whose calls share the stock, less `takenCounts` per batch id. */
export function createBatchAllocator(
  tables: RecordTables,
  takenCounts = new Map<string, number>(),
) {
  const getQueue = memoizeByIdentity((batches: readonly Batch[]) =>
    sortByKey(batches, (batch) => batch.pourDate).reverse(),
  );
  return function allocateUnits({ recipeId, qty, date }: AllocationRequest) {
    const queue = getQueue(listOpenBatches(tables, recipeId));
    const allocations: Pick<SaleLine, 'batchId' | 'qty'>[] = [];
    let shortfall = qty;
    for (
      let batch = queue.at(-1);
      batch && batch.pourDate <= date && shortfall > 0;
      batch = queue.at(-1)
    ) {
      const takenCount = takenCounts.get(batch.id) ?? 0;
      const count = Math.min(batch.unitsRemaining - takenCount, shortfall);
      if (count < shortfall) queue.pop();
      if (count <= 0) continue;
      takenCounts.set(batch.id, takenCount + count);
      allocations.push({ batchId: batch.id, qty: count });
      shortfall -= count;
    }
    return { allocations, shortfall };
  };
}

/** Takes candles from the recipe's batches poured on or before `date`, oldest first. */
export function allocateBatches(tables: RecordTables, request: AllocationRequest) {
  return createBatchAllocator(tables)(request);
}

/** Turns a product into lines: one per batch that `allocateUnits` takes from, and one for the shortfall. */
export function createProductLines(
  allocateUnits: ReturnType<typeof createBatchAllocator>,
  request: AllocationRequest & { unitPrice: MinorUnits },
  generateId: () => string,
): SaleLineInput[] {
  const { recipeId, unitPrice } = request;
  const { allocations, shortfall } = allocateUnits(request);
  return [...allocations, ...(shortfall > 0 ? [{ recipeId, qty: shortfall }] : [])].map((line) => ({
    ...line,
    id: generateId(),
    unitPrice,
  }));
}

/** Builds a sale's lines from its products. Candles that `storedSale` holds keep their batches. */
export function allocateSaleLines(
  tables: RecordTables,
  {
    products,
    date,
    storedSale,
  }: { products: readonly ProductQuantity[]; date: IsoDate; storedSale?: Sale },
  generateId: () => string,
): SaleLineInput[] {
  const pending = products.map((product) => ({ ...product, lines: [] as SaleLineInput[] }));
  const heldLines = (storedSale?.lines ?? []).map((line) => ({
    line,
    batch: getProducedBatch(tables, line.batchId),
    count: line.qty,
  }));
  const heldByRecipe = groupByKey(
    sortByKey(heldLines, ({ batch }) => Number(isPlaceholder(batch))),
    ({ batch }) => batch.recipeId,
  );

  // Lines at an unchanged price go first, so that saving an untouched sale changes none.
  for (const requiresPrice of [true, false]) {
    for (const product of pending) {
      const { unitPrice, batchId } = product;
      for (const held of heldByRecipe.get(product.recipeId) ?? []) {
        const { line } = held;
        const qty = Math.min(held.count, product.qty);
        if (
          qty === 0 ||
          (requiresPrice && line.unitPrice !== unitPrice) ||
          (batchId && batchId !== line.batchId)
        )
          continue;
        product.lines.push({
          id: held.count === line.qty ? line.id : generateId(),
          batchId: line.batchId,
          qty,
          unitPrice,
        });
        held.count -= qty;
        product.qty -= qty;
      }
    }
  }

  const takenCounts = new Map<string, number>();
  for (const { batchId, qty } of pending)
    if (batchId) takenCounts.set(batchId, (takenCounts.get(batchId) ?? 0) + qty);
  const allocateUnits = createBatchAllocator(tables, takenCounts);
  return pending.flatMap(({ lines, batchId, ...product }) => {
    const { qty, unitPrice } = product;
    if (qty === 0) return lines;
    return lines.concat(
      batchId
        ? { id: generateId(), batchId, qty, unitPrice }
        : createProductLines(allocateUnits, { ...product, date }, generateId),
    );
  });
}

/** Counts the recipe's candles that a sale on `date` can take, with those that `storedSale` holds. */
export function countAvailableUnits(
  tables: RecordTables,
  recipeId: string,
  date: IsoDate,
  storedSale?: Sale,
): number {
  return (
    sumBy(listOpenBatches(tables, recipeId), (batch) =>
      batch.pourDate <= date ? batch.unitsRemaining : 0,
    ) +
    sumBy(storedSale?.lines ?? [], ({ batchId, qty }) =>
      getRow(tables, 'batches', batchId).recipeId === recipeId ? qty : 0,
    )
  );
}
