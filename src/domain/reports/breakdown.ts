import { filterByPeriod, type IsoDate, type Period } from '@/lib/calendar';
import { groupByKey, sortByKey, sumBy } from '@/lib/collections';

import { countWrittenOffUnits } from '../ledger/batch-units';
import { splitPosting, type SalePosting } from '../ledger/sale-postings';
import { calculateUnitsCost } from '../queries/batches';
import { calculateExpenseTotal } from '../queries/expenses';
import { isProduced, type Batch } from '../schemas/batch';
import { indexById } from '../schemas/rows';
import type { Sale } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';
import {
  addPosting,
  countPostingUnits,
  createSalesTotals,
  selectPostings,
  sumPostings,
  visitPostings,
  type SalesTotals,
} from './postings';

/** Sums the postings of `period` per key. With `isByLine`, each is first split into its lines' parts. */
function sumByKey<Key>(
  tables: RecordTables,
  period: Period,
  getKey: (posting: SalePosting) => Key,
  isByLine = false,
) {
  const groups = new Map<Key, SalesTotals & { key: Key }>();
  const batches = indexById(tables.batches);
  function addToGroup(posting: SalePosting) {
    const key = getKey(posting);
    let totals = groups.get(key);
    if (!totals) groups.set(key, (totals = { ...createSalesTotals(), key }));
    addPosting(totals, posting, batches);
  }
  visitPostings(
    tables.sales,
    period,
    isByLine ? (posting) => splitPosting(posting).forEach(addToGroup) : addToGroup,
  );
  return groups;
}

/** The key of shipping, tips and other amounts is the empty string. */
export function calculateProfitByRecipe(tables: RecordTables, period: Period) {
  const batches = indexById(tables.batches);
  const groups = sumByKey(
    tables,
    period,
    ({ lines }) => batches.get(lines[0]?.batchId ?? '')?.recipeId ?? '',
    true,
  );
  return sortByKey(groups.values(), ({ profit }) => -profit);
}

export function calculateProfitByChannel(tables: RecordTables, period: Period) {
  return sortByKey(
    sumByKey(tables, period, ({ sale }) => sale.channel).values(),
    ({ profit }) => -profit,
  );
}

/** `netProfit` is `profit` less the expenses that name the outlet. The key of other sales is the empty string. */
export function calculateProfitByOutlet(tables: RecordTables, period: Period) {
  const outletSales = sumByKey(tables, period, ({ sale }) => sale.outletId ?? '');
  const outletExpenses = groupByKey(
    filterByPeriod(tables.expenses, period).filter(({ outletId }) => outletId),
    ({ outletId = '' }) => outletId,
  );
  const groups = Array.from(new Set([...outletSales.keys(), ...outletExpenses.keys()]), (key) => {
    const totals = outletSales.get(key) ?? createSalesTotals();
    const expenses = calculateExpenseTotal(outletExpenses.get(key) ?? []);
    return { ...totals, key, expenses, netProfit: totals.profit - expenses };
  });
  return sortByKey(groups, ({ netProfit }) => -netProfit);
}

export function calculateBatchProfit(tables: RecordTables, batch: Batch) {
  const postings = selectPostings(tables, { batchId: batch.id });
  return {
    ...sumPostings(tables, postings),
    postings,
    stockLosses: isProduced(batch) ? calculateUnitsCost(batch, countWrittenOffUnits(batch)) : 0,
  };
}

/** One day at one outlet, or at all of them. `takings` include tax, and are after that day's refunds. */
export function summarizeSalesDay(tables: RecordTables, date: IsoDate, outletId?: string) {
  const postings = selectPostings(tables, { period: { startDate: date, endDate: date }, outletId });
  const totals = sumPostings(tables, postings);
  const expenses = tables.expenses.filter(
    (expense) =>
      expense.date === date && (outletId === undefined || (expense.outletId ?? '') === outletId),
  );
  const sumTakings = (method: Sale['paymentMethod']) =>
    sumBy(postings, ({ sale, revenue, tax }) =>
      sale.paymentMethod === method ? revenue + tax : 0,
    );
  return {
    ...totals,
    saleCount: postings.filter(({ refund }) => !refund).length,
    unitCount: countPostingUnits(postings),
    takings: totals.revenue + totals.tax,
    cashTakings: sumTakings('cash'),
    cardTakings: sumTakings('card'),
    expenses,
    netProfit: totals.profit - calculateExpenseTotal(expenses),
  };
}
