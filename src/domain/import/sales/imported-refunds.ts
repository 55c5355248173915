import { isJsonEqual } from '@/lib/json';

import { calculateAmountPaid } from '../../ledger/sale-postings';
import { sortInLedgerOrder } from '../../ledger/stock-history';
import type { ImportedRefund, ImportRecord } from '../../schemas/import';
import type { Refund, Sale } from '../../schemas/sale';

export type RefundFact = ImportedRefund & Pick<ImportRecord, 'returnsCandles'>;

/** Reduces later refunds so that together they stay within the sale's amount, fees and candles. */
function limitRefunds(sale: Sale, refunds: readonly Refund[]): Refund[] {
  const remaining = new Map<string | symbol, number>(sale.lines.map(({ id, qty }) => [id, qty]));
  const [amountKey, feesKey] = [Symbol('amount'), Symbol('fees')];
  remaining.set(amountKey, calculateAmountPaid(sale)).set(feesKey, sale.fees);
  function takeRemaining(key: string | symbol, requested: number): number {
    const available = remaining.get(key) ?? 0;
    const taken = Math.max(Math.min(requested, available), 0);
    remaining.set(key, available - taken);
    return taken;
  }
  return refunds
    .map(({ id, date, amount, feesReturned, returnedLines }) => ({
      id,
      date: date < sale.date ? sale.date : date,
      amount: takeRemaining(amountKey, amount),
      feesReturned: takeRemaining(feesKey, feesReturned),
      returnedLines: returnedLines
        .map(({ lineId, qty }) => ({ lineId, qty: takeRemaining(lineId, qty) }))
        .filter(({ qty }) => qty > 0),
    }))
    .filter(
      ({ amount, feesReturned, returnedLines }) => amount + feesReturned + returnedLines.length > 0,
    );
}

/** The refund that completes a full refund returns the candles, if its import chose that. */
function buildRefunds(sale: Sale, facts: readonly RefundFact[]): Refund[] {
  let unrefunded = calculateAmountPaid(sale);
  const allLines = sale.lines.map(({ id, qty }) => ({ lineId: id, qty }));
  return limitRefunds(
    sale,
    sortInLedgerOrder(facts).map((fact) => {
      unrefunded -= fact.amount;
      return { ...fact, returnedLines: fact.returnsCandles && unrefunded <= 0 ? allLines : [] };
    }),
  );
}

/**
 * Applies a change of imported refunds to a sale as a three-way merge: what the maker entered, edited or
 * deleted stays, except for a field that the imports change.
 */
export function mergeImportedRefunds(
  stored: Sale,
  previousFacts: readonly RefundFact[],
  sale: Sale,
  facts: readonly RefundFact[],
): Refund[] {
  const [previousRefunds, nextRefunds] = [
    buildRefunds(stored, previousFacts),
    buildRefunds(sale, facts),
  ];
  const importedIds = new Set([...previousFacts, ...facts].map(({ id }) => id));
  const merged = nextRefunds.flatMap((next) => {
    const [previous, edited] = [previousRefunds, stored.refunds].map((refunds) =>
      refunds?.find(({ id }) => id === next.id),
    );
    if (!previous || !edited) return previous?.amount === next.amount ? [] : next;
    const mergeField = <Field extends keyof Refund>(field: Field) =>
      (isJsonEqual(previous[field], next[field]) ? edited : next)[field];
    return {
      id: next.id,
      date: mergeField('date'),
      amount: mergeField('amount'),
      feesReturned: mergeField('feesReturned'),
      returnedLines: mergeField('returnedLines'),
    };
  });
  return limitRefunds(sale, [
    ...(stored.refunds ?? []).filter(({ id }) => !importedIds.has(id)),
    ...merged,
  ]);
}
