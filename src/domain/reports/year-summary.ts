import {
  ALL_TIME,
  filterByPeriod,
  getPresetPeriod,
  isInPeriod,
  type IsoDate,
  type Period,
} from '@/lib/calendar';
import { groupByKey, sortByKey, sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';

import type { ReplayEntry } from '../ledger/replay';
import { calculateRevenue, type SalePosting } from '../ledger/sale-postings';
import { getStockHistory } from '../ledger/stock-history';
import { calculateCategoryTotals } from '../queries/expenses';
import { calculateMaterialValue } from '../queries/materials';
import { isProduced } from '../schemas/batch';
import type { Sale } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';
import { calculateMonthlyProfit, calculateProfit } from './estimate';
import { selectPostings } from './postings';
import { calculateLossTotal, listStockLosses } from './stock-losses';
import { calculateStockTotal } from './stock-value';

/** Lists the years that have a sale, refund, expense, pour, write-off or stock movement in `period`, newest first. */
export function listRecordYears(tables: RecordTables, period = ALL_TIME): number[] {
  const years = new Set<string>();
  let lastYear: string | undefined;
  function addYear({ date }: { date: IsoDate }) {
    if ((lastYear && date.startsWith(lastYear)) || !isInPeriod(date, period)) return;
    lastYear = date.slice(0, 4);
    years.add(lastYear);
  }
  for (const rows of [tables.sales, tables.expenses, tables.movements]) rows.forEach(addYear);
  for (const sale of tables.sales) sale.refunds?.forEach(addYear);
  for (const batch of tables.batches.filter(isProduced))
    [{ date: batch.pourDate }, ...batch.writeOffs].forEach(addYear);
  return sortByKey(Array.from(years, Number), (year) => -year);
}

/** Drops the sales and expenses that cannot count in `period`, ahead of several queries within it. */
function narrowToPeriod(tables: RecordTables, { startDate, endDate }: Period): RecordTables {
  const isRelevant = (row: Pick<Sale, 'date' | 'refunds'>) =>
    row.date <= endDate && (row.date >= startDate || row.refunds !== undefined);
  return {
    ...tables,
    sales: tables.sales.filter(isRelevant),
    expenses: tables.expenses.filter(isRelevant),
  };
}

function summarizeIncome(postings: readonly SalePosting[]) {
  const sales = postings.filter(({ refund }) => !refund).map(({ sale }) => sale);
  return {
    sales: sumBy(sales, ({ lines }) => calculateRevenue(lines)),
    discounts: sumBy(sales, ({ discount = 0 }) => discount),
    otherIncome: sumBy(
      sales,
      ({ shippingCharged = 0, otherAmount = 0 }) => shippingCharged + otherAmount,
    ),
    includedTax: sumBy(sales, ({ tax = 0, isTaxIncluded }) => (isTaxIncluded ? tax : 0)),
    refunds: sumBy(postings, ({ refund, revenue }) => (refund ? -revenue : 0)),
  };
}

/** The value that opening stock, existing candles and placeholder batches brought in. */
function calculateOpeningValue(tables: RecordTables, period: Period): MinorUnits {
  const openingStock = tables.movements.filter(
    ({ type, date }) => type === 'opening_stock' && isInPeriod(date, period),
  );
  const materialValue = sumBy(openingStock, (movement) => {
    const history = getStockHistory(tables, movement.materialId);
    const index = history.findIndex((entry) => entry.movement === movement);
    const getValue = (entry: ReplayEntry | undefined) =>
      entry ? calculateMaterialValue(entry) : 0;
    return getValue(history[index]) - getValue(history[index - 1]);
  });
  return (
    materialValue +
    sumBy(tables.batches.filter(isProduced), (batch) =>
      !batch.recipeSnapshot && isInPeriod(batch.pourDate, period) ? batch.totalCost : 0,
    )
  );
}

export function calculateYearSummary(tables: RecordTables, year: number) {
  const period = getPresetPeriod('this_year', `${year}-01-01`);
  const narrowed = narrowToPeriod(tables, period);
  const estimate = calculateProfit(narrowed, period);
  const startValue = calculateStockTotal(tables, `${year - 1}-12-31`);
  const endValue = calculateStockTotal(tables, period.endDate);
  const openingValue = calculateOpeningValue(tables, period);
  const purchases = sumBy(filterByPeriod(tables.movements, period), (movement) =>
    movement.type === 'purchase' ? movement.totalCost : 0,
  );
  const expectedValue =
    startValue + openingValue + purchases - estimate.costOfGoodsSold - estimate.stockLosses;
  return {
    period,
    ...estimate,
    ...summarizeIncome(selectPostings(narrowed, { period })),
    expensesByCategory: calculateCategoryTotals(narrowed.expenses),
    lossesByReason: Array.from(
      groupByKey(listStockLosses(tables, period), ({ reason }) => reason),
      ([reason, losses]) => ({
        reason,
        amount: calculateLossTotal(losses),
      }),
    ),
    months: calculateMonthlyProfit(narrowed, period.endDate),
    stock: { startValue, openingValue, purchases, other: endValue - expectedValue, endValue },
  };
}
