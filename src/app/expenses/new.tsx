import { ExpenseEditor } from '@/components/expenses/expense-editor';
import { EXPENSE_CATEGORY_VALUES } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewExpenseRoute() {
  const { getRecord, getChoice } = useRouteParams();
  const source = getRecord('sourceId', 'expenses');
  return (
    <ExpenseEditor
      prefill={{
        category: getChoice('category', EXPENSE_CATEGORY_VALUES),
        ...source,
        date: undefined,
      }}
    />
  );
}
