import { sortByKey, sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';

import { calculateUnitsCost } from '../batches/queries';
import { calculateMaterialValue } from '../inventory/queries';
import type { RecordTables } from '../tables';

function summarizeLines<Line extends { value: MinorUnits }>(lines: Line[]) {
  return {
    lines: sortByKey(lines, ({ value }) => -value),
    total: sumBy(lines, ({ value }) => value),
  };
}

/** Values materials at their average cost and unsold candles at their frozen unit cost. */
export function calculateStockValue(tables: RecordTables) {
  return {
    materials: summarizeLines(
      tables.materials
        .filter(({ onHand }) => onHand > 0)
        .map((material) => ({
          id: material.id,
          material,
          value: calculateMaterialValue(material),
        })),
    ),
    candles: summarizeLines(
      tables.batches
        .filter(({ unitsRemaining }) => unitsRemaining > 0)
        .map((batch) => ({
          id: batch.id,
          batch,
          value: calculateUnitsCost(batch, batch.unitsRemaining),
        })),
    ),
  };
}
