import { sortByKey, upsertById } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import { isJsonEqual } from '@/lib/json';

import type { Command } from '../../commands/command';
import { applySaleChanges } from '../../commands/sale-changes';
import type { Expense } from '../../schemas/expense';
import type { ImportedRefund, ImportRecord, StatementExpenseKind } from '../../schemas/import';
import { filterRows, findRow, upsertRows } from '../../schemas/rows';
import type { Sale } from '../../schemas/sale';
import { mergeImportedRefunds, type RefundFact } from './imported-refunds';
import { listEffectiveMonths } from './statement-months';

interface SaleFacts {
  hasSaleRow: boolean;
  fees: MinorUnits;
  refunds: RefundFact[];
}

const NO_FACTS: SaleFacts = { hasSaleRow: false, fees: 0, refunds: [] };
const EXPENSE_DETAILS: Record<StatementExpenseKind, Pick<Expense, 'category' | 'note'>> = {
  postage: { category: 'postage', note: 'Etsy postage' },
  advertising: { category: 'advertising', note: 'Etsy Ads' },
  listing: { category: 'other', note: 'Etsy listing fees' },
  other: { category: 'other', note: 'Other Etsy fees' },
};

/** Folds the imports, oldest first, into what they say about each sale and each month's expenses. */
export function collectImportFacts(imports: readonly ImportRecord[]) {
  const sales = new Map<string, SaleFacts>();
  const expenses = new Map<string, Expense>();
  const getFacts = (saleId: string) => sales.get(saleId) ?? NO_FACTS;
  function addRefunds(refunds: readonly ImportedRefund[], { returnsCandles }: ImportRecord) {
    for (const refund of refunds) {
      const facts = getFacts(refund.saleId);
      sales.set(refund.saleId, {
        ...facts,
        refunds: upsertById(facts.refunds, { ...refund, returnsCandles }),
      });
    }
  }
  for (const record of imports) addRefunds(record.refunds ?? [], record);
  for (const { month, record } of sortByKey(
    listEffectiveMonths(imports),
    (entry) => entry.month.endDate,
  )) {
    addRefunds(month.refunds, record);
    for (const { saleId, hasSaleRow, fees } of month.orders) {
      const facts = getFacts(saleId);
      sales.set(saleId, {
        ...facts,
        hasSaleRow: facts.hasSaleRow || hasSaleRow,
        fees: facts.fees + fees,
      });
    }
    for (const { kind, amount } of month.expenses) {
      const id = `etsy:${month.endDate.slice(0, 7)}:${kind}`;
      expenses.set(id, {
        id,
        ...EXPENSE_DETAILS[kind],
        date: month.endDate,
        amount: amount + (expenses.get(id)?.amount ?? 0),
        outletId: record.outletId,
      });
    }
  }
  return { getFacts, expenses };
}

function applySaleFacts(stored: Sale, previous: SaleFacts, next: SaleFacts): Sale | undefined {
  if (!stored.origin || previous === next || isJsonEqual(previous, next)) return undefined;
  const { estimatedFees = stored.fees, ...origin } = stored.origin;
  const areFeesUnchanged = previous.hasSaleRow && previous.fees === next.fees;
  const sale = next.hasSaleRow
    ? {
        ...stored,
        fees: areFeesUnchanged ? stored.fees : Math.max(next.fees, 0),
        origin: { ...origin, estimatedFees },
      }
    : { ...stored, fees: estimatedFees, origin };
  return { ...sale, refunds: mergeImportedRefunds(stored, previous.refunds, sale, next.refunds) };
}

/** Replaces the imports table, and updates the fees, refunds and expenses about which it now says something else. */
export const replaceImports: Command<readonly ImportRecord[]> = (tables, imports, context) => {
  const [previous, next] = [collectImportFacts(tables.imports), collectImportFacts(imports)];
  const drafts = tables.sales.flatMap(
    (sale) => applySaleFacts(sale, previous.getFacts(sale.id), next.getFacts(sale.id)) ?? [],
  );
  const changedExpenses = [...next.expenses.values()]
    .filter(
      (expense) => expense.amount !== 0 && !isJsonEqual(expense, previous.expenses.get(expense.id)),
    )
    .map((expense) => ({ ...expense, outletId: findRow(tables, 'outlets', expense.outletId)?.id }));
  const withSales = drafts.length > 0 ? applySaleChanges(tables, { drafts }, context) : tables;
  const withExpenses = upsertRows(withSales, 'expenses', changedExpenses);
  return {
    ...filterRows(
      withExpenses,
      'expenses',
      ({ id }) => !previous.expenses.has(id) || Boolean(next.expenses.get(id)?.amount),
    ),
    imports,
  };
};
