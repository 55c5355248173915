import { filterByPeriod, type Period } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import { memoizeByIdentity } from '@/lib/memoize';

import { listWriteOffs } from '../batches/queries';
import type { StockMovement } from '../inventory/schema';
import type { RecordTables } from '../tables';

const selectNegativeAdjustments = memoizeByIdentity((movements: readonly StockMovement[]) =>
  movements.filter(({ type, quantity }) => type === 'adjustment' && quantity < 0),
);

/** Lists write-offs at batch unit cost and negative adjustments at their replayed value. */
export function listStockLosses(tables: RecordTables, period: Period) {
  const adjustments = selectNegativeAdjustments(tables.movements);
  return [
    ...filterByPeriod(listWriteOffs(tables), period),
    ...filterByPeriod(adjustments, period).map((movement) => ({
      id: movement.id,
      date: movement.date,
      cost: movement.totalCost ?? 0,
      movement,
    })),
  ];
}

export type StockLoss = ReturnType<typeof listStockLosses>[number];

export function calculateLossTotal(losses: readonly StockLoss[]): MinorUnits {
  return sumBy(losses, (loss) => loss.cost);
}
