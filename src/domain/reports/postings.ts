import { ALL_TIME, isInPeriod, type Period } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import { memoizeByIdentity } from '@/lib/memoize';

import { listSalePostings, splitPosting, type SalePosting } from '../ledger/sale-postings';
import { isProduced, type Batch } from '../schemas/batch';
import type { SaleChannel } from '../schemas/outlet';
import { getRow } from '../schemas/rows';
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

/** With `recipeId` or `batchId`, only the matching lines' parts of each posting are returned. */
export function selectPostings(
  tables: RecordTables,
  { period = ALL_TIME, channel, outletId, recipeId, batchId }: SaleFilter,
): SalePosting[] {
  const isMatch = (line: SaleLine) =>
    batchId
      ? line.batchId === batchId
      : getRow(tables, 'batches', line.batchId).recipeId === recipeId;
  const isByLine = Boolean(recipeId ?? batchId);
  const postings: SalePosting[] = [];
  for (const sale of tables.sales) {
    const isExcluded =
      (!sale.refunds && !isInPeriod(sale.date, period)) ||
      (channel && sale.channel !== channel) ||
      (outletId !== undefined && (sale.outletId ?? '') !== outletId) ||
      (isByLine && !sale.lines.some(isMatch));
    if (isExcluded) continue;
    for (const posting of listSalePostings(sale))
      if (isInPeriod(posting.date, period)) postings.push(posting);
  }
  return isByLine
    ? postings.flatMap(splitPosting).filter(({ lines }) => lines.some(isMatch))
    : postings;
}

export function selectSales(tables: RecordTables, filter: SaleFilter): Sale[] {
  return [...new Set(selectPostings(tables, filter).map(({ sale }) => sale))];
}

/** Calculates revenue − fees − cost of goods sold. */
export function sumPostings(tables: RecordTables, postings: readonly SalePosting[]): SalesProfit {
  let [revenue, tax, fees, costOfGoodsSold] = [0, 0, 0, 0];
  const unitCosts = indexUnitCosts(tables.batches);
  for (const posting of postings) {
    revenue += posting.revenue;
    tax += posting.tax;
    fees += posting.fees + posting.postage;
    for (const { batchId, qty } of posting.lines)
      costOfGoodsSold += qty * (unitCosts.get(batchId) ?? 0);
  }
  return { revenue, tax, fees, costOfGoodsSold, profit: revenue - fees - costOfGoodsSold };
}

const indexUnitCosts = memoizeByIdentity(
  (batches: readonly Batch[]) =>
    new Map(batches.filter(isProduced).map(({ id, unitCost }) => [id, unitCost])),
);

export function countPostingUnits(postings: readonly SalePosting[]): number {
  return sumBy(postings, ({ lines }) => sumBy(lines, ({ qty }) => qty));
}

export function calculateSalesProfit(tables: RecordTables, sales: readonly Sale[]): SalesProfit {
  return sumPostings(tables, sales.flatMap(listSalePostings));
}
