import { ALL_TIME, type IsoDate } from '@/lib/calendar';
import { sortByKey, sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import { memoizeByIdentity, memoizeByValue } from '@/lib/memoize';

import { listSalePostings } from '../ledger/sale-postings';
import { calculateUnitsCost } from '../queries/batches';
import { calculateMaterialValue, getStockLevel } from '../queries/materials';
import { isProduced } from '../schemas/batch';
import type { SaleLine } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';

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
  const addLine = ({ batchId, qty }: SaleLine) =>
    laterSoldCounts.set(batchId, (laterSoldCounts.get(batchId) ?? 0) + qty);
  tables.sales.forEach((sale) => {
    if (sale.refunds)
      listSalePostings(sale).forEach(
        (posting) => posting.date > date && posting.lines.forEach(addLine),
      );
    else if (sale.date > date) sale.lines.forEach(addLine);
  });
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

/** Cached, because one year's end is the next year's start. */
const getTotalCalculator = memoizeByIdentity((tables: RecordTables) =>
  memoizeByValue((date: IsoDate) => {
    const { materials, candles } = calculateStockValue(tables, date);
    return materials.total + candles.total;
  }),
);

export function calculateStockTotal(tables: RecordTables, date = ALL_TIME.endDate): MinorUnits {
  return getTotalCalculator(tables)(date);
}
