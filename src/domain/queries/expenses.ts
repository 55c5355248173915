import { groupByKey, sortByKey, sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';

import type { Expense } from '../schemas/expense';

export function calculateExpenseTotal(expenses: readonly Expense[]): MinorUnits {
  return sumBy(expenses, (expense) => expense.amount);
}

/** Returns the total of each category, largest first. */
export function calculateCategoryTotals(expenses: readonly Expense[]) {
  const totals = Array.from(
    groupByKey(expenses, (expense) => expense.category),
    ([category, group]) => ({ category, amount: calculateExpenseTotal(group) }),
  );
  return sortByKey(totals, ({ amount }) => -amount);
}
