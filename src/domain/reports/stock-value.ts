import { ALL_TIME, type IsoDate } from '@/lib/calendar';
import { sortByKey, sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';

import { calculateUnitsCost } from '../queries/batches';
import { calculateMaterialValue, getStockLevel } from '../queries/materials';
import { isProduced } from '../schemas/batch';
import type { RecordTables } from '../schemas/tables';
import { selectPostings } from './postings';

function summarizeLines<Line extends { value: MinorUnits }>(lines: Line[]) {
  return {
    lines: sortByKey(lines, ({ value }) => -value),
    total: sumBy(lines, ({ value }) => value),
  };
}

function listMaterialValues(tables: RecordTables, date: IsoDate) {
  return tables.materials.flatMap((material) => {
    const { onHand, avgUnitCost } = getStockLevel(tables, material.id, date);
    if (onHand <= 0) return [];
    return {
      id: material.id,
      material: { ...material, onHand, avgUnitCost },
      value: calculateMaterialValue({ onHand, avgUnitCost }),
    };
  });
}

function listCandleValues(tables: RecordTables, date: IsoDate) {
  const laterSoldCounts = new Map<string, number>();
  for (const posting of selectPostings(tables, { period: { ...ALL_TIME, startDate: date } })) {
    for (const { batchId, qty } of posting.date > date ? posting.lines : [])
      laterSoldCounts.set(batchId, (laterSoldCounts.get(batchId) ?? 0) + qty);
  }
  return tables.batches.filter(isProduced).flatMap((batch) => {
    const unitsRemaining =
      batch.unitsRemaining +
      (laterSoldCounts.get(batch.id) ?? 0) +
      sumBy(batch.writeOffs, (writeOff) => (writeOff.date > date ? writeOff.quantity : 0));
    if (batch.pourDate > date || unitsRemaining <= 0) return [];
    return {
      id: batch.id,
      batch: { ...batch, unitsRemaining },
      value: calculateUnitsCost(batch, unitsRemaining),
    };
  });
}

/**
 * Values materials at their average and unsold candles at their unit cost, at the end of `date`. Each
 * line's row has the derived fields of that date.
 */
export function calculateStockValue(tables: RecordTables, date: IsoDate = ALL_TIME.endDate) {
  return {
    materials: summarizeLines(listMaterialValues(tables, date)),
    candles: summarizeLines(listCandleValues(tables, date)),
  };
}

export function calculateStockTotal(tables: RecordTables, date?: IsoDate): MinorUnits {
  const { materials, candles } = calculateStockValue(tables, date);
  return materials.total + candles.total;
}
