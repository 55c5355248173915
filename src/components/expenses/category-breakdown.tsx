import {
  calculateCategoryTotals,
  calculateExpenseTotal,
  type Expense,
  type ExpenseCategory,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { EXPENSE_CATEGORY_LABELS } from '@/messages/labels';

import { TOP_GROUP_COUNT } from '../profit/profit-breakdown';
import { ExpandableGroup, ValueRow } from '../ui';

export function CategoryBreakdown({
  expenses,
  onSelect,
}: {
  expenses: readonly Expense[];
  onSelect(category: ExpenseCategory): void;
}) {
  const { formatCurrency } = useFormatter();
  const total = calculateExpenseTotal(expenses);
  return (
    <ExpandableGroup
      items={calculateCategoryTotals(expenses)}
      initialCount={TOP_GROUP_COUNT}
      renderItem={({ category, amount }) => (
        <ValueRow
          key={category}
          title={EXPENSE_CATEGORY_LABELS[category]}
          value={formatCurrency(amount)}
          ratio={amount / total}
          onPress={() => onSelect(category)}
        />
      )}
    />
  );
}
