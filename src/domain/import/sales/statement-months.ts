import { isInPeriod, type Period } from '@/lib/calendar';
import { groupByKey, sortByKey, sumBy } from '@/lib/collections';
import { isJsonEqual } from '@/lib/json';

import { sortInLedgerOrder } from '../../ledger/stock-history';
import {
  STATEMENT_EXPENSE_KINDS,
  type ImportedRefund,
  type ImportRecord,
  type StatementMonth,
} from '../../schemas/import';
import type { SkipReason } from '../import-error';
import type { StatementEntry } from './types';

function isWithin(inner: Period, outer: Period): boolean {
  return isInPeriod(inner.startDate, outer) && isInPeriod(inner.endDate, outer);
}

/** Lists the stored months that no later statement has replaced, each with its import. */
export function listEffectiveMonths(imports: readonly ImportRecord[]) {
  return imports
    .flatMap((record) => (record.months ?? []).map((month) => ({ month, record })))
    .filter(
      ({ month }, index, all) =>
        !all.slice(index + 1).some((later) => isWithin(month, later.month)),
    );
}

/** A credit belongs to the order's last refund on or before it, and otherwise reduces its fees. */
function sumOrderEntries(saleId: string, entries: readonly StatementEntry[]) {
  const refundDates = new Set(
    entries.filter(({ type }) => type === 'refund').map(({ date }) => date),
  );
  const refunds = Array.from(refundDates, (date): ImportedRefund => ({
    id: `etsy:${date}`,
    saleId,
    date,
    amount: 0,
    feesReturned: 0,
  }));
  let fees = 0;
  for (const { type, date, net } of entries) {
    if (type === 'sale' || type === 'buyer_tax') continue;
    const refund =
      refunds.findLast((other) => other.date <= date) ?? (type === 'fee' ? undefined : refunds[0]);
    if (refund && type !== 'fee') refund.amount -= net;
    else if (refund && net > 0) refund.feesReturned += net;
    else fees -= net;
  }
  return {
    order: { saleId, hasSaleRow: entries.some(({ type }) => type === 'sale'), fees },
    refunds,
  };
}

/** Sums a statement's entries per order and month, leaving out the months that would change nothing. */
export function buildStatementMonths(
  imports: readonly ImportRecord[],
  entries: readonly StatementEntry[],
  saleIds: ReadonlyMap<string, string>,
  skipRecord: (record: StatementEntry, reason: SkipReason) => void,
): StatementMonth[] {
  const storedMonths = listEffectiveMonths(imports).map(({ month }) => month);
  return [
    ...groupByKey(sortInLedgerOrder(entries), ({ date }) => date.slice(0, 7)).values(),
  ].flatMap((monthEntries) => {
    const month: StatementMonth = {
      startDate: monthEntries[0]?.date ?? '',
      endDate: monthEntries.at(-1)?.date ?? '',
      orders: [],
      refunds: [],
      expenses: STATEMENT_EXPENSE_KINDS.map((kind) => ({
        kind,
        amount: sumBy(monthEntries, ({ type, net }) => (type === kind ? -net : 0)),
      })).filter(({ amount }) => amount !== 0),
    };
    for (const entry of monthEntries) {
      if (entry.type === 'transfer') skipRecord(entry, 'transfer');
      else if (entry.orderId && !saleIds.has(entry.orderId))
        skipRecord(entry, 'items_file_missing');
    }
    for (const [orderId, orderEntries] of sortByKey(
      groupByKey(monthEntries, (entry) => entry.orderId ?? ''),
      ([key]) => key,
    )) {
      const saleId = saleIds.get(orderId);
      if (!saleId) continue;
      const { order, refunds } = sumOrderEntries(saleId, orderEntries);
      month.orders.push(order);
      month.refunds.push(...refunds);
    }
    const overlapping = storedMonths.filter(
      (stored) => stored.startDate <= month.endDate && stored.endDate >= month.startDate,
    );
    const hasFewerDays = overlapping.some((stored) => !isWithin(stored, month));
    if (hasFewerDays || overlapping.some((stored) => isJsonEqual(stored, month))) {
      for (const entry of monthEntries)
        skipRecord(entry, hasFewerDays ? 'fewer_days' : 'imported_already');
      return [];
    }
    return month.orders.length + month.expenses.length + overlapping.length > 0 ? month : [];
  });
}
