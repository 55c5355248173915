import { ExpenseEditor } from '@/components/expenses/expense-editor';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewExpenseRoute() {
  return <ExpenseEditor source={useRouteParams().getRecord('sourceId', 'expenses')} />;
}
