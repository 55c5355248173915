import { filterByPeriod, isInPeriod, type Period } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import { memoizeByIdentity } from '@/lib/memoize';

import { getStockHistory } from '../ledger/stock-history';
import { listWriteOffs } from '../queries/batches';
import { getCorrectionReason, isStockCorrection, type StockMovement } from '../schemas/movement';
import type { RecordTables } from '../schemas/tables';

const selectCorrections = memoizeByIdentity((movements: readonly StockMovement[]) =>
  movements.filter(isStockCorrection),
);

function listMaterialLosses(tables: RecordTables, period: Period) {
  const corrections = filterByPeriod(selectCorrections(tables.movements), period);
  return [...new Set(corrections.map((correction) => correction.materialId))]
    .flatMap((materialId) => getStockHistory(tables, materialId).filter(({ loss }) => loss !== 0))
    .flatMap(({ movement, quantity, loss }) => {
      const { id, date } = movement;
      return isStockCorrection(movement) && isInPeriod(date, period)
        ? { id, date, movement, quantity, reason: getCorrectionReason(movement), cost: loss }
        : [];
    });
}

/** Lists write-offs and material losses. A count that reverses earlier losses has a negative cost. */
export function listStockLosses(tables: RecordTables, period: Period) {
  return [...filterByPeriod(listWriteOffs(tables), period), ...listMaterialLosses(tables, period)];
}

export type StockLoss = ReturnType<typeof listStockLosses>[number];

export function calculateLossTotal(losses: readonly StockLoss[]): MinorUnits {
  return sumBy(losses, (loss) => loss.cost);
}
