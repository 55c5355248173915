import { ExpenseEditor } from '@/components/expenses/expense-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function ExpenseEditorRoute() {
  return (
    <RecordRoute tableName="expenses">
      {(expense) => <ExpenseEditor expense={expense} />}
    </RecordRoute>
  );
}
