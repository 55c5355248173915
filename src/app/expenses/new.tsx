import { ExpenseEditor } from '@/components/expenses/expense-editor';
import { dateSchema, EXPENSE_CATEGORY_VALUES } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewExpenseRoute() {
  const { getRecord, getChoice, getText } = useRouteParams();
  const source = getRecord('sourceId', 'expenses');
  return (
    <ExpenseEditor
      prefill={{
        category: getChoice('category', EXPENSE_CATEGORY_VALUES),
        outletId: getRecord('outletId', 'outlets')?.id,
        ...source,
        date: dateSchema.safeParse(getText('date')).data,
      }}
    />
  );
}
