import {
  filterByPeriod,
  getMonthPeriod,
  shiftDate,
  type IsoDate,
  type Period,
} from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import { roundDecimal, toDecimal, type MinorUnits } from '@/lib/decimal';

import { calculateUnitsCost, getProducedBatch } from '../queries/batches';
import { findCostOmissions } from '../queries/costing';
import { calculateExpenseTotal } from '../queries/expenses';
import { calculateRevenue } from '../queries/sales';
import type { Sale, SaleLine } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';
import { calculateLossTotal, listStockLosses } from './stock-losses';

export interface SalesProfit {
  revenue: MinorUnits;
  fees: MinorUnits;
  costOfGoodsSold: MinorUnits;
  profit: MinorUnits;
}

export interface ProfitEstimate extends SalesProfit {
  expenses: MinorUnits;
  /** Reported beside `profit`, not subtracted from it. */
  stockLosses: MinorUnits;
}

/** Calculates revenue − fees − cost of goods sold. */
export function calculateSalesProfit(
  tables: RecordTables,
  sales: readonly { fees: MinorUnits; lines: readonly Omit<SaleLine, 'id'>[] }[],
): SalesProfit {
  const lines = sales.flatMap((sale) => sale.lines);
  const revenue = calculateRevenue(lines);
  const fees = sumBy(sales, (sale) => sale.fees);
  const costOfGoodsSold = sumBy(lines, (line) =>
    calculateUnitsCost(getProducedBatch(tables, line.batchId), line.qty),
  );
  return { revenue, fees, costOfGoodsSold, profit: revenue - fees - costOfGoodsSold };
}

function calculateNetProfit(tables: RecordTables, period: Period) {
  const salesProfit = calculateSalesProfit(tables, filterByPeriod(tables.sales, period));
  const expenses = calculateExpenseTotal(filterByPeriod(tables.expenses, period));
  return { ...salesProfit, expenses, profit: salesProfit.profit - expenses };
}

export function calculateProfit(tables: RecordTables, period: Period): ProfitEstimate {
  return {
    ...calculateNetProfit(tables, period),
    stockLosses: calculateLossTotal(listStockLosses(tables, period)),
  };
}

export function calculateProfitAfterLosses({
  profit,
  stockLosses,
}: Pick<ProfitEstimate, 'profit' | 'stockLosses'>): MinorUnits {
  return profit - stockLosses;
}

/** Returns profit as a whole percentage of revenue, or `undefined` without revenue. */
export function calculateMarginPercent({
  profit,
  revenue,
}: Pick<SalesProfit, 'profit' | 'revenue'>): number | undefined {
  return revenue === 0 ? undefined : roundDecimal(toDecimal(profit).times(100).div(revenue), 0);
}

/** Returns the 12 calendar months that end with the month of `endDate`, oldest first. */
export function calculateMonthlyProfit(tables: RecordTables, endDate: IsoDate) {
  const getMonth = (index: number) => getMonthPeriod(shiftDate(endDate, index - 11, 'month'));
  const range = { startDate: getMonth(0).startDate, endDate: getMonth(11).endDate };
  const narrowed = {
    ...tables,
    sales: filterByPeriod(tables.sales, range),
    expenses: filterByPeriod(tables.expenses, range),
  };
  return Array.from({ length: 12 }, (_, index) => {
    const period = getMonth(index);
    return { period, profit: calculateNetProfit(narrowed, period).profit };
  });
}

/** Lists the batches in `sales` whose frozen cost leaves something out. */
export function listIncompleteCostBatches(tables: RecordTables, sales: readonly Sale[]) {
  const batchIds = new Set(sales.flatMap((sale) => sale.lines.map((line) => line.batchId)));
  return Array.from(batchIds, (id) => getProducedBatch(tables, id)).filter((batch) =>
    findCostOmissions(batch.recipeSnapshot),
  );
}
