import { ExpenseList } from '@/components/expenses/expense-list';
import { EXPENSE_CATEGORY_VALUES } from '@/domain';
import { usePeriodParams, useRouteParams } from '@/hooks/use-route-params';

export default function ExpensesRoute() {
  return (
    <ExpenseList
      period={usePeriodParams()}
      initialCategory={useRouteParams().getChoice('category', EXPENSE_CATEGORY_VALUES)}
    />
  );
}
