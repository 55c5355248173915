import { sumBy } from '@/lib/collections';
import { roundQuantity } from '@/lib/decimal';
import { completeSteps } from '@/lib/steps';

import { STATEMENT_EXPENSE_KINDS } from '../../schemas/import';
import type { ReadOptions } from '../cell-values';
import { ImportError } from '../import-error';
import { readSalesFile } from './sales-file';
import type { SalesFile, SourceOrder, StatementEntry } from './types';

/** Sums a file's own figures. `revenue` and `tax` are before refunds; `revenue` and `refunds` exclude tax. */
export function summarizeSalesFile({ source, orders, entries, ...file }: SalesFile) {
  const refunds = file.refunds.filter(({ kind }) => kind === 'refund');
  const dates = [...new Set([...orders, ...refunds, ...entries].map(({ date }) => date))].sort();
  const sumCharges = (...types: StatementEntry['type'][]) =>
    sumBy(entries, ({ type, net }) => (types.includes(type) ? -net : 0));
  const calculateOrderRevenue = ({ items, shipping, tips, tax, isTaxIncluded }: SourceOrder) =>
    sumBy(items, ({ total, discount }) => total - discount) +
    shipping +
    tips -
    (isTaxIncluded ? tax : 0);
  return {
    source,
    startDate: dates[0],
    endDate: dates.at(-1),
    orderCount:
      orders.length +
      new Set(entries.filter(({ type }) => type === 'sale').map(({ orderId }) => orderId)).size,
    itemCount: roundQuantity(sumBy(orders, ({ items }) => sumBy(items, ({ qty }) => qty))),
    revenue: sumBy(orders, calculateOrderRevenue) - sumCharges('sale', 'buyer_tax'),
    tax: sumBy(orders, ({ tax }) => tax) + sumCharges('buyer_tax'),
    refunds: sumBy(refunds, ({ amount, tax }) => amount - tax) + sumCharges('refund', 'refund_tax'),
    fees: sumCharges('fee'),
    expenses: sumCharges(...STATEMENT_EXPENSE_KINDS),
  };
}

/** Throws ImportError, also for an unreadable row, since the totals have no list of skipped rows beside them. */
export function summarizeImportFile(text: string, options?: ReadOptions) {
  const file = completeSteps(readSalesFile(text, options));
  const skipped = file.skippedRows.find(({ reason }) => reason !== 'heading');
  if (skipped)
    throw new ImportError('unreadable_row', `Row is unreadable: ${skipped.reason}`, {
      rowNumber: skipped.rowNumbers[0],
      column: skipped.column,
    });
  return summarizeSalesFile(file);
}
