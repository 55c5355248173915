import { countDaysBetween, shiftDate, type IsoDate } from '@/lib/calendar';
import type { MinorUnits } from '@/lib/decimal';

import type { StockMovement } from '../inventory/schema';
import type { CostLine } from '../recipes/costing';
import { getRow } from '../rows';
import type { RecordTables } from '../tables';
import type { Batch } from './schema';

export function getBatchName(tables: RecordTables, batch: Batch): string {
  return `${getRow(tables, 'recipes', batch.recipeId).name} #${batch.batchNumber}`;
}

export function getNextBatchNumber(tables: RecordTables): number {
  return tables.batches.reduce((highest, batch) => Math.max(highest, batch.batchNumber), 0) + 1;
}

export function getCureDate(batch: Batch): IsoDate {
  return shiftDate(batch.pourDate, batch.cureDays, 'day');
}

export function getCureProgress(batch: Batch, today: IsoDate) {
  const remainingDays = Math.max(countDaysBetween(today, getCureDate(batch)), 0);
  return {
    remainingDays,
    ratio: remainingDays === 0 ? 1 : Math.max(1 - remainingDays / batch.cureDays, 0),
  };
}

export function isBatchUse(movement: StockMovement, batchId: string): boolean {
  return movement.batchId === batchId && movement.type === 'batch_use';
}

export function listBatchCostLines(tables: RecordTables, batchId: string): CostLine[] {
  return tables.movements
    .filter((movement) => isBatchUse(movement, batchId))
    .map(({ materialId, quantity, totalCost = 0 }) => ({
      materialId,
      quantity: Math.abs(quantity),
      cost: totalCost,
    }));
}

/** Values `unitCount` candles at the batch's frozen unit cost. */
export function calculateUnitsCost(batch: Batch, unitCount: number): MinorUnits {
  return unitCount * (batch.unitCost ?? 0);
}

export function listWriteOffs(tables: RecordTables) {
  return tables.batches.flatMap((batch) =>
    batch.writeOffs.map((writeOff) => ({
      ...writeOff,
      batch,
      cost: calculateUnitsCost(batch, writeOff.quantity),
    })),
  );
}
