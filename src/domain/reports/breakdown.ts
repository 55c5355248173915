import { allocateAmount } from '@/lib/allocation';
import { filterByPeriod, type Period } from '@/lib/calendar';
import { groupByKey, sortByKey, sumBy } from '@/lib/collections';

import { countWrittenOffUnits } from '../ledger/batch-units';
import { calculateUnitsCost } from '../queries/batches';
import { calculateRevenue } from '../queries/sales';
import { isProduced, type Batch } from '../schemas/batch';
import type { SaleChannel } from '../schemas/outlet';
import { getRow } from '../schemas/rows';
import type { Sale, SaleLine } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';
import { calculateSalesProfit } from './estimate';

export interface SaleFilter {
  period?: Period;
  channel?: SaleChannel;
  recipeId?: string;
  batchId?: string;
}

/** Returns each line with its share of the sale's fees, by line revenue. */
export function allocateSaleFees(sale: Sale) {
  const shares = allocateAmount(
    sale.fees,
    sale.lines.map((line) => calculateRevenue([line])),
  );
  return sale.lines.map((line, index) => ({ sale, line, fees: shares[index] ?? 0 }));
}

/** With `recipeId` or `batchId`, each sale is reduced to its matching lines and their fees. */
export function selectSales(
  tables: RecordTables,
  { period, channel, recipeId, batchId }: SaleFilter,
): readonly Sale[] {
  const inPeriod = period ? filterByPeriod(tables.sales, period) : tables.sales;
  const sales = channel ? inPeriod.filter((sale) => sale.channel === channel) : inPeriod;
  if (!recipeId && !batchId) return sales;
  const isMatch = (line: SaleLine) =>
    batchId
      ? line.batchId === batchId
      : getRow(tables, 'batches', line.batchId).recipeId === recipeId;
  return sales
    .filter((sale) => sale.lines.some(isMatch))
    .map((sale) => ({
      ...sale,
      lines: sale.lines.filter(isMatch),
      fees: sumBy(allocateSaleFees(sale), ({ line, fees }) => (isMatch(line) ? fees : 0)),
    }));
}

function calculateBreakdown<Key>(
  tables: RecordTables,
  period: Period,
  getKey: (sale: Sale, line: SaleLine) => Key,
) {
  const allocations = filterByPeriod(tables.sales, period).flatMap(allocateSaleFees);
  const groups = Array.from(
    groupByKey(allocations, ({ sale, line }) => getKey(sale, line)),
    ([key, group]) => {
      const lines = group.map(({ line }) => line);
      return {
        key,
        unitCount: sumBy(lines, (line) => line.qty),
        ...calculateSalesProfit(tables, [{ lines, fees: sumBy(group, ({ fees }) => fees) }]),
      };
    },
  );
  return sortByKey(groups, ({ profit }) => -profit);
}

export function calculateProfitByRecipe(tables: RecordTables, period: Period) {
  return calculateBreakdown(
    tables,
    period,
    (_sale, line) => getRow(tables, 'batches', line.batchId).recipeId,
  );
}

export function calculateProfitByChannel(tables: RecordTables, period: Period) {
  return calculateBreakdown(tables, period, (sale) => sale.channel);
}

export function calculateBatchProfit(tables: RecordTables, batch: Batch) {
  const sales = selectSales(tables, { batchId: batch.id });
  return {
    ...calculateSalesProfit(tables, sales),
    sales,
    stockLosses: isProduced(batch) ? calculateUnitsCost(batch, countWrittenOffUnits(batch)) : 0,
  };
}
