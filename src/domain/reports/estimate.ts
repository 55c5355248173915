import {
  ALL_TIME,
  filterByPeriod,
  getMonthPeriod,
  shiftDate,
  type IsoDate,
  type Period,
} from '@/lib/calendar';
import { groupByKey } from '@/lib/collections';
import { roundDecimal, toDecimal, type MinorUnits } from '@/lib/decimal';

import type { SalePosting } from '../ledger/sale-postings';
import { getProducedBatch, hasIncompleteCost } from '../queries/batches';
import { calculateExpenseTotal } from '../queries/expenses';
import type { Expense } from '../schemas/expense';
import type { Sale } from '../schemas/sale';
import type { RecordTables, TableChange } from '../schemas/tables';
import { selectPostings, sumPostings, type SalesProfit } from './postings';
import { calculateLossTotal, listStockLosses } from './stock-losses';

export interface ProfitEstimate extends SalesProfit {
  expenses: MinorUnits;
  /** Reported beside `profit`, not subtracted from it. */
  stockLosses: MinorUnits;
}

function sumNetProfit(
  tables: RecordTables,
  postings: readonly SalePosting[] = [],
  expenseRows: readonly Expense[] = [],
) {
  const salesProfit = sumPostings(tables, postings);
  const expenses = calculateExpenseTotal(expenseRows);
  return { ...salesProfit, expenses, profit: salesProfit.profit - expenses };
}

function calculateNetProfit(tables: RecordTables, period: Period) {
  const postings = selectPostings(tables, { period });
  return sumNetProfit(tables, postings, filterByPeriod(tables.expenses, period));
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
  return revenue <= 0 ? undefined : roundDecimal(toDecimal(profit).times(100).div(revenue), 0);
}

/** Returns the 12 calendar months that end with the month of `endDate`, oldest first. */
export function calculateMonthlyProfit(tables: RecordTables, endDate: IsoDate) {
  const getMonth = (index: number) => getMonthPeriod(shiftDate(endDate, index - 11, 'month'));
  const range = { startDate: getMonth(0).startDate, endDate: getMonth(11).endDate };
  const getMonthKey = ({ date }: { date: IsoDate }) => date.slice(0, 7);
  const postings = groupByKey(selectPostings(tables, { period: range }), getMonthKey);
  const expenses = groupByKey(filterByPeriod(tables.expenses, range), getMonthKey);
  return Array.from({ length: 12 }, (_, index) => {
    const period = getMonth(index);
    const key = getMonthKey({ date: period.startDate });
    return { period, profit: sumNetProfit(tables, postings.get(key), expenses.get(key)).profit };
  });
}

/** Lists the batches in `sales` whose cost leaves something out. */
export function listIncompleteCostBatches(tables: RecordTables, sales: readonly Sale[]) {
  const batchIds = new Set(sales.flatMap((sale) => sale.lines.map((line) => line.batchId)));
  return Array.from(batchIds, (id) => getProducedBatch(tables, id)).filter(hasIncompleteCost);
}

/** Returns the date of the earliest sale or expense. */
export function findFirstProfitDate({ sales, expenses }: RecordTables): IsoDate | undefined {
  const selectEarlier = (first: IsoDate | undefined, { date }: { date: IsoDate }) =>
    first && first <= date ? first : date;
  return sales.reduce(selectEarlier, expenses.reduce(selectEarlier, undefined));
}

/** Calculates by how much a change moves each part of the all-time profit. */
export function calculateProfitChange({ previous, next }: TableChange) {
  const [before, after] = [
    calculateNetProfit(previous, ALL_TIME),
    calculateNetProfit(next, ALL_TIME),
  ];
  return {
    revenue: after.revenue - before.revenue,
    fees: after.fees - before.fees,
    costOfGoodsSold: after.costOfGoodsSold - before.costOfGoodsSold,
    expenses: after.expenses - before.expenses,
    profit: after.profit - before.profit,
  };
}
