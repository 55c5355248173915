import { ALL_TIME, filterByPeriod, type Period } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';

import { listSalePostings, splitPosting, type SalePosting } from '../ledger/sale-postings';
import type { Batch } from '../schemas/batch';
import type { SaleChannel } from '../schemas/outlet';
import { indexById } from '../schemas/rows';
import type { Sale, SaleLine } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';

export interface SaleFilter {
  period?: Period;
  channel?: SaleChannel;
  /** The empty string selects sales without an outlet. */
  outletId?: string;
  recipeId?: string;
  batchId?: string;
}

export interface SalesProfit {
  /** After refunds, without tax. */
  revenue: MinorUnits;
  tax: MinorUnits;
  /** Includes postage. */
  fees: MinorUnits;
  costOfGoodsSold: MinorUnits;
  profit: MinorUnits;
}

/** Visits each posting in `period`, in entry order, without holding them all in memory. */
export function visitPostings(
  sales: readonly Sale[],
  { startDate, endDate }: Period,
  visitPosting: (posting: SalePosting) => void,
): void {
  sales.forEach((sale) => {
    if (sale.date > endDate) return;
    if (sale.refunds)
      filterByPeriod(listSalePostings(sale), { startDate, endDate }).forEach(visitPosting);
    else if (sale.date >= startDate) listSalePostings(sale).forEach(visitPosting);
  });
}

/** With `recipeId` or `batchId`, only the matching lines' parts of each posting are returned. */
export function selectPostings(
  tables: RecordTables,
  { period = ALL_TIME, channel, outletId, recipeId, batchId }: SaleFilter,
): SalePosting[] {
  const isByLine = Boolean(recipeId ?? batchId);
  const batches = isByLine
    ? tables.batches.filter((batch) =>
        batchId ? batch.id === batchId : batch.recipeId === recipeId,
      )
    : [];
  const batchIds = new Set(batches.map(({ id }) => id));
  const isMatch = (line: SaleLine) => batchIds.has(line.batchId);
  let { sales } = tables;
  if (channel) sales = sales.filter((sale) => sale.channel === channel);
  if (outletId !== undefined) sales = sales.filter((sale) => (sale.outletId ?? '') === outletId);
  if (isByLine) sales = sales.filter((sale) => sale.lines.some(isMatch));
  const postings: SalePosting[] = [];
  visitPostings(sales, period, (posting) => postings.push(posting));
  return isByLine
    ? postings.flatMap(splitPosting).filter(({ lines }) => lines.some(isMatch))
    : postings;
}

export function selectSales(tables: RecordTables, filter: SaleFilter): Sale[] {
  return [...new Set(selectPostings(tables, filter).map(({ sale }) => sale))];
}

export type SalesTotals = SalesProfit & { unitCount: number };

export function createSalesTotals(): SalesTotals {
  return { revenue: 0, tax: 0, fees: 0, costOfGoodsSold: 0, profit: 0, unitCount: 0 };
}

/** Adds a posting to `totals`, whose profit is revenue − fees − cost of goods sold. */
export function addPosting(
  totals: SalesTotals,
  posting: SalePosting,
  batches: ReadonlyMap<string, Batch>,
): void {
  const { lines } = posting;
  for (let index = 0, line = lines[0]; line; line = lines[++index]) {
    const batch = batches.get(line.batchId);
    if (batch && batch.status !== 'planned')
      totals.costOfGoodsSold += line.qty * (batch.unitCost ?? 0);
    totals.unitCount += line.qty;
  }
  totals.revenue += posting.revenue;
  totals.tax += posting.tax;
  totals.fees += posting.fees + posting.postage;
  totals.profit = totals.revenue - totals.fees - totals.costOfGoodsSold;
}

export function sumPostings(tables: RecordTables, postings: readonly SalePosting[]): SalesProfit {
  const [totals, batches] = [createSalesTotals(), indexById(tables.batches)];
  postings.forEach((posting) => addPosting(totals, posting, batches));
  const { unitCount: _unitCount, ...profit } = totals;
  return profit;
}

export function countPostingUnits(postings: readonly SalePosting[]): number {
  const getQuantity = (line: SaleLine) => line.qty;
  return sumBy(postings, ({ lines }) => sumBy(lines, getQuantity));
}

export function calculateSalesProfit(tables: RecordTables, sales: readonly Sale[]): SalesProfit {
  return sumPostings(tables, sales.flatMap(listSalePostings));
}
